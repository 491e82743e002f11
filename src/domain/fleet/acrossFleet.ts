import { isOpenAlert, newestEpisodeFirst, type Alert } from '../records/alert';
import type { Deadline } from '../records/deadline';
import type { Vehicle } from '../records/vehicle';

export interface VehicleAlert {
  vehicle: Vehicle;
  alert: Alert;
}

export interface VehicleDeadline {
  vehicle: Vehicle;
  deadline: Deadline;
}

/** Critical ones first, then warnings, then those that have recovered; each the newest first. */
export function openAlertsAcross(vehicles: Iterable<Vehicle>): VehicleAlert[] {
  const calmOf = ({ recoveredAt, severity }: Alert): number =>
    recoveredAt === null ? Number(severity === 'warning') : 2;
  return [...vehicles]
    .flatMap((vehicle) => vehicle.alerts.filter(isOpenAlert).map((alert) => ({ vehicle, alert })))
    .sort((a, b) => calmOf(a.alert) - calmOf(b.alert) || newestEpisodeFirst(a.alert, b.alert));
}
