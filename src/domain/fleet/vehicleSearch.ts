import { looseText } from '../common/fields';
import { knownSerialOf, type Vehicle } from '../records/vehicle';

/** Finds a part of a name, plate, group or serial, whatever its case, accents and punctuation. */
export function vehicleMatcher(search: string): (vehicle: Vehicle) => boolean {
  const wanted = looseText(search);
  return (vehicle) =>
    wanted === '' ||
    [vehicle.name, vehicle.plate, vehicle.group, knownSerialOf(vehicle) ?? ''].some((text) =>
      looseText(text).includes(wanted),
    );
}
