import { DAY_MS } from '../../../src/domain/common/time';
import type { WriteResult } from '../../../src/protocol/syncMessages';
import { isReadingsWrite, type Write } from '../../../src/protocol/write';
import { rowsOf, type Queryable } from '../database/pool';

const READING_RECEIPT_LIFE_MS = 7 * DAY_MS;

/** The newest values come many times a minute, and applying them again changes nothing. */
const needsReceipt = ({ type }: Write): boolean => type !== 'readings.latest';

export async function loadReceipts(
  db: Queryable,
  accountId: string,
  writes: readonly Write[],
): Promise<Map<string, WriteResult>> {
  if (!writes.some(needsReceipt)) return new Map();
  const rows = await rowsOf<{ result: WriteResult }>(
    db,
    `select json_strip_nulls(json_build_object(
       'id', write_id, 'status', status, 'reason', reason, 'message', message)) as result
     from write_receipts where account_id = $1 and write_id = any($2)`,
    [accountId, writes.map(({ id }) => id)],
  );
  return new Map(rows.map(({ result }) => [result.id, result]));
}

export async function saveReceipts(
  db: Queryable,
  accountId: string,
  writes: readonly Write[],
  results: ReadonlyMap<string, WriteResult>,
  now: number,
): Promise<void> {
  const rows = writes.filter(needsReceipt).map((write) => ({
    ...results.get(write.id),
    expiresAt: isReadingsWrite(write) ? now + READING_RECEIPT_LIFE_MS : null,
  }));
  if (rows.length === 0) return;
  await rowsOf(
    db,
    `insert into write_receipts (account_id, write_id, status, reason, message, expires_at)
     select $1, id, status, reason, message, from_ms("expiresAt")
     from json_to_recordset($2)
       as given (id uuid, status int, reason text, message text, "expiresAt" bigint)
     on conflict do nothing`,
    [accountId, JSON.stringify(rows)],
  );
}
