import { Refusal } from '../../../src/domain/common/refusal';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/common/time';
import type { ServerContext } from '../context';
import { rowsOf, type Queryable } from '../database/pool';
import { keyedHash } from './keyedHash';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/**
 * An address's limits are short, so that nobody is locked out for long. The daily limits for one
 * address from one IP keep a stranger from spending the short ones again and again.
 */
const RATE_LIMITS = {
  codesFromIp: { most: 300, withinMs: QUARTER_HOUR_MS },
  triesFromIp: { most: 600, withinMs: QUARTER_HOUR_MS },
  signInCodes: { most: 5, withinMs: QUARTER_HOUR_MS },
  signInCodesFromIp: { most: 15, withinMs: DAY_MS },
  signInTries: { most: 10, withinMs: QUARTER_HOUR_MS },
  signInTriesFromIp: { most: 20, withinMs: DAY_MS },
  invitesSent: { most: 100, withinMs: HOUR_MS },
  invitesToOneAddress: { most: 30, withinMs: HOUR_MS },
  invitesReceived: { most: 60, withinMs: HOUR_MS },
  reports: { most: 30, withinMs: HOUR_MS },
} as const;

type RateRule = keyof typeof RATE_LIMITS;

/** A rule, whose it is, and what narrows it further. */
type Allowance = [rule: RateRule, subject: string, narrowedTo?: string];

/**
 * Counts one use of each allowance, in PostgreSQL so that all servers share the count. Run it in
 * a transaction: a refusal then rolls back, and waiting out one limit spends none of the others.
 */
export async function spendAllowances(
  db: Queryable,
  { secret, now }: ServerContext,
  allowances: Allowance[],
): Promise<void> {
  for (const [rule, subject, narrowedTo] of allowances) {
    const { most, withinMs } = RATE_LIMITS[rule];
    const narrowing = narrowedTo ? keyedHash(secret, subject, narrowedTo).toString('hex') : '';
    const [row] = await rowsOf<{ spent: number; expiresAt: number }>(
      db,
      `insert into rate_limits as counted values ($1, $2, 1, from_ms($4))
       on conflict (subject_hash, rule) do update set
         spent = case when counted.expires_at > from_ms($3) then counted.spent + 1 else 1 end,
         expires_at = case when counted.expires_at > from_ms($3) then counted.expires_at else from_ms($4) end
       returning spent, to_ms(expires_at) as "expiresAt"`,
      [keyedHash(secret, subject), rule + narrowing, now(), now() + withinMs],
    );
    if (row!.spent > most) {
      const minutes = Math.ceil((row!.expiresAt - now()) / MINUTE_MS);
      throw new Refusal('tooManyRequests', `Too many tries; wait ${minutes} min`);
    }
  }
}

export async function forgetAllowances(
  db: Queryable,
  subjectHash: Buffer,
  rulePrefix: 'signIn' | 'signInCodes' | '',
): Promise<void> {
  await db.query('delete from rate_limits where subject_hash = $1 and starts_with(rule, $2)', [
    subjectHash,
    rulePrefix,
  ]);
}
