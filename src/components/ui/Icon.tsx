import { createElement, type ReactElement } from 'react';
import { View } from 'react-native';
import { stylesFromPalette, usePalette } from '../../hooks/usePalette';
import { RADII, type Tone } from '../../lib/theme';
import { GLYPHS } from './glyphs';

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Always beside a word or inside a labelled control, so screen readers skip it. */
export function Icon({ name, tone = 'second', size = 20 }: IconProps): ReactElement {
  const color = usePalette()[tone];
  return (
    <View aria-hidden>
      {createElement(GLYPHS[name](), { size, color, strokeWidth: size < 16 ? 2.5 : 2 })}
    </View>
  );
}

export function IconWell(props: Omit<IconProps, 'size'>): ReactElement {
  return (
    <View style={useStyles().well}>
      <Icon tone="main" {...props} />
    </View>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  well: {
    width: 36,
    height: 36,
    borderRadius: RADII.input,
    backgroundColor: palette.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
