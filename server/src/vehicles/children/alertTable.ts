import { archiveAlerts } from '../../../../src/domain/alerts/archiveAlerts';
import type { Alert } from '../../../../src/domain/records/alert';
import { rowsOf, type Queryable } from '../../database/pool';
import { listOf, removalFrom, type ChildTable } from './childTable';

export const ALERT_COLUMNS = `id, reading_id as "readingId", type, severity, value, state,
  to_ms(created_at) as "createdAt", ack_by as "ackBy", to_ms(ack_at) as "ackAt",
  to_ms(episode_at) as "episodeAt", to_ms(episode_after) as "episodeAfter",
  to_ms(last_seen_at) as "lastSeenAt", to_ms(recovered_at) as "recoveredAt",
  brief_dip as "briefDip", worst, basis, withdrawn_for as "withdrawnFor", notes`;

export const ALERT_TABLE: ChildTable = {
  select: `${listOf(`select ${ALERT_COLUMNS} from alerts where vehicle_id = v.id and not archived`)} as alerts`,
  rowsIn: ({ alerts }) => {
    const { archived } = archiveAlerts(alerts);
    return alerts.map((alert) => ({ ...alert, archived: archived.includes(alert) }));
  },
  remove: removalFrom('alerts'),
  // A reading that is sent again can bring an alert that is already in the archive.
  insert: `
      insert into alerts (vehicle_id, id, type, severity, state, value, reading_id, brief_dip,
        archived, ack_by, ack_at, created_at, episode_at, episode_after, last_seen_at, recovered_at,
        worst, basis, withdrawn_for, notes)
      select "vehicleId", id, type, severity, state, value, "readingId", "briefDip",
        archived, "ackBy", from_ms("ackAt"), from_ms("createdAt"), from_ms("episodeAt"),
        from_ms("episodeAfter"), from_ms("lastSeenAt"), from_ms("recoveredAt"),
        worst, basis, "withdrawnFor", notes
      from json_to_recordset($1) as given (
        "vehicleId" uuid, id uuid, type text, severity text, state text, value int,
        "readingId" text, "briefDip" boolean, archived boolean, "ackBy" uuid, "ackAt" bigint,
        "createdAt" bigint, "episodeAt" bigint, "episodeAfter" bigint, "lastSeenAt" bigint,
        "recoveredAt" bigint, worst int, basis text, "withdrawnFor" text, notes jsonb
      )
      on conflict (vehicle_id, id) do nothing`,
};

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

/** A condition on `alerts`: the account whose id is `$1` wrote one of its notes. */
export const HAS_NOTE_BY = `notes <> '[]' and notes @> jsonb_build_array(jsonb_build_object('by', $1::uuid))`;

/** Takes a deleted account's id out of the notes that no longer travel with their vehicles. */
export async function forgetArchivedNotesBy(db: Queryable, accountId: string): Promise<void> {
  await db.query(
    `update alerts set notes = (
       select jsonb_agg(case when (note->>'by')::uuid = $1 then note || '{"by": null}' else note end)
       from jsonb_array_elements(notes) note
     ) where archived and ${HAS_NOTE_BY}`,
    [accountId],
  );
}
