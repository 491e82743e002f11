import {
  lastTakenAt,
  mergeReadings,
  packReadings,
  unpackReadings,
  type ReadingColumns,
} from '../../domain/records/readingColumns';

/** Both runs as one, without what lies before `since`. Most often the second just follows the first. */
export function joinColumns(
  held: ReadingColumns,
  added: ReadingColumns,
  since = 0,
): ReadingColumns {
  const step = (added.stepMs[0] ?? 0) - lastTakenAt(held.stepMs);
  if (step <= 0 || (held.stepMs[0] ?? since) < since) {
    const recent = unpackReadings(held).filter(({ takenAt }) => takenAt >= since);
    return packReadings(mergeReadings(recent, unpackReadings(added)));
  }
  const joined = { ...held };
  for (const name of Object.keys(held) as (keyof ReadingColumns)[]) {
    joined[name] = held[name].concat(added[name]);
  }
  joined.stepMs[held.stepMs.length] = step;
  return joined;
}
