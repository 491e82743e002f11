import type { VehicleFields } from '../../records/vehicleFields';
import { tidyCell } from '../../spreadsheet/table';

/** What a row or a vehicle is recognised by, in a form that can be compared. Empty for unknown. */
export interface Marks {
  name: string;
  plate: string;
  serial: string;
  /** All that a file can say of it. */
  whole: string;
  plateGroups: string[];
}

export const comparableName = (name: string): string => tidyCell(name).toLowerCase();

export function marksOf(
  fields: Partial<VehicleFields>,
  name: string,
  serial?: string | null,
): Marks {
  const { type, plate = '', make = '', model = '', group = '', year, capacityAh } = fields;
  const plateGroups = plate
    .toUpperCase()
    .split(/[\s.\u00b7\u2010-\u2015-]+/)
    .filter(Boolean);
  return {
    name: comparableName(name),
    plate: plateGroups.join(''),
    serial: serial ?? '',
    whole: [
      ...[name, plate, make, model, group].map(tidyCell),
      type,
      year,
      capacityAh,
      serial,
    ].join('\n'),
    plateGroups,
  };
}

/** AB123CD is AB 123 CD, but B-AB 123 and BA-B 123 are two vehicles. */
export function platesDiffer(one: Marks, other: Marks): boolean {
  if (!one.plate || !other.plate) return false;
  const [a, b] = [one.plateGroups, other.plateGroups];
  return one.plate !== other.plate || (a.length === b.length && a.join() !== b.join());
}

export function serialsDiffer(one: Marks, other: Marks): boolean {
  return one.serial !== '' && other.serial !== '' && one.serial !== other.serial;
}
