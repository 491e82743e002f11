import type { ReactElement } from 'react';
import { G, Path, Rect, Text as SvgText, type TextProps } from 'react-native-svg';
import type { Plot, Scale } from '../../domain/charts/plots';
import { DAY_MS, type TimeSpan } from '../../domain/common/time';
import { usePalette } from '../../hooks/usePalette';
import { useWording } from '../../hooks/useWording';
import { plotTickText } from '../../i18n/plotText';
import { fillOf, FONTS } from '../../lib/theme';

const WITH_YEAR_FROM_MS = 180 * DAY_MS;
const THREE_FULL_DATES_WIDTH = 260;

export interface PlotGridProps {
  plot: Plot;
  span: TimeSpan;
  x: Scale;
  y: Scale;
  /** When the battery was replaced, within the span. */
  replacedAt: readonly number[];
}

/** What lies behind a line: its axes, limits and healthy band, and each change of battery. */
export function PlotGrid({
  plot,
  span: { from, to },
  x,
  y,
  replacedAt,
}: PlotGridProps): ReactElement {
  const t = useWording();
  const palette = usePalette();
  const [left, right] = x.range() as [number, number];
  const [bottom, top] = [y.range()[0]!, y.range().at(-1)!];
  const rules = (values: number[] = []): string =>
    values.map((value) => `M${left} ${y(value)}H${right}`).join('');
  const withYear = to - from >= WITH_YEAR_FROM_MS;
  const dateText = withYear ? t.format.date : t.format.day;
  const dates = [
    [from, 'start'],
    ...(withYear && right - left < THREE_FULL_DATES_WIDTH
      ? []
      : [[(from + to) / 2, 'middle'] as const]),
    [to, x(to) < right - 1 ? 'middle' : 'end'],
  ] as const;
  const { band, axis } = plot;

  return (
    <G>
      {band && (
        <Rect
          x={left}
          y={y(band[1])}
          width={right - left}
          height={y(band[0]) - y(band[1])}
          rx={4}
          fill={fillOf('good')}
          opacity={0.15}
        />
      )}
      <Path d={rules(band ? axis.slice(0, 1) : axis)} stroke={palette.outline} />
      <Path d={rules(plot.thresholds)} stroke={palette.third} strokeDasharray="2 5" opacity={0.6} />
      <Path
        d={replacedAt.map((at) => `M${x(at)} ${top}V${bottom}`).join('')}
        stroke={palette.second}
        strokeWidth={1.5}
      />
      {plot.ticks.map((value) => (
        <PlotLabel key={value} x={left - 6} y={y(value) + 4} textAnchor="end">
          {plotTickText(t, plot, value)}
        </PlotLabel>
      ))}
      {dates.map(([at, anchor]) => (
        <PlotLabel key={at} x={x(at)} y={bottom + 16} textAnchor={anchor}>
          {dateText(at)}
        </PlotLabel>
      ))}
    </G>
  );
}

export function PlotLabel(props: TextProps): ReactElement {
  return <SvgText fontFamily={FONTS.regular} fontSize={11} fill={usePalette().third} {...props} />;
}
