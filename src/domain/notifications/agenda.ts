import { may } from '../access/rights';
import { calendarDateOf, localMomentOf, plusDays } from '../common/calendarDate';
import { dueFrom, notificationKeyOf } from '../deadlines/deadlineDates';
import { isOpenDeadline } from '../records/deadline';
import { wantsTopic, type Profile } from '../records/profile';
import type { Vehicle } from '../records/vehicle';
import { batteryWarningsOf, type BatteryWarningKind } from '../verdict/batteryWarnings';

const MORNING_HOUR = 9;

/** One thing that a phone is to tell of at a set time. */
export interface AgendaItem {
  kind: 'deadline' | BatteryWarningKind;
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
  return batteryWarningsOf(vehicle)
    .filter(({ topic }) => wantsTopic(profile, topic))
    .map(({ kind, occasion, urgent, at: moment }) => {
      const at = urgent ? moment : morningAfter(moment);
      // The last reading changes with every frame, and the morning that it leads to only once a day.
      const story = occasion === vehicle.battery.latest?.takenAt && !urgent ? at : occasion;
      return { kind, key: `${vehicle.id}/${kind}/${story}`, at, vehicleId: vehicle.id };
    });
}

function morningAfter(moment: number): number {
  const date = calendarDateOf(moment);
  const sameDay = localMomentOf(date, MORNING_HOUR).getTime();
  return sameDay > moment ? sameDay : localMomentOf(plusDays(date, 1), MORNING_HOUR).getTime();
}
