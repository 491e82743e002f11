import type { BatterySummary, Crank } from '../records/battery';
import { hasSign, temperatureOf, type JudgedReading, type Reading } from '../records/reading';
import type { VoltageLimits } from '../records/voltageLimits';
import { SAME_VISIT_MS } from './followActivity';

export const REMEMBERED_CRANKS = 24;

/** A start as people are shown it. */
export interface Start {
  at: number;
  minMv: number;
  /** It happened some time before `at`, when the sensor was next read. */
  heardLater: boolean;
  tempC: number | null;
}

export function startOf({ at, minMv, tempC, heardLater = false }: Crank): Start {
  return { at, minMv, heardLater, tempC: heardLater ? null : temperatureOf({ tempC }) };
}

/** The starts in a stretch of history, oldest first. */
export function startsIn(readings: readonly Reading[], battery: BatterySummary): Start[] {
  return readings.flatMap(({ takenAt: at, crankMinMv: minMv, tempC }, row) => {
    if (minMv === null) return [];
    const remembered = battery.cranks.find((crank) => crank.at === at);
    // The phone's own queue still holds the crank that the server will leave out.
    if (!remembered && minMv === battery.foreignCrankMv) return [];
    const heardLater = remembered?.heardLater ?? beginsVisit(at, readings[row - 1]);
    return startOf({ at, minMv, tempC, heardLater });
  });
}

/** Without a sign that says otherwise, the crank of such a reading counts as heard later. */
export function beginsVisit(at: number, previous: Reading | null | undefined): boolean {
  return !previous || Math.abs(at - previous.takenAt) >= SAME_VISIT_MS;
}

/** The sensor repeats its last crank, so the value of the one before or after is that crank. */
export function isNewCrank(
  { cranks, foreignCrankMv }: BatterySummary,
  minMv: number,
  at: number,
): boolean {
  if (foreignCrankMv !== undefined) return minMv !== foreignCrankMv;
  const before = cranks.findLastIndex((crank) => crank.at <= at);
  return cranks[before]?.minMv !== minMv && cranks[before + 1]?.minMv !== minMv;
}

/** Zero is none, and no crank lifts the voltage above the charging range. */
export function isCrank(minMv: number | null, limits: VoltageLimits): minMv is number {
  return minMv !== null && minMv > 0 && minMv <= limits.chargingMaxMv;
}

/** Remembers the new cranks, and leaves `crankMinMv` only on the readings that brought one. */
export function siftCranks(
  stored: BatterySummary,
  incoming: readonly JudgedReading[],
  { limits, pairedAt }: { limits: VoltageLimits; pairedAt: number },
): { battery: BatterySummary; readings: JudgedReading[] } {
  const battery = { ...stored, cranks: [...stored.cranks] };
  const { cranks } = battery;

  const readings = incoming.map((reading, row) => {
    const { takenAt: at, crankMinMv: minMv, tempC } = reading;
    if (battery.foreignCrankMv === null && at >= pairedAt) battery.foreignCrankMv = minMv ?? 0;
    if (minMv === null) return reading;

    const seen = hasSign(reading, 'startSeen');
    const isNew = seen ? !cranks.some((crank) => crank.at === at) : isNewCrank(battery, minMv, at);
    if (!isNew || !isCrank(minMv, limits)) return { ...reading, crankMinMv: null };

    const heardLater =
      !seen &&
      (hasSign(reading, 'startMissed') || beginsVisit(at, incoming[row - 1] ?? stored.latest));
    const place = cranks.findLastIndex((crank) => crank.at <= at) + 1;
    cranks.splice(place, 0, { at, minMv, tempC, heardLater });
    if (battery.foreignCrankMv !== undefined && at >= pairedAt) delete battery.foreignCrankMv;
    return reading;
  });
  return { readings, battery: { ...battery, cranks: thinCranks(cranks) } };
}

/**
 * Keeps the newest starts and thins the older ones where they lie closest, so that a slow decline
 * still has a baseline from months ago.
 */
function thinCranks(cranks: readonly Crank[]): Crank[] {
  const kept = [...cranks];
  while (kept.length > REMEMBERED_CRANKS) {
    const spans = kept
      .slice(1, -REMEMBERED_CRANKS / 3)
      .map((_, place) => kept[place + 2]!.at - kept[place]!.at);
    kept.splice(1 + spans.indexOf(Math.min(...spans)), 1);
  }
  return kept;
}

/** 0 if no start was ever seen live. */
export function lastSeenStartAt({ cranks }: BatterySummary): number {
  return cranks.findLast(({ heardLater }) => !heardLater)?.at ?? 0;
}
