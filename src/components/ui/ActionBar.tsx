import type { ReactElement } from 'react';
import { stylesFromPalette } from '../../hooks/usePalette';
import { controlSurface, RADII, SPACE } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Columns } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BarAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
}

/** Up to four actions of equal weight in one row, each an icon over its name. */
export function ActionBar({ actions }: { actions: readonly BarAction[] }): ReactElement {
  const styles = useStyles();
  return (
    <Columns gap="snug" minWidth={66}>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.action}>
          <Icon name={icon} tone="middling" />
          <Text variant="label" centered>
            {label}
          </Text>
        </Touchable>
      ))}
    </Columns>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.hair,
    paddingVertical: SPACE.tight,
    borderRadius: RADII.button,
    ...controlSurface(palette),
  },
}));
