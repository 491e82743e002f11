import type { Deadline } from '../records/deadline';
import { deadlineStateOn, soonestFirst, type DeadlineState } from './deadlineDates';

/** Each group in the order of `soonestFirst`. Entries that tie keep the order that they came in. */
export function groupDeadlines<Entry extends { deadline: Deadline }>(
  entries: readonly Entry[],
  today: string,
): Record<DeadlineState, Entry[]> {
  const groups: Record<DeadlineState, Entry[]> = { overdue: [], due: [], pending: [], done: [] };
  for (const entry of [...entries].sort((a, b) => soonestFirst(a.deadline, b.deadline))) {
    groups[deadlineStateOn(today, entry.deadline)].push(entry);
  }
  return groups;
}
