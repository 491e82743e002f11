import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_SIZE } from '../../lib/theme';
import { shieldTap } from './TapShield';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  /** It is meant to be tapped in quick succession, as a stepper is. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: large enough for a thumb, and visibly pressed. */
export function Touchable({ style, onPress, repeats, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={(event) => {
        if (!repeats) shieldTap(event);
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
