import { changedFields } from '../common/fieldEdits';
import {
  USUAL_LEAD_DAYS,
  type DeadlineEdit,
  type DeadlineFields,
  type NewDeadline,
} from '../records/deadline';
import type { Vehicle } from '../records/vehicle';
import type { NewVehicleFields, VehicleFields } from '../records/vehicleFields';
import { tidyCell } from '../spreadsheet/table';
import { comparableName } from './matchRows';
import type { FleetRow, RowDeadline } from './readFleetRows';

/** The writes that an import can queue. */
export type ImportChange = { vehicleId: string } & (
  | { type: 'vehicle.create'; data: NewVehicleFields }
  | { type: 'vehicle.edit'; data: Partial<VehicleFields> }
  | { type: 'reminder.create'; data: NewDeadline }
  | { type: 'reminder.edit'; data: DeadlineEdit }
);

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
): ImportChange[] {
  const namesakes = reminders.filter(
    (deadline) => comparableName(deadline.title) === comparableName(title),
  );
  const held =
    namesakes.find(({ dueDate }) => dueDate === given.dueDate) ??
    namesakes.find(({ doneAt }) => doneAt === null);
  if (held) {
    const edit = changedFields<DeadlineFields>(held, given);
    return Object.keys(edit).length > 0
      ? [{ type: 'reminder.edit', vehicleId, data: { id: held.id, ...edit } }]
      : [];
  }
  const { dueDate, notifyDaysBefore = USUAL_LEAD_DAYS, repeat = 'none' } = given;
  const data = { id: newId(), title, dueDate, notifyDaysBefore, repeat, notes: '' };
  return [{ type: 'reminder.create', vehicleId, data }];
}
