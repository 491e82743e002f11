import { may } from '../access/rights';
import { calendarDateOf, localMomentOf, plusDays } from '../common/calendarDate';
import { SECOND_MS } from '../common/time';
import { dueFrom, notificationKeyOf } from '../deadlines/deadlineDates';
import { forecastOf } from '../forecast/forecast';
import type { Deadline } from '../records/deadline';
import { wantsTopic, type Profile } from '../records/profile';
import type { Vehicle } from '../records/vehicle';
import { READING_STALE_MS, RECHARGE_LEAD_MS } from '../verdict/verdict';

/** iOS keeps 64 pending notifications, and silently drops the rest. */
export const MOST_SCHEDULED = 60;

const MORNING_HOUR = 9;
const LATE_DELAY_MS = 5 * SECOND_MS;

/** How many notifications of a kind may come at one moment before they become one. */
const MOST_APART = { deadline: 3, drainForecast: 1, noRecentReading: 1 } as const;

type NotificationKind = keyof typeof MOST_APART;

export interface NotificationItem {
  kind: NotificationKind;
  key: string;
  at: number;
  vehicle: Vehicle;
  deadline?: Deadline;
}

/** One notification, about one item or several of a kind. */
export interface PlannedNotification {
  id: string;
  at: number;
  items: [NotificationItem, ...NotificationItem[]];
}

/** The moment for which each deadline was scheduled, so that a passed one is not scheduled again. */
export type DeadlineMoments = Readonly<Record<string, number>>;

/** The soonest notifications that the phone should hold. */
export function planNotifications(
  vehicles: Iterable<Vehicle>,
  profile: Profile,
  scheduledBefore: DeadlineMoments,
  now: number,
): { notifications: PlannedNotification[]; scheduled: DeadlineMoments } {
  const items = [...vehicles]
    .filter((vehicle) => may(profile, 'beNotified', vehicle))
    .flatMap((vehicle) => [
      ...deadlineItems(vehicle, scheduledBefore, now),
      ...batteryItems(vehicle, profile),
    ]);

  const notifications = bundle(items.filter(({ at }) => at > now))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_SCHEDULED);
  const dealtWith = [
    ...items.filter(({ at }) => at <= now),
    ...notifications.flatMap((notification) => notification.items),
  ];
  const moments = dealtWith.flatMap(({ deadline, key, at }) =>
    deadline ? [[key, at] as const] : [],
  );
  return { notifications, scheduled: Object.fromEntries(moments) };
}

function deadlineItems(
  vehicle: Vehicle,
  scheduledBefore: DeadlineMoments,
  now: number,
): NotificationItem[] {
  // A whole second, since iOS drops the fraction and would deliver it before we expect.
  const soon = Math.ceil(now / SECOND_MS) * SECOND_MS + LATE_DELAY_MS;
  return vehicle.reminders
    .filter(({ doneAt }) => doneAt === null)
    .map((deadline) => {
      const key = `${vehicle.id}/${notificationKeyOf(deadline)}`;
      const moment = localMomentOf(dueFrom(deadline), MORNING_HOUR).getTime();
      const at = moment > now ? moment : (scheduledBefore[key] ?? soon);
      return { kind: 'deadline', key, at, vehicle, deadline };
    });
}

function batteryItems(vehicle: Vehicle, profile: Profile): NotificationItem[] {
  const readAt = vehicle.battery.latest?.takenAt;
  if (readAt === undefined || !vehicle.sensor) return [];
  const forecast = forecastOf(vehicle);
  const nextLimit = forecast?.toLow ?? forecast?.toDeep;

  const itemAt = (kind: 'drainForecast' | 'noRecentReading', moment: number): NotificationItem[] =>
    wantsTopic(profile, kind) ? [{ kind, key: vehicle.id, at: morningAfter(moment), vehicle }] : [];
  return [
    ...itemAt('noRecentReading', readAt + READING_STALE_MS),
    ...(nextLimit
      ? itemAt('drainForecast', Math.max(readAt, nextLimit.earliest - RECHARGE_LEAD_MS))
      : []),
  ];
}

function morningAfter(moment: number): number {
  const date = calendarDateOf(moment);
  const sameDay = localMomentOf(date, MORNING_HOUR).getTime();
  return sameDay > moment ? sameDay : localMomentOf(plusDays(date, 1), MORNING_HOUR).getTime();
}

function bundle(items: readonly NotificationItem[]): PlannedNotification[] {
  const groups = new Map<string, PlannedNotification>();
  for (const item of items) {
    const id = `${item.kind}/${item.at}`;
    const group = groups.get(id);
    if (group) group.items.push(item);
    else groups.set(id, { id, at: item.at, items: [item] });
  }
  return [...groups.values()].flatMap((group) =>
    group.items.length > MOST_APART[group.items[0].kind]
      ? group
      : group.items.map((item): PlannedNotification => ({
          id: `${item.kind}/${item.key}`,
          at: item.at,
          items: [item],
        })),
  );
}
