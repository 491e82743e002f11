import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADII, SPACE, type Tone } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  /** What a screen reader says, where the icon stands for a word. */
  spoken?: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, spoken, tone = 'second', icon }: ChipProps): ReactElement {
  const { wash, raised } = usePalette();
  return (
    <View
      role={spoken ? 'img' : undefined}
      aria-label={spoken}
      style={[styles.chip, { backgroundColor: wash[tone] ?? raised }]}
    >
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    paddingHorizontal: 7,
    paddingVertical: SPACE.snug,
    borderRadius: RADII.input,
  },
});
