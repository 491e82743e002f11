import { may } from '../access/rights';
import { WEAK_HEALTH_PCT } from '../alerts/alertRules';
import type { RankedVehicle } from '../fleet/fleetOrder';
import { currentReading } from '../records/battery';
import type { Profile } from '../records/profile';
import type { Vehicle } from '../records/vehicle';

/** It has a sensor, or expects one that this person may pair. */
export function isListenedFor(vehicle: Vehicle, profile: Profile): boolean {
  return vehicle.sensor
    ? may(profile, 'readUnasked', vehicle)
    : vehicle.expectedSerial !== null && may(profile, 'pairSensor', vehicle);
}

export function isWorn({ battery }: Vehicle): boolean {
  return (currentReading(battery)?.healthPct ?? 100) < WEAK_HEALTH_PCT;
}

/** A worn battery may start today, but it is work for whoever walks the yard. */
export function needsWork({ vehicle, verdict }: RankedVehicle): boolean {
  return (verdict !== 'ready' && verdict !== 'noRecentReading') || isWorn(vehicle);
}
