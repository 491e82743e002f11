import { isOpenDeadline, type Deadline } from '../records/deadline';

/** How many done deadlines travel with their vehicle. The others are fetched in pages. */
export const RECENT_DONE = 2;
export const DONE_PAGE_SIZE = 30;

/** The last one done comes first. */
export function doneAmong(deadlines: readonly Deadline[]): Deadline[] {
  return deadlines
    .filter((deadline) => !isOpenDeadline(deadline))
    .sort((a, b) => b.doneAt! - a.doneAt! || (a.dueDate + a.id < b.dueDate + b.id ? 1 : -1));
}
