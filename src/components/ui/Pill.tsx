import type { ReactElement } from 'react';
import { stylesFromPalette } from '../../hooks/usePalette';
import { controlSurface, SPACE, TOUCH_SIZE } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Omit<TouchableProps, 'style'> {
  label: string;
  /** Follows the label. */
  icon?: IconName;
  chosen?: boolean;
}

/** A short choice that is as wide as its words, for a line of them that wraps. */
export function Pill({ label, icon, chosen, ...touchable }: PillProps): ReactElement {
  const styles = useStyles();
  const tone = chosen ? 'ink' : 'main';
  return (
    <Touchable {...touchable} style={[styles.pill, chosen && styles.chosen]}>
      <Text variant="row" tone={tone}>
        {label}
      </Text>
      {icon && <Icon name={icon} tone={tone} size={15} />}
    </Touchable>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    paddingHorizontal: SPACE.card,
    borderRadius: TOUCH_SIZE / 2,
    ...controlSurface(palette),
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
