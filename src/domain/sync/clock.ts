import { MINUTE_MS } from '../common/time';
import { lastTakenAt } from '../readings/columns';
import type { Write } from './write';

/** How far two corrected clocks may still disagree. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS;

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

/**
 * What to add to a write's times. The skew from before it was made holds if that puts it between
 * that sync and now; otherwise the clock had been set by then. No write ends up in the future.
 */
export function shiftOf(write: Write, { now, skewMs }: ClockView): number {
  const newest = newestTimeIn(write);
  if (write.clock) {
    const at = newest + write.clock.skewMs;
    const fits = at >= write.clock.syncedAt - CLOCK_TOLERANCE_MS && at <= now + CLOCK_TOLERANCE_MS;
    if (fits) return write.clock.skewMs;
  }
  return newest + skewMs > now + CLOCK_TOLERANCE_MS ? now - newest : skewMs;
}

export function correctedTimeOf(write: Write, clock: ClockView): number {
  return Math.max(0, newestTimeIn(write) + shiftOf(write, clock));
}

function newestTimeIn(write: Write): number {
  if (write.type === 'readings.add') return lastTakenAt(write.data.stepMs);
  if (write.type === 'readings.latest') return write.data.takenAt;
  return Date.parse(write.updatedAt);
}
