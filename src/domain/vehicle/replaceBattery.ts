import { closeBatteryAlerts } from '../alerts/closeAlert';
import { drainSince } from '../forecast/drainRecord';
import type { Authorship } from '../records/profile';
import type { Vehicle } from '../records/vehicle';

const REMEMBERED_REPLACEMENTS = 10;

export function replaceBattery(vehicle: Vehicle, { actor, at }: Authorship): Vehicle {
  const { battery } = vehicle;
  const replacedAt = [...battery.replacedAt, at].sort((a, b) => a - b);
  return {
    ...closeBatteryAlerts(vehicle, actor.id, at),
    battery: {
      ...battery,
      replacedAt: replacedAt.slice(-REMEMBERED_REPLACEMENTS),
      drain: drainSince(battery.drain, at),
    },
  };
}
