import type { Actor } from '../account/profile';
import { derivedId } from '../common/derivedId';
import { mergeEdit } from '../common/fieldEdits';
import { calendarDateSchema } from '../common/fields';
import { LIMITS } from '../common/limits';
import { parseOrRefuse, Refusal } from '../common/refusal';
import { mayEditReminder, requireOwner } from '../sharing/access';
import type { WriteData } from '../sync/write';
import type { Vehicle } from '../vehicle/vehicle';
import type { Reminder } from './reminder';
import { dayOfMonthOf, nextDueDate } from './reminderDates';

export function createReminder(
  vehicle: Vehicle,
  data: WriteData['reminder.create'],
  actor: Actor,
  at: number,
): Vehicle {
  return appended(vehicle, {
    ...data,
    anchorDay: dayOfMonthOf(data.dueDate),
    createdAt: at,
    createdBy: actor.id,
    doneAt: null,
    editedAt: {},
  });
}

export function editReminder(
  vehicle: Vehicle,
  { id, ...edit }: WriteData['reminder.edit'],
  actor: Actor,
  at: number,
): Vehicle {
  const reminder = editable(vehicle, id, actor);
  const { fields, editedAt } = mergeEdit({ ...reminder, fields: reminder }, edit, at);
  const moved = fields.dueDate !== reminder.dueDate;
  const anchorDay = moved ? dayOfMonthOf(fields.dueDate) : reminder.anchorDay;
  return replaced(vehicle, { ...fields, editedAt, anchorDay });
}

export function completeReminder(vehicle: Vehicle, id: string, actor: Actor, at: number): Vehicle {
  const reminder = editable(vehicle, id, actor);
  if (reminder.doneAt !== null) return vehicle;
  const completed = replaced(vehicle, { ...reminder, doneAt: at });
  const next = nextDueDate(reminder);
  if (next === null) return completed;
  const dueDate = parseOrRefuse(calendarDateSchema, next);
  return appended(completed, { ...reminder, id: derivedId(id, 'next'), dueDate, editedAt: {} });
}

export function deleteReminder(vehicle: Vehicle, id: string, actor: Actor): Vehicle {
  const { reminders } = requireOwner(vehicle, actor);
  return { ...vehicle, reminders: reminders.filter((reminder) => reminder.id !== id) };
}

function editable(vehicle: Vehicle, id: string, actor: Actor): Reminder {
  const reminder = vehicle.reminders.find((candidate) => candidate.id === id);
  if (!reminder) throw new Refusal('notFound', 'This deadline was deleted');
  if (mayEditReminder(vehicle.ownerId, reminder, actor.id)) return reminder;
  throw new Refusal('ownerOnly', 'Viewers change only the deadlines that they added');
}

function appended(vehicle: Vehicle, reminder: Reminder): Vehicle {
  if (vehicle.reminders.some(({ id }) => id === reminder.id)) {
    throw new Refusal('alreadyExists', 'A deadline with this id exists');
  }
  if (vehicle.reminders.length >= LIMITS.remindersPerVehicle) {
    throw new Refusal(
      'limitReached',
      `A vehicle has at most ${LIMITS.remindersPerVehicle} deadlines`,
    );
  }
  return { ...vehicle, reminders: [...vehicle.reminders, reminder] };
}

function replaced(vehicle: Vehicle, changed: Reminder): Vehicle {
  const reminders = vehicle.reminders.map((old) => (old.id === changed.id ? changed : old));
  return { ...vehicle, reminders };
}
