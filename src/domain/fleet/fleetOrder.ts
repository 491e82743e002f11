import { isOpenAlert } from '../records/alert';
import type { Vehicle } from '../records/vehicle';
import type { VehicleType } from '../records/vehicleFields';
import { verdictOf, VERDICTS, type Verdict } from '../verdict/verdict';
import { vehicleMatcher } from './vehicleSearch';

/** From this many vehicles on, the list gets totals, search and fleet actions. */
export const FLEET_CONTROLS_FROM = 5;

export const STANDINGS = ['attention', 'ready', 'noRecentReading'] as const;
export type Standing = (typeof STANDINGS)[number];

export interface RankedVehicle {
  vehicle: Vehicle;
  standing: Standing;
}

export interface FleetFilter {
  search: string;
  standing: Standing | null;
  type: VehicleType | null;
}

export const NO_FILTER: FleetFilter = { search: '', standing: null, type: null };

function standingOf(verdict: Verdict): Standing {
  return verdict === 'ready' || verdict === 'noRecentReading' ? verdict : 'attention';
}

/** Puts Van 2 before Van 10. */
const padded = (digits: string): string => digits.padStart(6, '0');

/** Worst first: by verdict, then those with open alerts, then the lowest charge, then by name. */
export function rankFleet(vehicles: Iterable<Vehicle>, now: number): RankedVehicle[] {
  return Array.from(vehicles, (vehicle) => {
    const verdict = verdictOf(vehicle, now);
    return {
      vehicle,
      standing: standingOf(verdict),
      rank: 2 * VERDICTS.indexOf(verdict) + (vehicle.alerts.some(isOpenAlert) ? 0 : 1),
      socPct: vehicle.battery.latest?.socPct ?? 101,
      name: vehicle.name.toLowerCase().replace(/\d+/g, padded),
    };
  }).sort((a, b) => a.rank - b.rank || a.socPct - b.socPct || (a.name < b.name ? -1 : 1));
}

export function countStandings(ranked: readonly RankedVehicle[]): Record<Standing, number> {
  const totals = { attention: 0, ready: 0, noRecentReading: 0 };
  for (const { standing } of ranked) totals[standing]++;
  return totals;
}

export function filterFleet(
  ranked: readonly RankedVehicle[],
  filter: FleetFilter,
): RankedVehicle[] {
  const isFound = vehicleMatcher(filter.search);
  return ranked.filter(
    ({ vehicle, standing }) =>
      (filter.standing ?? standing) === standing &&
      (filter.type ?? vehicle.type) === vehicle.type &&
      isFound(vehicle),
  );
}
