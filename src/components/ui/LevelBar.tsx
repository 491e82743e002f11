import type { ReactElement } from 'react';
import { View } from 'react-native';
import { stylesFromPalette } from '../../hooks/usePalette';
import { fillOf, type StatusTone } from '../../lib/theme';

/** Repeats at a glance a figure that stands beside it. */
export function LevelBar({ percent, tone }: { percent: number; tone: StatusTone }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: fillOf(tone) }]} />
    </View>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  bar: { height: 6, borderRadius: 3, backgroundColor: palette.outline },
}));
