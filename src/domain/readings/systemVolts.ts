import { withdrawAlerts } from '../alerts/alternatorFaults';
import { hasSign, type JudgedReading } from '../records/reading';
import type { Vehicle } from '../records/vehicle';
import { systemShownBy, systemVoltsOf, type SystemVolts } from '../records/voltageLimits';

/** The owner's word outranks what readings show. */
export function isSystemStated({ systemVolts, editedAt }: Vehicle): boolean {
  return systemVolts !== null && editedAt.systemVolts !== undefined;
}

/** The first telling reading settles the system, and a spell of the other one corrects it. */
export function settleSystem(vehicle: Vehicle, reading: JudgedReading): Vehicle {
  const isOpen =
    vehicle.systemVolts === null || (hasSign(reading, 'otherSystem') && !isSystemStated(vehicle));
  const systemVolts = isOpen ? systemShownBy(reading) : null;
  if (systemVolts === null) return vehicle;
  const { systemVolts: statedAt, ...editedAt } = vehicle.editedAt;
  return rejudged(vehicle, { ...vehicle, systemVolts, editedAt }, reading.takenAt - 1);
}

/** If the system has changed between the two, withdraws what was judged under the wrong one. */
export function rejudged(before: Vehicle, after: Vehicle, at: number): Vehicle {
  if (judgingSystemOf(before) === judgingSystemOf(after)) return after;
  const { battery, ...vehicle } = withdrawAlerts(after, 'wrongSystem', at, () => true);
  const { activity, flatSince, failedStartAt, latest, ...rest } = battery;
  return {
    ...vehicle,
    battery: {
      ...rest,
      latest: latest && { ...latest, alternator: 'unknown' },
      noChargingAt: null,
    },
  };
}

function judgingSystemOf(vehicle: Vehicle): SystemVolts {
  const { latest } = vehicle.battery;
  return vehicle.systemVolts ?? (latest && systemShownBy(latest)) ?? systemVoltsOf(vehicle);
}
