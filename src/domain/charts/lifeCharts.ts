import { DAY_MS, type TimeSpan } from '../common/time';
import type { DayFigures } from './dayFigures';
import { stretchFor } from './periods';
import { chargePlot, crankPlot, healthPlot, type Plot } from './plots';
import { extremesOf, lineOf, pointOf, type SeriesFigures } from './series';

const SHORTEST_LIFE_MS = 7 * DAY_MS;

export interface LifeCharts {
  span: TimeSpan;
  charge: Plot;
  health: Plot;
  cranks: Plot | null;
  figures: SeriesFigures;
  starts: number;
}

/** Takes at least one day, oldest first. */
export function lifeCharts(days: readonly DayFigures[], now: number): LifeCharts {
  const to = Math.max(now, days.at(-1)!.takenAt);
  const span = { from: Math.min(days[0]!.takenAt, to - SHORTEST_LIFE_MS), to };
  const stretchMs = stretchFor(span);
  const lows = lineOf(days, (day) => day.minSocPct, stretchMs);
  const highs = lineOf(days, (day) => day.maxSocPct, stretchMs);
  const charge = lineOf(days, (day) => day.meanSocPct, stretchMs).map((point, place) => ({
    ...point,
    low: lows[place]!.low,
    high: highs[place]!.high,
  }));
  return {
    span,
    charge: chargePlot(charge),
    health: healthPlot(lineOf(days, (day) => day.meanHealthPct, stretchMs)),
    cranks: crankPlot(
      days.filter(({ starts }) => starts > 0),
      stretchMs,
    ),
    figures: { ...extremesOf(charge), average: pointOf(days, (day) => day.meanSocPct).value },
    starts: days.reduce((sum, { starts }) => sum + starts, 0),
  };
}
