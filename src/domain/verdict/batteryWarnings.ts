import { calendarDateOf } from '../common/calendarDate';
import { DAY_MS } from '../common/time';
import { isChargerOff, lastChargeAt, parkingEndOf, parkingPlanAt } from '../forecast/parked';
import { activityOf } from '../readings/activity';
import type { NotifyTopic } from '../records/profile';
import type { Vehicle } from '../records/vehicle';
import { expectedDrainOf } from './expectedDrain';
import { chargeProgressOf } from './presentState';
import { RECHARGE_LEAD_MS } from './verdict';
import { READING_STALE_MS } from './vitals';

/** How many reminders to look in are planned at once, for a phone that is not opened meanwhile. */
const LOOK_INS_AHEAD = 6;

const TOPIC_OF = {
  recharge: 'drainForecast',
  full: 'drainForecast',
  unread: 'noRecentReading',
  lookIn: 'drainForecast',
  chargerOff: 'drainForecast',
} as const satisfies Record<string, NotifyTopic>;
export type BatteryWarningKind = keyof typeof TOPIC_OF;

export interface BatteryWarning {
  kind: BatteryWarningKind;
  /** The toggle that silences it. */
  topic: NotifyTopic;
  /** Stays the same while it is the same story, which is told once. */
  occasion: number | string;
  at: number;
  /** It is due at that very moment, and not on the next morning. */
  urgent: boolean;
}

/** What a vehicle's people should be told if nobody reads it again. */
export function batteryWarningsOf(vehicle: Vehicle): BatteryWarning[] {
  const { battery, sensor } = vehicle;
  const readAt = battery.latest?.takenAt ?? 0;
  const plan = parkingPlanAt(battery, readAt);
  const warnings: BatteryWarning[] = [];
  const warn = (kind: BatteryWarningKind, at: number, occasion: number | string): void =>
    void warnings.push({ kind, topic: TOPIC_OF[kind], occasion, at, urgent: kind === 'full' });
  if (!plan && !(sensor && battery.latest)) return warnings;

  if (sensor && battery.latest) {
    warn('unread', Math.max(readAt + READING_STALE_MS, plan ? parkingEndOf(plan) : 0), readAt);
  }
  if (plan?.lookInDays) {
    const seenAt = Math.max(readAt, plan.from);
    for (let round = 1; round <= LOOK_INS_AHEAD; round++) {
      const dueAt = seenAt + round * plan.lookInDays * DAY_MS;
      if (dueAt < parkingEndOf(plan)) warn('lookIn', dueAt, calendarDateOf(dueAt));
    }
    if (isChargerOff(plan, battery)) {
      warn('chargerOff', readAt, `${plan.from}/${activityOf(battery).since}`);
    }
  }
  const progress = chargeProgressOf(vehicle);
  if (progress?.fullAt) warn('full', progress.fullAt, progress.since);

  const forecast = expectedDrainOf(vehicle);
  const nextLimit = forecast?.toLow ?? forecast?.toDeep;
  if (forecast && nextLimit) {
    const { engineAt } = activityOf(battery);
    const began = Math.max(engineAt, lastChargeAt(battery.drain), plan?.from ?? 0);
    const at = Math.max(forecast.from.takenAt, nextLimit.earliest - RECHARGE_LEAD_MS);
    warn('recharge', at, `${forecast.toLow ? 'low' : 'deep'}/${began}`);
  }
  return warnings;
}
