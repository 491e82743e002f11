import type { Actor } from '../../../src/domain/records/profile';
import { rowsOf, type Queryable } from '../database/pool';
import { HAS_NOTE_BY } from './children/alertTable';

async function idsOf(db: Queryable, sql: string, values: unknown[]): Promise<string[]> {
  return (await rowsOf<{ id: string }>(db, sql, values)).map(({ id }) => id);
}

/** In the order of their ids, from the first above `after`. */
export function visibleVehicleIds(
  db: Queryable,
  actor: Actor,
  after: string,
  limit: number,
): Promise<string[]> {
  return idsOf(
    db,
    `select id from (
       select id from vehicles where owner_id = $1
       union all select vehicle_id from invites where email = $2 and listed
     ) visible where $3::uuid is null or id > $3 order by id limit $4`,
    [actor.id, actor.email, after || null, limit],
  );
}

export function vehiclesOfOwner(db: Queryable, ownerId: string, actor: Actor): Promise<string[]> {
  return idsOf(
    db,
    `select id from vehicles where owner_id = $1 and $1 = $2
     union all select vehicle_id from invites where email = $3 and owner_id = $1`,
    [ownerId, actor.id, actor.email],
  );
}

/** Other people's vehicles that hold this account's address, name or id. */
export function vehiclesThatMention(db: Queryable, actor: Actor): Promise<string[]> {
  return idsOf(
    db,
    `select id from vehicles where owner_id <> $1 and id in (
       select vehicle_id from invites where email = $2
       union select vehicle_id from alerts where ack_by = $1
       union select vehicle_id from alerts where ${HAS_NOTE_BY}
       union select vehicle_id from reminders where created_by = $1
     )`,
    [actor.id, actor.email],
  );
}

/** An id whose readings are still being erased counts too, or its next owner would inherit them. */
export function deletedAmong(db: Queryable, ids: readonly string[]): Promise<string[]> {
  return idsOf(
    db,
    `select id from deleted_vehicles where id = any($1)
     union select vehicle_id from erasures where vehicle_id = any($1)`,
    [ids],
  );
}

export async function countOwnedVehicles(db: Queryable, ownerId: string): Promise<number> {
  const sql = 'select count(*) from vehicles where owner_id = $1';
  const [row] = await rowsOf<{ count: number }>(db, sql, [ownerId]);
  return row!.count;
}
