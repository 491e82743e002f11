import type { VehicleAlert } from '../fleet/acrossFleet';
import { isOpenAlert } from '../records/alert';
import type { Profile } from '../records/profile';
import type { Vehicle } from '../records/vehicle';
import { agendaOf, type AgendaItem } from './agenda';
import { alertNews, type KnownEpisodes } from './alertNews';
import type { NotificationSubject, NotificationTarget } from './notificationTarget';

interface Entry {
  vehicle: Vehicle;
  agenda: AgendaItem[];
  known: KnownEpisodes;
}

export interface FleetChanges {
  news: VehicleAlert[];
  /** Of vehicles that are new, changed or gone. */
  ids: Set<string>;
  agendaChanged: boolean;
  episodesChanged: boolean;
}

const differs = (a: unknown, b: unknown): boolean => JSON.stringify(a) !== JSON.stringify(b);

/** What each vehicle means for notifications. A vehicle is worked on again only when it is replaced. */
export class FleetDigest {
  private readonly entries = new Map<string, Entry>();
  private vehicles: ReadonlyMap<string, Vehicle> | undefined;
  private circumstances = '';

  constructor(private readonly knownAtLaunch: KnownEpisodes) {}

  update(vehicles: ReadonlyMap<string, Vehicle>, profile: Profile, now: number): FleetChanges {
    const changes: FleetChanges = {
      news: [],
      ids: new Set(),
      agendaChanged: false,
      episodesChanged: false,
    };
    const circumstances = JSON.stringify([profile.notifyPrefs, new Date(now).getTimezoneOffset()]);
    const allStale = circumstances !== this.circumstances;
    if (vehicles === this.vehicles && !allStale) return changes;
    this.vehicles = vehicles;
    this.circumstances = circumstances;

    for (const [id, vehicle] of vehicles) {
      const old = this.entries.get(id);
      if (old?.vehicle === vehicle && !allStale) continue;
      const agenda = agendaOf(vehicle, profile);
      const { news, known } = alertNews([vehicle], profile, old?.known ?? this.knownAtLaunch, now);
      this.entries.set(id, { vehicle, agenda, known });
      changes.ids.add(id);
      changes.news.push(...news);
      changes.agendaChanged ||= differs(agenda, old?.agenda ?? []);
      changes.episodesChanged ||= differs(known, old?.known ?? {});
    }
    for (const id of this.entries.size > vehicles.size ? this.entries.keys() : []) {
      if (vehicles.has(id)) continue;
      this.entries.delete(id);
      changes.ids.add(id);
      changes.agendaChanged = changes.episodesChanged = true;
    }
    return changes;
  }

  agenda(): AgendaItem[] {
    return [...this.entries.values()].flatMap(({ agenda }) => agenda);
  }

  knownEpisodes(): KnownEpisodes {
    return Object.fromEntries(
      [...this.entries.values()].flatMap(({ known }) => Object.entries(known)),
    );
  }

  /** Whether a notification names a vehicle that is gone, or tells only of what is over. */
  hasOutlived({ vehicleId, about = [] }: NotificationTarget): boolean {
    const named = vehicleId ? [vehicleId] : about.map((subject) => subject.vehicleId);
    if (named.some((id) => !this.entries.has(id))) return true;
    return about.length > 0 && !about.some((subject) => this.stands(subject));
  }

  private stands(subject: NotificationSubject): boolean {
    const { vehicle, agenda } = this.entries.get(subject.vehicleId)!;
    if ('key' in subject) return agenda.some(({ key }) => key === subject.key);
    const alert = vehicle.alerts.find((one) => one.type === subject.type && isOpenAlert(one));
    // A relapse that is withdrawn leaves its alert at the earlier episode, recovered.
    return (
      alert !== undefined && (alert.recoveredAt === null || alert.episodeAt >= subject.episodeAt)
    );
  }
}
