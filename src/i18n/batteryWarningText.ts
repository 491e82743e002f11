import { DEEP_DISCHARGE_PCT, LOW_CHARGE_PCT } from '../domain/alerts/alertRules';
import type { Vehicle } from '../domain/records/vehicle';
import type { BatteryWarningKind } from '../domain/verdict/batteryWarnings';
import { expectedDrainOf } from '../domain/verdict/expectedDrain';
import { dateRangeText } from './timeText';
import type { Wording } from './wording';

/** One vehicle's warning, as it reads at the moment `at` when it comes. */
export function batteryWarningText(
  wording: Wording,
  kind: BatteryWarningKind,
  vehicle: Vehicle,
  at: number,
): { subject: string; body: string } {
  const { batteryWarning, format } = wording;
  const subject = batteryWarning.subject[kind];
  if (kind !== 'recharge') return { subject, body: batteryWarning.body[kind] };

  const { toLow, toDeep } = expectedDrainOf(vehicle)!;
  const level = format.percent(toLow ? LOW_CHARGE_PCT : DEEP_DISCHARGE_PCT);
  const dates = dateRangeText(wording, (toLow ?? toDeep)!, at);
  return { subject, body: batteryWarning.reaches(level, dates) };
}
