import { may, rightToChange } from '../access/rights';
import { mergeEdit } from '../common/fieldEdits';
import { calendarDateSchema, derivedId } from '../common/fields';
import { LIMITS } from '../common/limits';
import { parseOrRefuse, Refusal } from '../common/refusal';
import type { Deadline, DeadlineEdit, NewDeadline } from '../records/deadline';
import type { Actor, Authorship } from '../records/profile';
import type { Vehicle } from '../records/vehicle';
import { dayOfMonthOf, nextDueDate } from './deadlineDates';

export function createDeadline(
  vehicle: Vehicle,
  data: NewDeadline,
  { actor, at }: Authorship,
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

export function editDeadline(
  vehicle: Vehicle,
  { id, ...edit }: DeadlineEdit,
  { actor, at }: Authorship,
): Vehicle {
  const deadline = editable(vehicle, id, actor);
  const { fields, editedAt } = mergeEdit({ ...deadline, fields: deadline }, edit, at);
  const moved = fields.dueDate !== deadline.dueDate;
  const anchorDay = moved ? dayOfMonthOf(fields.dueDate) : deadline.anchorDay;
  return replaced(vehicle, { ...fields, editedAt, anchorDay });
}

export function completeDeadline(
  vehicle: Vehicle,
  { id }: { id: string },
  { actor, at }: Authorship,
): Vehicle {
  const deadline = editable(vehicle, id, actor);
  if (deadline.doneAt !== null) return vehicle;
  const completed = replaced(vehicle, { ...deadline, doneAt: at });
  const next = nextDueDate(deadline);
  if (next === null) return completed;
  const dueDate = parseOrRefuse(calendarDateSchema, next);
  return appended(completed, { ...deadline, id: derivedId(id, 'next'), dueDate, editedAt: {} });
}

export function deleteDeadline(vehicle: Vehicle, { id }: { id: string }): Vehicle {
  return { ...vehicle, reminders: vehicle.reminders.filter((deadline) => deadline.id !== id) };
}

function editable(vehicle: Vehicle, id: string, actor: Actor): Deadline {
  const deadline = vehicle.reminders.find((candidate) => candidate.id === id);
  if (!deadline) throw new Refusal('notFound', 'This deadline was deleted');
  if (may(actor, rightToChange(deadline, actor), vehicle)) return deadline;
  throw new Refusal('ownerOnly', 'Viewers change only the deadlines that they added');
}

function appended(vehicle: Vehicle, deadline: Deadline): Vehicle {
  if (vehicle.reminders.some(({ id }) => id === deadline.id)) {
    throw new Refusal('alreadyExists', 'A deadline with this id exists');
  }
  if (vehicle.reminders.length >= LIMITS.deadlinesPerVehicle) {
    throw new Refusal(
      'limitReached',
      `A vehicle has at most ${LIMITS.deadlinesPerVehicle} deadlines`,
    );
  }
  return { ...vehicle, reminders: [...vehicle.reminders, deadline] };
}

function replaced(vehicle: Vehicle, changed: Deadline): Vehicle {
  const reminders = vehicle.reminders.map((old) => (old.id === changed.id ? changed : old));
  return { ...vehicle, reminders };
}
