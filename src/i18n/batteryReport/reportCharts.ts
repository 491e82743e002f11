import { spanOf } from '../../domain/charts/periods';
import { plotGeometry, timeScale } from '../../domain/charts/plotGeometry';
import type { Plot } from '../../domain/charts/plots';
import { recentCharts } from '../../domain/charts/recentCharts';
import { DAY_MS, type TimeSpan } from '../../domain/common/time';
import { limitsOf } from '../../domain/records/voltageLimits';
import { PALETTES } from '../../lib/theme';
import { MARK_TONES } from '../../lib/tones';
import { html, type Html } from '../html';
import { plotTickText } from '../plotText';
import type { Wording } from '../wording';
import { sectionOf, type ReportFacts } from './reportSections';

const SIZE = { width: 330, height: 170 };
const { good, voltage, outline } = PALETTES.light;

/** Up to 90 days, as the Statistics screen draws them. */
export function chartsSection({ t, vehicle, history, now }: ReportFacts): Html | null {
  const days = ([7, 30] as const).find((some) => now - some * DAY_MS < (history[0]?.takenAt ?? 0));
  const charts = recentCharts(history, spanOf(history, days ?? 90, now), limitsOf(vehicle));
  if (!charts) return null;
  const sections = [charts.charge, charts.voltage].map((plot) =>
    sectionOf(t.statistics.topic[plot.topic], chartOf(t, plot, charts.span)),
  );
  return html`<div class="pair">${sections}</div>`;
}

function chartOf(t: Wording, plot: Plot, span: TimeSpan): Html {
  const x = timeScale(span, SIZE.width);
  const { y, line, bridges, dots, marks } = plotGeometry(plot, x, SIZE.height);
  const [left, right] = [x(span.from), x(span.to)];
  const [bandBottom, bandTop] = (plot.band ?? [0, 0]).map((value) => y(value)) as [number, number];

  const stroke = (path: string, color: string, style = ''): Html =>
    html`<path d="${path}" stroke="${color}" style="${style}" />`;
  const label = (text: string, across: number, down: number, anchor = 'end'): Html =>
    html`<text x="${across}" y="${down}" text-anchor="${anchor}">${text}</text>`;

  const parts = [
    html`<rect
      x="${left}"
      y="${bandTop}"
      width="${right - left}"
      height="${bandBottom - bandTop}"
      fill="${good}"
      opacity=".12"
    />`,
    stroke(
      [...plot.ticks, plot.axis[0]!].map((tick) => `M${left} ${y(tick)}H${right}`).join(''),
      outline,
      'stroke-width: 1',
    ),
    plot.ticks.map((tick) => label(plotTickText(t, plot, tick), left - 6, y(tick) + 3)),
    label(t.format.day(span.from), left, SIZE.height - 5, 'start'),
    label(t.format.day(span.to), right, SIZE.height - 5),
    stroke(bridges, voltage, 'opacity: .4'),
    stroke(line, voltage),
    stroke(dots, voltage, 'stroke-width: 4'),
    marks.map(({ kind, path }) =>
      stroke(path, PALETTES.light[MARK_TONES[kind]], 'stroke-width: 3'),
    ),
  ];
  return html`<svg viewBox="0 0 ${SIZE.width} ${SIZE.height}">${parts}</svg>`;
}
