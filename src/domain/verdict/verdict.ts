import { DEEP_DISCHARGE_PCT, LOW_CHARGE_PCT, WEAK_HEALTH_PCT } from '../alerts/alertRules';
import { DAY_MS } from '../common/time';
import { crankTrendOf } from '../forecast/crankTrend';
import { forecastOf } from '../forecast/forecast';
import { currentReading, type BatterySummary } from '../records/battery';
import type { Reading } from '../records/reading';
import { knownSerialOf, type Vehicle } from '../records/vehicle';

export const READING_STALE_MS = 7 * DAY_MS;

/** How long before the forecast's earliest date people are told to recharge. */
export const RECHARGE_LEAD_MS = 3 * DAY_MS;

const LAID_UP_AFTER_MS = 7 * DAY_MS;

/** Worst first. */
export const VERDICTS = [
  'mayNotStart',
  'checkCharging',
  'rechargeSoon',
  'noRecentReading',
  'ready',
] as const;
export type Verdict = (typeof VERDICTS)[number];

export const VERDICT_OF = {
  deepDischarge: 'mayNotStart',
  likelyDrained: 'mayNotStart',
  wornAndStrained: 'mayNotStart',
  noCharging: 'checkCharging',
  alternatorLow: 'checkCharging',
  alternatorOver: 'checkCharging',
  lowCharge: 'rechargeSoon',
  draining: 'rechargeSoon',
  noSensor: 'noRecentReading',
  neverRead: 'noRecentReading',
  stale: 'noRecentReading',
  worn: 'ready',
  healthy: 'ready',
} as const satisfies Record<string, Verdict>;

/** The reason behind a verdict. */
export type Finding = keyof typeof VERDICT_OF;

/** Whether what was read at `readAt` is too old to vouch for the vehicle. */
export function isStale(readAt: number, now: number): boolean {
  return now - readAt >= READING_STALE_MS;
}

export function verdictOf(vehicle: Vehicle, now: number): Verdict {
  return VERDICT_OF[findingOf(vehicle, now)];
}

/** A measured fault stands until a reading clears it. Good news lasts only a week. */
export function findingOf(vehicle: Vehicle, now: number): Finding {
  const reading = currentReading(vehicle.battery);
  const chargingFault = chargingFaultOf(vehicle.battery);
  if (!reading) return chargingFault ?? (knownSerialOf(vehicle) ? 'neverRead' : 'noSensor');

  const stale = isStale(reading.takenAt, now);
  const forecast = stale && !wasLaidUp(vehicle.battery, reading) ? null : forecastOf(vehicle);
  const worn = reading.healthPct < WEAK_HEALTH_PCT;

  if (reading.socPct < DEEP_DISCHARGE_PCT) return 'deepDischarge';
  if (forecast?.toDeep && forecast.toDeep.likely < now) return 'likelyDrained';
  if (worn && isStrained(vehicle, reading)) return 'wornAndStrained';
  if (chargingFault) return chargingFault;
  if (reading.socPct < LOW_CHARGE_PCT) return 'lowCharge';
  if (stale) return 'stale';
  if (forecast && (forecast.toLow?.earliest ?? 0) - RECHARGE_LEAD_MS <= now) return 'draining';
  return worn ? 'worn' : 'healthy';
}

/** One that was in use when last read has probably been driven since, whatever its forecast says. */
function wasLaidUp({ drain }: BatterySummary, { takenAt }: Reading): boolean {
  const lastUsedAt = drain.samples.findLast(
    (sample, place) =>
      sample.afterCharge || sample.socPct > (drain.samples[place - 1]?.socPct ?? 0),
  )?.at;
  return takenAt - Math.max(drain.chargedAt ?? 0, lastUsedAt ?? takenAt) >= LAID_UP_AFTER_MS;
}

function isStrained(vehicle: Vehicle, { socPct, tempC }: Reading): boolean {
  return socPct < LOW_CHARGE_PCT || tempC <= 0 || crankTrendOf(vehicle)?.weaker === true;
}

function chargingFaultOf({
  lastAlternator,
  noChargingAt,
  clearedAt,
}: BatterySummary): Finding | null {
  const lastChargedAt =
    lastAlternator?.status === 'over' ? lastAlternator.at : clearedAt.alternatorLow;
  if (noChargingAt !== null && noChargingAt > (lastChargedAt ?? 0)) return 'noCharging';
  if (lastAlternator?.status === 'low') return 'alternatorLow';
  return lastAlternator?.status === 'over' ? 'alternatorOver' : null;
}
