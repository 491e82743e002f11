import { SECOND_MS } from '../common/time';

/** What is over sooner than this was a glitch. */
export const GLITCH_MS = 5 * SECOND_MS;
const SUDDEN_FALL_PCT = 20;

/** A percentage that ignores a sudden fall until it has held. Gauges sag during a start. */
export interface SteadyPercent {
  value: number;
  /** The values that counted in the last seconds. A fall is measured from their highest. */
  recent: { at: number; value: number }[];
  fellAt: number | null;
}

export function steadyPercent(
  before: SteadyPercent | undefined,
  value: number,
  at: number,
): SteadyPercent {
  const highest = Math.max(...(before?.recent ?? []).map((earlier) => earlier.value));
  const fellAt = highest - value > SUDDEN_FALL_PCT ? (before?.fellAt ?? at) : null;
  if (before && fellAt !== null && at - fellAt < GLITCH_MS) return { ...before, fellAt };

  const recent = before?.recent.filter((earlier) => at - earlier.at < GLITCH_MS) ?? [];
  return { value, recent: [...recent, { at, value }], fellAt: null };
}
