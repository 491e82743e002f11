import type { Queryable } from '../database/pool';
import { noteAcceptedManagers } from '../sharing/teamRepository';
import type { Revision } from './children/childTable';
import { saveChildren } from './saveChildren';

const CHANGING = `name, type, make, model, year, capacity_ah, plate, group_name, system_volts, expected_serial,
  updated_at, edited_at, battery, history_version, stamp`;

const UPSERT_VEHICLES = `
  insert into vehicles (id, owner_id, created_at, ${CHANGING})
  select id, "ownerId", from_ms("createdAt"), name, type, make, model, year, "capacityAh", plate, "group",
    "systemVolts", "expectedSerial", from_ms("updatedAt"), "editedAt", battery, "historyVersion",
    (select stamp from accounts where accounts.id = "ownerId")
  from json_to_recordset($1) as given (
    id uuid, "ownerId" uuid, "createdAt" bigint, name text, type text, make text, model text,
    year int, "capacityAh" int, plate text, "group" text, "systemVolts" int, "expectedSerial" text,
    "updatedAt" bigint, "editedAt" jsonb, battery json, "historyVersion" int
  )
  on conflict (id) do update set (${CHANGING}) = (${CHANGING.replace(/\w+/g, 'excluded.$&')})
  where vehicles.owner_id = excluded.owner_id`;

export async function saveVehicles(db: Queryable, revisions: readonly Revision[]): Promise<void> {
  const lostViewers = revisions.filter(
    ({ before, after }) => after.invites.length < (before?.invites.length ?? 0),
  );
  await raiseStamps(db, ownersOf(revisions), ownersOf(lostViewers));

  const rows = revisions.map(({ after: { alerts, reminders, members, invites, ...row } }) => row);
  const { rowCount } = await db.query(UPSERT_VEHICLES, [JSON.stringify(rows)]);
  if (rowCount !== rows.length) throw new Error('Two accounts created one vehicle id at once');
  await saveChildren(db, revisions);
  const joined = revisions.filter(
    ({ before, after }) => before && after.members.length > before.members.length,
  );
  if (joined.length > 0) await noteAcceptedManagers(db, ownersOf(joined));
}

export async function deleteVehicles(
  db: Queryable,
  ownerId: string,
  ids: readonly string[],
): Promise<void> {
  await raiseStamps(db, [ownerId], [ownerId]);
  await db.query('delete from vehicles where id = any($1) and owner_id = $2', [ids, ownerId]);
  await db.query(
    'insert into deleted_vehicles select unnest($1::uuid[]), $2 on conflict do nothing',
    [ids, ownerId],
  );
}

/** Sends a locked owner's whole fleet to its phones again. */
export async function restampFleet(db: Queryable, ownerId: string): Promise<void> {
  await raiseStamps(db, [ownerId], []);
  await db.query(
    'update vehicles set stamp = (select stamp from accounts where id = $1) where owner_id = $1',
    [ownerId],
  );
}

function ownersOf(revisions: readonly Revision[]): string[] {
  return [...new Set(revisions.map(({ after }) => after.ownerId))];
}

async function raiseStamps(db: Queryable, ownerIds: string[], withLoss: string[]): Promise<void> {
  await db.query(
    'update accounts set stamp = stamp + 1, losses = losses + (id = any($2))::int where id = any($1)',
    [ownerIds, withLoss],
  );
}
