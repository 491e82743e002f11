import { DAY_MS, SECOND_MS } from '../common/time';
import type { AgendaItem } from './agenda';

/** iOS keeps 64 pending notifications, and silently drops the rest. */
export const MOST_SCHEDULED = 60;

const LATE_DELAY_MS = 5 * SECOND_MS;

/** More deadlines than this at one moment become one notification, as do any two warnings of a kind. */
const MOST_DEADLINES_APART = 3;

/** What was told and has left the agenda may return, as a deadline does with Undo. */
const REMEMBERED_MS = 31 * DAY_MS;

/** One notification, about one item or several of a kind. */
export interface PlannedNotification {
  id: string;
  at: number;
  items: [AgendaItem, ...AgendaItem[]];
}

/** By key, the moment for which each item was scheduled. One that has passed has been told. */
export type ScheduledMoments = Readonly<Record<string, number>>;

/** The soonest notifications that the phone should hold. */
export function planNotifications(
  agenda: readonly AgendaItem[],
  before: ScheduledMoments,
  now: number,
): { notifications: PlannedNotification[]; scheduled: ScheduledMoments } {
  // A whole second, since iOS drops the fraction and would deliver it before we expect.
  const soon = Math.ceil(now / SECOND_MS) * SECOND_MS + LATE_DELAY_MS;
  const untold = agenda.flatMap((item) => {
    const plannedAt = before[item.key] ?? Infinity;
    const isDeadline = item.kind === 'deadline';
    // A shorter lead time can make a deadline pending, so that it turns due on a later day again.
    const dueAgain = isDeadline && item.at > now && item.at >= plannedAt + DAY_MS;
    if (plannedAt <= now && !dueAgain) return [];
    if (item.at > now) return item;
    return isDeadline ? { ...item, at: Math.min(plannedAt, soon) } : [];
  });
  const notifications = bundle(untold)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_SCHEDULED);

  const keys = new Set(agenda.map(({ key }) => key));
  const told = Object.entries(before).filter(
    ([key, at]) => at <= now && (keys.has(key) || at > now - REMEMBERED_MS),
  );
  const coming = notifications.flatMap(({ items, at }) => items.map(({ key }) => [key, at]));
  return { notifications, scheduled: Object.fromEntries([...told, ...coming]) };
}

function bundle(items: readonly AgendaItem[]): PlannedNotification[] {
  const groups = new Map<string, PlannedNotification>();
  for (const item of items) {
    const id = `${item.kind}/${item.at}`;
    const group = groups.get(id);
    if (group) group.items.push(item);
    else groups.set(id, { id, at: item.at, items: [item] });
  }
  return [...groups.values()].flatMap((group) =>
    group.items.length > (group.items[0].kind === 'deadline' ? MOST_DEADLINES_APART : 1)
      ? group
      : group.items.map((item): PlannedNotification => ({
          id: item.key,
          at: item.at,
          items: [item],
        })),
  );
}
