import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  type RectProps,
} from 'react-native-svg';
import { usePalette } from '../../hooks/usePalette';
import { fillOf, type StatusTone } from '../../lib/theme';

const CANVAS = { width: 280, height: 176 };
const CASE = { x: 11, y: 25, width: 258, height: 132, rx: 22 };
const CELLS = { x: 24, y: 58, width: 232, height: 86, count: 6, gap: 4 };
const CELL_SPAN = (CELLS.width + CELLS.gap) / CELLS.count;
const POSTS_X = [41, 199];
const POLE_SIGNS = 'M54 42h14 M212 42h14 M219 35v14';
const BOLT = 'M147 70l-27 36h17l-4 27 27-37h-17z';

const cellShapes = Array.from({ length: CELLS.count }, (_, cell) => (
  <Rect
    key={cell}
    x={CELLS.x + cell * CELL_SPAN}
    y={CELLS.y}
    width={CELL_SPAN - CELLS.gap}
    height={CELLS.height}
    rx={9}
  />
));

interface BatteryDrawingProps {
  tone: StatusTone;
  charging?: boolean;
  /** Draws the charge, given the rectangle of a full battery. */
  renderCharge(full: RectProps & { width: number }): ReactElement;
}

/** A car battery: two posts, and six cells that fill from the left. */
export function BatteryDrawing({
  tone,
  charging,
  renderCharge,
}: BatteryDrawingProps): ReactElement {
  const palette = usePalette();
  const id = useId();
  const color = fillOf(tone);
  const { x, y, width, height } = CELLS;

  return (
    <View aria-hidden style={styles.gauge}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
        <Defs>
          <LinearGradient id={`${id}fill`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} />
            <Stop offset={1} stopColor={color} stopOpacity={0.62} />
          </LinearGradient>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0} stopColor={color} stopOpacity={0.5} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
          <ClipPath id={`${id}cells`}>{cellShapes}</ClipPath>
        </Defs>

        <Ellipse cx={140} cy={156} rx={140} ry={20} fill={`url(#${id}glow)`} />
        {POSTS_X.map((x, post) => (
          <Rect
            key={x}
            x={x}
            y={8}
            width={40}
            height={26}
            rx={6}
            fill={post === 0 ? palette.third : palette.accent}
          />
        ))}
        <Rect {...CASE} fill={palette.card} stroke={palette.outline} strokeWidth={2.5} />
        <Path d={POLE_SIGNS} stroke={palette.third} strokeWidth={3} strokeLinecap="round" />
        <G fill={palette.raised}>{cellShapes}</G>
        <G clipPath={`url(#${id}cells)`}>
          {renderCharge({ x, y, width, height, fill: `url(#${id}fill)` })}
        </G>
        {charging && (
          <Path
            d={BOLT}
            fill={palette.accent}
            stroke={palette.card}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    width: '100%',
    maxWidth: CANVAS.width,
    aspectRatio: CANVAS.width / CANVAS.height,
    alignSelf: 'center',
  },
});
