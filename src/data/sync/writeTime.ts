import { CLOCK_TOLERANCE_MS } from '../../domain/common/time';
import type { Change, Write } from '../../protocol/write';
import type { PhoneTime } from './phoneClock';
import { editedRecordOf, recordKeyOf, type QueuedView } from './queuedView';

/** For each record, the time of its last queued write, by the server's clock. */
export function lastQueuedTimes(writes: readonly Write[]): Map<string, number> {
  return new Map(
    writes.map((write) => [
      recordKeyOf(write),
      Date.parse(write.updatedAt) + (write.clock?.skewMs ?? 0),
    ]),
  );
}

/**
 * When a change is made, by the phone's clock. An edit must not lose to what it was made on top of:
 * this phone's own queued write, or a value from a phone whose clock runs a little ahead.
 */
export function timesOfChange(
  change: Change,
  view: QueuedView,
  queuedTimes: ReadonlyMap<string, number>,
  { now, skewMs, syncedAt, jumpedMs }: PhoneTime,
): Pick<Write, 'updatedAt' | 'clock'> {
  const { createdAt = 0, editedAt = {} } = editedRecordOf(change, view) ?? {};
  const lastEditSeen = Math.max(createdAt, ...Object.values(editedAt));
  const afterSeen = Math.min(lastEditSeen + 1, now + CLOCK_TOLERANCE_MS);
  const at = Math.max(now, afterSeen, queuedTimes.get(recordKeyOf(change)) ?? 0);
  const updatedAt = new Date(at - skewMs).toISOString();
  return syncedAt === null ? { updatedAt } : { updatedAt, clock: { skewMs, syncedAt, jumpedMs } };
}
