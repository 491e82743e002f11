import { expect, test } from 'vitest';
import { sampleReading } from '../../../../test/support/samples';
import { DAY_MS, MINUTE_MS } from '../../common/time';
import { voltageLimits } from '../../records/voltageLimits';
import { CHART_FRAME, chartGeometry } from '../chartGeometry';
import { figuresOf, periodOf } from '../seriesFigures';
import { splitAtGaps, thinSeries } from '../thinSeries';

const span = { from: 0, to: 90 * DAY_MS };
const dense = Array.from({ length: 25_920 }, (_, slot) => sampleReading(slot * 5 * MINUTE_MS));
const drawn = (
  readings: typeof dense,
  forecast = null as Parameters<typeof chartGeometry>[0]['forecast'],
) => chartGeometry({ readings, span, width: 320, limits: voltageLimits(12), forecast });

test('thinning keeps a single dip and a single peak among 25,920 readings', () => {
  const readings = dense
    .with(9001, { ...dense[9001], socPct: 12 })
    .with(9002, { ...dense[9002], socPct: 100 });
  const thinned = thinSeries(readings, 'socPct', span, 100);
  expect(thinned.length).toBeLessThanOrEqual(200);
  expect(figuresOf(thinned, 'socPct')).toMatchObject({ minimum: 12, maximum: 100 });
});

test('ten days without a reading are a gap in the line', () => {
  const readings = dense.filter(({ takenAt }) => takenAt < 30 * DAY_MS || takenAt > 40 * DAY_MS);
  expect(drawn(dense).panels.socPct.line.match(/M/g)).toHaveLength(1);
  expect(drawn(readings).panels.socPct.line.match(/M/g)).toHaveLength(2);
});

test('a reading a day is one line, and a day missing from a steady log is a gap', () => {
  const week = { from: 0, to: 7 * DAY_MS };
  expect(
    splitAtGaps(
      [0, 1, 2, 3, 5].map((day) => sampleReading(day * DAY_MS)),
      week,
    ),
  ).toHaveLength(1);
  expect(splitAtGaps([...dense.slice(0, 500), ...dense.slice(800, 1500)], week)).toHaveLength(2);
});

test('one reading is a dot, inside the frame whatever its voltage', () => {
  const { line, dots, y } = drawn([sampleReading(DAY_MS, { voltageMv: 3200 })]).panels.voltageMv;
  expect([line, dots.match(/M/g)?.length]).toEqual(['', 1]);
  expect(y(3200)).toBeLessThanOrEqual(CHART_FRAME.voltage.bottom);
});

test('the forecast runs from the last reading to the right edge, and stops falling at empty', () => {
  const from = dense.at(-1)!;
  const { forecast } = drawn(dense, { from, rate: { low: 4, likely: 5, high: 6 } });
  expect(forecast?.line.endsWith(`L${320 - CHART_FRAME.right},${CHART_FRAME.charge.bottom}`)).toBe(
    true,
  );
});

test('the figures cover the period alone', () => {
  const history = [
    [1, 10],
    [85, 60],
    [86, 70],
    [89, 95],
  ].map(([day, socPct]) => sampleReading(day * DAY_MS, { socPct }));
  expect(figuresOf(periodOf(history, 7, span.to).readings, 'socPct')).toEqual({
    minimum: 60,
    average: 75,
    maximum: 95,
  });
});
