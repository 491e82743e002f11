import { isOpenAlert, newestEpisodeFirst, type Alert } from '../alerts/alert';
import type { Reminder } from '../reminders/reminder';
import { soonestFirst } from '../reminders/reminderDates';
import type { Vehicle } from '../vehicle/vehicle';

export interface VehicleAlert {
  vehicle: Vehicle;
  alert: Alert;
}

export interface VehicleReminder {
  vehicle: Vehicle;
  reminder: Reminder;
}

/** Critical ones first, then warnings, then those that have recovered; each the newest first. */
export function openAlertsAcross(vehicles: Iterable<Vehicle>): VehicleAlert[] {
  const calmOf = ({ recoveredAt, severity }: Alert): number =>
    recoveredAt === null ? Number(severity === 'warning') : 2;
  return [...vehicles]
    .flatMap((vehicle) => vehicle.alerts.filter(isOpenAlert).map((alert) => ({ vehicle, alert })))
    .sort((a, b) => calmOf(a.alert) - calmOf(b.alert) || newestEpisodeFirst(a.alert, b.alert));
}

export function comingDeadlinesAcross(vehicles: Iterable<Vehicle>): VehicleReminder[] {
  return [...vehicles]
    .flatMap((vehicle) => vehicle.reminders.map((reminder) => ({ vehicle, reminder })))
    .filter(({ reminder }) => reminder.doneAt === null)
    .sort(
      (a, b) => soonestFirst(a.reminder, b.reminder) || (a.vehicle.name < b.vehicle.name ? -1 : 1),
    );
}

export interface FleetViewer {
  email: string;
  displayName: string;
  vehicleIds: string[];
}

/** Everyone who is invited to any of these vehicles, whether or not they have accepted. */
export function viewersAcross(vehicles: Iterable<Vehicle>): FleetViewer[] {
  const viewers = new Map<string, FleetViewer>();
  for (const { id, invites, members } of vehicles) {
    for (const { email } of invites) {
      const viewer = viewers.get(email) ?? { email, displayName: '', vehicleIds: [] };
      viewer.displayName ||= members.find((member) => member.email === email)?.displayName ?? '';
      viewer.vehicleIds.push(id);
      viewers.set(email, viewer);
    }
  }
  return [...viewers.values()];
}
