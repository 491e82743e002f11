import type { Vehicle } from '../records/vehicle';
import type { VehicleType } from '../records/vehicleFields';
import type { Verdict } from '../verdict/verdict';
import type { RankedVehicle } from './fleetOrder';
import { groupKeyOf } from './groups';
import { vehicleMatcher } from './vehicleSearch';

export const STANDINGS = ['attention', 'ready', 'noRecentReading'] as const;
export type Standing = (typeof STANDINGS)[number];

export interface FleetFilter {
  search: string;
  standing: Standing | null;
  type: VehicleType | null;
  /** Empty for the vehicles that are in no group. */
  group: string | null;
}

export const NO_FILTER: FleetFilter = { search: '', standing: null, type: null, group: null };

export interface FilteredFleet {
  listed: Vehicle[];
  /** Of what the search, type and group leave, so that a total is what a tap on it lists. */
  totals: Record<Standing, number>;
}

export function standingOf(verdict: Verdict): Standing {
  return verdict === 'ready' || verdict === 'noRecentReading' ? verdict : 'attention';
}

export function filterFleet(ranked: readonly RankedVehicle[], filter: FleetFilter): FilteredFleet {
  const isFound = vehicleMatcher(filter.search);
  const group = filter.group === null ? null : groupKeyOf(filter.group);
  const filtered: FilteredFleet = {
    listed: [],
    totals: { attention: 0, ready: 0, noRecentReading: 0 },
  };
  for (const { vehicle, verdict } of ranked) {
    const inGroup = group === null || groupKeyOf(vehicle.group) === group;
    if (!inGroup || (filter.type ?? vehicle.type) !== vehicle.type || !isFound(vehicle)) continue;
    const standing = standingOf(verdict);
    filtered.totals[standing]++;
    if ((filter.standing ?? standing) === standing) filtered.listed.push(vehicle);
  }
  return filtered;
}
