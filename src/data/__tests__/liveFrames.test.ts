import { describe, expect, test } from 'vitest';
import { replayFrames } from '../../../dev/commands/replayFrames';
import { encodeFrame, parseFrameFile, withBadChecksum } from '../../../test/fakes/frames';
import { DAY_MS, HOUR_MS } from '../../domain/common/time';
import { startsIn } from '../../domain/readings/cranks';
import { connected } from './connected';

describe('a start', () => {
  test.each([
    [9800, 59, 'healthy'],
    [9800, 60, 'noCharging'],
    [7400, 60, 'failedStart'],
  ])('at %i mV, and %i s without the engine, is %s', async (crankMinMv, seconds, finding) => {
    const sensor = await connected();
    await sensor.send(12_600);
    await sensor.send(12_300, { crankMinMv }, seconds);
    expect((await sensor.synced()).findings).toEqual([finding]);
    await sensor.send(14_200, { crankMinMv, alternator: 1 });
    expect((await sensor.synced()).findings).toEqual(['healthy']);
  });

  test('that was not seen live, or that did charge, is no fault', async () => {
    const sensor = await connected();
    await sensor.send(12_600, { crankMinMv: 7000 }, 90);
    await sensor.send(12_200, { crankMinMv: 7100 });
    await sensor.send(14_200, { crankMinMv: 7100 }, 5);
    await sensor.send(12_700, { crankMinMv: 7100 }, 90);
    expect((await sensor.synced()).findings).toEqual(['healthy']);
  });

  test('is timed only if seen live, when even the same voltage counts again, and junk never', async () => {
    const sensor = await connected();
    await sensor.send(12_600, { crankMinMv: 65_535 });
    await sensor.reconnect();
    await sensor.send(12_600, { crankMinMv: 9800 }, 3);
    await sensor.send(14_200, { crankMinMv: 9800, alternator: 1 }, 3);
    await sensor.reconnect(DAY_MS);
    await sensor.send(12_600, { crankMinMv: 9700 });
    const { battery } = await sensor.synced();
    expect(startsIn(await sensor.phone.downloadHistory(sensor.vehicleId), battery)).toMatchObject([
      { minMv: 9800, heardLater: true, tempC: null },
      { minMv: 9800, heardLater: false, tempC: 20 },
      { minMv: 9700, heardLater: true, tempC: null },
    ]);
  });
});

test.each([
  [{ socPct: 0 }, 4, []],
  [{ healthPct: 0 }, 4, []],
  [{ socPct: 30 }, 5, ['lowCharge recovered']],
])('a sudden %o for %i s leaves %j', async (fall, seconds, alerts) => {
  const sensor = await connected();
  await sensor.send(12_600);
  await sensor.send(12_600, fall, seconds);
  await sensor.send(12_600);
  expect((await sensor.synced()).alerts).toEqual(alerts);
});

test.each([
  [29, 'healthy'],
  [30, 'flatVoltage'],
])('%i s under 11.8 V is %s', async (seconds, finding) => {
  const sensor = await connected();
  await sensor.send(11_700, {}, seconds);
  expect((await sensor.synced()).findings).toEqual([finding]);
});

test('a raised voltage after a drive is a charger only once it rises or outlasts surface charge', async () => {
  const sensor = await connected();
  const stateAfter = async (pauseMs: number, millivolts: number, alternator = 0) => {
    await sensor.reconnect(pauseMs);
    await sensor.send(millivolts, { alternator }, 2);
    return (await sensor.synced()).state;
  };
  expect(await stateAfter(0, 14_200, 1)).toBe('running');
  expect(await stateAfter(0, 13_700)).toBe('parked');
  expect(await stateAfter(HOUR_MS, 13_050)).toBe('parked');
  expect(await stateAfter(0, 13_400)).toBe('onCharger');
  expect(await stateAfter(0, 12_700)).toBe('parked');
  expect(await stateAfter(DAY_MS, 13_050)).toBe('onCharger');
});

describe('a stream', () => {
  test('saves a reading every 5 minutes, and sends the newest values all the same', async () => {
    const sensor = await connected();
    await sensor.send(12_600, { seq: 65_535 }, 14 * 60);
    await sensor.send(12_410, { seq: 0 });

    expect(await sensor.synced()).toMatchObject({
      historyVersion: 3,
      battery: { latest: { voltageMv: 12_410 } },
    });
  });

  test('counts a repeated crank once, across connections', async () => {
    const sensor = await connected();
    await sensor.send(12_600);
    await sensor.send(14_200, { crankMinMv: 9800 }, 400);
    await sensor.reconnect();
    await sensor.send(14_200, { crankMinMv: 9800 }, 400);
    const history = await sensor.phone.downloadHistory(sensor.vehicleId);
    expect(history.map(({ crankMinMv }) => crankMinMv)).toEqual([null, 9800, null, null]);
  });

  test('tells the server of a recovery that history does not keep', async () => {
    const { phone, vehicleId, ...sensor } = await connected();
    const { reading } = await sensor.send(12_200, { socPct: 49 });
    await phone.submit({
      type: 'alert.acknowledge',
      vehicleId,
      data: { type: 'lowCharge', seenAt: reading.takenAt },
    });
    for (const socPct of [60, 52, 49]) await sensor.send(12_200, { socPct });
    expect(await sensor.synced()).toMatchObject({
      alerts: ['lowCharge open', 'lowCharge acknowledged'],
      historyVersion: 2,
    });
  });
});

test('replay counts the frames of a file, and names each alert with its time', async () => {
  const over = encodeFrame({ voltageMv: 15_200 });
  const frames = { 0: encodeFrame(), 1: withBadChecksum(encodeFrame()), 101.5: over, 131.5: over };
  const file = Object.entries(frames).map(
    ([seconds, bytes]) => `${seconds} ${Buffer.from(bytes).toString('hex')}\r\n`,
  );
  expect(await replayFrames(parseFrameFile(file.join('')))).toEqual({
    frames: 4,
    dropped: 1,
    stored: 2,
    alerts: [{ type: 'alternatorOver', seconds: 131.5, recovered: false }],
    verdict: 'checkCharging',
    notified: ['alternatorOver'],
  });
});
