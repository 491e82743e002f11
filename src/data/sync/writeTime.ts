import { CLOCK_TOLERANCE_MS } from '../../domain/common/time';
import type { Change, Write } from '../../protocol/write';
import type { PhoneTime } from './phoneClock';
import type { QueuedView } from './queuedView';

const recordOf = ({ type, vehicleId, data }: Change): string =>
  `${type.split('.')[0]}/${vehicleId}/${'id' in data ? data.id : ''}`;

/** For each record, the time of its last queued write, by the server's clock. */
export function lastQueuedTimes(writes: readonly Write[]): Map<string, number> {
  return new Map(
    writes.map((write) => [
      recordOf(write),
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
  const afterSeen = Math.min(lastEditSeen(change, view) + 1, now + CLOCK_TOLERANCE_MS);
  const at = Math.max(now, afterSeen, queuedTimes.get(recordOf(change)) ?? 0);
  const updatedAt = new Date(at - skewMs).toISOString();
  return syncedAt === null ? { updatedAt } : { updatedAt, clock: { skewMs, syncedAt, jumpedMs } };
}

function lastEditSeen(change: Change, { profile, vehicles }: QueuedView): number {
  const latestOf = (record?: { createdAt: number; editedAt: Record<string, number> }): number =>
    record ? Math.max(record.createdAt, ...Object.values(record.editedAt)) : 0;
  switch (change.type) {
    case 'profile.edit':
      return latestOf(profile);
    case 'vehicle.edit':
      return latestOf(vehicles.get(change.vehicleId));
    case 'reminder.edit':
      return latestOf(
        vehicles.get(change.vehicleId)?.reminders.find(({ id }) => id === change.data.id),
      );
    default:
      return 0;
  }
}
