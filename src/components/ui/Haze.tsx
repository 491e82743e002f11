import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../hooks/usePalette';
import { fillOf, type StatusTone } from '../../lib/theme';

/** Two still glows behind a screen: its status at the top, and violet in the far corner. */
export const Haze = memo(function Haze({ tone }: { tone: StatusTone }): ReactElement {
  const { violet, hazeOpacity } = usePalette();
  const id = useId();
  const glows = [
    { id: `${id}status`, color: fillOf(tone), cx: '22%', cy: '20%' },
    { id: `${id}corner`, color: violet, cx: '95%', cy: '80%' },
  ];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          {glows.map(({ color, ...glow }) => (
            <RadialGradient key={glow.id} {...glow} fx={glow.cx} fy={glow.cy} r="62%">
              <Stop offset={0} stopColor={color} stopOpacity={hazeOpacity} />
              <Stop offset={0.5} stopColor={color} stopOpacity={hazeOpacity * 0.4} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map((glow) => (
          <Rect key={glow.id} x="-25%" width="150%" height="100%" fill={`url(#${glow.id})`} />
        ))}
      </Svg>
    </View>
  );
});
