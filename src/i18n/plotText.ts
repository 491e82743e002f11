import type { Plot } from '../domain/charts/plots';
import { extremesOf } from '../domain/charts/series';
import type { Wording } from './wording';

export function plotValueText(
  { format }: Wording,
  { unit }: Pick<Plot, 'unit'>,
  value: number,
): string {
  return unit === 'percent' ? format.percent(value) : format.volts(value);
}

export function plotTickText({ format }: Wording, { unit }: Plot, value: number): string {
  return unit === 'percent' ? format.percent(value) : format.volts(value, 1);
}

export function plotChangeText(t: Wording, plot: Pick<Plot, 'unit'>, change: number): string {
  const size = plotValueText(t, plot, Math.abs(change));
  return (size === plotValueText(t, plot, 0) ? '±' : change < 0 ? '−' : '+') + size;
}

/** What a screen reader says in place of the picture. */
export function plotSummaryText(t: Wording, plot: Plot): string {
  const { minimum, maximum } = extremesOf(plot.line);
  const textOf = (value: number): string => plotValueText(t, plot, value);
  return t.statistics.plotSummary(
    t.statistics.topic[plot.topic],
    textOf(minimum),
    textOf(maximum),
    textOf(plot.line.at(-1)!.value),
  );
}
