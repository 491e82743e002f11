import type { Pool } from 'pg';
import { signedOut } from '../../../src/domain/common/refusal';
import type { Actor } from '../../../src/domain/records/profile';
import { inSnapshot, rowsOf, type Queryable } from '../database/pool';
import { SYNC_HEAD, type SyncHead } from './syncHead';

export async function loadSyncHead(db: Queryable, actor: Actor): Promise<SyncHead> {
  const sql = `select ${SYNC_HEAD} as head from accounts where id = $1`;
  const head = (await rowsOf<{ head: SyncHead }>(db, sql, [actor.id]))[0]?.head;
  if (!head) throw signedOut();
  if (!head.epoch) throw new EpochEnded();
  return head;
}

/** PostgreSQL has recovered, which may have taken it back in time. */
class EpochEnded extends Error {}

/** Reads in a snapshot, and once more after beginning a new epoch if it found none. */
export async function inSomeEpoch<Result>(
  pool: Pool,
  read: (db: Queryable) => Promise<Result>,
): Promise<Result> {
  try {
    return await inSnapshot(pool, read);
  } catch (error) {
    if (!(error instanceof EpochEnded)) throw error;
    await pool.query('insert into sync_epoch default values on conflict do nothing');
    return inSnapshot(pool, read);
  }
}
