import { localMomentOf } from '../common/calendarDate';
import { DAY_MS } from '../common/time';
import type { BatterySummary } from '../records/battery';
import type { ParkingPlan } from '../records/batteryCare';
import type { DrainRecord } from '../records/drain';
import { SMALLEST_CHARGE_PCT } from './drainRate';

/** Longer than a daily car's long weekend. */
const LAID_UP_AFTER_MS = 4 * DAY_MS;

/** More than a solar panel loses overnight. */
const CHARGER_OFF_FALL_PCT = 5;

/** The parking plan, until its last day is over. */
export function parkingPlanAt({ parking }: BatterySummary, now: number): ParkingPlan | null {
  return parking && now < parkingEndOf(parking) ? parking : null;
}

export function parkingEndOf({ until }: Pick<ParkingPlan, 'until'>): number {
  return localMomentOf(until, 24).getTime();
}

/** The plan counts on a charger, and the charge has fallen all the same. */
export function isChargerOff(
  { lookInDays, peakPct }: ParkingPlan,
  { latest }: BatterySummary,
): boolean {
  return lookInDays !== null && latest !== null && latest.socPct <= peakPct - CHARGER_OFF_FALL_PCT;
}

/** The last sign of a drive or a charge, seen or not. 0 if there is none. */
export function lastChargeAt({ samples, chargedAt }: DrainRecord): number {
  const risen = samples.findLast(
    ({ afterCharge, socPct }, place) =>
      afterCharge || socPct >= (samples[place - 1]?.socPct ?? Infinity) + SMALLEST_CHARGE_PCT,
  );
  return Math.max(chargedAt ?? 0, risen?.at ?? 0);
}

/** One that was in use when last read has probably been driven since, whatever its forecast says. */
export function wasLaidUp({ drain, latest }: BatterySummary): boolean {
  const stoodSince = Math.max(lastChargeAt(drain), drain.samples[0]?.at ?? Infinity);
  return latest !== null && latest.takenAt - stoodSince >= LAID_UP_AFTER_MS;
}
