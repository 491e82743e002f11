import { DAY_MS, HOUR_MS, type TimeSpan } from '../common/time';
import type { Reading } from '../records/reading';
import { placeFrom } from './series';

const CHART_DAYS = [7, 30, 90] as const;
export type ChartDays = (typeof CHART_DAYS)[number];

export const PERIODS = [...CHART_DAYS, 'all'] as const;
export type Period = (typeof PERIODS)[number];

/** With readings on fewer days than this, a line shows no course. */
const DAYS_FOR_A_COURSE = 4;

export const hourOf = (moment: number): number => moment - (moment % HOUR_MS);

/** The days before `now`, widened at both ends to whole hours. */
export function spanOf(history: readonly Reading[], days: ChartDays, now: number): TimeSpan {
  const hour = hourOf(now);
  return { from: hour - days * DAY_MS, to: Math.max(hour + HOUR_MS, history.at(-1)?.takenAt ?? 0) };
}

/** The shortest period that shows a course, or else all that the phone holds. */
export function openingPeriodOf(history: readonly Reading[], now: number): Period {
  const firstIn = (days: ChartDays): number => placeFrom(history, spanOf(history, days, now).from);
  function showsCourse(days: ChartDays): boolean {
    let place = firstIn(days);
    for (let seen = 1; seen < DAYS_FOR_A_COURSE && place < history.length; seen++) {
      place = placeFrom(history, history[place]!.takenAt + 0.75 * DAY_MS);
    }
    return place < history.length;
  }
  if (firstIn(90) === history.length) return 'all';
  return CHART_DAYS.find((days) => showsCourse(days) || firstIn(days) === firstIn(90))!;
}

/** How much time one point of a line stands for. Past a week, a day's ups and downs are noise. */
export function stretchFor({ from, to }: TimeSpan): number {
  const days = Math.floor((to - from) / DAY_MS);
  return days <= 7 ? HOUR_MS / 2 : Math.ceil(days / 100) * DAY_MS;
}
