import { changedFields } from '../common/fieldEdits';
import { USUAL_NOTICE_DAYS, type ReminderFields } from '../reminders/reminder';
import { tidyCell } from '../spreadsheet/table';
import type { VehicleChange } from '../sync/write';
import type { Vehicle } from '../vehicle/vehicle';
import type { VehicleFields } from '../vehicle/vehicleFields';
import { comparableName } from './matchRows';
import type { FleetRow, RowDeadline } from './readFleetRows';

/** The fields in which a row differs from its vehicle. Spacing alone is no difference. */
export function fieldsChangedBy(
  { fields, serial }: FleetRow,
  vehicle: Vehicle,
): Partial<VehicleFields> {
  const held: VehicleFields = { ...vehicle };
  for (const text of ['name', 'make', 'model', 'plate'] as const) held[text] = tidyCell(held[text]);
  return changedFields(held, {
    ...fields,
    expectedSerial: serial === vehicle.sensor?.id ? undefined : serial,
  });
}

/** A deadline that the vehicle has under the same title is updated, never doubled. */
export function deadlineChanges(
  { id: vehicleId, reminders }: Pick<Vehicle, 'id' | 'reminders'>,
  { title, ...given }: RowDeadline,
  newId: () => string,
): VehicleChange[] {
  const namesakes = reminders.filter(
    (reminder) => comparableName(reminder.title) === comparableName(title),
  );
  const held =
    namesakes.find(({ dueDate }) => dueDate === given.dueDate) ??
    namesakes.find(({ doneAt }) => doneAt === null);
  if (held) {
    const edit = changedFields<ReminderFields>(held, given);
    return Object.keys(edit).length > 0
      ? [{ type: 'reminder.edit', vehicleId, data: { id: held.id, ...edit } }]
      : [];
  }
  const { dueDate, notifyDaysBefore = USUAL_NOTICE_DAYS, repeat = 'none' } = given;
  const data = { id: newId(), title, dueDate, notifyDaysBefore, repeat, notes: '' };
  return [{ type: 'reminder.create', vehicleId, data }];
}
