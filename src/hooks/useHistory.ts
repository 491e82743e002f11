import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Reading } from '../domain/records/reading';
import { useAccountStore } from '../store/clientStore';
import { historyWithQueued, queuedHistoryOf } from '../store/historyView';

export interface History {
  /** Oldest first. */
  readings: readonly Reading[];
  /** The server has no more of the days that a phone keeps. */
  complete: boolean;
}

/** A visited vehicle's readings. */
export function useHistory(vehicleId: string): History {
  const stored = useAccountStore(({ histories }) => histories.get(vehicleId)?.columns);
  const behind = useAccountStore(({ historyBehind }) => historyBehind.includes(vehicleId));
  const queued = useAccountStore(useShallow((state) => queuedHistoryOf(state, vehicleId)));
  const readings = useMemo(() => historyWithQueued(stored, queued), [stored, queued]);
  return { readings, complete: stored !== undefined && !behind };
}
