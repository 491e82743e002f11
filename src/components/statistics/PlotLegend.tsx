import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARK_KINDS, type Plot } from '../../domain/charts/plots';
import { usePalette } from '../../hooks/usePalette';
import { useWording } from '../../hooks/useWording';
import { SPACE, type Tone } from '../../lib/theme';
import { MARK_TONES } from '../../lib/tones';
import { Inline } from '../ui/Layout';
import { Text } from '../ui/Text';

type Entry = [shown: unknown, shape: 'dot' | 'band' | 'dash' | 'post', tone: Tone, label: string];

/** Names what a plot shows besides its line. */
export function PlotLegend({
  plot,
  replaced,
}: {
  plot: Plot;
  replaced: boolean;
}): ReactElement | null {
  const { statistics } = useWording();
  const palette = usePalette();
  const entries: Entry[] = [
    [plot.forecast, 'dash', 'middling', statistics.forecast],
    [replaced, 'post', 'second', statistics.newBattery],
    ...MARK_KINDS.map((kind): Entry => [
      plot.marks?.[kind].length,
      'dot',
      MARK_TONES[kind],
      statistics.mark[kind],
    ]),
    [plot.band, 'band', 'good', statistics.healthyBand],
  ];
  const shown = entries.filter(([isShown]) => isShown);
  if (shown.length === 0) return null;
  return (
    <Inline wrap style={styles.legend}>
      {shown.map(([, shape, tone, label]) => (
        <Inline key={label} gap="snug" style={styles.entry}>
          <View style={[styles[shape], { backgroundColor: palette[tone] }]} />
          <Text variant="caption" tone="second">
            {label}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: SPACE.snug, columnGap: SPACE.gap, rowGap: SPACE.hair },
  entry: { maxWidth: '100%' },
  dot: { width: 6, height: 6, borderRadius: 3 },
  band: { width: 14, height: 10, borderRadius: 2, opacity: 0.25 },
  dash: { width: 10, height: 2, borderRadius: 1 },
  post: { width: 2, height: 12 },
});
