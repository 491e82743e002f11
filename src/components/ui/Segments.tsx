import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { stylesFromPalette } from '../../hooks/usePalette';
import { controlSurface, RADII, SPACE } from '../../lib/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROOMY_WIDTH = 90;

export interface SegmentsProps<Value> {
  label: string;
  options: readonly Value[];
  textOf: (option: Value) => string;
  value: Value;
  onChange: (option: Value) => unknown;
}

export function Segments<Value>({
  label,
  options,
  textOf,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  // Equal widths where there is room. Where there is not, a long word takes more, and is never cut.
  const evenShare = width / fontScale / options.length >= ROOMY_WIDTH ? 99 : 80;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option === value;
        return (
          <Touchable
            key={String(option)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option)}
            style={[
              styles.segment,
              { minWidth: `${evenShare / options.length}%` },
              chosen && styles.chosen,
            ]}
          >
            <Text variant="row" tone={chosen ? 'ink' : 'second'} centered>
              {textOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.button,
    ...controlSurface(palette),
  },
  segment: { flexGrow: 1, paddingHorizontal: SPACE.snug, borderRadius: RADII.button - 1 },
  chosen: { backgroundColor: palette.accent },
}));
