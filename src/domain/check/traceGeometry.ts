import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { hasSign, type JudgedReading } from '../records/reading';
import type { VoltageBand } from '../records/voltageLimits';

const INSET = 8;
/** The scale reaches from this share of the band's top, about a flat battery, to a little above. */
const USUAL_RANGE = [0.8, 1.02] as const;

export interface TraceGeometry {
  path: string;
  end: { x: number; y: number };
  bandTop: number;
  bandBottom: number;
}

/** Live readings, at least one, from the left edge on. Past `spanMs` the line scrolls. */
export function traceGeometry(
  trace: readonly JudgedReading[],
  band: VoltageBand,
  { width, height, spanMs }: { width: number; height: number; spanMs: number },
): TraceGeometry {
  const last = trace.at(-1)!;
  const shown = trace.filter(({ takenAt }) => last.takenAt - takenAt <= spanMs);
  // A crank is over between two frames, so its lowest point is drawn in.
  const points = shown.flatMap((reading) =>
    [...(hasSign(reading, 'startSeen') ? [reading.crankMinMv!] : []), reading.voltageMv].map(
      (millivolts) => ({ at: reading.takenAt, millivolts }),
    ),
  );
  const levels = [
    ...points.map(({ millivolts }) => millivolts),
    ...USUAL_RANGE.map((share) => share * band.maxMv),
  ];
  const from = shown[0]!.takenAt;
  const x = scaleLinear([from, Math.max(last.takenAt, from + spanMs / 4)], [INSET, width - INSET]);
  const y = scaleLinear([Math.min(...levels), Math.max(...levels)], [height - INSET, INSET]);

  return {
    path: line().digits(1)(points.map(({ at, millivolts }) => [x(at), y(millivolts)]))!,
    end: { x: x(last.takenAt), y: y(last.voltageMv) },
    bandTop: y(band.maxMv),
    bandBottom: y(band.minMv),
  };
}
