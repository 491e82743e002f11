import { createHash, randomBytes } from 'node:crypto';
import { signedOut } from '../../../src/domain/common/refusal';
import { DAY_MS } from '../../../src/domain/common/time';
import type { Actor } from '../../../src/domain/records/profile';
import type { ServerContext } from '../context';
import { rowsOf, type Queryable } from '../database/pool';
import { SYNC_HEAD, type SyncHead } from '../sync/syncHead';

/** Long enough for a camper's winter. */
export const SESSION_IDLE_MS = 180 * DAY_MS;

export interface Session {
  tokenHash: Buffer;
  actor: Actor;
  /** Read with the session, so that an idle sync takes one statement. */
  head: SyncHead;
}

const hashOf = (token: string): Buffer => createHash('sha256').update(token).digest();

export function tokenHashIn(authorization = ''): Buffer | undefined {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  return token === undefined ? undefined : hashOf(token);
}

export async function openSession(db: Queryable, accountId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.query(
    'insert into sessions (token_hash, account_id, expires_at) values ($1, $2, from_ms($3))',
    [hashOf(token), accountId, now + SESSION_IDLE_MS],
  );
  return token;
}

export async function authenticate(
  { pool, now }: ServerContext,
  authorization?: string,
): Promise<Session> {
  const tokenHash = tokenHashIn(authorization);
  if (!tokenHash) throw signedOut();
  const [found] = await rowsOf<Actor & { expiresAt: number; head: SyncHead }>(
    pool,
    `select id, email, display_name as "displayName", to_ms(expires_at) as "expiresAt",
       ${SYNC_HEAD} as head
     from sessions join accounts on id = account_id where token_hash = $1`,
    [tokenHash],
  );
  if (!found || found.expiresAt <= now()) throw signedOut();

  const { expiresAt, head, ...actor } = found;
  const renewedUntil = now() + SESSION_IDLE_MS;
  // Once a day, so that an idle sync writes nothing.
  if (renewedUntil - expiresAt >= DAY_MS) {
    await pool.query('update sessions set expires_at = from_ms($2) where token_hash = $1', [
      tokenHash,
      renewedUntil,
    ]);
  }
  return { tokenHash, actor, head };
}
