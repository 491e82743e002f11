import { DAY_MS, type TimeSpan } from '../common/time';
import type { Reading } from '../records/reading';
import type { Measure } from './thinSeries';

export const CHART_DAYS = [7, 30, 90] as const;
export type ChartDays = (typeof CHART_DAYS)[number];

export interface SeriesFigures {
  minimum: number;
  average: number;
  maximum: number;
}

/** Of all the readings, not only those that the chart draws. Takes at least one. */
export function figuresOf(readings: readonly Reading[], measure: Measure): SeriesFigures {
  let minimum = Infinity;
  let maximum = -Infinity;
  let sum = 0;
  for (const { [measure]: value } of readings) {
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
    sum += value;
  }
  return { minimum, average: sum / readings.length, maximum };
}

export function readingNearest(readings: readonly Reading[], at: number): Reading {
  const distance = (reading: Reading): number => Math.abs(reading.takenAt - at);
  return readings.reduce((nearest, reading) =>
    distance(reading) < distance(nearest) ? reading : nearest,
  );
}

/** The readings of the `days` before `until`, and a span that holds them all. */
export function periodOf(
  history: readonly Reading[],
  days: ChartDays,
  until: number,
): { readings: Reading[]; span: TimeSpan } {
  const span = { from: until - days * DAY_MS, to: Math.max(until, history.at(-1)?.takenAt ?? 0) };
  return { readings: history.filter(({ takenAt }) => takenAt >= span.from), span };
}
