import { useMemo, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { timeScale } from '../../domain/charts/plotGeometry';
import type { Plot } from '../../domain/charts/plots';
import type { TimeSpan } from '../../domain/common/time';
import { stylesFromPalette } from '../../hooks/usePalette';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { plotSummaryText } from '../../i18n/plotText';
import { SPACE } from '../../lib/theme';
import { PlotView } from './PlotView';

export interface ChartProps {
  vehicleId: string;
  /** What a screen reader says before the plots' figures. */
  name: string;
  plots: readonly Plot[];
  span: TimeSpan;
  /** A moment, and each plot's value then. */
  cursor?: { at: number; values: readonly (number | null)[] };
  onTouch?: (moment: number) => void;
}

/** Plots one above the other, on the same time axis. */
export function Chart({ vehicleId, name, plots, span, cursor, onTouch }: ChartProps): ReactElement {
  const t = useWording();
  const styles = useStyles();
  const [width, setWidth] = useState(320);
  const looksAhead = plots.some(({ forecast }) => forecast);
  const x = useMemo(() => timeScale(span, width, looksAhead), [span, width, looksAhead]);
  const replacedAt = useVehicle(vehicleId, ({ battery }) =>
    battery.replacedAt.filter((at) => at >= span.from && at <= span.to),
  );
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    onTouch?.(x.invert(nativeEvent.locationX));

  return (
    <View
      accessible
      role="img"
      aria-label={[`${name}.`, ...plots.map((plot) => plotSummaryText(t, plot))].join(' ')}
      style={styles.chart}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}
      onStartShouldSetResponder={() => onTouch !== undefined}
      onResponderGrant={follow}
      onResponderMove={follow}
    >
      {plots.map((plot, place) => (
        <View key={plot.topic} style={place > 0 && styles.divided}>
          <PlotView
            {...{ plot, span, x, width, replacedAt }}
            cursor={cursor && { at: cursor.at, value: cursor.values[place] ?? null }}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  // Touches land on the chart itself, so that their position is not relative to a shape in it.
  chart: { overflow: 'hidden', pointerEvents: 'box-only', userSelect: 'none' },
  divided: {
    marginTop: SPACE.gap,
    paddingTop: SPACE.gap,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
  },
}));
