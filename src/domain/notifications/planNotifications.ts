import { DAY_MS, SECOND_MS } from '../common/time';
import { RECHARGE_LEAD_MS } from '../verdict/verdict';
import type { AgendaItem } from './agenda';

/** iOS keeps 64 pending notifications, and silently drops the rest. */
export const MOST_SCHEDULED = 60;

const LATE_DELAY_MS = 5 * SECOND_MS;

/** More deadlines than this at one moment become one notification, as do any two warnings of a kind. */
const MOST_DEADLINES_APART = 3;

/** What was told and has left the agenda may return, as a deadline does with Undo. */
const REMEMBERED_MS = 31 * DAY_MS;

/** Every short trip begins the story of a half-empty battery anew, but once a week is enough. */
const RECHARGE_AGAIN_MS = 7 * DAY_MS;

/** A key without its last part, which for a recharge warning is when its story began. */
const seriesOf = (key: string): string => key.slice(0, key.lastIndexOf('/'));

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
  const past = Object.entries(before).filter(([, at]) => at <= now);
  const lastToldAt = new Map(past.map(([key, at]) => [seriesOf(key), at]));
  const untold = agenda.flatMap((item) => {
    const plannedAt = before[item.key] ?? Infinity;
    const isDeadline = item.kind === 'deadline';
    // A shorter lead time can make a deadline pending, so that it turns due on a later day again.
    const dueAgain = isDeadline && item.at > now && item.at >= plannedAt + DAY_MS;
    if (plannedAt <= now && !dueAgain) return [];
    const isRecharge = item.kind === 'recharge';
    if (isRecharge && item.at < (lastToldAt.get(seriesOf(item.key)) ?? 0) + RECHARGE_AGAIN_MS) {
      return [];
    }
    if (item.at > now) return item;
    const stillOfUse = isDeadline || (isRecharge && now - item.at < RECHARGE_LEAD_MS);
    return stillOfUse ? { ...item, at: Math.min(plannedAt, soon) } : [];
  });
  const notifications = bundle(untold)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_SCHEDULED);

  const keys = new Set(agenda.map(({ key }) => key));
  const told = past.filter(([key, at]) => keys.has(key) || at > now - REMEMBERED_MS);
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
