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

export async function loadSyncHead(db: Queryable, actor: Actor): Promise<SyncHead> {
  // Restoring a dump rewrites the row in a new table, which changes the epoch unasked.
  const [head] = await rowsOf<SyncHead>(
    db,
    `select (select left(md5(concat_ws('/', epoch, tableoid, xmin)), 12) from sync_epoch) as epoch,
       profile_version as "profileVersion",
       (select json_agg(json_build_object('id', id, 'stamp', stamp, 'losses', losses) order by id)
        from accounts
        where id = any(array(select distinct owner_id from invites where email = $2) || $1::uuid)
       ) as owners
     from accounts where id = $1`,
    [actor.id, actor.email],
  );
  if (!head) throw signedOut();
  return head;
}

export async function startNewEpoch(db: Queryable): Promise<void> {
  await db.query('update sync_epoch set epoch = default');
}
