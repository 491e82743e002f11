import { inviteOf } from '../../../src/domain/sharing/invites';
import { changedParts, VEHICLE_PARTS } from '../../../src/protocol/vehicleParts';
import { rowsOf, type Queryable } from '../database/pool';
import { logDeletedVehicles, logRemovedMembers } from '../removals/removalLog';
import { noteAcceptedManagers } from '../sharing/teamRepository';
import type { Revision } from './children/childTable';
import { saveChildren } from './saveChildren';

const CHANGING = `name, type, make, model, year, capacity_ah, plate, group_name, system_volts,
  expected_serial, updated_at, edited_at, battery, history_version, bytes, stamp`;

/** Takes the owners, and those of them who took a vehicle from someone. */
const RAISE_STAMPS = `
  update accounts set stamp = stamp + 1, losses = losses + (id = any($2))::int where id = any($1)
  returning id as "ownerId", stamp`;

const UPSERT_VEHICLES = `
  with raised as (${RAISE_STAMPS})
  insert into vehicles as held (id, owner_id, created_at, ${CHANGING}, people_stamp, deadlines_stamp, alerts_stamp)
  select id, "ownerId", from_ms("createdAt"), name, type, make, model, year, "capacityAh", plate, "group",
    "systemVolts", "expectedSerial", from_ms("updatedAt"), "editedAt", battery, "historyVersion", bytes,
    stamp, stamp * people, stamp * deadlines, stamp * alerts
  from json_to_recordset($3) as given (
    id uuid, "ownerId" uuid, "createdAt" bigint, name text, type text, make text, model text,
    year int, "capacityAh" int, plate text, "group" text, "systemVolts" int, "expectedSerial" text,
    "updatedAt" bigint, "editedAt" jsonb, battery json, "historyVersion" int, bytes int,
    people int, deadlines int, alerts int
  ) join raised using ("ownerId")
  on conflict (id) do update set (${CHANGING}) = (${CHANGING.replace(/\w+/g, 'excluded.$&')}),
    people_stamp = greatest(held.people_stamp, excluded.people_stamp),
    deadlines_stamp = greatest(held.deadlines_stamp, excluded.deadlines_stamp),
    alerts_stamp = greatest(held.alerts_stamp, excluded.alerts_stamp)
  where held.owner_id = excluded.owner_id
  returning id`;

export async function saveVehicles(db: Queryable, revisions: readonly Revision[]): Promise<void> {
  const shrunk = revisions.filter(
    ({ before, after }) => after.invites.length < (before?.invites.length ?? 0),
  );
  const saved = await rowsOf(db, UPSERT_VEHICLES, [
    ownersOf(revisions),
    ownersOf(shrunk),
    JSON.stringify(revisions.map(rowOf)),
  ]);
  if (saved.length !== revisions.length) {
    throw new Error('Two accounts created one vehicle id at once');
  }
  await saveChildren(db, revisions);
  await logRemovedMembers(db, shrunk.flatMap(removalsIn));
  const joined = revisions.filter(
    ({ before, after }) => before && after.members.length > before.members.length,
  );
  if (joined.length > 0) await noteAcceptedManagers(db, ownersOf(joined));
}

function removalsIn({ before, after }: Revision): { vehicleId: string; email: string }[] {
  return before!.invites.flatMap(({ email }) =>
    inviteOf(after, email) ? [] : { vehicleId: after.id, email },
  );
}

/** The vehicle's own columns, and 1 or 0 for whether each of its parts changed. */
function rowOf({ before, after }: Revision): object {
  const { alerts, reminders, members, invites, ...columns } = after;
  const changed = changedParts(before, after);
  const changes = VEHICLE_PARTS.map((part) => [part, Number(changed.includes(part))]);
  return {
    ...columns,
    ...Object.fromEntries(changes),
    bytes: Buffer.byteLength(JSON.stringify(after)),
  };
}

export async function deleteVehicles(
  db: Queryable,
  ownerId: string,
  ids: readonly string[],
): Promise<void> {
  await rowsOf(db, RAISE_STAMPS, [[ownerId], [ownerId]]);
  await logDeletedVehicles(db, ids);
  await rowsOf(db, 'delete from vehicles where id = any($1) and owner_id = $2', [ids, ownerId]);
  await rowsOf(
    db,
    'insert into deleted_vehicles select unnest($1::uuid[]), $2 on conflict do nothing',
    [ids, ownerId],
  );
}

/** Sends the people of an account's own vehicles again, and of these others. All their owners are locked. */
export async function restampPeople(
  db: Queryable,
  accountId: string,
  others: readonly { id: string; ownerId: string }[],
): Promise<void> {
  await rowsOf(
    db,
    `with raised as (${RAISE_STAMPS})
     update vehicles set stamp = raised.stamp, people_stamp = raised.stamp from raised
     where owner_id = "ownerId" and (owner_id = $3 or id = any($4))`,
    [
      [accountId, ...others.map(({ ownerId }) => ownerId)],
      [],
      accountId,
      others.map(({ id }) => id),
    ],
  );
}

function ownersOf(revisions: readonly Revision[]): string[] {
  return [...new Set(revisions.map(({ after }) => after.ownerId))];
}
