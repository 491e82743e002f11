import type { ReactElement } from 'react';
import { View } from 'react-native';
import { stylesFromPalette } from '../../hooks/usePalette';
import { RADII, SPACE, type Tone } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Chip({
  label,
  tone = 'second',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  return (
    <View style={useStyles().chip}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SPACE.tight,
    paddingVertical: 5,
    borderRadius: RADII.input,
    backgroundColor: palette.raised,
  },
}));
