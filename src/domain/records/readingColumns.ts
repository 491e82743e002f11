import { z } from 'zod';
import { LAST_INSTANT } from '../common/fields';
import { ALTERNATOR_STATUSES, READING_RANGES, type Reading } from './reading';

// One pass over a column: a schema for each cell would cost more than storing the readings does.
function columnSchema([minimum, maximum]: readonly [number, number]): z.ZodType<
  number[],
  number[]
> {
  const fits = (cell: number): boolean =>
    Number.isInteger(cell) && cell >= minimum && cell <= maximum;
  return z
    .unknown()
    .refine((cells) => Array.isArray(cells) && cells.every(fits), {
      error: `Expected whole numbers from ${minimum} to ${maximum}`,
      abort: true,
    })
    .meta({ type: 'array', items: { type: 'integer', minimum, maximum } }) as z.ZodType<
    number[],
    number[]
  >;
}

/** Readings as they travel and rest, oldest first: a ninth of their size as objects. */
export const readingColumnsSchema = z
  .object({
    /** Milliseconds since the reading before, or since 1970 for the first. */
    stepMs: columnSchema([0, LAST_INSTANT]),
    voltageMv: columnSchema(READING_RANGES.voltageMv),
    socPct: columnSchema(READING_RANGES.socPct),
    healthPct: columnSchema(READING_RANGES.healthPct),
    remainingMonths: columnSchema(READING_RANGES.remainingMonths),
    alternator: columnSchema(READING_RANGES.alternator),
    tempC: columnSchema(READING_RANGES.tempC),
    crankMinMv: columnSchema(READING_RANGES.crankMinMv),
  })
  .refine(
    (columns) => Object.values(columns).every(({ length }) => length === columns.stepMs.length),
    'Expected columns of equal length',
  )
  .refine(({ stepMs }) => lastTakenAt(stepMs) <= LAST_INSTANT, 'Expected times before 2200');
export type ReadingColumns = z.infer<typeof readingColumnsSchema>;

export function lastTakenAt(stepMs: readonly number[]): number {
  return stepMs.reduce((sum, step) => sum + step, 0);
}

/** Takes readings oldest first. */
export function packReadings(readings: readonly Reading[]): ReadingColumns {
  return {
    stepMs: readings.map((reading, row) => reading.takenAt - (readings[row - 1]?.takenAt ?? 0)),
    voltageMv: readings.map((reading) => reading.voltageMv),
    socPct: readings.map((reading) => reading.socPct),
    healthPct: readings.map((reading) => reading.healthPct),
    remainingMonths: readings.map((reading) => reading.remainingMonths),
    alternator: readings.map((reading) => ALTERNATOR_STATUSES.indexOf(reading.alternator)),
    tempC: readings.map((reading) => reading.tempC),
    crankMinMv: readings.map((reading) => reading.crankMinMv ?? 0),
  };
}

export function unpackReadings(columns: ReadingColumns): Reading[] {
  let takenAt = 0;
  return columns.stepMs.map((step, row) => ({
    takenAt: (takenAt += step),
    voltageMv: columns.voltageMv[row]!,
    socPct: columns.socPct[row]!,
    healthPct: columns.healthPct[row]!,
    remainingMonths: columns.remainingMonths[row]!,
    alternator: ALTERNATOR_STATUSES[columns.alternator[row]!]!,
    tempC: columns.tempC[row]!,
    crankMinMv: columns.crankMinMv[row] || null,
  }));
}

/** Both runs, oldest first. A reading's time is its id, so one that is in both counts once. */
export function mergeReadings(
  held: readonly Reading[],
  added: readonly Reading[],
): readonly Reading[] {
  if (added.length === 0) return held;
  return [...held, ...added]
    .sort((a, b) => a.takenAt - b.takenAt)
    .filter((reading, row, all) => reading.takenAt !== all[row - 1]?.takenAt);
}
