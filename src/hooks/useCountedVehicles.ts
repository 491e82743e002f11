import { useMemo } from 'react';
import { countedVehiclesOf, type CountedVehicles } from '../domain/fleet/countedVehicles';
import { useAccountStore } from '../store/clientStore';
import { useFleetSnapshot } from './useFleetSnapshot';

export function useCountedVehicles(held = false): CountedVehicles & { now: number } {
  const { vehicles, now } = useFleetSnapshot(held);
  return {
    ...useMemo(
      () => countedVehiclesOf(vehicles.values(), useAccountStore.getState().profile),
      [vehicles],
    ),
    now,
  };
}
