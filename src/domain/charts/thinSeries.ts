import { medianOf } from '../common/lists';
import { DAY_MS, type TimeSpan } from '../common/time';
import type { Reading } from '../records/reading';

export type Measure = 'socPct' | 'voltageMv';

const LONGEST_JOIN_MS = 3 * DAY_MS;

/** The lowest and highest reading of each of `buckets` stretches, so that no extreme is lost. */
export function thinSeries(
  readings: readonly Reading[],
  measure: Measure,
  span: TimeSpan,
  buckets: number,
): Reading[] {
  const bucketMs = (span.to - span.from) / buckets;
  const thinned: Reading[] = [];
  for (let row = 0; row < readings.length;) {
    let lowest = readings[row]!;
    let highest = lowest;
    for (const endsAt = lowest.takenAt + bucketMs; row < readings.length; row++) {
      const reading = readings[row]!;
      if (reading.takenAt >= endsAt) break;
      if (reading[measure] < lowest[measure]) lowest = reading;
      if (reading[measure] >= highest[measure]) highest = reading;
    }
    thinned.push(...new Set([lowest, highest].sort((a, b) => a.takenAt - b.takenAt)));
  }
  return thinned;
}

/** Runs of readings that a line may join. A pause that is long for this vehicle stays a gap. */
export function splitAtGaps(points: readonly Reading[], span: TimeSpan): Reading[][] {
  const steps = points.slice(1).map((point, place) => point.takenAt - points[place]!.takenAt);
  const gapMs = Math.min(
    LONGEST_JOIN_MS,
    Math.max(3 * medianOf(steps), (span.to - span.from) / 20),
  );
  const runs: Reading[][] = [];
  points.forEach((point, place) => {
    if (place === 0 || steps[place - 1]! > gapMs) runs.push([]);
    runs.at(-1)!.push(point);
  });
  return runs;
}
