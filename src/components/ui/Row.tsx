import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { stylesFromPalette } from '../../hooks/usePalette';
import { controlSurface, RADII, SPACE, type Tone } from '../../lib/theme';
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

const useStyles = stylesFromPalette((palette) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.card,
    borderRadius: RADII.button,
    ...controlSurface(palette),
  },
  words: { paddingVertical: SPACE.tight },
}));
