import { OlderServer, Unreachable } from '../data/api/apiClient';
import type { DayFigures } from '../domain/charts/dayFigures';
import { calendarDateOf } from '../domain/common/calendarDate';
import { utcOffsetMinutesAt } from '../domain/common/time';
import { readingsCsv } from '../domain/fleetFile/exportFiles';
import type { Reading } from '../domain/records/reading';
import { mergeReadings, unpackReadings } from '../domain/records/readingColumns';
import { account, currentWording, device, useAccountStore } from './clientStore';
import { useClockStore } from './clockStore';
import { historyWithQueued, queuedHistoryOf } from './historyView';
import { syncNow } from './syncActions';
import { showToast } from './toastStore';

export async function downloadDayFigures(vehicleId: string): Promise<DayFigures[]> {
  if (queuedHistoryOf(useAccountStore.getState(), vehicleId).length > 0) await syncNow();
  const { days } = await account().api('dailyFigures', {
    params: { id: vehicleId },
    querystring: { utcOffsetMinutes: utcOffsetMinutesAt(device().now()) },
  });
  return days;
}

async function downloadReadings(vehicleId: string): Promise<Reading[]> {
  const pages: Reading[][] = [];
  for (let from = 0; ; from = pages.at(-1)!.at(-1)!.takenAt + 1) {
    const page = await account().api('readings', {
      params: { id: vehicleId },
      querystring: { from },
    });
    pages.push(unpackReadings(page.columns));
    if (!page.more) return pages.flat();
  }
}

/**
 * Shares every reading that the vehicle has. Without the server it shares those on the phone, and
 * says from when, unless they have holes.
 */
export async function exportReadings(vehicleId: string): Promise<void> {
  await syncNow();
  const state = useAccountStore.getState();
  const vehicle = state.vehicles.get(vehicleId);
  const queued = queuedHistoryOf(state, vehicleId);
  const share = (readings: readonly Reading[], since = ''): Promise<void> =>
    device().files.shareCsv(
      `cranklight-${vehicle?.name.replace(/[^\p{L}\p{N}]+/gu, '-')}-${since}${useClockStore.getState().today}.csv`,
      readingsCsv(readings),
    );

  const held = historyWithQueued(state.histories.get(vehicleId)?.columns, queued);
  const downloaded = await downloadReadings(vehicleId).catch((error: unknown) => {
    const unavailable = error instanceof Unreachable || error instanceof OlderServer;
    if (unavailable && held.length > 0 && !state.historyBehind.includes(vehicleId)) return null;
    throw error;
  });
  if (downloaded) return share(mergeReadings(downloaded, historyWithQueued(undefined, queued)));
  if (held.length >= (vehicle?.historyVersion ?? 0)) return share(held);

  const since = held[0]!.takenAt;
  const { statistics, format } = currentWording();
  await share(held, `${calendarDateOf(since)}-to-`);
  showToast(statistics.exportedSince(format.date(since)));
}
