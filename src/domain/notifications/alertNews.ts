import { may } from '../access/rights';
import { HOUR_MS } from '../common/time';
import type { VehicleAlert } from '../fleet/acrossFleet';
import { isOpenAlert, isSameEpisode, type Alert } from '../records/alert';
import { wantsTopic, type Profile } from '../records/profile';
import type { Vehicle } from '../records/vehicle';

/** One open alert notifies, and is mailed, at most once in this time. */
export const ALERT_REST_MS = 6 * HOUR_MS;

/** For each vehicle and alert type, the episode that this phone last dealt with, and when it told. */
export type KnownEpisodes = Readonly<Record<string, number>>;

/**
 * The alerts that this phone should notify of now: each episode once, wherever it was read. A relapse
 * during the alert's rest is news only if a reading after the rest still shows it.
 */
export function alertNews(
  vehicles: Iterable<Vehicle>,
  profile: Profile,
  knownBefore: KnownEpisodes,
  now: number,
): { news: VehicleAlert[]; known: KnownEpisodes } {
  const news: VehicleAlert[] = [];
  const known: Record<string, number> = {};
  for (const vehicle of vehicles) {
    for (const alert of vehicle.alerts) {
      const key = `${vehicle.id}/${alert.type}`;
      const toldKey = `${key}/told`;
      const { [key]: knownAt = 0, [toldKey]: toldAt = 0 } = knownBefore;
      const isNews =
        !isSameEpisode(alert, knownAt) && deservesNotification(vehicle, alert, profile);
      const wasTold = isOpenAlert(alert) && alert.createdAt <= Math.min(knownAt, toldAt);
      const waits = isNews && wasTold && alert.lastSeenAt < toldAt + ALERT_REST_MS;
      known[key] = Math.max(known[key] ?? 0, waits ? knownAt : alert.episodeAt);
      if (wasTold) known[toldKey] = toldAt;
      if (!isNews || waits) continue;
      known[toldKey] = Math.max(now, alert.episodeAt);
      news.push({ vehicle, alert });
    }
  }
  return { news, known };
}

function deservesNotification(vehicle: Vehicle, alert: Alert, profile: Profile): boolean {
  if (!isOpenAlert(alert) || !may(profile, 'beNotified', vehicle)) return false;
  const outranked =
    alert.type === 'lowCharge' &&
    wantsTopic(profile, 'deepDischarge') &&
    vehicle.alerts.some(
      ({ type, lastSeenAt }) => type === 'deepDischarge' && lastSeenAt >= alert.episodeAt,
    );
  return wantsTopic(profile, alert.type) && !outranked;
}
