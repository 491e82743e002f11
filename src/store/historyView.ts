import { mergeReadings, unpackReadings, type ReadingColumns } from '../domain/readings/columns';
import type { Reading } from '../domain/readings/reading';
import { readingsIn, type ReadingsWrite } from '../domain/sync/applyWrite';
import { useAccountStore, type AccountState } from './accountStore';
import { device } from './device';

export function queuedHistoryOf({ unsent }: AccountState, vehicleId: string): ReadingsWrite[] {
  return unsent.flatMap(({ write }) =>
    write.type === 'readings.add' && write.vehicleId === vehicleId ? write : [],
  );
}

/** The downloaded history, with the readings that this phone has yet to upload. */
export function historyWithQueued(
  stored: ReadingColumns | undefined,
  queued: readonly ReadingsWrite[],
): readonly Reading[] {
  const { skewMs } = useAccountStore.getState();
  const clock = { now: device().now() + skewMs, skewMs };
  return mergeReadings(
    stored ? unpackReadings(stored) : [],
    queued.flatMap((write) => readingsIn(write, clock)),
  );
}
