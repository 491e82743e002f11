import { MINUTE_MS } from '../../../src/domain/common/time';
import type { Profile } from '../../../src/domain/records/profile';
import type { Queryable } from '../database/pool';

/** Long enough for a brief dip to close itself, and for a yard's next alert to join the mail. */
export const MAIL_DELAY_MS = 2 * MINUTE_MS;

/** One thing to tell one person. The mail is written when it leaves, from the vehicle as it is then. */
export interface News {
  recipient: string;
  kind: 'invite' | 'alert' | 'deadline' | 'watch';
  vehicleId: string;
  topic: string;
  /** The recipient caused it, so one of their phones knows of it. */
  ownDoing: boolean;
}

export interface PlannedNews extends News {
  notBefore: number;
  /** Also waits for the recipient's morning of this date. */
  onDate?: string;
  /** It was queued before. Whoever has had that mail gets another only on a morning yet to come. */
  again?: boolean;
}

/** News marked `again` takes the place of the same news, if that still waits. */
export async function queueNews(db: Queryable, news: readonly PlannedNews[]): Promise<void> {
  if (news.length === 0) return;
  await db.query(
    `with given as (
       select given.*, morning_of("onDate", time_zone, utc_offset_minutes) as morning
       from json_to_recordset($1) as given (recipient text, kind text, "vehicleId" uuid, topic text,
         "ownDoing" boolean, "notBefore" bigint, "onDate" date, again boolean)
       left join accounts on email = recipient
     ), replaced as (
       delete from outbox old using given
       where again and (old.vehicle_id, old.recipient, old.topic) = ("vehicleId", given.recipient, given.topic)
       returning old.vehicle_id, old.recipient, old.topic
     )
     insert into outbox (recipient, kind, vehicle_id, topic, own_doing, on_date, due_at)
     select recipient, kind, "vehicleId", topic, "ownDoing", "onDate",
       greatest(from_ms("notBefore"), morning)
     from given
     where again is not true or morning > from_ms("notBefore")
       or ("vehicleId", recipient, topic) in (table replaced)`,
    [JSON.stringify(news)],
  );
}

/** Moves the mail that waits for this person's mornings. Call it before their new zone is saved. */
export async function moveMornings(db: Queryable, profile: Profile): Promise<void> {
  await db.query(
    `update outbox set due_at = morning_of(on_date, $2, $3) from accounts
     where accounts.id = $1 and (time_zone, utc_offset_minutes) is distinct from ($2::text, $3::int)
       and recipient = email and due_at = morning_of(on_date, time_zone, utc_offset_minutes)`,
    [profile.id, profile.timeZone, profile.utcOffsetMinutes],
  );
}

export async function dropMailTo(db: Queryable, recipient: string): Promise<void> {
  await db.query('delete from outbox where recipient = $1', [recipient]);
}

export async function dropWatchMail(db: Queryable, topic: string): Promise<void> {
  await db.query(`delete from outbox where kind = 'watch' and topic = $1`, [topic]);
}
