import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { stylesFromPalette } from '../../hooks/usePalette';
import { RADII, SPACE, type Tone } from '../../lib/theme';
import { Captioned } from './Captioned';
import { IconWell, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

interface CardProps extends ViewProps {
  chosen?: boolean;
  /** For a list of hundreds. */
  dense?: boolean;
}

export function Card({ chosen, dense, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, dense && styles.dense, chosen && styles.chosen, style]} {...rest} />
  );
}

interface CardHeadProps {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  detail?: string;
  /** Sits at the right. */
  children?: ReactNode;
}

export function CardHead({
  icon,
  iconTone = 'main',
  title,
  detail,
  children,
}: CardHeadProps): ReactElement {
  // What sits at the right moves below before it squeezes the title narrower than a long word.
  const minWidth = 120 * useWindowDimensions().fontScale;
  return (
    <Inline wrap gap="gap">
      <IconWell name={icon} tone={iconTone} />
      <Captioned caption={detail} style={{ minWidth }}>
        <Text variant="heading">{title}</Text>
      </Captioned>
      {children}
    </Inline>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  card: {
    padding: SPACE.card,
    gap: SPACE.gap,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  dense: { paddingHorizontal: 10, paddingVertical: SPACE.tight, gap: 6 },
  chosen: { borderColor: palette.accent },
}));
