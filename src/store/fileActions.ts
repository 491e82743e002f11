import { rankFleet } from '../domain/fleet/fleetOrder';
import { fleetCsv, templateCsv } from '../domain/fleetFile/exportFiles';
import { previewImport, type ImportPreview } from '../domain/fleetFile/previewImport';
import { refuseIfTooBig } from '../domain/spreadsheet/readGrid';
import { UnreadableFile, type FileFault } from '../domain/spreadsheet/table';
import { verdictOf } from '../domain/verdict/verdict';
import { account, currentWording, device, useAccountStore } from './clientStore';
import { currentYear, useClockStore } from './clockStore';
import { saveChanges, syncNow } from './syncActions';
import { toastIfFails } from './toastStore';

export type PickedFleetFile = { name: string } & (
  { preview: ImportPreview } | { fault: FileFault }
);

/** Null if the user picks no file. */
export async function pickFleetFile(): Promise<PickedFleetFile | null> {
  const file = await device().files.pickSpreadsheet();
  if (!file) return null;
  try {
    refuseIfTooBig(file.sizeBytes);
    // Rows are matched against the fleet, so one that another phone added must be here first.
    const [bytes] = await Promise.all([file.read(), syncNow()]);
    const { vehicles, profile } = useAccountStore.getState();
    const preview = await previewImport(bytes, {
      fleet: [...vehicles.values()],
      actor: profile,
      currentYear: currentYear(),
      titles: currentWording().field,
      newId: device().newId,
    });
    return { name: file.name, preview };
  } catch (error) {
    if (error instanceof UnreadableFile) return { name: file.name, fault: error.fault };
    throw error;
  }
}

export async function importFleet({ rows }: ImportPreview): Promise<void> {
  const changes = rows.flatMap((row) => row.changes);
  await saveChanges(changes);
  if (changes.some(({ type }) => type === 'reminder.create')) {
    toastIfFails(account().phoneProfile.askForNotifications());
  }
}

export function shareTemplate(): Promise<void> {
  return device().files.shareCsv('cranklight-template.csv', templateCsv(currentYear()));
}

export function exportFleet(): Promise<void> {
  const { now, today } = useClockStore.getState();
  const vehicles = rankFleet(useAccountStore.getState().vehicles.values(), now).map(
    ({ vehicle }) => vehicle,
  );
  const { verdict } = currentWording();
  const csv = fleetCsv(vehicles, (vehicle) => verdict.title[verdictOf(vehicle, now)]);
  return device().files.shareCsv(`cranklight-fleet-${today}.csv`, csv);
}
