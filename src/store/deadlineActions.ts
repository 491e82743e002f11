import { changedFields } from '../domain/common/fieldEdits';
import { nextOccurrence, repeatFieldsOf, repeatOf } from '../domain/deadlines/repeats';
import { findDeadline } from '../domain/deadlines/successors';
import type { VehicleDeadline } from '../domain/fleet/acrossFleet';
import {
  isOpenDeadline,
  type Deadline,
  type DeadlineFields,
  type DeadlineSeen,
} from '../domain/records/deadline';
import type { EndpointReply } from '../protocol/endpoints';
import type { Change } from '../protocol/write';
import { account, currentWording, device, useAccountStore } from './clientStore';
import { useClockStore } from './clockStore';
import { saveChanges } from './syncActions';
import { showToast, toastIfFails } from './toastStore';

type Entries = readonly VehicleDeadline[];

const asSeen = (deadline: Deadline): DeadlineSeen => ({
  id: deadline.id,
  seenOpen: isOpenDeadline(deadline),
});

/** Passes over a vehicle that has this very deadline, so that overlapping selections double none. */
export async function addDeadline(
  vehicleIds: readonly string[],
  fields: DeadlineFields,
): Promise<void> {
  const { vehicles } = useAccountStore.getState();
  const isTheSame = (held: Deadline): boolean => {
    const differences = changedFields<DeadlineFields>(
      { ...held, ...repeatFieldsOf(repeatOf(held)) },
      fields,
    );
    return isOpenDeadline(held) && Object.keys(differences).length === 0;
  };
  const lacking = vehicleIds.filter((id) => !vehicles.get(id)?.reminders.some(isTheSame));
  await saveChanges(
    lacking.map((vehicleId) => ({
      type: 'reminder.create',
      vehicleId,
      data: { id: device().newId(), ...fields },
    })),
  );

  const { deadlines: t } = currentWording();
  const passedOver = vehicleIds.length - lacking.length;
  if (lacking.length === 0) showToast(t.noneAdded);
  else if (passedOver > 0) showToast(`${t.addedTo(lacking.length)}. ${t.hadIt(passedOver)}`);
  else if (lacking.length > 1) showToast(t.addedTo(lacking.length));
  toastIfFails(account().phoneProfile.askForNotifications());
}

const editOf = ({ vehicle, deadline }: VehicleDeadline, edit: Partial<DeadlineFields>): Change => ({
  type: 'reminder.edit',
  vehicleId: vehicle.id,
  data: { ...asSeen(deadline), ...edit },
});

export function changeDeadline(
  entry: VehicleDeadline,
  edit: Partial<DeadlineFields>,
): Promise<void> {
  return saveChanges([editOf(entry, edit)]);
}

export async function completeDeadlines(entries: Entries): Promise<void> {
  const doneOn = useClockStore.getState().today;
  await saveChanges(
    entries.map(({ vehicle, deadline: { id } }) => ({
      type: 'reminder.complete',
      vehicleId: vehicle.id,
      data: { id, doneOn },
    })),
  );
  const { deadlines: t, common, format } = currentWording();
  const next = entries.length === 1 && nextOccurrence(entries[0]!.deadline, doneOn);
  showToast(next ? t.nextOn(format.date(next.dueDate)) : t.markedDone(entries.length), {
    label: common.undo,
    run: () => saveReopening(entries),
  });
}

function saveReopening(entries: Entries): Promise<void> {
  return saveChanges(
    entries.map(({ vehicle, deadline: { id } }) => ({
      type: 'reminder.reopen',
      vehicleId: vehicle.id,
      data: { id },
    })),
  );
}

export async function reopenDeadline({ vehicle, deadline }: VehicleDeadline): Promise<void> {
  const { replica, sync } = account();
  const current = (): Deadline | undefined =>
    findDeadline(replica.vehicle(vehicle.id), deadline.id);
  await saveReopening([{ vehicle, deadline }]);
  // Only the server holds an archived one.
  if (!current()) await sync.now();

  const { deadlines: t } = currentWording();
  const reopened = current();
  if (reopened) showToast(repeatOf(deadline) && !repeatOf(reopened) ? t.reopenedOnce : t.reopened);
  else if (useAccountStore.getState().link === 'online') showToast(t.gone.deleted(deadline.title));
  else showToast(t.reopensOnline);
}

export async function moveDeadlines(entries: Entries, dueDate: string): Promise<void> {
  const moved = entries.filter(({ deadline }) => deadline.dueDate !== dueDate);
  await saveChanges(moved.map((entry) => editOf(entry, { dueDate })));
  const { deadlines: t, common, format } = currentWording();
  if (moved.length === 0) return showToast(t.noneMoved);
  showToast(t.moved(moved.length, format.date(dueDate)), {
    label: common.undo,
    run: () =>
      saveChanges(moved.map((entry) => editOf(entry, { dueDate: entry.deadline.dueDate }))),
  });
}

export async function deleteDeadlines(entries: Entries): Promise<void> {
  await saveChanges(
    entries.map(({ vehicle, deadline }) => ({
      type: 'reminder.delete',
      vehicleId: vehicle.id,
      data: asSeen(deadline),
    })),
  );
  showToast(currentWording().deadlines.deleted(entries.length));
}

export function fetchDoneDeadlines(
  id: string,
  skip: number,
): Promise<EndpointReply<'doneDeadlines'>> {
  return account().api('doneDeadlines', { params: { id }, querystring: { skip } });
}
