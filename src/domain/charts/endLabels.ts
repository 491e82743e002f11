import type { Plot, Scale } from './plots';
import type { Point } from './series';

const LABEL = { halfWidth: 26, overhang: 8, above: 9, below: 19, ascent: 13, descent: 4 } as const;

/** A point, and the middle of its label's baseline. */
export interface EndLabel {
  point: Point;
  x: number;
  y: number;
}

/** For the line's last point and, if there is room, its first, a place that is clear of the line. */
export function endLabelsOf({ line, marks }: Plot, x: Scale, y: Scale): EndLabel[] {
  const { halfWidth, overhang } = LABEL;
  const [left, right] = x.range() as [number, number];

  function labelFor(point: Point, outward: 1 | -1): EndLabel {
    const wanted = x(point.at) + outward * (halfWidth - overhang);
    const middle = Math.min(Math.max(wanted, left + halfWidth), right + overhang - halfWidth);
    const heights = line
      .filter((other) => other === point || Math.abs(x(other.at) - middle) <= halfWidth)
      .map(({ value }) => y(value));
    const above = Math.min(...heights) - LABEL.above;
    const below = Math.max(...heights) + LABEL.below;
    const belowIsNearer = below - y(point.value) < y(point.value) - above;
    // Marks lie above the line, and a fault among them must not be covered.
    const goesBelow = (marks !== undefined || belowIsNearer) && below < y.range()[0]!;
    return { point, x: middle, y: goesBelow ? below : above };
  }
  const [last, first] = [labelFor(line.at(-1)!, 1), labelFor(line[0]!, -1)];
  return line.length > 1 && last.x - first.x > 2 * halfWidth ? [last, first] : [last];
}

/** An upright line, with a gap where it would cross a label. */
export function cursorPath(
  x: number,
  top: number,
  bottom: number,
  labels: readonly EndLabel[],
): string {
  const crossed = labels.find((label) => Math.abs(label.x - x) <= LABEL.halfWidth);
  const gap = crossed
    ? `V${Math.max(top, crossed.y - LABEL.ascent)}M${x} ${crossed.y + LABEL.descent}`
    : '';
  return `M${x} ${top}${gap}V${bottom}`;
}
