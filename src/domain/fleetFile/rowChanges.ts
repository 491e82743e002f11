import equal from 'fast-deep-equal';
import { daysFromTo } from '../common/calendarDate';
import { changedFields } from '../common/fieldEdits';
import { nextOccurrence, repeatOf } from '../deadlines/repeats';
import { isSuccessor } from '../deadlines/successors';
import {
  isOpenDeadline,
  USUAL_LEAD_DAYS,
  type Deadline,
  type DeadlineEdit,
  type DeadlineFields,
  type NewDeadline,
} from '../records/deadline';
import type { Vehicle } from '../records/vehicle';
import type { NewVehicleFields, VehicleFields } from '../records/vehicleFields';
import { tidyCell } from '../spreadsheet/table';
import type { FleetRow } from './readFleetRows';
import type { RowDeadline } from './rowDeadlines';

/** The writes that an import can queue. */
export type ImportChange = { vehicleId: string } & (
  | { type: 'vehicle.create'; data: NewVehicleFields }
  | { type: 'vehicle.edit'; data: Partial<VehicleFields> }
  | { type: 'reminder.create'; data: NewDeadline }
  | { type: 'reminder.edit'; data: DeadlineEdit }
);

export interface ChangeSetting {
  /** The same for titles that mean one deadline, in whichever language. */
  titleKey: (title: string) => string;
  newId: () => string;
}

/** The fields in which a row differs from its vehicle. Spacing alone is no difference. */
export function fieldsChangedBy(
  { fields, serial }: FleetRow,
  vehicle: Vehicle,
): Partial<VehicleFields> {
  const expectedSerial = serial === vehicle.sensor?.id ? undefined : serial;
  const edit = changedFields<VehicleFields>(vehicle, { ...fields, expectedSerial });
  for (const text of ['name', 'make', 'model', 'plate', 'group'] as const) {
    if (text in edit && edit[text] === tidyCell(vehicle[text])) delete edit[text];
  }
  return edit;
}

/** A file that is imported again still has the date of a deadline that was done since. */
function isDoneAlready(date: string, namesakes: readonly Deadline[]): boolean {
  return namesakes.some((deadline) => {
    const { dueDate, doneAt } = deadline;
    if (doneAt !== null) return date <= dueDate;
    // The done one may have left the phone. A date that is nearer to it than to its successor is its own.
    const next = isSuccessor(deadline) && nextOccurrence(deadline, dueDate);
    return next && 2 * daysFromTo(date, dueDate) > daysFromTo(dueDate, next.dueDate);
  });
}

/** A deadline that the vehicle has under the same title is updated, never doubled. */
export function deadlineChanges(
  { id: vehicleId, reminders }: Pick<Vehicle, 'id' | 'reminders'>,
  { title, dueDate, notifyDaysBefore, ...repeat }: RowDeadline,
  { titleKey, newId }: ChangeSetting,
): ImportChange[] {
  const namesakes = reminders.filter((deadline) => titleKey(deadline.title) === titleKey(title));
  const open = namesakes.filter(isOpenDeadline);
  const held = open.find((deadline) => deadline.dueDate === dueDate) ?? open[0];
  if (held?.dueDate !== dueDate && isDoneAlready(dueDate, namesakes)) return [];

  if (!held) {
    const usual = {
      notifyDaysBefore: notifyDaysBefore ?? USUAL_LEAD_DAYS,
      repeat: 'none',
      notes: '',
    } as const;
    return [
      {
        type: 'reminder.create',
        vehicleId,
        data: { id: newId(), title, dueDate, ...usual, ...repeat },
      },
    ];
  }
  const edit = {
    ...changedFields<DeadlineFields>(held, { dueDate, notifyDaysBefore }),
    ...(!equal(repeatOf({ ...held, ...repeat }), repeatOf(held)) && repeat),
  };
  return Object.keys(edit).length > 0
    ? [{ type: 'reminder.edit', vehicleId, data: { id: held.id, seenOpen: true, ...edit } }]
    : [];
}
