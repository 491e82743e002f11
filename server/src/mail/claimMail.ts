import { MINUTE_MS } from '../../../src/domain/common/time';
import { rowsOf, type Queryable } from '../database/pool';
import { SMTP_ANSWER_MS } from './mailer';
import { MAIL_DELAY_MS, type News } from './outbox';

/** A steady trickle of news holds a mail back no longer than this. */
const LONGEST_HOLD_MS = 15 * MINUTE_MS;

/** Outlasts a mail server that is slow at every step. */
const CLAIM_MS = 8 * SMTP_ANSWER_MS;

const MOST_ATTEMPTS = 320;

const UNCLAIMED = '(claimed_until is null or claimed_until <= from_ms($1))';

export type ClaimedNews = News & { id: number };

/** The rows of one mail that is due. No other server gets them while this one sends it. */
export async function claimDueMail(db: Queryable, now: number): Promise<ClaimedNews[]> {
  const candidates = await rowsOf<Pick<News, 'recipient' | 'kind'>>(
    db,
    `select recipient, kind from outbox where due_at <= from_ms($2) and ${UNCLAIMED}
     group by recipient, kind
     having min(due_at) <= from_ms($3) or max(due_at) <= from_ms($1)
     order by min(due_at) limit 20`,
    [now, now + MAIL_DELAY_MS, now - LONGEST_HOLD_MS],
  );
  for (const { recipient, kind } of candidates) {
    const [lock] = await rowsOf<{ taken: boolean }>(
      db,
      'select pg_try_advisory_xact_lock(hashtext($1), hashtext($2)) as taken',
      [kind, recipient],
    );
    if (!lock!.taken) continue;
    const rows = await rowsOf<ClaimedNews>(
      db,
      `update outbox set claimed_until = from_ms($2)
       where recipient = $3 and kind = $4 and due_at <= from_ms($1) and ${UNCLAIMED}
       returning id, recipient, kind, vehicle_id as "vehicleId", topic, own_doing as "ownDoing"`,
      [now, now + CLAIM_MS, recipient, kind],
    );
    if (rows.length > 0) return rows;
  }
  return [];
}

export async function finishMail(db: Queryable, rows: readonly ClaimedNews[]): Promise<void> {
  await db.query('delete from outbox where id = any($1)', [rows.map(({ id }) => id)]);
}

/** Tries again after 30 s, then twice as long each time, up to half an hour, for about a week. */
export async function postponeMail(
  db: Queryable,
  rows: readonly ClaimedNews[],
  now: number,
): Promise<void> {
  const ids = rows.map(({ id }) => id);
  await db.query('delete from outbox where id = any($1) and attempts >= $2', [ids, MOST_ATTEMPTS]);
  await db.query(
    `update outbox set attempts = attempts + 1, claimed_until = null,
       due_at = from_ms($2) + 2 ^ least(attempts, 6) * interval '30 seconds'
     where id = any($1)`,
    [ids, now],
  );
}
