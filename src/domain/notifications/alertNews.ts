import { may } from '../access/rights';
import type { VehicleAlert } from '../fleet/acrossFleet';
import { isOpenAlert, isSameEpisode, type Alert } from '../records/alert';
import { wantsTopic, type Profile } from '../records/profile';
import type { Vehicle } from '../records/vehicle';

/** For each vehicle and alert type, the episode that this phone last dealt with. */
export type KnownEpisodes = Readonly<Record<string, number>>;

/** The alerts that this phone should notify of now: each episode once, wherever it was read. */
export function alertNews(
  vehicles: Iterable<Vehicle>,
  profile: Profile,
  knownBefore: KnownEpisodes,
): { news: VehicleAlert[]; known: KnownEpisodes } {
  const news: VehicleAlert[] = [];
  const known: Record<string, number> = {};
  for (const vehicle of vehicles) {
    for (const alert of vehicle.alerts) {
      const key = `${vehicle.id}/${alert.type}`;
      const knownAt = knownBefore[key] ?? 0;
      known[key] = Math.max(known[key] ?? 0, alert.episodeAt);
      if (!isSameEpisode(alert, knownAt) && deservesNotification(vehicle, alert, profile)) {
        news.push({ vehicle, alert });
      }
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
