import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Reading } from '../domain/records/reading';
import { useAccountStore } from '../store/clientStore';
import { historyWithQueued, queuedHistoryOf } from '../store/historyView';

/** A visited vehicle's readings, oldest first, and whether the server has no more. */
export function useHistory(vehicleId: string): { readings: readonly Reading[]; complete: boolean } {
  const stored = useAccountStore(({ histories }) => histories.get(vehicleId)?.columns);
  const behind = useAccountStore(({ historyBehind }) => historyBehind.includes(vehicleId));
  const queued = useAccountStore(useShallow((state) => queuedHistoryOf(state, vehicleId)));
  const readings = useMemo(() => historyWithQueued(stored, queued), [stored, queued]);
  return { readings, complete: stored !== undefined && !behind };
}
