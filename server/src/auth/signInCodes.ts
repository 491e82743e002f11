import { randomInt } from 'node:crypto';
import {
  afterSignIn,
  afterWrongTry,
  CODE_DIGITS,
  CODE_LIFE_MS,
  GUESS_LIMIT,
  MOST_LIVE_CODES,
  NO_GUESSES,
  TRIES_PER_CODE,
  type Guesses,
} from '../../../src/domain/account/signInCode';
import type { ServerContext } from '../context';
import { rowsOf, type Queryable } from '../database/pool';
import { keyedHash } from './keyedHash';
import { tooManyRequests } from './rateLimits';

interface StoredCode {
  codeHash: Buffer;
  expiresAt: number;
  /** Null for a long code, whose tries never run out. */
  triesLeft: number | null;
}

/** Holds the address until the transaction ends, so that parallel requests and tries take turns. */
async function lockAddress(
  db: Queryable,
  emailHash: Buffer,
  now: number,
): Promise<{ codes: StoredCode[]; guesses: Guesses }> {
  await rowsOf(db, `select pg_advisory_xact_lock(hashtext('signIn'), $1)`, [
    emailHash.readInt32BE(),
  ]);
  const codes = await rowsOf<StoredCode>(
    db,
    `select code_hash as "codeHash", to_ms(expires_at) as "expiresAt",
       case when not is_long then $3 - tries end as "triesLeft"
     from sign_in_codes where email_hash = $1 and expires_at > from_ms($2) order by expires_at`,
    [emailHash, now, TRIES_PER_CODE],
  );
  const [guesses = NO_GUESSES] = await rowsOf<Guesses>(
    db,
    'select wrong_at as "wrongAt", long_codes as "longCodes" from sign_in_guesses where email_hash = $1',
    [emailHash],
  );
  return { codes, guesses };
}

const isLive = ({ triesLeft }: StoredCode): boolean => triesLeft !== 0;

/** Earlier codes stay valid, so whenever this refuses, the address's inbox holds one that works. */
export async function issueCode(
  db: Queryable,
  { secret, now }: ServerContext,
  email: string,
): Promise<string> {
  const emailHash = keyedHash(secret, email);
  const { codes, guesses } = await lockAddress(db, emailHash, now());
  const live = codes.filter(isLive);
  if (live.length >= MOST_LIVE_CODES) throw tooManyRequests(live[0]!.expiresAt - now());

  const digits = guesses.longCodes ? CODE_DIGITS.long : CODE_DIGITS.short;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  await rowsOf(
    db,
    `insert into sign_in_codes (email_hash, code_hash, expires_at, is_long)
     values ($1, $2, from_ms($3), $4)
     on conflict (email_hash, code_hash) do update set expires_at = from_ms($3), tries = 0`,
    [emailHash, keyedHash(secret, email, code), now() + CODE_LIFE_MS, guesses.longCodes],
  );
  return code;
}

export interface CodeTry {
  /** `pointless` where no code is live, so that the try could neither succeed nor count. */
  outcome: 'right' | 'wrong' | 'pointless';
  /** Wrong tries have spent the code that was given, or every code. */
  usedUp: boolean;
}

/** A right code spends all of the address's codes. A wrong one costs each short code a try. */
export async function tryCode(
  db: Queryable,
  { secret, now }: ServerContext,
  email: string,
  code: string,
): Promise<CodeTry> {
  const emailHash = keyedHash(secret, email);
  const { codes, guesses } = await lockAddress(db, emailHash, now());
  const given = codes.find(({ codeHash }) => codeHash.equals(keyedHash(secret, email, code)));
  if (given && isLive(given)) {
    await forgetSignIns(db, emailHash);
    await saveGuesses(db, emailHash, afterSignIn(guesses));
    return { outcome: 'right', usedUp: false };
  }
  if (!codes.some(isLive)) return { outcome: 'pointless', usedUp: codes.length > 0 };

  const guessed = afterWrongTry(guesses, now());
  const cost = guessed.longCodes ? TRIES_PER_CODE : 1;
  await saveGuesses(db, emailHash, guessed);
  await rowsOf(db, 'update sign_in_codes set tries = least(tries + $2, $3) where email_hash = $1', [
    emailHash,
    cost,
    TRIES_PER_CODE,
  ]);
  const noneLeft = codes.every(({ triesLeft }) => triesLeft !== null && triesLeft <= cost);
  return { outcome: 'wrong', usedUp: given !== undefined || noneLeft };
}

async function saveGuesses(
  db: Queryable,
  emailHash: Buffer,
  { wrongAt, longCodes }: Guesses,
): Promise<void> {
  if (wrongAt.length === 0) return;
  await rowsOf(
    db,
    `insert into sign_in_guesses values ($1, $2, $3, from_ms($4))
     on conflict (email_hash) do update set wrong_at = $2, long_codes = $3, expires_at = from_ms($4)`,
    [
      emailHash,
      JSON.stringify(wrongAt),
      longCodes,
      longCodes ? null : wrongAt.at(-1)! + GUESS_LIMIT.withinMs,
    ],
  );
}

export async function withdrawCode(
  { pool, secret }: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  await rowsOf(pool, 'delete from sign_in_codes where email_hash = $1 and code_hash = $2', [
    keyedHash(secret, email),
    keyedHash(secret, email, code),
  ]);
}

export async function forgetSignIns(db: Queryable, emailHash: Buffer): Promise<void> {
  await rowsOf(db, 'delete from sign_in_codes where email_hash = $1', [emailHash]);
  await rowsOf(db, 'delete from sign_in_guesses where email_hash = $1', [emailHash]);
}
