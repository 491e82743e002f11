import { may } from '../access/rights';
import { calendarDateOf, localMomentOf, plusDays } from '../common/calendarDate';
import { dueFrom, notificationKeyOf } from '../deadlines/deadlineDates';
import { forecastOf } from '../forecast/forecast';
import { isOpenDeadline } from '../records/deadline';
import { wantsTopic, type Profile } from '../records/profile';
import type { Vehicle } from '../records/vehicle';
import { READING_STALE_MS, RECHARGE_LEAD_MS } from '../verdict/verdict';

const MORNING_HOUR = 9;

/** One thing that a phone is to tell of at a set time. */
export interface AgendaItem {
  kind: 'deadline' | 'drainForecast' | 'noRecentReading';
  /** It is told once under this key, wherever its time moves afterwards. */
  key: string;
  at: number;
  vehicleId: string;
  deadlineId?: string;
}

/** It depends on the phone's time zone but not on the time, so it holds until the vehicle changes. */
export function agendaOf(vehicle: Vehicle, profile: Profile): AgendaItem[] {
  if (!may(profile, 'beNotified', vehicle)) return [];
  return [...deadlineItems(vehicle), ...batteryItems(vehicle, profile)];
}

function deadlineItems({ id: vehicleId, reminders }: Vehicle): AgendaItem[] {
  return reminders.filter(isOpenDeadline).map((deadline) => ({
    kind: 'deadline',
    key: `${vehicleId}/${notificationKeyOf(deadline)}`,
    at: localMomentOf(dueFrom(deadline), MORNING_HOUR).getTime(),
    vehicleId,
    deadlineId: deadline.id,
  }));
}

function batteryItems(vehicle: Vehicle, profile: Profile): AgendaItem[] {
  const readAt = vehicle.battery.latest?.takenAt;
  if (readAt === undefined || !vehicle.sensor) return [];
  const forecast = forecastOf(vehicle);
  const nextLimit = forecast?.toLow ?? forecast?.toDeep;

  const itemAt = (kind: 'drainForecast' | 'noRecentReading', moment: number): AgendaItem[] => {
    const at = morningAfter(moment);
    return wantsTopic(profile, kind)
      ? [{ kind, key: `${vehicle.id}/${kind}/${at}`, at, vehicleId: vehicle.id }]
      : [];
  };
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
