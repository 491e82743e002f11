import { Unreachable } from '../data/api/apiClient';
import { readingsCsv } from '../domain/fleetFile/exportFiles';
import { device, useAccountStore } from './clientStore';
import { useClockStore } from './clockStore';
import { historyWithQueued, queuedHistoryOf } from './historyView';
import { syncNow } from './syncActions';

/** Rejects if part of the history is still on the server, since the file would look whole. */
export async function exportReadings(vehicleId: string): Promise<void> {
  if (useAccountStore.getState().historyBehind.includes(vehicleId)) await syncNow();
  const state = useAccountStore.getState();
  if (state.historyBehind.includes(vehicleId)) throw new Unreachable(false);

  const readings = historyWithQueued(
    state.histories.get(vehicleId)?.columns,
    queuedHistoryOf(state, vehicleId),
  );
  const name = state.vehicles.get(vehicleId)?.name.replace(/[^\p{L}\p{N}]+/gu, '-');
  await device().files.shareCsv(
    `cranklight-${name}-${useClockStore.getState().today}.csv`,
    readingsCsv(readings),
  );
}
