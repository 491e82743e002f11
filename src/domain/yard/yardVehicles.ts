import { may } from '../access/rights';
import { standingOf } from '../fleet/fleetFilter';
import type { RankedVehicle } from '../fleet/fleetOrder';
import type { Profile } from '../records/profile';
import type { Vehicle } from '../records/vehicle';
import { isWorn } from '../verdict/vitals';

/** It has a sensor, or expects one that this person may pair. */
export function isListenedFor(vehicle: Vehicle, profile: Profile): boolean {
  return vehicle.sensor
    ? may(profile, 'readUnasked', vehicle)
    : vehicle.expectedSerial !== null && may(profile, 'pairSensor', vehicle);
}

/** A worn battery may start today, but it is work for whoever walks the yard. */
export function needsWork({ vehicle, verdict }: RankedVehicle): boolean {
  return standingOf(verdict) === 'attention' || isWorn(vehicle);
}
