import { isDeepStrictEqual } from 'node:util';
import { archiveAlerts } from '../../../src/domain/alerts/archiveAlerts';
import type { Vehicle } from '../../../src/domain/vehicle/vehicle';
import type { Queryable } from '../database/pool';
import type { Revision } from './saveVehicles';

interface ChildTable {
  rowsIn: (vehicle: Vehicle) => object[];
  clear: string;
  insert: string;
}

const CHILD_TABLES: ChildTable[] = [
  {
    rowsIn: ({ sensor }) => (sensor ? [sensor] : []),
    clear: 'delete from sensors where vehicle_id = any($1)',
    insert: `
      insert into sensors (vehicle_id, serial, kind, firmware, paired_at)
      select "vehicleId", id, kind, firmware, from_ms("pairedAt")
      from json_to_recordset($1)
        as given ("vehicleId" uuid, id text, kind text, firmware text, "pairedAt" bigint)`,
  },
  {
    rowsIn: ({ invites, ownerId }) => invites.map((invite) => ({ ...invite, ownerId })),
    clear: 'delete from invites where vehicle_id = any($1)',
    insert: `
      insert into invites (vehicle_id, id, owner_id, email, state)
      select * from json_to_recordset($1)
        as given ("vehicleId" uuid, id uuid, "ownerId" uuid, email text, state text)`,
  },
  {
    rowsIn: ({ reminders }) => reminders,
    clear: 'delete from reminders where vehicle_id = any($1)',
    insert: `
      insert into reminders (vehicle_id, id, title, due_date, notify_days_before, repeat, notes,
        anchor_day, created_by, edited_at, created_at, done_at)
      select "vehicleId", id, title, "dueDate", "notifyDaysBefore", repeat, notes,
        "anchorDay", "createdBy", "editedAt", from_ms("createdAt"), from_ms("doneAt")
      from json_to_recordset($1) as given (
        "vehicleId" uuid, id uuid, title text, "dueDate" date, "notifyDaysBefore" int, repeat text,
        notes text, "anchorDay" int, "createdBy" uuid, "editedAt" jsonb, "createdAt" bigint,
        "doneAt" bigint
      )`,
  },
  {
    rowsIn: ({ alerts }) => {
      const { archived } = archiveAlerts(alerts);
      return alerts.map((alert) => ({ ...alert, archived: archived.includes(alert) }));
    },
    clear: 'delete from alerts where vehicle_id = any($1) and not archived',
    // A reading that is sent again can bring an alert that is already in the archive.
    insert: `
      insert into alerts (vehicle_id, id, type, severity, state, value, reading_id, brief_dip,
        archived, ack_by, ack_at, created_at, episode_at, episode_after, last_seen_at, recovered_at)
      select "vehicleId", id, type, severity, state, value, "readingId", "briefDip",
        archived, "ackBy", from_ms("ackAt"), from_ms("createdAt"), from_ms("episodeAt"),
        from_ms("episodeAfter"), from_ms("lastSeenAt"), from_ms("recoveredAt")
      from json_to_recordset($1) as given (
        "vehicleId" uuid, id uuid, type text, severity text, state text, value int,
        "readingId" text, "briefDip" boolean, archived boolean, "ackBy" uuid, "ackAt" bigint,
        "createdAt" bigint, "episodeAt" bigint, "episodeAfter" bigint, "lastSeenAt" bigint,
        "recoveredAt" bigint
      )
      on conflict (vehicle_id, id) do nothing`,
  },
];

/** Rewrites each list that changed, in two statements however many vehicles there are. */
export async function saveChildren(db: Queryable, revisions: readonly Revision[]): Promise<void> {
  for (const { rowsIn, clear, insert } of CHILD_TABLES) {
    const changed = revisions
      .filter(
        ({ before, after }) => !isDeepStrictEqual(before ? rowsIn(before) : [], rowsIn(after)),
      )
      .map(({ after }) => after);
    if (changed.length === 0) continue;
    const rows = changed.flatMap((vehicle) =>
      rowsIn(vehicle).map((row) => ({ ...row, vehicleId: vehicle.id })),
    );
    await db.query(clear, [changed.map(({ id }) => id)]);
    await db.query(insert, [JSON.stringify(rows)]);
  }
}
