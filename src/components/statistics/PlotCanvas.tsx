import { memo, useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { PlotGeometry } from '../../domain/charts/plotGeometry';
import { usePalette } from '../../hooks/usePalette';
import { useWording } from '../../hooks/useWording';
import { plotValueText } from '../../i18n/plotText';
import { fillOf, FONTS } from '../../lib/theme';
import { MARK_TONES, toneOfCharge } from '../../lib/tones';
import { PlotGrid, PlotLabel, type PlotGridProps } from './PlotGrid';
import { PLOT_TONES } from './plotTones';

const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

type PlotCanvasProps = Omit<PlotGridProps, 'y'> & {
  geometry: PlotGeometry;
  width: number;
  height: number;
};

export const PlotCanvas = memo(function PlotCanvas({
  geometry,
  width,
  height,
  ...grid
}: PlotCanvasProps): ReactElement {
  const t = useWording();
  const palette = usePalette();
  const id = useId();
  const { plot, x } = grid;
  const { y, forecast, ends } = geometry;
  const tone = PLOT_TONES[plot.topic];
  const [color, fill] = [palette[tone], fillOf(tone)];
  const last = plot.line.at(-1)!;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={fill} stopOpacity={0.2} />
          <Stop offset={1} stopColor={fill} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <PlotGrid {...grid} y={y} />
      <Path d={geometry.area} fill={`url(#${id})`} />
      <Path {...ROUND} d={geometry.range} fill={fill} stroke={fill} opacity={0.3} />
      {forecast && <Path d={forecast.range} fill={palette.accent} opacity={0.2} />}
      {forecast && (
        <Path
          {...ROUND}
          d={forecast.line}
          stroke={palette.middling}
          strokeWidth={2}
          strokeDasharray="3 5"
        />
      )}
      <Path {...ROUND} d={geometry.bridges} stroke={color} strokeWidth={2} opacity={0.38} />
      <Path {...ROUND} d={geometry.level} stroke={color} strokeWidth={2} strokeDasharray="1 5" />
      <Path {...ROUND} d={geometry.line} stroke={color} strokeWidth={2} />
      <Path {...ROUND} d={geometry.dots} stroke={color} strokeWidth={5} />
      {geometry.marks.map(({ kind, path }) => (
        <Path {...ROUND} key={kind} d={path} stroke={palette[MARK_TONES[kind]]} strokeWidth={4} />
      ))}
      <Circle
        cx={x(last.at)}
        cy={y(last.value)}
        r={5}
        fill={plot.topic === 'charge' ? palette[toneOfCharge(last.value)] : color}
        stroke={palette.card}
        strokeWidth={2}
      />
      {ends.map(({ point, ...place }) => (
        <PlotLabel
          key={point.at}
          {...place}
          textAnchor="middle"
          fontFamily={FONTS.bold}
          fontSize={12}
          fill={point === last ? palette.main : palette.second}
        >
          {plotValueText(t, plot, point.value)}
        </PlotLabel>
      ))}
    </Svg>
  );
});
