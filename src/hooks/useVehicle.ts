import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { may, type Right } from '../domain/access/rights';
import type { Vehicle } from '../domain/records/vehicle';
import { useAccountStore, useLiveStore } from '../store/clientStore';

function followVehicles(onChange: () => void): () => void {
  const unsubscribers = [useAccountStore.subscribe(onChange), useLiveStore.subscribe(onChange)];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

function newestOf(vehicleId: string): Vehicle | undefined {
  const live = useLiveStore.getState().vehicle;
  return live?.id === vehicleId ? live : useAccountStore.getState().vehicles.get(vehicleId);
}

/**
 * A part of a vehicle, which redraws its reader only when that part's content changes. Use it below
 * a `VehicleGuard`, which leaves the screen once the vehicle is gone.
 */
export function useVehicle<Part>(vehicleId: string, select: (vehicle: Vehicle) => Part): Part {
  const [first] = useState(() => newestOf(vehicleId)!);
  return useSyncExternalStoreWithSelector(
    followVehicles,
    () => newestOf(vehicleId) ?? first,
    null,
    select,
    isEqual,
  );
}

export function useRight(right: Right, vehicleId: string): boolean {
  return useAccountStore(({ vehicles, profile }) => may(profile, right, vehicles.get(vehicleId)));
}
