import { MINUTE_MS } from '../../../src/domain/common/time';
import { rowsOf, type Queryable } from '../database/pool';

/** Long enough for a brief dip to close itself, and for a yard's next alert to join the mail. */
export const MAIL_DELAY_MS = 2 * MINUTE_MS;

/** A steady trickle of news holds a mail back no longer than this. */
const LONGEST_HOLD_MS = 15 * MINUTE_MS;

const MOST_ATTEMPTS = 320;

type MailKind = 'invite' | 'alert' | 'deadline';

/** One thing to tell one person. The mail is written when it leaves, from the vehicle as it is then. */
export interface News {
  recipient: string;
  kind: MailKind;
  vehicleId: string;
  topic: string;
  ownDoing: boolean;
}

export interface PlannedNews extends News {
  notBefore: number;
  /** Also waits for the recipient's morning of this date. */
  onDate?: string;
}

export async function queueNews(db: Queryable, news: readonly PlannedNews[]): Promise<void> {
  if (news.length === 0) return;
  await db.query(
    `insert into outbox (recipient, kind, vehicle_id, topic, own_doing, due_at)
     select recipient, kind, "vehicleId", topic, "ownDoing", greatest(
       from_ms("notBefore"),
       ("onDate" + time '08:00') at time zone 'UTC' - utc_offset_minutes * interval '1 minute')
     from json_to_recordset($1) as given (recipient text, kind text, "vehicleId" uuid, topic text,
       "ownDoing" boolean, "notBefore" bigint, "onDate" date)
     left join accounts on email = recipient`,
    [JSON.stringify(news)],
  );
}

export type ClaimedNews = News & { id: number };

/** The rows of one mail that is due. No other server gets them until the transaction ends. */
export async function claimDueMail(db: Queryable, now: number): Promise<ClaimedNews[]> {
  const candidates = await rowsOf<Pick<News, 'recipient' | 'kind'>>(
    db,
    `select recipient, kind from outbox where due_at <= from_ms($2) group by recipient, kind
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
      `select id, recipient, kind, vehicle_id as "vehicleId", topic, own_doing as "ownDoing"
       from outbox where recipient = $1 and kind = $2 and due_at <= from_ms($3) order by id`,
      [recipient, kind, now],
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
    `update outbox set attempts = attempts + 1,
       due_at = from_ms($2) + 2 ^ least(attempts, 6) * interval '30 seconds'
     where id = any($1)`,
    [ids, now],
  );
}

export async function dropMailTo(db: Queryable, recipient: string): Promise<void> {
  await db.query('delete from outbox where recipient = $1', [recipient]);
}
