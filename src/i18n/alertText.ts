import { DEEP_DISCHARGE_PCT, LOW_CHARGE_PCT, WEAK_HEALTH_PCT } from '../domain/alerts/alertRules';
import { isWithdrawn, worstOf, type Alert } from '../domain/records/alert';
import { hasSmartAlternator } from '../domain/records/battery';
import type { Vehicle } from '../domain/records/vehicle';
import { chargingBand, limitsOf } from '../domain/records/voltageLimits';
import { adviceText } from './findingText';
import type { Wording } from './wording';

const LIMIT_PCT = {
  lowCharge: LOW_CHARGE_PCT,
  deepDischarge: DEEP_DISCHARGE_PCT,
  weakBattery: WEAK_HEALTH_PCT,
};

const subjectOf = ({ type, basis }: Alert): Alert['type'] | 'chargerOver' =>
  basis === 'charger' ? 'chargerOver' : type;

export function alertTitle({ alerts }: Wording, alert: Alert): string {
  return alerts.title[subjectOf(alert)];
}

/** The healthy range that a voltage left, or the limit that a percentage fell under. */
export function alertLimitText(
  { alerts, format }: Wording,
  { type }: Alert,
  vehicle: Vehicle,
): string {
  if (type !== 'alternatorLow' && type !== 'alternatorOver') {
    return alerts.limit(format.percent(LIMIT_PCT[type]));
  }
  const band = chargingBand(limitsOf(vehicle), null, hasSmartAlternator(vehicle.battery));
  return alerts.healthyRange(format.voltRange(band));
}

export function worstValueText({ format }: Wording, alert: Alert): string {
  return format.alertValue({ type: alert.type, value: worstOf(alert) });
}

/** Empty while its cause stands. */
export function alertEndingText({ alerts }: Wording, alert: Alert): string {
  if (isWithdrawn(alert)) return alerts.withdrawn;
  return alert.recoveredAt === null ? '' : alerts.recovered;
}

/** What an alert means. One that is over is told in the past tense. */
export function alertMeaning({ alerts }: Wording, alert: Alert): string {
  if (alert.briefDip) return alerts.withdrawal.briefDip;
  if (alert.withdrawnFor) return alerts.withdrawal[alert.withdrawnFor];
  if (alert.recoveredAt !== null) return alerts.pastMeaning[subjectOf(alert)];
  if (alert.basis !== 'voltage') return alerts.meaning[subjectOf(alert)];
  return alerts.ifRunning[alert.type === 'alternatorLow' ? 'low' : 'over'];
}

/** For a notification or a mail: the value, its limit, and what to do about the whole situation. */
export function alertSummary(wording: Wording, alert: Alert, vehicle: Vehicle): string {
  const isOver = alert.recoveredAt !== null;
  const parts = [
    `${wording.format.alertValue(alert)} (${alertLimitText(wording, alert, vehicle)}).`,
    (isOver || alert.basis === 'voltage') && alertMeaning(wording, alert),
    !isOver && adviceText(wording, vehicle, vehicle.battery.latest?.takenAt ?? alert.lastSeenAt),
  ];
  return parts.filter(Boolean).join(' ');
}
