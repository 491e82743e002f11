import { Children, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { SPACE } from '../../lib/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

export function Stack({ gap = 'gap', fill, style, ...rest }: LayoutProps): ReactElement {
  return <View style={[{ gap: SPACE[gap] }, fill && styles.fill, style]} {...rest} />;
}

export function Inline({ wrap, style, ...rest }: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Stack
      gap={wrap ? 'tight' : 'gap'}
      style={[styles.inline, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

/** Children side by side at equal widths, or stacked where each cannot have `minWidth`. */
export function Columns({
  minWidth = 130,
  gap = 'gap',
  children,
}: LayoutProps & { minWidth?: number }): ReactElement {
  const flexBasis = minWidth * useWindowDimensions().fontScale;
  return (
    <Stack gap={gap} style={styles.columns}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});
