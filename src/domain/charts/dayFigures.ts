import { z } from 'zod';
import { DAY_MS } from '../common/time';
import type { Reading } from '../records/reading';
import { inStretches, pointOf } from './series';

/** What a day's readings add up to. Means are whole numbers. */
export const dayFiguresSchema = z.object({
  /** Of the day's last reading. */
  takenAt: z.number(),
  minSocPct: z.number(),
  meanSocPct: z.number(),
  maxSocPct: z.number(),
  meanHealthPct: z.number(),
  starts: z.number(),
  /** Of the day's weakest start. */
  crankMinMv: z.number().nullable(),
});
export type DayFigures = z.infer<typeof dayFiguresSchema>;

export function dayFiguresOf(
  readings: readonly Reading[],
  utcOffsetMinutes?: number,
): DayFigures[] {
  return inStretches(readings, DAY_MS, utcOffsetMinutes).map((day) => {
    const charge = pointOf(day, ({ socPct }) => socPct);
    const cranks = day.flatMap(({ crankMinMv }) => crankMinMv ?? []);
    return {
      takenAt: day.at(-1)!.takenAt,
      minSocPct: charge.low,
      meanSocPct: Math.round(charge.value),
      maxSocPct: charge.high,
      meanHealthPct: Math.round(pointOf(day, ({ healthPct }) => healthPct).value),
      starts: cranks.length,
      crankMinMv: cranks.length > 0 ? Math.min(...cranks) : null,
    };
  });
}
