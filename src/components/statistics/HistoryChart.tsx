import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { CHART_FRAME, chartGeometry, type ChartInput } from '../../domain/charts/chartGeometry';
import { readingNearest } from '../../domain/charts/seriesFigures';
import { usePalette } from '../../hooks/usePalette';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { IconButton } from '../ui/Button';
import { Inline, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ChartCanvas } from './ChartCanvas';

interface HistoryChartProps {
  input: Omit<ChartInput, 'width'> & { replacedAt: readonly number[] };
  /** What a screen reader says in place of the picture. */
  summary: string;
}

/** The chart, and the reading under the finger. */
export function HistoryChart({ input, summary }: HistoryChartProps): ReactElement {
  const t = useWording();
  const palette = usePalette();
  const [width, setWidth] = useState(320);
  const [pickedAt, setPickedAt] = useState<number | null>(null);
  const geometry = useMemo(() => chartGeometry({ ...input, width }), [input, width]);

  const { readings } = input;
  const picked = pickedAt === null ? readings.at(-1)! : readingNearest(readings, pickedAt);
  const pickedX = geometry.x(picked.takenAt);
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    setPickedAt(geometry.x.invert(nativeEvent.locationX));
  const step = (by: number): void =>
    setPickedAt((readings[readings.indexOf(picked) + by] ?? picked).takenAt);

  return (
    <Stack gap="hair">
      <View
        accessible
        role="img"
        aria-label={summary}
        style={styles.plot}
        onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
      >
        <ChartCanvas geometry={geometry} width={width} replacedAt={input.replacedAt} />
        <Svg width={width} height={CHART_FRAME.height} style={StyleSheet.absoluteFill}>
          <Line
            x1={pickedX}
            x2={pickedX}
            y1={CHART_FRAME.charge.top}
            y2={CHART_FRAME.voltage.bottom}
            stroke={palette.third}
            opacity={0.6}
          />
          {(['socPct', 'voltageMv'] as const).map((measure) => (
            <Circle
              key={measure}
              cx={pickedX}
              cy={geometry.panels[measure].y(picked[measure])}
              r={4.5}
              fill={measure === 'socPct' ? palette.good : palette.voltage}
              stroke={palette.card}
              strokeWidth={2}
            />
          ))}
        </Svg>
      </View>
      <Inline gap="hair">
        <IconButton
          kind="quiet"
          icon="left"
          label={t.statistics.earlier}
          onPress={() => step(-1)}
        />
        <Text variant="label" centered aria-live="polite" style={styles.caption}>
          {detailLine([
            t.format.dayAndTime(picked.takenAt),
            t.format.percent(picked.socPct),
            t.format.volts(picked.voltageMv),
          ])}
        </Text>
        <IconButton kind="quiet" icon="right" label={t.statistics.later} onPress={() => step(1)} />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Touches land on the plot itself, so that their position is not relative to a shape in it.
  plot: {
    height: CHART_FRAME.height,
    overflow: 'hidden',
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  caption: { flex: 1 },
});
