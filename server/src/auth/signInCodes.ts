import { randomInt } from 'node:crypto';
import { CODE_LIFE_MS, TRIES_PER_CODE } from '../../../src/domain/account/signInCode';
import type { ServerContext } from '../context';
import { rowsOf, type Queryable } from '../database/pool';
import { keyedHash } from './keyedHash';

/** Replaces the address's code, if it had one. */
export async function issueCode(
  db: Queryable,
  { secret, now }: ServerContext,
  email: string,
): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await db.query(
    `insert into sign_in_codes (email_hash, code_hash, expires_at) values ($1, $2, from_ms($3))
     on conflict (email_hash) do update set code_hash = $2, expires_at = from_ms($3), tries = 0`,
    [keyedHash(secret, email), keyedHash(secret, email, code), now() + CODE_LIFE_MS],
  );
  return code;
}

/** Spends a try, and the code itself if it is right. The row's lock queues parallel tries. */
export async function redeemCode(
  db: Queryable,
  { secret, now }: ServerContext,
  email: string,
  code: string,
): Promise<boolean> {
  const emailHash = keyedHash(secret, email);
  const [tried] = await rowsOf<{ matches: boolean }>(
    db,
    `update sign_in_codes set tries = tries + 1
     where email_hash = $1 and tries < $3 and expires_at > from_ms($4)
     returning code_hash = $2 as matches`,
    [emailHash, keyedHash(secret, email, code), TRIES_PER_CODE, now()],
  );
  if (tried?.matches) await forgetCode(db, emailHash);
  return tried?.matches ?? false;
}

export async function forgetCode(db: Queryable, emailHash: Buffer): Promise<void> {
  await db.query('delete from sign_in_codes where email_hash = $1', [emailHash]);
}
