import type { Actor } from '../../../src/domain/records/profile';
import { vehiclesNamedIn, type SyncRequest } from '../../../src/protocol/syncMessages';
import { changedParts, withOnlyParts } from '../../../src/protocol/vehicleParts';
import { cursorAt, DIGEST_MARK, encodeCursor } from './cursor';
import type { Download } from './downloadChanges';
import type { SyncHead } from './syncHead';
import type { Uploaded } from './uploadWrites';

/**
 * Answers the two commonest syncs without another statement: a poll, and a reading from a phone
 * that lacked nothing. Null for all others. `head` was read before the request's writes.
 */
export function quickDownload(
  head: SyncHead,
  actor: Actor,
  request: SyncRequest,
  { revisions, stampsBefore }: Uploaded,
  now: number,
): Download | null {
  const { cursor, writes, history, omitUnchanged } = request;
  if (!cursor || !head.epoch || history.length > 0) return null;
  const nothing = { epoch: head.epoch, syncedAt: now, more: false, vehicles: [], history: [] };
  const current = encodeCursor(cursorAt(head, actor));
  if (writes.length === 0 && cursor.startsWith(DIGEST_MARK)) {
    return { ...nothing, cursor, more: cursor !== current.shortCursor };
  }
  if (cursor !== current.cursor) return null;
  if (writes.length === 0) return { ...nothing, ...current };

  const changedOnlySummaries =
    writes.every(({ type }) => type === 'readings.add' || type === 'readings.latest') &&
    new Set(vehiclesNamedIn(request)).size === revisions.length &&
    revisions.every(({ before, after }) => changedParts(before, after).length === 0);
  const nobodyCameBetween = head.owners.every(
    ({ id, stamp }) => stamp === (stampsBefore.get(id) ?? stamp),
  );
  if (!omitUnchanged || !changedOnlySummaries || !nobodyCameBetween) return null;

  const raised = new Set(revisions.map(({ after }) => after.ownerId));
  const owners = head.owners.map((owner) => ({
    ...owner,
    stamp: owner.stamp + Number(raised.has(owner.id)),
  }));
  return {
    ...nothing,
    ...encodeCursor(cursorAt({ ...head, owners }, actor)),
    vehicles: revisions.map(({ after }) => withOnlyParts(after, [])),
  };
}
