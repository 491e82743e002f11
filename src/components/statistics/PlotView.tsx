import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { cursorPath } from '../../domain/charts/endLabels';
import { PLOT_MARGIN, plotGeometry } from '../../domain/charts/plotGeometry';
import { changeOf } from '../../domain/charts/plots';
import { usePalette } from '../../hooks/usePalette';
import { useWording } from '../../hooks/useWording';
import { plotChangeText } from '../../i18n/plotText';
import { nearDayText } from '../../i18n/timeText';
import { Inline } from '../ui/Layout';
import { Text } from '../ui/Text';
import { PlotCanvas } from './PlotCanvas';
import type { PlotGridProps } from './PlotGrid';
import { PlotLegend } from './PlotLegend';

interface PlotViewProps extends Omit<PlotGridProps, 'y'> {
  width: number;
  /** The moment under the finger, and this plot's value then, if it has one. */
  cursor?: { at: number; value: number | null };
}

/** One plot under its name and its change over the period. */
export function PlotView({ cursor, ...canvas }: PlotViewProps): ReactElement {
  const t = useWording();
  const palette = usePalette();
  const { plot, span, x, width, replacedAt } = canvas;
  const height = plot.band ? 160 : 140;
  const geometry = useMemo(() => plotGeometry(plot, x, height), [plot, x, height]);
  const change = changeOf(plot, replacedAt.at(-1) ?? 0);

  return (
    <View>
      <Inline wrap style={styles.head}>
        <Text variant="heading">{t.statistics.topic[plot.topic]}</Text>
        {change && (
          <Text variant="caption" tone="second">
            <Text variant="button" tabular>
              {plotChangeText(t, plot, change.by)}
            </Text>
            {` ${t.statistics.since(nearDayText(t, change.since, span.to))}`}
          </Text>
        )}
      </Inline>
      <View>
        <PlotCanvas {...canvas} geometry={geometry} height={height} />
        {cursor && (
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <Path
              d={cursorPath(
                x(cursor.at),
                PLOT_MARGIN.top,
                height - PLOT_MARGIN.bottom,
                geometry.ends,
              )}
              stroke={palette.accent}
              strokeWidth={1.5}
            />
            {cursor.value !== null && (
              <Circle
                cx={x(cursor.at)}
                cy={geometry.y(cursor.value)}
                r={5}
                fill={palette.accent}
                stroke={palette.card}
                strokeWidth={2}
              />
            )}
          </Svg>
        )}
      </View>
      <PlotLegend plot={plot} replaced={plot.topic === 'charge' && replacedAt.length > 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'baseline', justifyContent: 'space-between', rowGap: 0 },
});
