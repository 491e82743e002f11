import { compareKeys } from '../common/lists';
import { isOpenAlert } from '../records/alert';
import { currentReading } from '../records/battery';
import type { Vehicle } from '../records/vehicle';
import { verdictOf, VERDICTS, type Verdict } from '../verdict/verdict';
import { sortKeyOf } from './nameOrder';
import { monthsToReplace } from './replacements';

/** From this many vehicles on, the list gets totals, search and fleet actions. */
export const FLEET_CONTROLS_FROM = 5;

export const FLEET_ORDERS = ['urgency', 'name', 'charge', 'life', 'lastReading'] as const;
export type FleetOrder = (typeof FLEET_ORDERS)[number];

export interface RankedVehicle {
  vehicle: Vehicle;
  verdict: Verdict;
}

/** The lowest comes first, so each order starts with the vehicles that need a look. */
const RANK_IN: Record<FleetOrder, (vehicle: Vehicle, verdict: Verdict, now: number) => number> = {
  // By verdict, then those with open alerts, then by charge.
  urgency: ({ alerts, battery }, verdict) =>
    1000 * VERDICTS.indexOf(verdict) +
    (alerts.some(isOpenAlert) ? 0 : 500) +
    (currentReading(battery)?.socPct ?? 101),
  name: () => 0,
  charge: ({ battery }) => currentReading(battery)?.socPct ?? Infinity,
  life: (vehicle, _, now) =>
    1000 * monthsToReplace(vehicle, now) + (currentReading(vehicle.battery)?.healthPct ?? 0),
  lastReading: ({ battery }) => currentReading(battery)?.takenAt ?? 0,
};

/** Like ones stand by name. */
export function rankFleet(
  vehicles: Iterable<Vehicle>,
  now: number,
  order: FleetOrder = 'urgency',
): RankedVehicle[] {
  return Array.from(vehicles, (vehicle) => {
    const verdict = verdictOf(vehicle, now);
    return {
      vehicle,
      verdict,
      rank: RANK_IN[order](vehicle, verdict, now),
      name: sortKeyOf(vehicle.name),
    };
  }).sort((a, b) => compareKeys(a.rank, b.rank) || compareKeys(a.name, b.name));
}
