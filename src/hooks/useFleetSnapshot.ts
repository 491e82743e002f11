import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Vehicle } from '../domain/records/vehicle';
import { useAccountStore } from '../store/clientStore';
import { useClockStore } from '../store/clockStore';

interface FleetSnapshot {
  vehicles: ReadonlyMap<string, Vehicle>;
  now: number;
}

const takeSnapshot = (): FleetSnapshot => ({
  vehicles: useAccountStore.getState().vehicles,
  now: useClockStore.getState().now,
});

/** The whole fleet, which stands still while the screen is covered or `held`. */
export function useFleetSnapshot(held = false): FleetSnapshot {
  const [snapshot, setSnapshot] = useState(takeSnapshot);
  useFocusEffect(
    useCallback(() => {
      if (held) return;
      const follow = (): void => {
        const next = takeSnapshot();
        setSnapshot((last) =>
          last.vehicles === next.vehicles && last.now === next.now ? last : next,
        );
      };
      follow();
      const subscriptions = [useAccountStore.subscribe(follow), useClockStore.subscribe(follow)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [held]),
  );
  return snapshot;
}
