import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { TYPE_SCALE, type Tone } from '../../lib/theme';

interface StyledTextProps extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  tone?: Tone;
  centered?: boolean;
  /** For figures that change, so that they do not jitter. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'main',
  centered,
  tabular,
  style,
  ...rest
}: StyledTextProps): ReactElement {
  const color = usePalette()[tone];
  return (
    <NativeText
      // Large figures are easy to read already, and would crowd out the words beside them.
      maxFontSizeMultiplier={TYPE_SCALE[variant].fontSize >= 20 ? 1.3 : 2}
      style={[
        styles.shrinks,
        styles[variant],
        { color },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

export function Heading({ children }: { children: string }): ReactElement {
  return (
    <Text variant="heading" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...TYPE_SCALE,
  shrinks: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
