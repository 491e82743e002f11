import { forgetPushTokens } from '../accounts/accountRepository';
import { rowsOf, type Queryable } from '../database/pool';
import { logRemovals } from '../removals/removalLog';
import { tokenHashIn, type Session } from './sessions';

async function closeWhere(db: Queryable, condition: string, values: unknown[]): Promise<void> {
  const closed = await rowsOf<{ of: string; who: string; pushToken: string | null }>(
    db,
    `delete from sessions where ${condition}
     returning account_id as of, encode(token_hash, 'hex') as who, push_token as "pushToken"`,
    values,
  );
  const pushTokens = closed.flatMap(({ pushToken }) => pushToken ?? []);
  if (pushTokens.length > 0) await forgetPushTokens(db, closed[0]!.of, pushTokens);
  await logRemovals(db, 'session', closed);
}

export function closeSession(db: Queryable, tokenHash: Buffer): Promise<void> {
  return closeWhere(db, 'token_hash = $1', [tokenHash]);
}

export function closeOtherSessions(db: Queryable, { tokenHash, actor }: Session): Promise<void> {
  return closeWhere(db, 'account_id = $1 and token_hash <> $2', [actor.id, tokenHash]);
}

/** Each token is remembered for as long as it would have lived, so that its phone learns why. */
export async function closeSessionsForDeletion(db: Queryable, accountId: string): Promise<void> {
  await rowsOf(
    db,
    `with closed as (delete from sessions where account_id = $1 returning token_hash, expires_at)
     insert into sessions_of_deleted_accounts select * from closed`,
    [accountId],
  );
}

export async function isOfDeletedAccount(db: Queryable, authorization?: string): Promise<boolean> {
  const tokenHash = tokenHashIn(authorization);
  const sql = 'select from sessions_of_deleted_accounts where token_hash = $1';
  return tokenHash !== undefined && (await rowsOf(db, sql, [tokenHash])).length > 0;
}
