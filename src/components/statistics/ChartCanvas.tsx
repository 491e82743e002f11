import { memo, type ReactElement } from 'react';
import Svg, { G, Line, Path, Text as SvgText, type TextProps } from 'react-native-svg';
import {
  CHART_FRAME,
  type ChartGeometry,
  type PanelGeometry,
} from '../../domain/charts/chartGeometry';
import { usePalette } from '../../hooks/usePalette';
import { useWording } from '../../hooks/useWording';
import { FONTS } from '../../lib/theme';

interface ChartCanvasProps {
  geometry: ChartGeometry;
  width: number;
  /** When the battery was replaced, within the chart's span. */
  replacedAt: readonly number[];
}

export const ChartCanvas = memo(function ChartCanvas({
  geometry,
  width,
  replacedAt,
}: ChartCanvasProps): ReactElement {
  const t = useWording();
  const palette = usePalette();
  const { x, panels, forecast, dateTicks } = geometry;
  const right = width - CHART_FRAME.right;
  const anchorAt = (moment: number): TextProps['textAnchor'] =>
    x(moment) > right - 40 ? 'end' : 'middle';

  return (
    <Svg width={width} height={CHART_FRAME.height}>
      <Panel panel={panels.socPct} color={palette.good} right={right} labelOf={t.format.percent} />
      <Panel
        panel={panels.voltageMv}
        color={palette.voltage}
        right={right}
        labelOf={(mv) => t.format.volts(mv, mv % 1000 ? 1 : 0)}
      />
      {forecast && (
        <>
          <Path d={forecast.band} fill={palette.accent} opacity={0.18} />
          <Path
            d={forecast.line}
            fill="none"
            stroke={palette.middling}
            strokeWidth={2}
            strokeDasharray="5 4"
          />
        </>
      )}
      {replacedAt.map((moment) => (
        <G key={moment}>
          <Line
            x1={x(moment)}
            x2={x(moment)}
            y1={CHART_FRAME.charge.top}
            y2={CHART_FRAME.charge.bottom}
            stroke={palette.main}
          />
          <Label x={x(moment)} y={CHART_FRAME.charge.bottom + 15} textAnchor={anchorAt(moment)}>
            {t.statistics.newBattery}
          </Label>
        </G>
      ))}
      {dateTicks.map((moment) => (
        <Label key={moment} x={x(moment)} y={CHART_FRAME.height - 4} textAnchor={anchorAt(moment)}>
          {t.format.day(moment)}
        </Label>
      ))}
    </Svg>
  );
});

interface PanelProps {
  panel: PanelGeometry;
  color: string;
  right: number;
  labelOf: (value: number) => string;
}

function Panel({ panel, color, right, labelOf }: PanelProps): ReactElement {
  const palette = usePalette();
  const { left } = CHART_FRAME;
  const rule = (y: number): string => `M${left} ${y}H${right}`;
  return (
    <G>
      <Path d={panel.y.range().map(rule).join('')} stroke={palette.outline} />
      <Path
        d={panel.thresholds.map((value) => rule(panel.y(value))).join('')}
        stroke={palette.third}
        strokeDasharray="3 4"
        opacity={0.7}
      />
      {panel.ticks.map((value) => (
        <Label key={value} x={left - 6} y={panel.y(value) + 4} textAnchor="end">
          {labelOf(value)}
        </Label>
      ))}
      <Path d={panel.area} fill={color} opacity={0.1} />
      <Path
        d={panel.line}
        fill="none"
        stroke={color}
        strokeWidth={1.75}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Path d={panel.dots} stroke={color} strokeWidth={5} strokeLinecap="round" />
    </G>
  );
}

function Label(props: TextProps): ReactElement {
  return <SvgText fontFamily={FONTS.regular} fontSize={11} fill={usePalette().third} {...props} />;
}
