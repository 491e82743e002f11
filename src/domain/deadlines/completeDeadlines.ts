import { utcDateOf } from '../common/calendarDate';
import { calendarDateSchema } from '../common/fields';
import { parseOrRefuse } from '../common/refusal';
import { isOpenDeadline } from '../records/deadline';
import type { Authorship } from '../records/profile';
import type { Vehicle } from '../records/vehicle';
import { requireEditable, requireRoom, withDeadline, withoutDeadlines } from './deadlineList';
import { nextOccurrence, repeatFieldsOf } from './repeats';
import { findDeadline, successorIdOf } from './successors';

/** `doneOn` is the day on the phone's calendar, which the server cannot know. */
export function completeDeadline(
  vehicle: Vehicle,
  { id, doneOn }: { id: string; doneOn?: string },
  { actor, at }: Authorship,
): Vehicle {
  const deadline = requireEditable(vehicle, findDeadline(vehicle, id), actor);
  if (!isOpenDeadline(deadline)) return vehicle;
  const completed = withDeadline(vehicle, { ...deadline, doneAt: at });
  const next = nextOccurrence(deadline, doneOn ?? utcDateOf(at));
  if (!next) return completed;
  parseOrRefuse(calendarDateSchema, next.dueDate);
  const successor = { ...deadline, ...next, id: successorIdOf(deadline), editedAt: {}, forks: 0 };
  return withDeadline(completed, successor);
}

/**
 * Takes back a successor that nobody has touched. Any other carries the repeat on, or has ended it,
 * and this one then comes back without it. A deleted deadline stays deleted.
 */
export function reopenDeadline(
  vehicle: Vehicle,
  { id }: { id: string },
  { actor }: Authorship,
): Vehicle {
  const found = findDeadline(vehicle, id);
  if (!found || isOpenDeadline(requireEditable(vehicle, found, actor))) return vehicle;
  const reopened = { ...found, doneAt: null };
  const successor = findDeadline(vehicle, successorIdOf(found));
  if (successor && isOpenDeadline(successor) && Object.keys(successor.editedAt).length === 0) {
    return withDeadline(withoutDeadlines(vehicle, [successor.id]), reopened);
  }
  const forks = (found.forks ?? 0) + 1;
  return withDeadline(requireRoom(vehicle), { ...reopened, ...repeatFieldsOf(null), forks });
}
