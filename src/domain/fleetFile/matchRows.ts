import { knownSerialOf, type Vehicle } from '../records/vehicle';
import { tidyCell } from '../spreadsheet/table';
import type { RowFault } from './fleetColumns';
import type { FleetRow } from './readFleetRows';

/** The vehicle that a row is about, none for a new one, or why that cannot be told. */
export interface RowMatch {
  vehicle?: Vehicle;
  fault?: RowFault;
}

export const comparableName = (name = ''): string => tidyCell(name).toLowerCase();

const plateGroups = (plate = ''): string[] =>
  plate
    .toUpperCase()
    .split(/[\s.\u00b7\u2010-\u2015-]+/)
    .filter(Boolean);
const plateKey = (plate?: string): string => plateGroups(plate).join('');

/** AB123CD is AB 123 CD, but B-AB 123 and BA-B 123 are two vehicles. */
function groupedAlike(one?: string, other?: string): boolean {
  const [a, b] = [plateGroups(one), plateGroups(other)];
  return a.length !== b.length || a.join() === b.join();
}

/** A row with blank cells agrees with a fuller twin too, which has a row of its own. */
function barestFirst(a: Vehicle, b: Vehicle): number {
  const detailsOf = (vehicle: Vehicle): number =>
    [
      vehicle.plate,
      vehicle.make,
      vehicle.model,
      vehicle.year,
      vehicle.capacityAh,
      knownSerialOf(vehicle),
    ].filter(Boolean).length;
  return detailsOf(a) - detailsOf(b);
}

function indexBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): (key: string) => Item[] {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (index.has(key)) index.get(key)!.push(item);
    else if (key) index.set(key, [item]);
  }
  return (key) => index.get(key) ?? [];
}

/** Matches rows by plate, and what is left by name. No vehicle goes to two rows. */
export function matchRows(
  rows: readonly FleetRow[],
  fleet: readonly Vehicle[],
  agrees: (row: FleetRow, vehicle: Vehicle) => boolean,
): RowMatch[] {
  const vehiclesPlated = indexBy(fleet, ({ plate }) => plateKey(plate));
  const vehiclesNamed = indexBy(fleet, ({ name }) => comparableName(name));
  const rowsPlated = indexBy(rows, ({ fields }) => plateKey(fields.plate));
  const rowsNamed = indexBy(rows, ({ fields }) => comparableName(fields.name));
  const taken = new Set<Vehicle>();

  function claim(row: FleetRow, candidates: readonly Vehicle[]): RowMatch | undefined {
    const free = candidates.filter((candidate) => !taken.has(candidate)).sort(barestFirst);
    // Twins are told apart by the rest of the row, so that an export always imports back.
    const vehicle = free.length === 1 ? free[0] : free.find((twin) => agrees(row, twin));
    if (!vehicle) return free.length > 1 ? { fault: { code: 'severalMatch' } } : undefined;
    taken.add(vehicle);
    return { vehicle };
  }

  function byName(row: FleetRow): RowMatch {
    const { plate, name } = row.fields;
    const plated = plateKey(plate) !== '';
    const first = plated
      ? rowsPlated(plateKey(plate)).find(({ fields }) => groupedAlike(plate, fields.plate))
      : rowsNamed(comparableName(name)).find(
          (other) => other.row < row.row || plateKey(other.fields.plate),
        );
    const repeated: RowMatch =
      first && first !== row ? { fault: { code: 'repeatsRow', row: first.row } } : {};
    if (plated && repeated.fault) return repeated;

    const namesakes = vehiclesNamed(comparableName(name));
    // Where many share a name, plates tell them apart, and an unknown plate is another vehicle.
    const candidates =
      plated && namesakes.length > 1
        ? namesakes.filter((other) => !plateKey(other.plate))
        : namesakes;
    return claim(row, candidates) ?? repeated;
  }

  const byPlate = rows.map((row) => {
    const { plate } = row.fields;
    return claim(
      row,
      vehiclesPlated(plateKey(plate)).filter((other) => groupedAlike(plate, other.plate)),
    );
  });
  return rows.map((row, place) => byPlate[place] ?? byName(row));
}
