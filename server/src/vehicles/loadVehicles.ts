import { newestEpisodeFirst, type Alert } from '../../../src/domain/alerts/alert';
import type { Vehicle } from '../../../src/domain/vehicle/vehicle';
import { rowsOf, type Queryable } from '../database/pool';

const ALERT_COLUMNS = `id, reading_id as "readingId", type, severity, value, state,
  to_ms(created_at) as "createdAt", ack_by as "ackBy", to_ms(ack_at) as "ackAt",
  to_ms(episode_at) as "episodeAt", to_ms(episode_after) as "episodeAfter",
  to_ms(last_seen_at) as "lastSeenAt", to_ms(recovered_at) as "recoveredAt",
  brief_dip as "briefDip"`;

const listOf = (select: string): string =>
  `(select coalesce(json_agg(child), '[]') from (${select}) child)`;

const SELECT_WHOLE_VEHICLES = `
  select v.id, v.name, v.type, v.make, v.model, v.year, false as "startStop",
    v.capacity_ah as "capacityAh", v.plate, v.system_volts as "systemVolts",
    v.expected_serial as "expectedSerial", v.owner_id as "ownerId",
    to_ms(v.created_at) as "createdAt", to_ms(v.updated_at) as "updatedAt",
    v.edited_at as "editedAt", v.battery, v.history_version as "historyVersion",
    (select json_build_object('id', serial, 'kind', kind, 'firmware', firmware,
       'pairedAt', to_ms(paired_at)) from sensors where vehicle_id = v.id) as sensor,
    ${listOf(`
      select id as "userId", display_name as "displayName", email, 'owner' as role
      from accounts where id = v.owner_id
      union all
      (select a.id, display_name, email, 'viewer' from invites join accounts a using (email)
       where vehicle_id = v.id and state = 'accepted' order by a.id)`)} as members,
    ${listOf(`
      select id, email, 'viewer' as role, state from invites
      where vehicle_id = v.id order by email`)} as invites,
    ${listOf(`
      select id, title, due_date as "dueDate", notify_days_before as "notifyDaysBefore", repeat,
        notes, anchor_day as "anchorDay", to_ms(created_at) as "createdAt",
        created_by as "createdBy", to_ms(done_at) as "doneAt", edited_at as "editedAt"
      from reminders where vehicle_id = v.id order by id`)} as reminders,
    ${listOf(`select ${ALERT_COLUMNS} from alerts where vehicle_id = v.id and not archived`)} as alerts
  from vehicles v where v.id = any($1)`;

/** Whole vehicles, whoever owns them: the caller checks access. */
export async function loadVehicles(db: Queryable, ids: readonly string[]): Promise<Vehicle[]> {
  if (ids.length === 0) return [];
  const vehicles = await rowsOf<Vehicle>(db, SELECT_WHOLE_VEHICLES, [ids]);
  for (const { alerts } of vehicles) alerts.sort(newestEpisodeFirst);
  return vehicles;
}

export function loadArchivedAlerts(
  db: Queryable,
  vehicleId: string,
  until: number,
  limit: number,
): Promise<Alert[]> {
  return rowsOf(
    db,
    `select ${ALERT_COLUMNS} from alerts
     where vehicle_id = $1 and archived and episode_at <= from_ms($2)
     order by episode_at desc, type limit $3`,
    [vehicleId, until, limit],
  );
}
