import { describe, expect, test } from 'vitest';
import { sampleReading } from '../../../../test/support/samples';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../common/time';
import type { DrainRate } from '../../records/drain';
import type { Reading } from '../../records/reading';
import { voltageLimits } from '../../records/voltageLimits';
import { dayFiguresOf } from '../dayFigures';
import { cursorPath } from '../endLabels';
import { lifeCharts } from '../lifeCharts';
import { openingPeriodOf, spanOf, type ChartDays } from '../periods';
import { PLOT_MARGIN, plotGeometry, timeScale } from '../plotGeometry';
import { changeOf } from '../plots';
import { recentCharts } from '../recentCharts';
import { extremesOf, placeNearest } from '../series';

const NOW = new Date(2027, 0, 20, 18, 40).getTime();
const HEIGHT = 140;
const read = (daysAgo: number, values: Partial<Reading> = {}) =>
  sampleReading(NOW - daysAgo * DAY_MS, values);
const dense = Array.from({ length: 25_920 }, (_, slot) => read(90 - (slot + 1) / 288));
const DRIVING = { alternator: 'ok', voltageMv: 14_200 } as const;

const chartsOf = (history: Reading[], days: ChartDays = 90, drain?: DrainRate) =>
  recentCharts(history, spanOf(history, days, NOW), voltageLimits(12), drain)!;

function drawn(...input: Parameters<typeof chartsOf>) {
  const { span, charge } = chartsOf(...input);
  return plotGeometry(charge, timeScale(span, 320, charge.forecast !== undefined), HEIGHT);
}
const strokesIn = (path: string) => path.split('M').length - 1;

describe('the line', () => {
  test('keeps a single dip and a single peak among 25,920 readings, in a point a day', () => {
    const { line } = chartsOf(
      dense.with(9001, { ...dense[9001], socPct: 12 }).with(9002, { ...dense[9002], socPct: 100 }),
    ).charge;
    expect(line).toHaveLength(91);
    expect(extremesOf(line)).toEqual({ minimum: 12, maximum: 100 });
  });

  test.each([7, 30, 90] as const)('joins two readings a week over %i days', (days) => {
    const history = Array.from({ length: 26 }, (_, visit) => read(88 - 3.5 * visit));
    expect(strokesIn(drawn(history, days).line)).toBe(1);
  });

  test('bridges ten days without a reading', () => {
    const { line, bridges } = drawn([...dense.slice(0, 9000), ...dense.slice(11_880)]);
    expect([line, bridges, drawn(dense).bridges].map(strokesIn)).toEqual([2, 1, 0]);
  });

  test('comes in from the left edge if there was a reading before the period', () => {
    const { bridges, y } = drawn([read(12, { socPct: 90 }), read(2, { socPct: 70 })], 7);
    const [left, height] = bridges.match(/[\d.]+/g)!.map(Number);
    expect(left).toBe(PLOT_MARGIN.left);
    expect(y.invert(height)).toBeCloseTo(80, 0);
  });

  test('ends on real readings, which give its labels and its change', () => {
    const history = [
      read(20.1, { socPct: 90 }),
      read(20, { socPct: 60 }),
      read(0.1),
      read(0, { socPct: 71 }),
    ];
    expect(drawn(history, 30).ends.map(({ point }) => point.value)).toEqual([71, 90]);
    expect(changeOf(chartsOf(history, 30).charge, 0)).toEqual({
      by: -19,
      since: history[0].takenAt,
    });
  });

  test('is one labelled dot for one reading, on the axis whatever its voltage', () => {
    const history = [read(1, { voltageMv: 3200 })];
    const { line, dots, ends } = drawn(history);
    expect([strokesIn(line), strokesIn(dots), ends.length]).toEqual([0, 1, 1]);
    expect(chartsOf(history).voltage.axis).toEqual([2500, 3500]);
    expect(changeOf(chartsOf(history).charge, 0)).toBeNull();
  });

  test('runs on as a forecast to the right edge, and stops falling at empty', () => {
    const { forecast } = drawn(dense, 90, { low: 4, likely: 5, high: 6 });
    expect(forecast!.line.split('L').at(-1)).toBe(
      `${320 - PLOT_MARGIN.right},${HEIGHT - PLOT_MARGIN.bottom}`,
    );
  });
});

describe('voltage', () => {
  test('at rest is the line, and charging is marks against the healthy band', () => {
    const { voltage, figures } = chartsOf([
      read(5, { voltageMv: 12_700 }),
      read(4, DRIVING),
      read(3, { voltageMv: 13_600 }),
      read(2, { alternator: 'low', voltageMv: 12_100 }),
      read(1, { voltageMv: 12_500 }),
    ]);
    expect(voltage).toMatchObject({
      topic: 'restingVoltage',
      line: [{ value: 12_700 }, { value: 12_500 }],
      band: [13_200, 14_800],
      marks: {
        healthy: [{ value: 14_200 }],
        charger: [{ value: 13_600 }],
        faulty: [{ value: 12_100 }],
      },
    });
    expect(figures.voltage).toEqual({ minimum: 12_500, average: 12_600, maximum: 12_700 });
  });

  test('still has a line if the vehicle is only ever read on the road', () => {
    expect(chartsOf([read(2, DRIVING), read(1, DRIVING)]).voltage).toMatchObject({
      topic: 'chargingVoltage',
      line: [{ value: 14_200 }, { value: 14_200 }],
    });
  });
});

describe('the period', () => {
  test('averages a parked week and one three-hour drive by the day', () => {
    const week = [6, 5, 4, 3, 2, 1, 0.2].map((day, place) => read(day, { socPct: 40 - place }));
    const drive = Array.from({ length: 36 }, (_, slot) =>
      read((36 - slot) / 288, { ...DRIVING, socPct: 80 }),
    );
    const { minimum, average, maximum } = chartsOf([read(8, { socPct: 5 }), ...week, ...drive], 7)
      .figures.charge;
    expect([minimum, Math.round(average), maximum]).toEqual([34, 43, 80]);
  });

  test('of 7 days holds a reading from a minute less than 7 days ago', () => {
    expect(chartsOf([sampleReading(NOW - 7 * DAY_MS + MINUTE_MS)], 7).readings).toHaveLength(1);
  });

  test.each([
    ['a van read daily', [20, 6, 5, 4, 3, 2, 1], 7],
    ['a car read twice a week', [40, 15, 11, 8, 4, 1], 30],
    ['a camper read every fortnight', [58, 44, 30.5, 16, 2], 90],
    ['one drive after a long pause', [50, 1.03, 1.02, 1.01, 1], 90],
    ['a first reading', [0], 7],
    ['one reading three weeks ago', [21], 30],
    ['nothing for half a year', [180], 'all'],
  ])('that opens for %s, read %j days ago, is %s', (_, days, period) => {
    expect(
      openingPeriodOf(
        days.map((day) => read(day)),
        NOW,
      ),
    ).toBe(period);
  });
});

test('a touch finds the nearest reading, also beyond either end', () => {
  const history = [read(9), read(5), read(1)];
  expect([20, 7.1, 6.9, 0].map((day) => placeNearest(history, NOW - day * DAY_MS))).toEqual([
    0, 0, 1, 2,
  ]);
});

test('ten years are about a hundred points, with their extremes and every start counted', () => {
  const history = Array.from({ length: 3650 }, (_, day) => [
    read(3650 - day, {
      healthPct: 100 - Math.round(day / 60),
      socPct: day === 2000 ? 9 : 80,
      crankMinMv: 9800,
    }),
    sampleReading(NOW - (3650 - day) * DAY_MS + HOUR_MS, {
      healthPct: 100 - Math.round(day / 60),
      socPct: 90,
    }),
  ]).flat();
  const { charge, health, figures, starts } = lifeCharts(dayFiguresOf(history), NOW);
  expect(charge.line.length).toBeLessThanOrEqual(101);
  expect([figures.minimum, Math.round(figures.average), figures.maximum, starts]).toEqual([
    9, 85, 90, 3650,
  ]);
  expect(changeOf(health, 0)?.by).toBe(-61);
});

test('the cursor leaves a gap for a label, and only there', () => {
  const labels = [{ point: { at: 0, value: 0 }, x: 300, y: 60 }];
  expect([100, 310].map((x) => cursorPath(x, 10, 120, labels))).toEqual([
    'M100 10V120',
    'M310 10V47M310 64V120',
  ]);
});
