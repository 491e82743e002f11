import { derivedId } from '../common/fields';
import { isOpenDeadline, type Deadline, type DeadlineSeen } from '../records/deadline';
import type { Vehicle } from '../records/vehicle';

/** How many completions a phone may have missed: a year of a weekly repeat. */
const MOST_MISSED = 53;

export function findDeadline({ reminders }: Vehicle, id: string): Deadline | undefined {
  return reminders.find((deadline) => deadline.id === id);
}

/** Every phone works it out alike, so two that complete one deadline create one successor. */
export function successorIdOf({ id, forks }: Pick<Deadline, 'id' | 'forks'>): string {
  return forks ? derivedId(id, 'next', forks) : derivedId(id, 'next');
}

/** Whether completing another one made it: a derived id is of version 5, and a phone's own of 4. */
export function isSuccessor({ id }: Pick<Deadline, 'id'>): boolean {
  return id.charAt(14) === '5';
}

/** The open one that this deadline's repeat has reached. Those between need not be at hand. */
export function openSuccessorOf(vehicle: Vehicle, id: string): Deadline | undefined {
  let step: Pick<Deadline, 'id' | 'forks'> = findDeadline(vehicle, id) ?? { id };
  for (let missed = 0; missed < MOST_MISSED; missed++) {
    const nextId = successorIdOf(step);
    const next = findDeadline(vehicle, nextId);
    if (next && isOpenDeadline(next)) return next;
    step = next ?? { id: nextId };
  }
  return undefined;
}

/** Whether the deadline was done without the writing phone knowing it. */
export function missedCompletion(
  named: Deadline | undefined,
  { seenOpen }: Pick<DeadlineSeen, 'seenOpen'>,
  at: number,
): boolean {
  // A write that does not say what it saw can still be older than the completion.
  return named?.doneAt !== null && (seenOpen ?? at < (named?.doneAt ?? 0));
}
