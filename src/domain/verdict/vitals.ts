import { WEAK_HEALTH_PCT } from '../alerts/alertRules';
import { DAY_MS } from '../common/time';
import { batteryFittedAt, currentReading } from '../records/battery';
import { monthsLeftOf, type AlternatorStatus, type Reading } from '../records/reading';
import type { Vehicle } from '../records/vehicle';

export const READING_STALE_MS = 7 * DAY_MS;
export const REPLACE_WITHIN_MONTHS = 6;
const CHECK_DUE_MS = 90 * DAY_MS;

export interface AlternatorResult {
  status: AlternatorStatus;
  /** Null if the engine was never seen running. */
  at: number | null;
  /** A fault stands until it is cleared, but an ok lasts only a week. */
  old: boolean;
}

/** Whether what was read at `readAt` is too old to vouch for the vehicle. */
export function isStale(readAt: number, now: number): boolean {
  return now - readAt >= READING_STALE_MS;
}

/** The last known result, which every card, screen and file shows. */
export function alternatorResultOf(
  { battery: { lastAlternator: last } }: Pick<Vehicle, 'battery'>,
  now: number,
): AlternatorResult {
  if (!last) return { status: 'unknown', at: null, old: false };
  return { ...last, old: last.status === 'ok' && isStale(last.at, now) };
}

/** Charging was last seen three months ago, or never. */
export function isCheckDue({ battery }: Pick<Vehicle, 'battery'>, now: number): boolean {
  return now - (battery.lastAlternator?.at ?? 0) >= CHECK_DUE_MS;
}

export function isWorn({ battery }: Vehicle): boolean {
  return (currentReading(battery)?.healthPct ?? 100) < WEAK_HEALTH_PCT;
}

export function needsReplacing({ battery }: Pick<Vehicle, 'battery'>): boolean {
  const reading = currentReading(battery);
  return reading !== null && isNearItsEnd(reading);
}

export function isNearItsEnd(reading: Pick<Reading, 'healthPct' | 'remainingMonths'>): boolean {
  const monthsLeft = monthsLeftOf(reading) ?? Infinity;
  return reading.healthPct < WEAK_HEALTH_PCT || monthsLeft <= REPLACE_WITHIN_MONTHS;
}

/** The paired chip left with the old battery, unless the sensor was changed that same day. */
export function needsNewChip({ sensor, battery }: Vehicle): boolean {
  const fittedAt = batteryFittedAt(battery);
  return (
    sensor?.kind === 'integrated' &&
    sensor.pairedAt < fittedAt &&
    fittedAt - (battery.sensorLeftAt ?? 0) > DAY_MS &&
    currentReading(battery) === null
  );
}
