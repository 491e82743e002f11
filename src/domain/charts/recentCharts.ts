import type { TimeSpan } from '../common/time';
import type { DrainRate } from '../records/drain';
import type { AlternatorStatus, Reading } from '../records/reading';
import type { VoltageLimits } from '../records/voltageLimits';
import { stretchFor } from './periods';
import {
  chargePlot,
  crankPlot,
  voltagePlot,
  withCharging,
  type MarkKind,
  type Plot,
} from './plots';
import {
  figuresOf,
  inStretches,
  lineOf,
  placeFrom,
  pointOf,
  type Point,
  type SeriesFigures,
} from './series';

export interface RecentCharts {
  span: TimeSpan;
  /** Those of the span, oldest first, at least one. */
  readings: readonly Reading[];
  charge: Plot;
  voltage: Plot;
  figures: Record<'charge' | 'voltage', SeriesFigures>;
  cranks: Plot | null;
}

/** A charging voltage that says nothing of the alternator came with the engine off. */
const MARK_OF: Record<AlternatorStatus, MarkKind> = {
  unknown: 'charger',
  ok: 'healthy',
  low: 'faulty',
  over: 'faulty',
};

/** More would run together. */
const MOST_MARKS = 24;

const chargeOf = (reading: Reading): number => reading.socPct;
const voltageOf = (reading: Reading): number => reading.voltageMv;

/** Null if the span has no reading. With `drain`, the charge runs on as a forecast. */
export function recentCharts(
  history: readonly Reading[],
  span: TimeSpan,
  limits: VoltageLimits,
  drain?: DrainRate,
): RecentCharts | null {
  const first = placeFrom(history, span.from);
  const readings = history.slice(first);
  if (readings.length === 0) return null;

  const isAtRest = ({ alternator, voltageMv }: Reading): boolean =>
    alternator === 'unknown' && voltageMv <= limits.restingMaxMv;
  const sorted: Record<MarkKind | 'resting', Reading[]> = {
    resting: [],
    charger: [],
    healthy: [],
    faulty: [],
  };
  const starts: Reading[] = [];
  for (const reading of readings) {
    (isAtRest(reading) ? sorted.resting : sorted[MARK_OF[reading.alternator]]).push(reading);
    if (reading.crankMinMv !== null) starts.push(reading);
  }

  const stretchMs = stretchFor(span);
  const marksOf = (kind: MarkKind): Point[] =>
    inStretches(sorted[kind], Math.ceil((span.to - span.from) / MOST_MARKS)).map((stretch) =>
      pointOf(stretch, voltageOf),
    );
  const before = history[first - 1];
  const rests = sorted.resting.length > 0;
  const lined = rests ? sorted.resting : readings;
  const voltage = voltagePlot(
    rests ? 'restingVoltage' : 'chargingVoltage',
    lineOf(lined, voltageOf, stretchMs),
  );
  if (rests && before && isAtRest(before)) voltage.leadIn = pointOf([before], voltageOf);
  const marks = {
    charger: marksOf('charger'),
    healthy: marksOf('healthy'),
    faulty: marksOf('faulty'),
  };

  return {
    span,
    readings,
    charge: {
      ...chargePlot(lineOf(readings, chargeOf, stretchMs)),
      leadIn: before && pointOf([before], chargeOf),
      forecast: drain && { from: readings.at(-1)!, rate: drain },
    },
    voltage:
      sorted.resting.length < readings.length ? withCharging(voltage, marks, limits) : voltage,
    figures: { charge: figuresOf(readings, chargeOf), voltage: figuresOf(lined, voltageOf) },
    cranks: crankPlot(starts, stretchMs),
  };
}
