import type { ScaleLinear } from 'd3-scale';
import { DEEP_DISCHARGE_PCT, LOW_CHARGE_PCT, WEAK_HEALTH_PCT } from '../alerts/alertRules';
import type { DrainCourse } from '../forecast/forecast';
import type { Reading } from '../records/reading';
import type { VoltageLimits } from '../records/voltageLimits';
import { extremesOf, lineOf, type Point } from './series';

export type Scale = ScaleLinear<number, number>;

export const MARK_KINDS = ['charger', 'healthy', 'faulty'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

/** One measure over time, in its own units. */
export interface Plot {
  topic: 'charge' | 'health' | 'restingVoltage' | 'chargingVoltage' | 'crankVoltage';
  unit: 'percent' | 'millivolts';
  /** Oldest first, at least one. */
  line: Point[];
  /** The last point before the period, from which the line comes in. */
  leadIn?: Point;
  /** The values at the bottom and the top. With one between, each side of it has its own scale. */
  axis: number[];
  ticks: number[];
  thresholds?: number[];
  band?: [low: number, high: number];
  marks?: Record<MarkKind, Point[]>;
  forecast?: DrainCourse;
}

const HALF_VOLT = 500;
const halfVoltBelow = (mv: number): number => Math.floor(mv / HALF_VOLT) * HALF_VOLT;
const halfVoltAbove = (mv: number): number => halfVoltBelow(mv) + HALF_VOLT;

export function chargePlot(line: Point[]): Plot {
  const thresholds = [DEEP_DISCHARGE_PCT, LOW_CHARGE_PCT];
  return {
    topic: 'charge',
    unit: 'percent',
    line,
    axis: [0, 100],
    ticks: [...thresholds, 100],
    thresholds,
  };
}

export function healthPlot(line: Point[]): Plot {
  const thresholds = [WEAK_HEALTH_PCT];
  return { ...chargePlot(line), topic: 'health', ticks: [...thresholds, 100], thresholds };
}

/** At least a volt high, so that a sensor's noise does not look like a trend. */
export function voltagePlot(topic: Plot['topic'], line: Point[]): Plot {
  const { minimum, maximum } = extremesOf(line);
  const top = halfVoltAbove(maximum);
  const axis = [Math.min(halfVoltBelow(minimum), top - 2 * HALF_VOLT), top];
  return { topic, unit: 'millivolts', line, axis, ticks: axis };
}

/** Null for no starts. */
export function crankPlot(
  starts: readonly Pick<Reading, 'takenAt' | 'crankMinMv'>[],
  stretchMs: number,
): Plot | null {
  if (starts.length === 0) return null;
  return voltagePlot(
    'crankVoltage',
    lineOf(starts, ({ crankMinMv }) => crankMinMv!, stretchMs),
  );
}

/** Tenths of a volt matter at rest, so that part of the axis has the larger scale. */
export function withCharging(
  plot: Plot,
  marks: Record<MarkKind, Point[]>,
  limits: VoltageLimits,
): Plot {
  const { minimum, maximum } = extremesOf([...plot.line, ...Object.values(marks).flat()]);
  const band: Plot['band'] = [limits.chargingMinMv, limits.chargingMaxMv];
  const bottom = Math.min(halfVoltBelow(minimum), limits.runningMv - 2 * HALF_VOLT);
  const top = halfVoltAbove(Math.max(maximum, limits.chargingMaxMv));
  const highestRest = plot.topic === 'restingVoltage' ? extremesOf(plot.line).maximum : 0;
  return {
    ...plot,
    axis: [bottom, Math.max(limits.runningMv, highestRest), top],
    ticks: [bottom, ...band],
    band,
    marks,
  };
}

/** From the line's first point to its last, or null for one point. Wear counts from `fittedAt`. */
export function changeOf(
  { line, topic }: Plot,
  fittedAt: number,
): { by: number; since: number } | null {
  const since = topic === 'health' || topic === 'crankVoltage' ? fittedAt : 0;
  const first = line.find(({ at }) => at >= since);
  const last = line.at(-1)!;
  return first && first !== last ? { by: last.value - first.value, since: first.at } : null;
}
