import { may, rightToChange } from '../access/rights';
import { LIMITS } from '../common/limits';
import { Refusal } from '../common/refusal';
import { isOpenDeadline, type Deadline } from '../records/deadline';
import type { Actor } from '../records/profile';
import type { Vehicle } from '../records/vehicle';
import { findDeadline } from './successors';

export function requireEditable(
  vehicle: Vehicle,
  deadline: Deadline | undefined,
  actor: Actor,
): Deadline {
  if (!deadline) throw new Refusal('notFound', 'This deadline was deleted');
  if (may(actor, rightToChange(deadline, actor), vehicle)) return deadline;
  throw new Refusal('ownerOnly', 'Viewers change only the deadlines that they added');
}

/** Throws a Refusal unless one more open deadline fits. */
export function requireRoom(vehicle: Vehicle): Vehicle {
  const most = LIMITS.deadlinesPerVehicle;
  if (vehicle.reminders.filter(isOpenDeadline).length < most) return vehicle;
  throw new Refusal('limitReached', `A vehicle has at most ${most} open deadlines`);
}

/** Adds it, or puts it in the place of the one with its id. */
export function withDeadline(vehicle: Vehicle, deadline: Deadline): Vehicle {
  const reminders = findDeadline(vehicle, deadline.id)
    ? vehicle.reminders.map((old) => (old.id === deadline.id ? deadline : old))
    : [...vehicle.reminders, deadline];
  return { ...vehicle, reminders };
}

export function withoutDeadlines(vehicle: Vehicle, ids: readonly string[]): Vehicle {
  return { ...vehicle, reminders: vehicle.reminders.filter(({ id }) => !ids.includes(id)) };
}
