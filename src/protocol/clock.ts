import { CLOCK_TOLERANCE_MS, MINUTE_MS, type TimeSpan } from '../domain/common/time';
import { lastTakenAt } from '../domain/records/readingColumns';
import type { Write } from './write';

/** What to add to a phone's times. Whole minutes, so that time in transit does not count. */
export function clockSkewOf(sentAt: string | undefined, receivedAt: number): number {
  if (sentAt === undefined) return 0;
  return Math.round((receivedAt - Date.parse(sentAt)) / MINUTE_MS) * MINUTE_MS || 0;
}

export interface ClockView {
  /** By the server's clock. */
  now: number;
  skewMs: number;
}

/** When a write was made, or its readings taken, by the server's clock. */
export function correctedSpanOf(write: Write, clock: ClockView): TimeSpan & { shiftMs: number } {
  const { from, to } = spanOf(write);
  const shiftMs = skewAt(to, write, clock);
  return { from: Math.max(0, from + shiftMs), to: Math.max(0, to + shiftMs), shiftMs };
}

export function correctedTimeOf(write: Write, clock: ClockView): number {
  return correctedSpanOf(write, clock).to;
}

/**
 * A clock that was set between two syncs gives two skews, and the write came before or after that.
 * One that would put it outside those syncs is ruled out, and then the jump that the phone saw
 * decides. Failing that the later time counts, so that no edit loses to an earlier one.
 */
function skewAt(madeAt: number, { clock: before }: Write, { now, skewMs }: ClockView): number {
  const possible = [before?.skewMs ?? skewMs, skewMs].filter(
    (skew) =>
      madeAt + skew >= (before?.syncedAt ?? 0) - CLOCK_TOLERANCE_MS &&
      madeAt + skew <= now + CLOCK_TOLERANCE_MS,
  );
  if (possible.length === 0) return Math.min(skewMs, now - madeAt);
  const seen = before?.jumpedMs === undefined ? Infinity : before.skewMs - before.jumpedMs;
  return (
    possible.find((skew) => Math.abs(skew - seen) <= CLOCK_TOLERANCE_MS) ?? Math.max(...possible)
  );
}

function spanOf({ type, data, updatedAt }: Write): TimeSpan {
  if (type === 'readings.add') return { from: data.stepMs[0]!, to: lastTakenAt(data.stepMs) };
  const at = type === 'readings.latest' ? data.takenAt : Date.parse(updatedAt);
  return { from: at, to: at };
}
