import type { Queryable } from '../database/pool';

export interface OwnerHead {
  id: string;
  stamp: number;
  losses: number;
}

/** Where everything that an account sees stands now. It is read with the session, and a poll needs nothing else. */
export interface SyncHead {
  /** Empty from a recovery until the next sync. */
  epoch: string;
  profileVersion: number;
  owners: OwnerHead[];
}

/**
 * The head of the row `accounts`, as JSON. Restoring a dump rewrites the epoch's row in a new table,
 * which changes the epoch unasked. Owners are found by hopping along the index, however many
 * vehicles each of them shares.
 */
export const SYNC_HEAD = `json_build_object(
  'epoch', (select coalesce(left(md5(min(concat_ws('/', epoch, tableoid, xmin))), 12), '') from sync_epoch),
  'profileVersion', profile_version,
  'owners', (
    with recursive sharers as (
      (select owner_id from invites where email = accounts.email order by owner_id limit 1)
      union all
      select (select owner_id from invites where email = accounts.email and owner_id > sharers.owner_id
              order by owner_id limit 1)
      from sharers where owner_id is not null)
    select json_agg(json_build_object('id', id, 'stamp', stamp, 'losses', losses) order by id)
    from accounts owners where id = any(array(table sharers) || accounts.id)))`;

export async function startNewEpoch(db: Queryable): Promise<void> {
  await db.query('update sync_epoch set epoch = default');
}
