import { wantsTopic, type Profile } from '../account/profile';
import { calendarDateOf, localMomentOf, plusDays } from '../common/calendarDate';
import { SECOND_MS } from '../common/time';
import { forecastOf } from '../forecast/forecast';
import type { Reminder } from '../reminders/reminder';
import { dueFrom, noticeKeyOf } from '../reminders/reminderDates';
import { roleOf } from '../sharing/access';
import type { Vehicle } from '../vehicle/vehicle';
import { READING_STALE_MS, RECHARGE_NOTICE_MS } from '../verdict/verdict';

/** iOS keeps 64 pending notifications, and silently drops the rest. */
export const MOST_SCHEDULED = 60;

const MORNING_HOUR = 9;
const LATE_NOTICE_MS = 5 * SECOND_MS;

/** How many notices of a kind may come at one moment before they become one. */
const MOST_APART = { deadline: 3, drainForecast: 1, noRecentReading: 1 } as const;

type NoticeKind = keyof typeof MOST_APART;

export interface NoticeItem {
  kind: NoticeKind;
  key: string;
  at: number;
  vehicle: Vehicle;
  reminder?: Reminder;
}

/** One notification, about one item or several of a kind. */
export interface PlannedNotice {
  id: string;
  at: number;
  items: [NoticeItem, ...NoticeItem[]];
}

/** The moment for which each deadline was scheduled, so that a passed one is not scheduled again. */
export type DeadlineMoments = Readonly<Record<string, number>>;

/** The soonest notifications that the phone should hold. */
export function planNotices(
  vehicles: Iterable<Vehicle>,
  profile: Profile,
  scheduledBefore: DeadlineMoments,
  now: number,
): { notices: PlannedNotice[]; scheduled: DeadlineMoments } {
  const items = [...vehicles]
    .filter((vehicle) => roleOf(vehicle, profile) !== 'invited')
    .flatMap((vehicle) => [
      ...deadlineItems(vehicle, scheduledBefore, now),
      ...batteryItems(vehicle, profile),
    ]);

  const notices = bundle(items.filter(({ at }) => at > now))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_SCHEDULED);
  const dealtWith = [
    ...items.filter(({ at }) => at <= now),
    ...notices.flatMap((notice) => notice.items),
  ];
  const moments = dealtWith.flatMap(({ reminder, key, at }) =>
    reminder ? [[key, at] as const] : [],
  );
  return { notices, scheduled: Object.fromEntries(moments) };
}

function deadlineItems(
  vehicle: Vehicle,
  scheduledBefore: DeadlineMoments,
  now: number,
): NoticeItem[] {
  // A whole second, since iOS drops the fraction and would deliver it before we expect.
  const soon = Math.ceil(now / SECOND_MS) * SECOND_MS + LATE_NOTICE_MS;
  return vehicle.reminders
    .filter(({ doneAt }) => doneAt === null)
    .map((reminder) => {
      const key = `${vehicle.id}/${noticeKeyOf(reminder)}`;
      const moment = localMomentOf(dueFrom(reminder), MORNING_HOUR).getTime();
      const at = moment > now ? moment : (scheduledBefore[key] ?? soon);
      return { kind: 'deadline', key, at, vehicle, reminder };
    });
}

function batteryItems(vehicle: Vehicle, profile: Profile): NoticeItem[] {
  const readAt = vehicle.battery.latest?.takenAt;
  if (readAt === undefined || !vehicle.sensor) return [];
  const forecast = forecastOf(vehicle);
  const nextLimit = forecast?.toLow ?? forecast?.toDeep;

  const itemAt = (kind: 'drainForecast' | 'noRecentReading', moment: number): NoticeItem[] =>
    wantsTopic(profile, kind) ? [{ kind, key: vehicle.id, at: morningAfter(moment), vehicle }] : [];
  return [
    ...itemAt('noRecentReading', readAt + READING_STALE_MS),
    ...(nextLimit
      ? itemAt('drainForecast', Math.max(readAt, nextLimit.earliest - RECHARGE_NOTICE_MS))
      : []),
  ];
}

function morningAfter(moment: number): number {
  const date = calendarDateOf(moment);
  const sameDay = localMomentOf(date, MORNING_HOUR).getTime();
  return sameDay > moment ? sameDay : localMomentOf(plusDays(date, 1), MORNING_HOUR).getTime();
}

function bundle(items: readonly NoticeItem[]): PlannedNotice[] {
  const groups = new Map<string, PlannedNotice>();
  for (const item of items) {
    const id = `${item.kind}/${item.at}`;
    const group = groups.get(id);
    if (group) group.items.push(item);
    else groups.set(id, { id, at: item.at, items: [item] });
  }
  return [...groups.values()].flatMap((group) =>
    group.items.length > MOST_APART[group.items[0].kind]
      ? group
      : group.items.map((item): PlannedNotice => ({
          id: `${item.kind}/${item.key}`,
          at: item.at,
          items: [item],
        })),
  );
}
