import { DEEP_DISCHARGE_PCT, LOW_CHARGE_PCT } from '../domain/alerts/alertRules';
import type { VehicleAlert } from '../domain/fleet/acrossFleet';
import { forecastOf } from '../domain/forecast/forecast';
import type { NotificationTarget } from '../domain/notifications/notificationTarget';
import type {
  NotificationItem,
  PlannedNotification,
} from '../domain/notifications/planNotifications';
import type { Vehicle } from '../domain/records/vehicle';
import { dateRangeText } from './timeText';
import type { Wording } from './wording';

interface NotificationMessage {
  title: string;
  body: string;
  target: NotificationTarget;
}

const MOST_NAMED = 3;

function aboutSeveral(
  { common }: Wording,
  title: string,
  items: readonly { vehicle: Vehicle }[],
  tab: NotificationTarget['tab'],
): NotificationMessage {
  const vehicles = [...new Set(items.map(({ vehicle }) => vehicle))];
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
    target: vehicles.length === 1 ? { vehicleId: vehicles[0]!.id, tab } : { tab },
  };
}

export function alertMessages(
  wording: Wording,
  news: readonly VehicleAlert[],
  { summarise }: { summarise: boolean },
): NotificationMessage[] {
  const { alerts, format } = wording;
  if (news.length > (summarise ? 1 : MOST_NAMED)) {
    return [aboutSeveral(wording, alerts.openCount(news.length), news, 'alerts')];
  }
  return news.map(({ vehicle, alert }) => ({
    title: `${vehicle.name}: ${alerts.title[alert.type]}`,
    body: `${format.alertValue(alert)}. ${alerts.advice[alert.type]}`,
    target: { vehicleId: vehicle.id, tab: 'alerts' },
  }));
}

export function plannedMessage(
  wording: Wording,
  { items }: PlannedNotification,
): NotificationMessage {
  const { notifications } = wording;
  const [{ kind, vehicle }] = items;
  const tab = kind === 'deadline' ? 'deadlines' : 'status';
  if (items.length > 1) {
    const titleOf = {
      deadline: notifications.deadlinesDue,
      drainForecast: notifications.rechargeMany,
      noRecentReading: notifications.unreadMany,
    };
    return aboutSeveral(wording, titleOf[kind](items.length), items, tab);
  }
  const [subject, body] = aboutOne(wording, items[0]);
  return { title: `${vehicle.name}: ${subject}`, body, target: { vehicleId: vehicle.id, tab } };
}

function aboutOne(
  wording: Wording,
  { kind, vehicle, deadline, at }: NotificationItem,
): [string, string] {
  const { deadlines, format, notifications, verdict } = wording;
  if (deadline) return [deadline.title, deadlines.dueOn(format.date(deadline.dueDate))];
  if (kind === 'noRecentReading') return [verdict.title.noRecentReading, notifications.unread];
  const { toLow, toDeep } = forecastOf(vehicle)!;
  const level = format.percent(toLow ? LOW_CHARGE_PCT : DEEP_DISCHARGE_PCT);
  return [
    verdict.title.rechargeSoon,
    notifications.reaches(level, dateRangeText(wording, (toLow ?? toDeep)!, at)),
  ];
}
