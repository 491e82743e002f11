import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The date on this device's calendar. It never passes through UTC, which would move the day. */
export function calendarDateOf(moment: number | Date): string {
  return formatISO(moment, { representation: 'date' });
}

/** That hour of the day on this device's clock. */
export function localMomentOf(date: string, hour = 0): Date {
  const moment = parseISO(date);
  moment.setHours(hour);
  return moment;
}

export function plusDays(date: string, days: number): string {
  return calendarDateOf(addDays(parseISO(date), days));
}

export function daysFromTo(from: string, to: string): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}
