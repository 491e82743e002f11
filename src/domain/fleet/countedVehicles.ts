import { roleOf } from '../access/rights';
import type { Actor } from '../records/profile';
import type { Vehicle } from '../records/vehicle';

export interface CountedVehicles {
  /** Those that set the home's layout, its totals and its alerts. */
  counted: Vehicle[];
  /** Listed last, and counted nowhere. */
  pending: Vehicle[];
}

/** Anyone can invite anyone, so unanswered invites count only for someone who has nothing else. */
export function countedVehiclesOf(
  vehicles: Iterable<Vehicle>,
  person: Pick<Actor, 'id' | 'email'>,
): CountedVehicles {
  const accepted: Vehicle[] = [];
  const pending: Vehicle[] = [];
  for (const vehicle of vehicles) {
    (roleOf(vehicle, person) === 'invited' ? pending : accepted).push(vehicle);
  }
  return accepted.length > 0 ? { counted: accepted, pending } : { counted: pending, pending: [] };
}
