import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { placeNearest, type Dated } from '../../domain/charts/series';
import { useWording } from '../../hooks/useWording';
import { SPACE } from '../../lib/theme';
import { IconButton } from '../ui/Button';
import { Inline } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Chart, type ChartProps } from './Chart';

interface TouchChartProps<Item> extends Omit<ChartProps, 'cursor' | 'onTouch'> {
  /** What the plots were made from, oldest first, at least one. */
  items: readonly Item[];
  /** In the order of the plots. */
  valuesOf: (item: Item) => (number | null)[];
  captionOf: (item: Item) => string;
}

/** A chart over the figures under the finger, which two buttons also step through. */
export function TouchChart<Item extends Dated>({
  items,
  valuesOf,
  captionOf,
  ...chart
}: TouchChartProps<Item>): ReactElement {
  const { statistics } = useWording();
  const [touchedAt, setTouchedAt] = useState<number | null>(null);
  const place = touchedAt === null ? items.length - 1 : placeNearest(items, touchedAt);
  const item = items[place]!;
  const step = (by: number): void => setTouchedAt((items[place + by] ?? item).takenAt);
  return (
    <>
      <Chart
        {...chart}
        cursor={touchedAt === null ? undefined : { at: item.takenAt, values: valuesOf(item) }}
        onTouch={setTouchedAt}
      />
      <Inline gap="hair" style={styles.stepper}>
        {items.length > 1 && (
          <IconButton
            kind="quiet"
            icon="left"
            label={statistics.earlier}
            onPress={() => step(-1)}
            repeats
          />
        )}
        <Text variant="label" centered aria-live="polite" style={styles.caption}>
          {captionOf(item)}
        </Text>
        {items.length > 1 && (
          <IconButton
            kind="quiet"
            icon="right"
            label={statistics.later}
            onPress={() => step(1)}
            repeats
          />
        )}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { minHeight: 32, marginVertical: -SPACE.tight },
  caption: { flex: 1 },
});
