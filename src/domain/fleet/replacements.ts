import type { CatalogQuery } from '../catalog/matchCatalog';
import { compareKeys } from '../common/lists';
import { DAY_MS, DAYS_PER_MONTH } from '../common/time';
import { currentReading } from '../records/battery';
import { monthsLeftOf } from '../records/reading';
import { modelNameOf, type Vehicle } from '../records/vehicle';
import { systemVoltsOf } from '../records/voltageLimits';
import { needsReplacing, REPLACE_WITHIN_MONTHS } from '../verdict/vitals';
import { sortKeyOf } from './nameOrder';

const MONTH_MS = DAYS_PER_MONTH * DAY_MS;

export const HORIZONS = [3, 6, 12] as const;
export type Horizon = (typeof HORIZONS)[number];

export interface DueBattery {
  vehicle: Vehicle;
  monthsLeft: number;
}

/** Batteries that a supplier can treat as one article. */
export interface OrderLine {
  key: string;
  /** The catalog's, with a slash between codes that fit equally. */
  code: string | null;
  due: DueBattery[];
}

/**
 * The sensor's estimate, less the time since it was read. A battery that needs replacing has six
 * months at most, whatever the estimate. Infinity if there is nothing to go by.
 */
export function monthsToReplace(vehicle: Vehicle, now: number): number {
  const reading = currentReading(vehicle.battery);
  if (!reading) return Infinity;
  const estimate = Math.min(
    monthsLeftOf(reading) ?? Infinity,
    needsReplacing(vehicle) ? REPLACE_WITHIN_MONTHS : Infinity,
  );
  return Math.max(0, Math.round(estimate - (now - reading.takenAt) / MONTH_MS));
}

export function dueWithin(months: number, batteries: readonly DueBattery[]): DueBattery[] {
  return batteries.filter(({ monthsLeft }) => monthsLeft <= months);
}

/** Those of the longest horizon, the soonest first. */
export function dueBatteriesOf(vehicles: readonly Vehicle[], now: number): DueBattery[] {
  const all = vehicles.map((vehicle) => ({ vehicle, monthsLeft: monthsToReplace(vehicle, now) }));
  return dueWithin(Math.max(...HORIZONS), all).sort(
    (a, b) =>
      a.monthsLeft - b.monthsLeft ||
      compareKeys(sortKeyOf(a.vehicle.name), sortKeyOf(b.vehicle.name)),
  );
}

/** A 24 V vehicle has two, which are replaced together. */
export function countBatteries(due: readonly DueBattery[]): number {
  return due.reduce((count, { vehicle }) => count + systemVoltsOf(vehicle) / 12, 0);
}

export function catalogQueryOf({ make, model, year }: Vehicle): CatalogQuery | null {
  return make && model && year ? { make, model, year } : null;
}

/** Sums by catalog code, or else by capacity, or else by the vehicle's model. The largest first. */
export function orderLinesOf(
  due: readonly DueBattery[],
  codeOf: (vehicle: Vehicle) => string | null,
): OrderLine[] {
  const lines = new Map<string, OrderLine>();
  for (const battery of due) {
    const code = codeOf(battery.vehicle);
    const key = JSON.stringify([
      code,
      code ?? battery.vehicle.capacityAh ?? modelNameOf(battery.vehicle),
    ]);
    if (!lines.has(key)) lines.set(key, { key, code, due: [] });
    lines.get(key)!.due.push(battery);
  }
  return [...lines.values()].sort((a, b) => countBatteries(b.due) - countBatteries(a.due));
}

/** The different values that a line's vehicles have, without the missing ones. */
export function distinctIn(
  { due }: OrderLine,
  valueOf: (vehicle: Vehicle) => string | number | null | undefined,
): (string | number)[] {
  return [...new Set(due.flatMap(({ vehicle }) => valueOf(vehicle) || []))];
}
