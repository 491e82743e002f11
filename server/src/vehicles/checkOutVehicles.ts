import { signedOut } from '../../../src/domain/common/refusal';
import type { Actor } from '../../../src/domain/records/profile';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import { rowsOf, type Queryable } from '../database/pool';
import type { Revision } from './children/childTable';
import { vehiclesOfOwner, vehiclesThatMention } from './findVehicles';
import { loadVehicles } from './loadVehicles';
import { deleteVehicles, saveVehicles } from './saveVehicles';

export interface CheckedOut {
  vehicles: ReadonlyMap<string, Vehicle>;
  /** Of the locked accounts, before any change. */
  stamps: ReadonlyMap<string, number>;
  /** Stores those that are new or changed, and returns what changed. */
  save(changed: readonly Vehicle[], deletedIds?: readonly string[]): Promise<Revision[]>;
}

/**
 * Loads vehicles to change them. It locks their owners' rows, and the acting account's, until the
 * transaction ends. So an owner's stamps commit in order, and a cursor never skips one.
 */
export async function checkOutVehicles(
  db: Queryable,
  ids: readonly string[],
  actorId: string | null,
): Promise<CheckedOut> {
  // Everyone locks in the order of ids, so nobody waits in a circle.
  const locked = await rowsOf<{ id: string; stamp: number }>(
    db,
    `select id, stamp from accounts
     where id = any(array(select owner_id from vehicles where id = any($1)) || $2::uuid)
     order by id for no key update`,
    [ids, actorId],
  );
  const stamps = new Map(locked.map(({ id, stamp }) => [id, stamp]));
  if (actorId && !stamps.has(actorId)) throw signedOut();

  const loaded = await loadVehicles(db, ids);
  if (loaded.some(({ ownerId }) => !stamps.has(ownerId))) {
    throw new Error('A vehicle was created by another account while this one waited for its lock');
  }
  const vehicles = new Map(loaded.map((vehicle) => [vehicle.id, vehicle]));

  return {
    vehicles,
    stamps,
    async save(changed, deletedIds = []) {
      const revisions = changed
        .map((after) => ({ before: vehicles.get(after.id), after }))
        .filter(({ before, after }) => before !== after);
      if (actorId && deletedIds.length > 0) await deleteVehicles(db, actorId, deletedIds);
      if (revisions.length > 0) await saveVehicles(db, revisions);
      return revisions;
    },
  };
}

/** The ids of an owner's vehicles that the actor sees. The owner can add none until the transaction ends. */
export async function lockFleet(db: Queryable, ownerId: string, actor: Actor): Promise<string[]> {
  await rowsOf(db, 'select from accounts where id in ($1, $2) order by id for no key update', [
    ownerId,
    actor.id,
  ]);
  return vehiclesOfOwner(db, ownerId, actor);
}

/**
 * The ids of others' vehicles that mention the actor. A new vehicle names its fleet's managers, so
 * those fleets can add none until the transaction ends.
 */
export async function lockMentions(db: Queryable, actor: Actor): Promise<string[]> {
  await rowsOf(
    db,
    `select from accounts where id = any(array(
       select owner_id from managers where email = $2
       union select owner_id from invites where email = $2) || $1::uuid)
     order by id for no key update`,
    [actor.id, actor.email],
  );
  return vehiclesThatMention(db, actor);
}
