import type { Crank } from '../records/battery';

export const REMEMBERED_CRANKS = 24;

/** The sensor repeats its last crank, so the value of the one before or after is that crank. */
export function isNewCrank(cranks: readonly Crank[], minMv: number, at: number): boolean {
  const before = cranks.findLastIndex((crank) => crank.at <= at);
  return cranks[before]?.minMv !== minMv && cranks[before + 1]?.minMv !== minMv;
}

/**
 * Keeps the newest starts and thins the older ones where they lie closest, so that a slow decline
 * still has a baseline from months ago.
 */
export function thinCranks(cranks: readonly Crank[]): Crank[] {
  const kept = [...cranks];
  while (kept.length > REMEMBERED_CRANKS) {
    const spans = kept
      .slice(1, -REMEMBERED_CRANKS / 3)
      .map((_, place) => kept[place + 2]!.at - kept[place]!.at);
    kept.splice(1 + spans.indexOf(Math.min(...spans)), 1);
  }
  return kept;
}
