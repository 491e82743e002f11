import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { stylesFromPalette, usePalette } from '../../hooks/usePalette';
import { SPACE, type Tone } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  /** Without one it shows a spinner. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'middling',
  title,
  hint,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const color = usePalette()[tone];
  return (
    <Stack gap="tight" style={styles.empty}>
      <View style={styles.emblem}>
        {icon ? (
          <Icon name={icon} tone={tone} size={32} />
        ) : (
          <ActivityIndicator color={color} aria-label={title} />
        )}
      </View>
      <Text variant="figure" centered>
        {title}
      </Text>
      {hint ? (
        <Text tone="second" centered>
          {hint}
        </Text>
      ) : null}
      {children && (
        <Stack gap="tight" style={styles.actions}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  empty: { width: '100%', maxWidth: 320, alignSelf: 'center', paddingVertical: 44 },
  emblem: {
    width: 72,
    height: 72,
    marginBottom: SPACE.tight,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  actions: { marginTop: SPACE.card },
}));
