import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { medianOf } from '../common/lists';
import { DAY_MS, type TimeSpan } from '../common/time';
import { chargeForecastAt, type DrainCourse } from '../forecast/forecast';
import { endLabelsOf, type EndLabel } from './endLabels';
import { MARK_KINDS, type MarkKind, type Plot, type Scale } from './plots';
import type { Point } from './series';

/** The room around a plot for its labels. */
export const PLOT_MARGIN = { top: 20, right: 8, bottom: 20, left: 44 } as const;

/** How far past today a forecast is drawn, as a share of the days shown. */
const FORECAST_SHARE = 1 / 4;
const FORECAST_STEPS = 24;
/** Of an axis in two parts, the share of the lower one. */
const LOWER_SHARE = 0.58;
/** A point gets a dot if no other is nearer than this. */
const DOT_ROOM = 7;

/** Scales, and SVG paths that are only left to be coloured. */
export interface PlotGeometry {
  y: Scale;
  line: string;
  /** The line's way across pauses in the readings. */
  bridges: string;
  /** From the axis to a point that has no other to be joined to. */
  level: string;
  area: string;
  /** From each stretch's lowest value to its highest. */
  range: string;
  /** Strokes with little or no length, which a round cap draws as dots. */
  dots: string;
  marks: { kind: MarkKind; path: string }[];
  ends: EndLabel[];
  forecast?: { line: string; range: string };
}

export function timeScale({ from, to }: TimeSpan, width: number, withForecast = false): Scale {
  const ahead = withForecast ? FORECAST_SHARE * (to - from) : 0;
  return scaleLinear([from, to + ahead], [PLOT_MARGIN.left, width - PLOT_MARGIN.right]);
}

export function plotGeometry(plot: Plot, x: Scale, height: number): PlotGeometry {
  const bottom = height - PLOT_MARGIN.bottom;
  const bend = plot.axis.length > 2 ? [bottom - LOWER_SHARE * (bottom - PLOT_MARGIN.top)] : [];
  const y = scaleLinear(plot.axis, [bottom, ...bend, PLOT_MARGIN.top]).clamp(true);
  const xOf = ({ at }: Point): number => x(at);
  const yOf = (part: 'value' | 'low' | 'high') => (point: Point) => y(point[part]);
  const stroke = line(xOf, yOf('value')).digits(1);
  const spread = area(xOf, yOf('low'), yOf('high')).digits(1);
  const each = (draw: typeof stroke | typeof spread, runs: Point[][]): string =>
    runs.map((run) => draw(run)).join('');

  const [from, to] = x.domain() as [number, number];
  const entry = plot.leadIn ? [pointBetween(plot.leadIn, plot.line[0]!, from)] : [];
  const runs = splitAtPauses(plot.line, to - from);
  const bridges = runs.map((run, place) => [...(runs[place - 1] ?? entry).slice(-1), run[0]!]);
  const isJoined = (run: Point[]): boolean => run.length > 1;
  const dotted = plot.line.filter((point, place, all) =>
    [all[place - 1], all[place + 1]].every(
      (other) => !other || Math.abs(xOf(other) - xOf(point)) >= DOT_ROOM,
    ),
  );
  const lone = plot.line.length + entry.length === 1 ? plot.line[0] : undefined;
  return {
    y,
    line: each(stroke, runs.filter(isJoined)),
    bridges: each(stroke, bridges.filter(isJoined)),
    level: lone ? stroke([{ ...lone, at: from }, lone])! : '',
    area: area(xOf, bottom, yOf('value')).digits(1)([...entry, ...plot.line])!,
    range: each(spread, runs),
    dots: each(
      stroke,
      dotted.map((point) => [point, point]),
    ),
    marks: MARK_KINDS.map((kind) => ({
      kind,
      path: each(spread, plot.marks?.[kind].map((point) => [point]) ?? []),
    })).filter(({ path }) => path !== ''),
    ends: endLabelsOf(plot, x, y),
    forecast: plot.forecast && drawForecast(plot.forecast, x, y),
  };
}

/** Runs of points without a pause that is long for this vehicle, and for the time shown. */
function splitAtPauses(points: readonly Point[], shownMs: number): Point[][] {
  const steps = points.slice(1).map((point, place) => point.at - points[place]!.at);
  const pauseMs = Math.max(1.5 * DAY_MS, shownMs / 20, Math.min(3 * medianOf(steps), 21 * DAY_MS));
  const runs: Point[][] = [];
  points.forEach((point, place) => {
    if (place === 0 || steps[place - 1]! > pauseMs) runs.push([]);
    runs.at(-1)!.push(point);
  });
  return runs;
}

function pointBetween(earlier: Point, later: Point, at: number): Point {
  const value = scaleLinear([earlier.at, later.at], [earlier.value, later.value])(at);
  return { at, value, low: value, high: value };
}

function drawForecast(forecast: DrainCourse, x: Scale, y: Scale): PlotGeometry['forecast'] {
  const { from, rate } = forecast;
  const moments = Array.from(
    { length: FORECAST_STEPS + 1 },
    (_, step) => from.takenAt + (step * (x.domain()[1]! - from.takenAt)) / FORECAST_STEPS,
  );
  const yAt = (perDay: number) => (at: number) => y(chargeForecastAt(forecast, perDay, at));
  return {
    line: line<number>(x, yAt(rate.likely)).digits(1)(moments)!,
    range: area<number>(x, yAt(rate.high), yAt(rate.low)).digits(1)(moments)!,
  };
}
