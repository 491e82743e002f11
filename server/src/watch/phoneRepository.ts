import { DAY_MS } from '../../../src/domain/common/time';
import { SESSION_IDLE_MS } from '../auth/sessions';
import { rowsOf, type Queryable } from '../database/pool';

/** A phone that has been silent for longer may be in a drawer, or without the app. */
const TRUSTED_FOR_MS = 30 * DAY_MS;

export async function savePhone(
  db: Queryable,
  tokenHash: Buffer,
  { notifies, pushToken }: { notifies: boolean; pushToken: string | null },
): Promise<void> {
  await db.query(
    'update sessions set notifies = $2, push_token = coalesce($3, push_token) where token_hash = $1',
    [tokenHash, notifies, pushToken],
  );
}

/** Whether the account has just one phone, which can be relied on to notify of what it knows. */
export async function isToldByOnlyPhone(
  db: Queryable,
  accountId: string,
  now: number,
): Promise<boolean> {
  const phones = await rowsOf<{ tells: boolean }>(
    db,
    'select notifies and expires_at > from_ms($2) as tells from sessions where account_id = $1 limit 2',
    [accountId, now - TRUSTED_FOR_MS + SESSION_IDLE_MS],
  );
  return phones.length === 1 && phones[0]!.tells;
}
