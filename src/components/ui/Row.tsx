import type { ReactElement, ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { stylesFromPalette, usePalette } from '../../hooks/usePalette';
import { RADII, SPACE, type Tone } from '../../lib/theme';
import { Captioned } from './Captioned';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** The control or value at the right. */
  children?: ReactNode;
}

export function Row({ label, detail, icon, tone, children }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} tone={tone} />}
      <Captioned caption={detail} style={styles.words}>
        <Text variant="row" tone={tone}>
          {label}
        </Text>
      </Captioned>
      {children}
    </View>
  );
}

type PressedRowProps = Omit<RowProps, 'children'> & { onPress: () => unknown };

export function ActionRow({ onPress, ...row }: PressedRowProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Row {...row}>
        <Icon name="right" tone="third" size={18} />
      </Row>
    </Touchable>
  );
}

export function ChoiceRow({
  chosen,
  onPress,
  ...row
}: PressedRowProps & { chosen: boolean }): ReactElement {
  return (
    <Touchable role="radio" aria-checked={chosen} onPress={onPress}>
      <Row {...row}>
        <ChoiceMark chosen={chosen} />
      </Row>
    </Touchable>
  );
}

export function ChoiceMark({ chosen }: { chosen: boolean }): ReactElement {
  return <Icon name={chosen ? 'ready' : 'circle'} tone={chosen ? 'middling' : 'third'} size={24} />;
}

export function SwitchRow({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  const { accent, third } = usePalette();
  return (
    <Row label={label}>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        hitSlop={SPACE.gap}
        trackColor={{ true: accent, false: third }}
        {...WHITE_THUMB}
      />
    </Row>
  );
}

// react-native-web has a prop of its own for the thumb of a switch that is on.
const WHITE_THUMB = { thumbColor: '#FFFFFF', activeThumbColor: '#FFFFFF' };

const useStyles = stylesFromPalette((palette) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.card,
    borderRadius: RADII.button,
    backgroundColor: palette.raised,
  },
  words: { paddingVertical: SPACE.tight },
}));
