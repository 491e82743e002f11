import { CLOCK_TOLERANCE_MS, MINUTE_MS, type TimeSpan } from '../domain/common/time';
import { lastTakenAt, packReadings, unpackReadings } from '../domain/records/readingColumns';
import type { VehicleWrite, Write } from './write';

/** One connection saves a reading every five minutes. */
const SHORTEST_PAUSE_MS = 10 * MINUTE_MS;

/** What to add to a phone's times. Whole minutes, so that time in transit does not count. */
export function clockSkewOf(sentAt: string | undefined, receivedAt: number): number {
  if (sentAt === undefined) return 0;
  return Math.round((receivedAt - Date.parse(sentAt)) / MINUTE_MS) * MINUTE_MS || 0;
}

export const isSameSkew = (a: number, b: number): boolean => Math.abs(a - b) <= CLOCK_TOLERANCE_MS;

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
  return possible.find((skew) => isSameSkew(skew, seen)) ?? Math.max(...possible);
}

/**
 * A batch of readings can span days. If the clock was set meanwhile, that happened in one of its
 * pauses, so each stretch between them is corrected as a write of its own.
 */
export function splitWhereClockMayDiffer(write: VehicleWrite, clock: ClockView): VehicleWrite[] {
  const wasSet = write.clock !== undefined && write.clock.skewMs !== clock.skewMs;
  if (write.type !== 'readings.add' || !wasSet) return [write];
  const readings = unpackReadings(write.data);
  const starts = write.data.stepMs.flatMap((step, row) =>
    row === 0 || step >= SHORTEST_PAUSE_MS ? row : [],
  );
  return starts.map((start, place) => ({
    ...write,
    data: packReadings(readings.slice(start, starts[place + 1])),
  }));
}

function spanOf({ type, data, updatedAt }: Write): TimeSpan {
  if (type === 'readings.add') return { from: data.stepMs[0]!, to: lastTakenAt(data.stepMs) };
  const at = type === 'readings.latest' ? data.takenAt : Date.parse(updatedAt);
  return { from: at, to: at };
}
