import isEqual from 'fast-deep-equal';
import type { EditTimes } from '../../domain/common/fields';
import type { WriteResult } from '../../protocol/syncMessages';
import type { Write } from '../../protocol/write';
import type { Setback } from '../storage/writeQueue';
import { editedRecordOf, recordKeyOf, type QueuedView } from './queuedView';

/** Set by the app or by a reading, so nobody typed the value that lost. */
const UNTYPED_FIELDS = ['systemVolts', 'expectedSerial'];

/**
 * What each answered write came to, by id. `server` is the server's state after them, and `queued`
 * all of this phone's writes to the same records, in order.
 */
export function setbacksOf(
  results: readonly WriteResult[],
  queued: readonly Write[],
  server: QueuedView,
): Map<string, Setback> {
  const resultOf = new Map(results.map((result) => [result.id, result]));
  const setbacks = new Map<string, Setback>();
  const editedLater = new Set<string>();
  for (const write of [...queued].reverse()) {
    // Losing to one's own next edit is no news.
    const lastWords = Object.keys(write.data).filter((field) => {
      const key = `${recordKeyOf(write)}/${field}`;
      return !editedLater.has(key) && editedLater.add(key);
    });
    const result = resultOf.get(write.id);
    if (!result) continue;
    setbacks.set(
      write.id,
      result.status === 200
        ? overruling(write, lastWords, editedRecordOf(write, server))
        : refusal(write, result),
    );
  }
  return setbacks;
}

function refusal({ type }: Write, { reason = 'invalid' }: WriteResult): Setback {
  // Only its owner can delete a vehicle, so one that is out of their reach is gone, as they wished.
  return type === 'vehicle.delete' && reason === 'noAccess' ? null : { refused: reason };
}

function overruling(
  { type, data }: Write,
  fields: string[],
  record: { editedAt: EditTimes } | undefined,
): Setback {
  const ours: Record<string, unknown> = { ...data };
  const theirs: Record<string, unknown> = { ...record };
  // The edit of a deadline that is done by now went to its successor.
  if (!record || theirs.doneAt) return null;
  const lost = fields
    .filter((field) =>
      type === 'profile.edit' ? field === 'displayName' : !UNTYPED_FIELDS.includes(field),
    )
    .filter((field) => field in record.editedAt && !isEqual(ours[field], theirs[field]));
  return lost.length > 0
    ? { overruled: Object.fromEntries(lost.map((field) => [field, theirs[field]])) }
    : null;
}
