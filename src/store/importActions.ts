import { AccountStorage } from '../data/storage/accountStorage';
import { readFleetTables, type FleetTable } from '../domain/fleetFile/fleetTables';
import {
  choicesFrom,
  habitsOf,
  importHabitsSchema,
  type ImportChoices,
} from '../domain/fleetFile/importChoices';
import type { ImportContext, PreviewRow } from '../domain/fleetFile/previewImport';
import { refuseIfTooBig } from '../domain/spreadsheet/readSheets';
import { UnreadableFile, type FileFault } from '../domain/spreadsheet/table';
import { deadlineTitling } from '../i18n/deadlineTitles';
import { account, currentWording, device, useAccountStore } from './clientStore';
import { useClockStore } from './clockStore';
import { recallDoneDeadlines } from './recallDoneDeadlines';
import { saveChanges, syncNow } from './syncActions';
import { toastIfFails } from './toastStore';

const HABITS_KEY = 'importHabits';

/** How long reading may keep the screen from drawing and from hearing Cancel. */
const LONGEST_STRETCH_MS = 80;

export interface FleetFile {
  name: string;
  tables: FleetTable[];
  /** Those remembered from earlier files. */
  choices: ImportChoices;
  context: ImportContext;
}

export interface FileProgress {
  name: string;
  share: number;
}

export type PickedFleetFile = FleetFile | { name: string; fault: FileFault };

const storage = (): AccountStorage =>
  new AccountStorage(device().storage, useAccountStore.getState().profile.id);

/** Null if the user picks no file. It tells of progress once one is picked, and stops when `signal` does. */
export async function pickFleetFile(
  onProgress: (progress: FileProgress) => void,
  signal: AbortSignal,
): Promise<PickedFleetFile | null> {
  const file = await device().files.pickSpreadsheet();
  if (!file) return null;
  const { name, sizeBytes, read } = file;

  let pausedAt = -Infinity;
  async function pause(share: number): Promise<void> {
    if (device().steadyNow() - pausedAt < LONGEST_STRETCH_MS) return;
    if (signal.aborted) throw new Error('Cancelled');
    onProgress({ name, share });
    await new Promise((resume) => setTimeout(resume));
    pausedAt = device().steadyNow();
  }

  async function open(): Promise<FleetFile> {
    refuseIfTooBig(sizeBytes);
    await pause(0);
    const { today } = useClockStore.getState();
    const [tables, habits] = await Promise.all([
      read().then((bytes) => readFleetTables(bytes, today, pause)),
      storage().read(HABITS_KEY, importHabitsSchema),
      // Rows are matched against the fleet, so one that another phone added must be here first.
      syncNow(),
    ]);
    const { vehicles, profile: actor, link } = useAccountStore.getState();
    const setting = { today, newId: device().newId, ...deadlineTitling(currentWording()) };
    const cached = { fleet: [...vehicles.values()], actor, ...setting };
    const choices = choicesFrom(habits);
    const context =
      link === 'online' ? await recallDoneDeadlines(tables, choices, cached, signal) : cached;
    return { name, tables, choices, context };
  }

  const cancelled = new Promise<null>((end) => signal.addEventListener('abort', () => end(null)));
  return Promise.race([open(), cancelled]).catch((error: unknown) => {
    if (error instanceof UnreadableFile) return { name, fault: error.fault };
    throw error;
  });
}

export function rememberChoices(choices: ImportChoices): void {
  void storage().writeIfRoom([[HABITS_KEY, habitsOf(choices)]]);
}

export async function importFleet(rows: readonly PreviewRow[]): Promise<void> {
  const changes = rows.flatMap((row) => row.changes);
  await saveChanges(changes);
  if (changes.some(({ type }) => type === 'reminder.create')) {
    toastIfFails(account().phoneProfile.askForNotifications());
  }
}
