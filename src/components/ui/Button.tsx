import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { stylesFromPalette, usePalette } from '../../hooks/usePalette';
import { controlSurface, RADII, SPACE, TOUCH_SIZE, type Tone } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_OF_KIND = {
  primary: 'ink',
  secondary: 'main',
  quiet: 'middling',
  danger: 'critical',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof TONE_OF_KIND;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
}: ButtonProps & { disabled?: boolean }): ReactElement {
  const styles = useStyles();
  const tone = TONE_OF_KIND[kind];
  return (
    <Touchable
      onPress={onPress}
      aria-busy={busy}
      disabled={disabled}
      style={[styles.button, styles[kind]]}
    >
      <ButtonMark icon={icon} busy={busy} tone={tone} />
      <Text variant="button" tone={tone} centered>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  kind = 'secondary',
  icon,
  busy,
  repeats,
}: ButtonProps & { icon: IconName; repeats?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      repeats={repeats}
      aria-label={label}
      aria-busy={busy}
      style={[styles.round, styles[kind]]}
    >
      <ButtonMark icon={icon} busy={busy} tone={TONE_OF_KIND[kind]} />
    </Touchable>
  );
}

function ButtonMark({
  icon,
  busy,
  tone,
}: Pick<ButtonProps, 'icon' | 'busy'> & { tone: Tone }): ReactElement | null {
  const color = usePalette()[tone];
  if (busy) return <ActivityIndicator color={color} aria-hidden />;
  return icon ? <Icon name={icon} tone={tone} /> : null;
}

const useStyles = stylesFromPalette((palette) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.card,
    paddingVertical: 4,
    borderRadius: RADII.button,
  },
  round: { width: TOUCH_SIZE, borderRadius: TOUCH_SIZE / 2, alignItems: 'center' },
  primary: { backgroundColor: palette.accent },
  secondary: controlSurface(palette),
  quiet: {},
  danger: { borderWidth: 1, borderColor: palette.critical },
}));
