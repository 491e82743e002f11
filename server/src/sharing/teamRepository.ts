import { LIMITS } from '../../../src/domain/common/limits';
import { Refusal } from '../../../src/domain/common/refusal';
import type { Invitation } from '../../../src/domain/records/member';
import type { Manager } from '../../../src/domain/sharing/managers';
import { rowsOf, type Queryable } from '../database/pool';
import { logRemovedManager } from '../removals/removalLog';

export function loadManagers(db: Queryable, ownerId: string): Promise<Manager[]> {
  return rowsOf(
    db,
    `select email,
       (select json_build_object('id', id, 'email', email, 'displayName', display_name)
        from accounts where accepted and email = managers.email) as account
     from managers where owner_id = $1 order by email`,
    [ownerId],
  );
}

export async function addManager(db: Queryable, ownerId: string, email: string): Promise<void> {
  await rowsOf(db, 'insert into managers values ($1, $2) on conflict do nothing', [ownerId, email]);
  if ((await loadManagers(db, ownerId)).length > LIMITS.managersPerOwner) {
    throw new Refusal('limitReached', `A fleet has at most ${LIMITS.managersPerOwner} managers`);
  }
  // Their pending invites are listed anew, and some that were listed may no longer be.
  await rowsOf(db, 'update accounts set losses = losses + 1 where id = $1', [ownerId]);
  await noteAcceptedManagers(db, [ownerId]);
}

/** A manager who has accepted one of an owner's vehicles gets the later ones without being asked. */
export async function noteAcceptedManagers(
  db: Queryable,
  ownerIds: readonly string[],
): Promise<void> {
  await rowsOf(
    db,
    `update managers m set accepted = true
     where owner_id = any($1) and not accepted
       and not exists (select from blocks where (email, owner_id) = (m.email, m.owner_id))
       and exists (
         select from invites where (email, owner_id, state) = (m.email, m.owner_id, 'accepted'))`,
    [ownerIds],
  );
}

/** Without an owner, from every fleet. */
export async function dropManager(db: Queryable, email: string, ownerId?: string): Promise<void> {
  const dropped = await rowsOf<{ id: string }>(
    db,
    'delete from managers where email = $1 and owner_id = coalesce($2, owner_id) returning owner_id as id',
    [email, ownerId],
  );
  for (const { id } of dropped) await logRemovedManager(db, id, email);
}

/**
 * Lists as many of an owner's pending vehicles as the invitee's phones have room for, so that
 * strangers cannot fill them. False if the invitee has blocked that owner.
 */
export async function listPendingVehicles(
  db: Queryable,
  ownerId: string,
  email: string,
): Promise<boolean> {
  const blocks = await rowsOf(db, 'select from blocks where email = $1 and owner_id = $2', [
    email,
    ownerId,
  ]);
  if (blocks.length > 0) return false;
  await rowsOf(
    db,
    `with shown as (
       update invites set listed = true where email = $1 and vehicle_id in (
         select vehicle_id from invites where email = $1 and owner_id = $2 and not listed
         limit (select greatest(0, least($3 - count(*) filter (where owner_id = $2), $4 - count(*)))
                from invites where email = $1 and state = 'pending' and listed))
       returning vehicle_id),
     raised as (
       update accounts set stamp = stamp + 1 where id = $2 and exists (table shown) returning stamp)
     update vehicles set stamp = raised.stamp, people_stamp = raised.stamp
     from raised where id in (table shown)`,
    [email, ownerId, LIMITS.pendingListed.perOwner, LIMITS.pendingListed.inAll],
  );
  return true;
}

export function loadInvitations(db: Queryable, email: string): Promise<Invitation[]> {
  return rowsOf(
    db,
    `select owner_id as "ownerId", count(*) as "vehicleCount", bool_or(manages) as manages,
       (select display_name from accounts where id = owner_id) as "ownerName"
     from invites
     where email = $1 and state = 'pending' and owner_id not in (select owner_id from blocks where email = $1)
     group by owner_id order by owner_id limit $2`,
    [email, LIMITS.invitationsShown],
  );
}

export async function blockOwner(db: Queryable, email: string, ownerId: string): Promise<void> {
  await rowsOf(db, 'insert into blocks values ($1, $2) on conflict do nothing', [email, ownerId]);
}

export async function unblockOwner(db: Queryable, email: string, ownerId: string): Promise<void> {
  // The new version has the account's phones fetch their invitations again.
  await rowsOf(
    db,
    `with lifted as (delete from blocks where email = $1 and owner_id = $2)
     update accounts set profile_version = profile_version + 1 where email = $1`,
    [email, ownerId],
  );
}

export function loadBlockedOwners(
  db: Queryable,
  email: string,
): Promise<Pick<Invitation, 'ownerId' | 'ownerName'>[]> {
  return rowsOf(
    db,
    `select id as "ownerId", display_name as "ownerName"
     from blocks join accounts on id = owner_id where blocks.email = $1 order by display_name`,
    [email],
  );
}
