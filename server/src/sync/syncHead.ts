import type { Actor } from '../../../src/domain/records/profile';
import { signedOut } from '../auth/sessions';
import { rowsOf, type Queryable } from '../database/pool';

export interface OwnerHead {
  id: string;
  stamp: number;
  losses: number;
}

/** Where everything that an account sees stands now. An idle sync reads nothing else. */
export interface SyncHead {
  epoch: string;
  profileVersion: number;
  owners: OwnerHead[];
}

// Restoring a dump rewrites the epoch's row in a new table, which changes the epoch unasked.
// The owners are found by hopping along the index, however many vehicles each of them shares.
const SELECT_HEAD = `
  with recursive sharers as (
    (select owner_id from invites where email = $2 order by owner_id limit 1)
    union all
    select (select owner_id from invites where email = $2 and owner_id > sharers.owner_id order by owner_id limit 1)
    from sharers where owner_id is not null
  )
  select (select left(md5(concat_ws('/', epoch, tableoid, xmin)), 12) from sync_epoch) as epoch,
    profile_version as "profileVersion",
    (select json_agg(json_build_object('id', id, 'stamp', stamp, 'losses', losses) order by id)
     from accounts where id = any(array(table sharers) || $1::uuid)) as owners
  from accounts where id = $1`;

export async function loadSyncHead(db: Queryable, actor: Actor): Promise<SyncHead> {
  const [head] = await rowsOf<SyncHead>(db, SELECT_HEAD, [actor.id, actor.email]);
  if (!head) throw signedOut();
  if (!head.epoch) throw new EpochEnded();
  return head;
}

/** PostgreSQL has recovered, which may have taken it back in time. */
class EpochEnded extends Error {}

/** Runs a read, and once more after beginning a new epoch if it found none. */
export async function inSomeEpoch<Result>(
  pool: Queryable,
  read: () => Promise<Result>,
): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    if (!(error instanceof EpochEnded)) throw error;
    await pool.query('insert into sync_epoch default values on conflict do nothing');
    return read();
  }
}

export async function startNewEpoch(db: Queryable): Promise<void> {
  await db.query('update sync_epoch set epoch = default');
}
