import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { may, type Right } from '../domain/access/rights';
import type { Vehicle } from '../domain/records/vehicle';
import { useAccountStore } from '../store/accountStore';

/**
 * A part of a vehicle, which redraws its reader only when that part changes. Use it below a
 * `VehicleGuard`, which leaves the screen once the vehicle is gone.
 */
export function useVehicle<Part>(vehicleId: string, select: (vehicle: Vehicle) => Part): Part {
  const [first] = useState(() => useAccountStore.getState().vehicles.get(vehicleId)!);
  return useAccountStore(useShallow(({ vehicles }) => select(vehicles.get(vehicleId) ?? first)));
}

/** For a part that is rebuilt with each live frame, though its content seldom changes. */
export function useVehicleData<Part>(vehicleId: string, select: (vehicle: Vehicle) => Part): Part {
  const text = useVehicle(vehicleId, (vehicle) => JSON.stringify(select(vehicle)));
  return useMemo(() => JSON.parse(text) as Part, [text]);
}

export function useRight(right: Right, vehicleId: string): boolean {
  return useAccountStore(({ vehicles, profile }) => may(profile, right, vehicles.get(vehicleId)));
}
