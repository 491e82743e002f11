import { describe, expect, test } from 'vitest';
import { suggestsSmartAlternator } from '../../domain/alerts/alternatorFaults';
import { DAY_MS } from '../../domain/common/time';
import { connected } from './connected';

type Stretch = [millivolts: number, alternatorByte?: number, seconds?: number];
const swings = (high: Stretch, low: Stretch) => [high, low, high, low, high];

test.each<[Stretch[], string, string[]]>([
  [[[12_600]], 'unknown', []],
  [[[13_000]], 'unknown', []],
  [[[13_200], [14_800, 0, 60]], 'ok', []],
  [[[14_801]], 'over', ['alternatorOver open']],
  [[[12_900, 1, 1]], 'low', ['alternatorLow open']],
  [[[12_900, 2, 1]], 'low', ['alternatorLow open']],
  [[[13_100, 0, 5]], 'low', ['alternatorLow open']],
  [[[14_200], [13_100, 0, 600]], 'unknown', []],
  [[[14_200], [12_900, 2, 15], [14_200, 1]], 'ok', []],
  [[[14_200], [12_900, 2, 15], [14_200]], 'unknown', []],
  [
    [
      [14_200, 1],
      [12_900, 2, 20],
      [14_200, 1],
      [12_900, 2, 20],
    ],
    'ok',
    [],
  ],
  [
    [
      [12_900, 2, 9],
      [14_200, 1],
    ],
    'ok',
    ['alternatorLow dip'],
  ],
  [
    [
      [12_900, 2, 30],
      [14_200, 1],
    ],
    'ok',
    ['alternatorLow recovered'],
  ],
  [[[14_200], [15_200, 0, 29]], 'ok', []],
  [[[14_200], [15_200, 0, 30]], 'over', ['alternatorOver open']],
  [[[14_200], [15_200, 0, 35], [14_200]], 'ok', ['alternatorOver recovered']],
  [[[25_400], [28_200]], 'ok', []],
  [[[25_800, 2]], 'low', ['alternatorLow open']],
  [
    [
      [12_300, 2, 40],
      [13_800, 0, 40],
    ],
    'unknown',
    ['alternatorLow open'],
  ],
  [
    [
      [30_400, 3, 40],
      [26_200, 2, 1],
      [26_200, 0, 40],
    ],
    'unknown',
    ['alternatorOver open'],
  ],
  [
    [
      [13_100, 0, 40],
      [14_200, 1],
    ],
    'ok',
    ['alternatorLow engineOff'],
  ],
  [
    [
      [14_200, 1],
      [15_300, 0, 30],
    ],
    'unknown',
    ['chargerOver open'],
  ],
  [[[14_200, 1], [15_300, 0, 30], [14_400]], 'unknown', ['chargerOver recovered']],
  [[[15_300, 3, 40], [15_300, 0, 40], [13_600]], 'unknown', ['alternatorOver open']],
  [
    [[14_200, 1], ...swings([16_200, 3, 9], [12_400, 2, 9])],
    'over',
    ['alternatorOver open', 'alternatorLow open'],
  ],
  [[[14_200], ...swings([16_200, 0, 9], [12_400, 0, 9])], 'over', ['alternatorOver open']],
])('%j ends %s with %j', async (stretches, status, alerts) => {
  const sensor = await connected();
  for (const [millivolts, alternator = 0, seconds] of stretches) {
    await sensor.send(millivolts, { alternator }, seconds);
  }
  expect(await sensor.synced()).toMatchObject({ status, alerts });
});

test.each([
  [5, 15_500, 'ok'],
  [5, 15_501, 'over'],
  [6, 15_000, 'over'],
  [-127, 15_000, 'over'],
])('at %i °C, %i mV is %s', async (tempC, millivolts, status) => {
  expect(await (await connected()).send(millivolts, { tempC, alternator: 3 })).toMatchObject({
    status,
  });
});

test('an alert takes only values of its own side, and keeps the worst', async () => {
  const sensor = await connected();
  const alertsAfter = async (...voltages: number[]) => {
    for (const millivolts of voltages) await sensor.send(millivolts, { alternator: 3 });
    return (await sensor.synced()).vehicle.alerts;
  };
  expect(await alertsAfter(15_200, 15_900, 15_400)).toMatchObject([
    { value: 15_400, worst: 15_900 },
  ]);
  expect(await alertsAfter(15_300, 12_900)).toMatchObject([{ value: 15_300, worst: 15_900 }]);
});

test('a brief dip closes even if only the next connection sees its end', async () => {
  const sensor = await connected();
  await sensor.send(12_900, { alternator: 2 }, 3);
  await sensor.reconnect();
  await sensor.send(14_200, { alternator: 1 });
  expect((await sensor.synced()).alerts).toEqual(['alternatorLow dip']);
});

test('the screen says that it is checking while a fault has not held', async () => {
  const sensor = await connected();
  await sensor.send(14_200);
  expect(await sensor.send(15_200)).toMatchObject({ status: 'ok', checking: true });
});

test('13.1 V is surface charge in a later connection too, until a start brings no more', async () => {
  const sensor = await connected();
  await sensor.send(14_200);
  await sensor.reconnect();
  await sensor.send(13_100, { crankMinMv: 9700 }, 40);
  expect(await sensor.synced()).toMatchObject({ alerts: [], state: 'parked' });
  await sensor.send(13_100, { crankMinMv: 9700 });
  await sensor.send(13_100, { crankMinMv: 9800 }, 30);
  expect((await sensor.synced()).alerts).toEqual(['alternatorLow open']);
});

test('"The engine is off" withdraws the guess for good, until a start is seen', async () => {
  const sensor = await connected();
  await sensor.send(13_100);
  await sensor.write('battery.engineOff', {});
  await sensor.reconnect(DAY_MS);
  await sensor.send(13_100, {}, 40);
  expect(await sensor.synced()).toMatchObject({
    alerts: ['alternatorLow engineOff'],
    state: 'onCharger',
    findings: ['healthy'],
    battery: { lastAlternator: null },
  });

  await sensor.send(12_700);
  expect((await sensor.send(14_200, { crankMinMv: 9800 }, 2)).status).toBe('ok');
  await sensor.reconnect(DAY_MS);
  expect((await sensor.send(14_200, { crankMinMv: 9800 })).status).toBe('unknown');
});

test('a smart alternator is offered after a pause, may then pause, and still can die', async () => {
  const sensor = await connected();
  const runs = (millivolts: number) => sensor.send(millivolts, { alternator: 1 }, 40);
  for (const millivolts of [14_200, 12_500, 14_200]) await runs(millivolts);
  const { vehicle } = await sensor.synced();
  expect(suggestsSmartAlternator(vehicle, vehicle.alerts[0])).toBe(true);

  await sensor.write('battery.smartAlternator', { fitted: true });
  await runs(12_500);
  expect((await sensor.synced()).alerts).toEqual(['alternatorLow smartAlternator']);
  await runs(12_100);
  await runs(12_500);
  expect((await sensor.synced()).findings).toEqual(['alternatorLow']);
});

describe('the system voltage', () => {
  test.each([
    ['truck', 'unknown'],
    ['bus', 'unknown'],
    ['camper', 'over'],
  ] as const)('is not proved by 18 V, which on a %s is %s', async (type, status) => {
    const sensor = await connected({ type });
    await sensor.send(18_000);
    expect(await sensor.synced()).toMatchObject({ status, systemVolts: null });
  });

  test('as the owner sets it withdraws what the wrong one raised, and no reading changes it', async () => {
    const sensor = await connected({ type: 'camper' });
    await sensor.send(15_600, { socPct: 50 });
    await sensor.write('vehicle.edit', { systemVolts: 24 });
    await sensor.send(15_600, { socPct: 50 }, 40);
    expect(await sensor.synced()).toMatchObject({
      systemVolts: 24,
      alerts: ['alternatorOver wrongSystem'],
      battery: { lastAlternator: null },
    });
  });

  test.each([
    [29, 12],
    [30, 24],
  ])('after %i s of the other is %i V, and raises nothing', async (seconds, systemVolts) => {
    const sensor = await connected();
    await sensor.send(12_600);
    await sensor.reconnect();
    await sensor.send(25_400, {}, seconds);
    expect(await sensor.synced()).toMatchObject({ systemVolts, alerts: [] });
  });
});
