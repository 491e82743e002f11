import { Refusal } from '../../../src/domain/common/refusal';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/common/time';
import type { ServerContext } from '../context';
import { rowsOf, type Queryable } from '../database/pool';
import { keyedHash } from './keyedHash';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** No sign-in limit here is an address's alone, since strangers could spend it to lock its owner out. */
const RATE_LIMITS = {
  codesFromIp: { most: 300, withinMs: QUARTER_HOUR_MS },
  triesFromIp: { most: 600, withinMs: QUARTER_HOUR_MS },
  wrongTriesFromIp: { most: 100, withinMs: DAY_MS },
  signInCodesFromIp: { most: 15, withinMs: DAY_MS },
  invitesSent: { most: 100, withinMs: HOUR_MS },
  invitesToOneAddress: { most: 30, withinMs: HOUR_MS },
  invitesReceived: { most: 60, withinMs: HOUR_MS },
  reports: { most: 30, withinMs: HOUR_MS },
} as const;

type RateRule = keyof typeof RATE_LIMITS;

/** A rule, whose it is, and what narrows it further. */
export type Allowance = [rule: RateRule, subject: string, narrowedTo?: string];

function keyOf(secret: string, [rule, subject, narrowedTo]: Allowance): [Buffer, string] {
  const narrowing = narrowedTo ? keyedHash(secret, subject, narrowedTo).toString('hex') : '';
  return [keyedHash(secret, subject), rule + narrowing];
}

export function tooManyRequests(waitMs: number): Refusal {
  return new Refusal(
    'tooManyRequests',
    `Too many tries; wait ${Math.ceil(waitMs / MINUTE_MS)} min`,
    {
      retryAfterS: Math.ceil(waitMs / SECOND_MS),
    },
  );
}

/**
 * Counts one use of each allowance, in PostgreSQL so that all servers share the count. Run it in
 * a transaction: a refusal then rolls back, and waiting out one limit spends none of the others.
 */
export async function spendAllowances(
  db: Queryable,
  { secret, now }: ServerContext,
  allowances: Allowance[],
): Promise<void> {
  for (const allowance of allowances) {
    const { most, withinMs } = RATE_LIMITS[allowance[0]];
    const [row] = await rowsOf<{ spent: number; expiresAt: number }>(
      db,
      `insert into rate_limits as counted values ($1, $2, 1, from_ms($4))
       on conflict (subject_hash, rule) do update set
         spent = case when counted.expires_at > from_ms($3) then counted.spent + 1 else 1 end,
         expires_at = case when counted.expires_at > from_ms($3) then counted.expires_at else from_ms($4) end
       returning spent, to_ms(expires_at) as "expiresAt"`,
      [...keyOf(secret, allowance), now(), now() + withinMs],
    );
    if (row!.spent > most) throw tooManyRequests(row!.expiresAt - now());
  }
}

export async function refundAllowances(
  db: Queryable,
  { secret }: ServerContext,
  allowances: Allowance[],
): Promise<void> {
  for (const allowance of allowances) {
    await rowsOf(
      db,
      'update rate_limits set spent = spent - 1 where subject_hash = $1 and rule = $2',
      keyOf(secret, allowance),
    );
  }
}

export async function forgetAllowances(
  db: Queryable,
  subjectHash: Buffer,
  rulePrefix: 'signIn' | '',
): Promise<void> {
  await db.query('delete from rate_limits where subject_hash = $1 and starts_with(rule, $2)', [
    subjectHash,
    rulePrefix,
  ]);
}
