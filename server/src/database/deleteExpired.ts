import type { Queryable } from './pool';

const EXPIRING_TABLES = [
  'sign_in_codes',
  'sign_in_guesses',
  'sessions',
  'sessions_of_deleted_accounts',
  'rate_limits',
  'write_receipts',
];

export async function deleteExpired(db: Queryable, now: number): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await db.query(`delete from ${table} where expires_at <= from_ms($1)`, [now]);
  }
}
