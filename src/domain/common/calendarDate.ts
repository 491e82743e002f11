import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS } from './time';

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

export function utcDateOf(moment: number): string {
  return new Date(moment).toISOString().slice(0, 10);
}

/** Counted in UTC, where every day is equally long. */
export function plusDays(date: string, days: number): string {
  return utcDateOf(Date.parse(date) + days * DAY_MS);
}

export function daysFromTo(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
