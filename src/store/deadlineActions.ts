import { changedFields } from '../domain/common/fieldEdits';
import type { DeadlineFields } from '../domain/records/deadline';
import { account, device, useAccountStore } from './clientStore';
import { saveChanges } from './syncActions';
import { toastIfFails } from './toastStore';

/** Passes over a vehicle that has this very deadline, so that overlapping selections double none. */
export async function addDeadline(
  vehicleIds: readonly string[],
  fields: DeadlineFields,
): Promise<void> {
  const { vehicles } = useAccountStore.getState();
  const lacksIt = (id: string): boolean =>
    !vehicles
      .get(id)
      ?.reminders.some(
        (held) =>
          held.doneAt === null &&
          Object.keys(changedFields<DeadlineFields>(held, fields)).length === 0,
      );
  await saveChanges(
    vehicleIds.filter(lacksIt).map((vehicleId) => ({
      type: 'reminder.create',
      vehicleId,
      data: { id: device().newId(), ...fields },
    })),
  );
  toastIfFails(account().phoneProfile.askForNotifications());
}

export async function changeDeadline(
  vehicleId: string,
  id: string,
  edit: Partial<DeadlineFields>,
): Promise<void> {
  if (Object.keys(edit).length === 0) return;
  await saveChanges([{ type: 'reminder.edit', vehicleId, data: { id, ...edit } }]);
}

export function completeDeadline(vehicleId: string, id: string): Promise<void> {
  return saveChanges([{ type: 'reminder.complete', vehicleId, data: { id } }]);
}

export function deleteDeadline(vehicleId: string, id: string): Promise<void> {
  return saveChanges([{ type: 'reminder.delete', vehicleId, data: { id } }]);
}
