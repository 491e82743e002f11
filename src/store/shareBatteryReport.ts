import { reportPage } from '../i18n/batteryReport/reportPage';
import { account, currentWording, device, useAccountStore } from './clientStore';
import { useClockStore } from './clockStore';
import { historyWithQueued, queuedHistoryOf } from './historyView';

/** Made from what the phone holds, so it needs no connection. */
export async function shareBatteryReport(vehicleId: string): Promise<void> {
  const state = useAccountStore.getState();
  const { replica } = account();
  const vehicle = replica.vehicle(vehicleId);
  const t = currentWording();
  const history = historyWithQueued(
    state.histories.get(vehicleId)?.columns,
    queuedHistoryOf(state, vehicleId),
  );

  await device().printer.sharePdf(
    `${fileNameOf(t.batteryReport.title, vehicle.name, useClockStore.getState().today)}.pdf`,
    reportPage({ t, vehicle, history, unit: state.profile.temperatureUnit, now: replica.now() }),
  );
}

const fileNameOf = (...words: string[]): string => words.join(' ').replace(/[^\p{L}\p{N}]+/gu, '-');
