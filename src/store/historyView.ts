import type { Reading } from '../domain/records/reading';
import {
  mergeReadings,
  unpackReadings,
  type ReadingColumns,
} from '../domain/records/readingColumns';
import { correctedSpanOf } from '../protocol/clock';
import type { Write } from '../protocol/write';
import { shiftReadings } from '../protocol/writes/readingWrites';
import { device, useAccountStore, type AccountState } from './clientStore';

type HistoryWrite = Extract<Write, { type: 'readings.add' }>;

export function queuedHistoryOf({ unsent }: AccountState, vehicleId: string): HistoryWrite[] {
  return unsent.flatMap(({ write }) =>
    write.type === 'readings.add' && write.vehicleId === vehicleId ? write : [],
  );
}

/** The downloaded history, with the readings that this phone has yet to upload. */
export function historyWithQueued(
  stored: ReadingColumns | undefined,
  queued: readonly HistoryWrite[],
): readonly Reading[] {
  const { skewMs } = useAccountStore.getState();
  const clock = { now: device().now() + skewMs, skewMs };
  return mergeReadings(
    stored ? unpackReadings(stored) : [],
    queued.flatMap((write) =>
      shiftReadings(unpackReadings(write.data), correctedSpanOf(write, clock).shiftMs),
    ),
  );
}
