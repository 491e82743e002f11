import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { DEEP_DISCHARGE_PCT, LOW_CHARGE_PCT } from '../alerts/alertRules';
import type { TimeSpan } from '../common/time';
import { chargeForecastAt, type DrainCourse } from '../forecast/forecast';
import type { Reading } from '../records/reading';
import type { VoltageLimits } from '../records/voltageLimits';
import { figuresOf } from './seriesFigures';
import { splitAtGaps, thinSeries, type Measure } from './thinSeries';

export const CHART_FRAME = {
  height: 268,
  left: 44,
  right: 6,
  charge: { top: 8, bottom: 132 },
  voltage: { top: 158, bottom: 244 },
} as const;

/** How far past today the forecast is drawn, as a share of the days shown. */
const FORECAST_SHARE = 1 / 3;
const FORECAST_STEPS = 24;
/** Up to this many points each get a dot. */
const MOST_DOTS = 40;

type Scale = ScaleLinear<number, number>;

export interface PanelGeometry {
  y: Scale;
  line: string;
  area: string;
  /** Zero-length strokes, which a round cap draws as dots. */
  dots: string;
  ticks: number[];
  thresholds: number[];
}

export interface ChartGeometry {
  x: Scale;
  panels: Record<Measure, PanelGeometry>;
  forecast: { line: string; band: string } | null;
  dateTicks: number[];
}

export interface ChartInput {
  /** Those within `span`, oldest first, at least one. */
  readings: readonly Reading[];
  span: TimeSpan;
  width: number;
  limits: VoltageLimits;
  forecast: DrainCourse | null;
}

/** Charge above voltage, on one time axis. The component only colours this. */
export function chartGeometry({
  readings,
  span,
  width,
  limits,
  forecast,
}: ChartInput): ChartGeometry {
  const { left, right, charge, voltage } = CHART_FRAME;
  const end = span.to + (forecast ? FORECAST_SHARE * (span.to - span.from) : 0);
  const x = scaleLinear([span.from, end], [left, width - right]);
  const thinned = (measure: Measure): Reading[] => thinSeries(readings, measure, span, width / 3);

  const chargeY = scaleLinear([0, 100], [charge.bottom, charge.top]);
  const voltages = thinned('voltageMv');
  const { minimum, maximum } = figuresOf(voltages, 'voltageMv');
  const voltageY = scaleLinear(
    [Math.min(minimum, limits.runningMv), Math.max(maximum, limits.chargingMaxMv)],
    [voltage.bottom, voltage.top],
  ).nice(3);

  return {
    x,
    panels: {
      socPct: {
        ...drawSeries(thinned('socPct'), 'socPct', span, x, chargeY),
        ticks: [0, DEEP_DISCHARGE_PCT, LOW_CHARGE_PCT, 100],
        thresholds: [DEEP_DISCHARGE_PCT, LOW_CHARGE_PCT],
      },
      voltageMv: {
        ...drawSeries(voltages, 'voltageMv', span, x, voltageY),
        ticks: voltageY.ticks(3),
        thresholds: [limits.chargingMinMv, limits.chargingMaxMv],
      },
    },
    forecast: forecast && drawForecast(forecast, end, x, chargeY),
    dateTicks: [0, 1, 2, 3].map(
      (tick) => span.from + (tick * (end - span.from)) / (forecast ? 4 : 3),
    ),
  };
}

function drawSeries(
  points: Reading[],
  measure: Measure,
  span: TimeSpan,
  x: Scale,
  y: Scale,
): Omit<PanelGeometry, 'ticks' | 'thresholds'> {
  const xOf = (reading: Reading): number => x(reading.takenAt);
  const yOf = (reading: Reading): number => y(reading[measure]);
  const stroke = line(xOf, yOf).digits(1);
  const fill = area(xOf, y.range()[0], yOf).digits(1);
  const runs = splitAtGaps(points, span);
  const joined = runs.filter((run) => run.length > 1);
  const dotted =
    points.length <= MOST_DOTS ? points : runs.filter((run) => run.length === 1).flat();
  return {
    y,
    line: joined.map((run) => stroke(run)).join(''),
    area: joined.map((run) => fill(run)).join(''),
    dots: dotted.map((point) => stroke([point, point])).join(''),
  };
}

function drawForecast(
  forecast: DrainCourse,
  end: number,
  x: Scale,
  y: Scale,
): ChartGeometry['forecast'] {
  const { from, rate } = forecast;
  const moments = Array.from(
    { length: FORECAST_STEPS + 1 },
    (_, step) => from.takenAt + (step * (end - from.takenAt)) / FORECAST_STEPS,
  );
  const yAt = (perDay: number) => (at: number) => y(chargeForecastAt(forecast, perDay, at));
  return {
    line: line<number>(x, yAt(rate.likely)).digits(1)(moments)!,
    band: area<number>(x, yAt(rate.high), yAt(rate.low)).digits(1)(moments)!,
  };
}
