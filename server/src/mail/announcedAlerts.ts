import { ALERT_REST_MS } from '../../../src/domain/notifications/alertNews';
import { isOpenAlert, isWithdrawn, type Alert } from '../../../src/domain/records/alert';
import { rowsOf, type Queryable } from '../database/pool';
import type { Revision } from '../vehicles/children/childTable';

export const topicOfAlert = (alert: Alert): string => `${alert.id}/${alert.episodeAt}`;

/** Whether the episode that a topic names still stands, or has been followed by another. */
export function isStillAbout(topic: string, alert: Alert): boolean {
  const [id, episodeAt] = topic.split('/');
  return alert.id === id && alert.episodeAt >= Number(episodeAt) && !isWithdrawn(alert);
}

/**
 * Notes the critical alerts that are to be mailed now, and gives their ids. A relapse during an
 * alert's rest is passed over, until a reading after the rest still shows it.
 */
export async function claimAlertNews(
  db: Queryable,
  revisions: readonly Revision[],
  now: number,
): Promise<Set<string>> {
  const critical = revisions.flatMap(({ before, after }) =>
    after.alerts
      .filter(({ severity }) => severity === 'critical')
      .map((alert) => ({
        alert: { ...alert, vehicleId: after.id },
        was: before?.alerts.find(({ id }) => id === alert.id),
      })),
  );

  // A relapse that was withdrawn is not mailed, so it earns no rest.
  for (const { alert, was } of critical) {
    if (!was || alert.episodeAt >= was.episodeAt) continue;
    await db.query(
      'delete from announced_alerts where vehicle_id = $1 and type = $2 and episode_at = from_ms($3)',
      [alert.vehicleId, alert.type, was.episodeAt],
    );
  }

  const candidates = critical.flatMap(({ alert, was }) => (mayBeNews(alert, was) ? alert : []));
  if (candidates.length === 0) return new Set();
  const claimed = await rowsOf<{ id: string }>(
    db,
    `insert into announced_alerts as last
     select distinct on ("vehicleId", type) "vehicleId", type, id, from_ms("episodeAt"), from_ms($2)
     from json_to_recordset($1) as given ("vehicleId" uuid, type text, id uuid, "episodeAt" bigint)
     order by "vehicleId", type, "episodeAt" desc
     on conflict (vehicle_id, type) do update
     set (alert_id, episode_at, announced_at) =
       (excluded.alert_id, excluded.episode_at, excluded.announced_at)
     where last.alert_id <> excluded.alert_id
       or (last.episode_at < excluded.episode_at and last.announced_at <= from_ms($3))
     returning alert_id as id`,
    [JSON.stringify(candidates), now, now - ALERT_REST_MS],
  );
  return new Set(claimed.map(({ id }) => id));
}

function mayBeNews(alert: Alert, was: Alert | undefined): boolean {
  if (!was || alert.episodeAt > was.episodeAt) return true;
  const isRelapse = isOpenAlert(alert) && alert.episodeAt > alert.createdAt;
  return isRelapse && alert.lastSeenAt > was.lastSeenAt;
}
