import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/common/time';
import type { DateRange } from '../domain/forecast/forecast';
import type { Start } from '../domain/readings/cranks';
import type { Wording } from './wording';

export function timeAgoText({ ago }: Wording, then: number, now: number): string {
  const passed = now - then;
  if (passed < MINUTE_MS) return ago.justNow;
  if (passed < HOUR_MS) return ago.minutes(Math.floor(passed / MINUTE_MS));
  if (passed < DAY_MS) return ago.hours(Math.floor(passed / HOUR_MS));
  return ago.days(Math.floor(passed / DAY_MS));
}

/** Without the year, unless that could leave a doubt. */
export function nearDayText({ format }: Wording, moment: number, now: number): string {
  return Math.abs(moment - now) < 180 * DAY_MS ? format.day(moment) : format.date(moment);
}

export function dateRangeText(
  wording: Wording,
  { earliest, latest }: DateRange,
  now: number,
): string {
  return [...new Set([earliest, latest].map((moment) => nearDayText(wording, moment, now)))].join(
    ' – ',
  );
}

export function startTimeText({ battery, format }: Wording, { at, heardLater }: Start): string {
  return heardLater ? battery.before(format.dayAndTime(at)) : format.dayAndTime(at);
}
