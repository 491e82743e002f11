import { plusDays } from '../common/calendarDate';
import { compareKeys } from '../common/lists';
import type { Deadline } from '../records/deadline';

export type DeadlineState = 'pending' | 'due' | 'overdue' | 'done';

export function dueFrom(deadline: Pick<Deadline, 'dueDate' | 'notifyDaysBefore'>): string {
  return plusDays(deadline.dueDate, -deadline.notifyDaysBefore);
}

/** Worked out from the reader's own date, and never stored. */
export function deadlineStateOn(today: string, deadline: Deadline): DeadlineState {
  if (deadline.doneAt !== null) return 'done';
  if (today > deadline.dueDate) return 'overdue';
  return today >= dueFrom(deadline) ? 'due' : 'pending';
}

/** Open ones by date, then done ones, the latest first. */
export function soonestFirst(a: Deadline, b: Deadline): number {
  if (a.doneAt !== b.doneAt) return (b.doneAt ?? Infinity) - (a.doneAt ?? Infinity);
  const order = compareKeys(a.dueDate + a.title, b.dueDate + b.title);
  return a.doneAt === null ? order : -order;
}

/** A deadline is announced once under this key. Moving its due date makes it news again. */
export function notificationKeyOf({ id, dueDate }: Deadline): string {
  return `${id}/${dueDate}`;
}
