import { DEEP_DISCHARGE_PCT, LOW_CHARGE_PCT } from '../domain/alerts/alertRules';
import { findDeadline } from '../domain/deadlines/successors';
import type { VehicleAlert } from '../domain/fleet/acrossFleet';
import { forecastOf } from '../domain/forecast/forecast';
import type { AgendaItem } from '../domain/notifications/agenda';
import type { NotificationTarget } from '../domain/notifications/notificationTarget';
import type { PlannedNotification } from '../domain/notifications/planNotifications';
import type { Vehicle } from '../domain/records/vehicle';
import { dateRangeText } from './timeText';
import type { Wording } from './wording';

interface NotificationMessage {
  title: string;
  body: string;
  target: NotificationTarget;
}

const MOST_NAMED = 3;

/** A notification about more things than this stands or falls with the first ones. */
export const MOST_SUBJECTS = 20;

function aboutSeveral(
  { common }: Wording,
  title: string,
  mentioned: readonly Vehicle[],
  target: NotificationTarget,
): NotificationMessage {
  const vehicles = [...new Set(mentioned)];
  const named = vehicles
    .slice(0, MOST_NAMED)
    .map(({ name }) => name)
    .join(', ');
  const body =
    vehicles.length > MOST_NAMED
      ? `${named} ${common.andMore(vehicles.length - MOST_NAMED)}`
      : named;
  return {
    title,
    body,
    target: vehicles.length === 1 ? { vehicleId: vehicles[0]!.id, ...target } : target,
  };
}

export function alertMessages(
  wording: Wording,
  news: readonly VehicleAlert[],
  { summarise }: { summarise: boolean },
): NotificationMessage[] {
  const { alerts, format } = wording;
  const about = news
    .slice(0, MOST_SUBJECTS)
    .map(({ vehicle, alert: { type, episodeAt } }) => ({ vehicleId: vehicle.id, type, episodeAt }));
  if (news.length > (summarise ? 1 : MOST_NAMED)) {
    const vehicles = news.map(({ vehicle }) => vehicle);
    return [
      aboutSeveral(wording, alerts.openCount(news.length), vehicles, { tab: 'alerts', about }),
    ];
  }
  return news.map(({ vehicle, alert }, place) => ({
    title: `${vehicle.name}: ${alerts.title[alert.type]}`,
    body: `${format.alertValue(alert)}. ${alerts.advice[alert.type]}`,
    target: { vehicleId: vehicle.id, tab: 'alerts', about: [about[place]!] },
  }));
}

export function plannedMessage(
  wording: Wording,
  { items }: PlannedNotification,
  fleet: ReadonlyMap<string, Vehicle>,
): NotificationMessage {
  const { notifications } = wording;
  const [{ kind, vehicleId, deadlineId }] = items;
  const vehicles = items.map((item) => fleet.get(item.vehicleId)!);
  const target: NotificationTarget = {
    tab: kind === 'deadline' ? 'deadlines' : 'status',
    about: items
      .slice(0, MOST_SUBJECTS)
      .map((item) => ({ vehicleId: item.vehicleId, key: item.key })),
  };
  if (items.length > 1) {
    const titleOf = {
      deadline: notifications.deadlinesDue,
      drainForecast: notifications.rechargeMany,
      noRecentReading: notifications.unreadMany,
    };
    return aboutSeveral(wording, titleOf[kind](items.length), vehicles, target);
  }
  const [subject, body] = aboutOne(wording, items[0], vehicles[0]!);
  return {
    title: `${vehicles[0]!.name}: ${subject}`,
    body,
    target: { vehicleId, deadlineId, ...target },
  };
}

function aboutOne(
  wording: Wording,
  { kind, deadlineId = '', at }: AgendaItem,
  vehicle: Vehicle,
): [string, string] {
  const { deadlines, format, notifications, verdict } = wording;
  const deadline = findDeadline(vehicle, deadlineId);
  if (deadline) return [deadline.title, deadlines.dueOn(format.date(deadline.dueDate))];
  if (kind === 'noRecentReading') return [verdict.title.noRecentReading, notifications.unread];
  const { toLow, toDeep } = forecastOf(vehicle)!;
  const level = format.percent(toLow ? LOW_CHARGE_PCT : DEEP_DISCHARGE_PCT);
  return [
    verdict.title.rechargeSoon,
    notifications.reaches(level, dateRangeText(wording, (toLow ?? toDeep)!, at)),
  ];
}
