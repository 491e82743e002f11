import { findDeadline } from '../domain/deadlines/successors';
import type { VehicleAlert } from '../domain/fleet/acrossFleet';
import type { AgendaItem } from '../domain/notifications/agenda';
import type { NotificationTarget } from '../domain/notifications/notificationTarget';
import type { PlannedNotification } from '../domain/notifications/planNotifications';
import type { Vehicle } from '../domain/records/vehicle';
import { alertSummary, alertTitle } from './alertText';
import { batteryWarningText } from './batteryWarningText';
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
  const { alerts } = wording;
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
    title: `${vehicle.name}: ${alertTitle(wording, alert)}`,
    body: alertSummary(wording, alert, vehicle),
    target: { vehicleId: vehicle.id, tab: 'alerts', about: [about[place]!] },
  }));
}

export function plannedMessage(
  wording: Wording,
  { items }: PlannedNotification,
  fleet: ReadonlyMap<string, Vehicle>,
): NotificationMessage {
  const { batteryWarning, notifications } = wording;
  const [{ kind, vehicleId, deadlineId }] = items;
  const vehicles = items.map((item) => fleet.get(item.vehicleId)!);
  const target: NotificationTarget = {
    tab: kind === 'deadline' ? 'deadlines' : 'status',
    about: items
      .slice(0, MOST_SUBJECTS)
      .map((item) => ({ vehicleId: item.vehicleId, key: item.key })),
  };
  if (items.length > 1) {
    const titleOf = { deadline: notifications.deadlinesDue, ...batteryWarning.several };
    return aboutSeveral(wording, titleOf[kind](items.length), vehicles, target);
  }
  const { subject, body } = aboutOne(wording, items[0], vehicles[0]!);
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
): { subject: string; body: string } {
  if (kind !== 'deadline') return batteryWarningText(wording, kind, vehicle, at);
  const { title, dueDate } = findDeadline(vehicle, deadlineId)!;
  return { subject: title, body: wording.deadlines.dueOn(wording.format.date(dueDate)) };
}
