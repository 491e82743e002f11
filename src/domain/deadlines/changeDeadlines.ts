import { mergeEdit } from '../common/fieldEdits';
import { Refusal } from '../common/refusal';
import {
  isOpenDeadline,
  type DeadlineEdit,
  type DeadlineSeen,
  type NewDeadline,
} from '../records/deadline';
import type { Authorship } from '../records/profile';
import type { Vehicle } from '../records/vehicle';
import { reopenDeadline } from './completeDeadlines';
import { requireEditable, requireRoom, withDeadline, withoutDeadlines } from './deadlineList';
import { dayOfMonthOf, repeatFieldsOf, repeatOf, type RepeatFields } from './repeats';
import { findDeadline, missedCompletion, openSuccessorOf } from './successors';

export function createDeadline(
  vehicle: Vehicle,
  data: NewDeadline,
  { actor, at }: Authorship,
): Vehicle {
  if (findDeadline(vehicle, data.id)) {
    throw new Refusal('alreadyExists', 'A deadline with this id exists');
  }
  return withDeadline(requireRoom(vehicle), {
    ...withWholeRepeat(data),
    anchorDay: dayOfMonthOf(data.dueDate),
    createdAt: at,
    createdBy: actor.id,
    doneAt: null,
    editedAt: {},
    forks: 0,
  });
}

/** A new date for a deadline that the phone knew to be done reopens it. */
export function editDeadline(
  before: Vehicle,
  { id, seenOpen, ...edit }: DeadlineEdit,
  author: Authorship,
): Vehicle {
  const named = findDeadline(before, id);
  const missed = missedCompletion(named, { seenOpen }, author.at);
  const redated = named && edit.dueDate !== undefined && edit.dueDate !== named.dueDate;
  const reopens = redated && !missed && !isOpenDeadline(named);
  const vehicle = reopens ? reopenDeadline(before, { id }, author) : before;

  const meant = (missed && openSuccessorOf(vehicle, id)) || findDeadline(vehicle, id);
  const deadline = requireEditable(vehicle, meant, author.actor);
  const { fields, editedAt } = mergeEdit(
    { ...deadline, fields: deadline, editedAt: { ...named?.editedAt, ...deadline.editedAt } },
    withWholeRepeat(edit),
    author.at,
  );
  const moved = fields.dueDate !== deadline.dueDate;
  const anchorDay = moved ? dayOfMonthOf(fields.dueDate) : deadline.anchorDay;
  return withDeadline(vehicle, { ...fields, editedAt, anchorDay });
}

export function deleteDeadline(vehicle: Vehicle, seen: DeadlineSeen, { at }: Authorship): Vehicle {
  const missed = missedCompletion(findDeadline(vehicle, seen.id), seen, at);
  const successor = missed ? openSuccessorOf(vehicle, seen.id) : undefined;
  return withoutDeadlines(vehicle, successor ? [seen.id, successor.id] : [seen.id]);
}

/** The two repeat fields are one choice, so a write that sets either sets both. */
function withWholeRepeat<Fields extends Partial<RepeatFields>>(fields: Fields): Fields {
  const { repeat, customRepeat } = fields;
  if (repeat === undefined && customRepeat === undefined) return fields;
  return { ...fields, ...repeatFieldsOf(repeatOf({ repeat: repeat ?? 'none', customRepeat })) };
}
