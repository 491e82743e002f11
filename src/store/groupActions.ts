import type { Vehicle } from '../domain/records/vehicle';
import { saveChanges } from './syncActions';

export function assignGroups(vehicles: readonly Pick<Vehicle, 'id' | 'group'>[]): Promise<void> {
  return saveChanges(
    vehicles.map(({ id, group }) => ({ type: 'vehicle.edit', vehicleId: id, data: { group } })),
  );
}
