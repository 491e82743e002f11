import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { maxTextScaleOf, TYPE_SCALE, type Tone } from '../../lib/theme';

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
      maxFontSizeMultiplier={maxTextScaleOf(TYPE_SCALE[variant].fontSize)}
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
