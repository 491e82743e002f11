import { z } from 'zod';
import { plusDays } from '../common/calendarDate';
import { calendarDateSchema } from '../common/fields';

/** Both days count. Without one, the period is open at that end. */
export const reportPeriodSchema = z
  .object({ from: calendarDateSchema.optional(), to: calendarDateSchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'Expected a day that is not before `from`',
  });
export type ReportPeriod = z.infer<typeof reportPeriodSchema>;

export const USUAL_PERIODS = ['last30Days', 'lastMonth', 'thisYear', 'lastYear'] as const;
type UsualPeriod = (typeof USUAL_PERIODS)[number];

export function usualPeriodsOn(today: string): Record<UsualPeriod, ReportPeriod> {
  const firstOfMonth = (date: string): string => `${date.slice(0, 7)}-01`;
  const endOfLastMonth = plusDays(firstOfMonth(today), -1);
  const year = Number(today.slice(0, 4));
  return {
    last30Days: { from: plusDays(today, -29), to: today },
    lastMonth: { from: firstOfMonth(endOfLastMonth), to: endOfLastMonth },
    thisYear: { from: `${year}-01-01`, to: today },
    lastYear: { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  };
}
