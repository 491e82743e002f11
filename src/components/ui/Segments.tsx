import type { ReactElement } from 'react';
import { View } from 'react-native';
import { stylesFromPalette } from '../../hooks/usePalette';
import { RADII } from '../../lib/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
            // Equal widths wherever the words allow it; a long word takes more, and is never cut.
            style={[
              styles.segment,
              { minWidth: `${80 / options.length}%` },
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
    backgroundColor: palette.raised,
  },
  segment: { flexGrow: 1, paddingHorizontal: 4, borderRadius: RADII.button },
  chosen: { backgroundColor: palette.accent },
}));
