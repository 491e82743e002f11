import { closeBatteryAlerts } from '../alerts/closeAlert';
import { DAY_MS } from '../common/time';
import { drainSince } from '../forecast/drainRecord';
import { batteryFittedAt } from '../records/battery';
import type { Authorship } from '../records/profile';
import type { Vehicle } from '../records/vehicle';
import { withoutBatteryRecord } from './batteryRecord';

const REMEMBERED_REPLACEMENTS = 10;

/**
 * `follows` is when the old battery went in, as the phone knew it. If another phone has recorded a
 * replacement since, or within a day of this one, the two are one, with the earlier time.
 */
export function replaceBattery(
  vehicle: Vehicle,
  { follows = Infinity }: { follows?: number },
  authorship: Authorship,
): Vehicle {
  const { actor, at } = authorship;
  const lastAt = batteryFittedAt(vehicle.battery);
  const earlier = vehicle.battery.replacedAt.slice(0, -1);
  if (at < lastAt && follows === (earlier.at(-1) ?? 0)) {
    return { ...vehicle, battery: { ...vehicle.battery, replacedAt: [...earlier, at] } };
  }
  if (at - lastAt < DAY_MS || lastAt - follows >= DAY_MS) return vehicle;

  const { battery, ...cleared } = withoutBatteryRecord(
    closeBatteryAlerts(vehicle, actor.id, at),
    authorship,
  );
  return {
    ...cleared,
    battery: {
      ...battery,
      replacedAt: [...battery.replacedAt, at].slice(-REMEMBERED_REPLACEMENTS),
      drain: drainSince(battery.drain, at),
      // A new battery that holds less than the old one is no sign that the charger is off.
      ...(battery.parking && { parking: { ...battery.parking, peakPct: 0 } }),
    },
  };
}
