import { describe, expect, test } from 'vitest';
import { replayFrames } from '../../../dev/commands/replayFrames';
import { encodeFrame, parseFrameFile, withBadChecksum } from '../../../test/fakes/frames';
import { sensorBench } from '../../../test/support/sensorBench';
import type { VehicleFields } from '../../domain/records/vehicleFields';
import type { Frame } from '../../domain/sensor/frame';

/** A new vehicle whose sensor sends a frame a second. */
async function connected(fields: Partial<VehicleFields> = {}) {
  let time = Date.UTC(2027, 0, 1);
  const { phone, vehicleId, send, disconnect } = await sensorBench(() => time, fields);
  return {
    phone,
    vehicleId,
    reconnect: disconnect,
    /** Holds the values for so many seconds after their first frame. */
    async send(voltageMv: number, values: Partial<Frame> = {}, seconds = 0) {
      for (let second = 0; ; second++) {
        time += 1000;
        const live = await send(encodeFrame({ voltageMv, ...values }));
        if (second === seconds) {
          return {
            ...live,
            status: live.vehicle!.battery.latest!.alternator,
            reading: live.vehicle!.battery.latest!,
          };
        }
      }
    },
    /** As the server has it, which must be what the phone showed before it synced. */
    async synced() {
      const shown = phone.client.stores.live.getState().vehicle!;
      await disconnect();
      const vehicle = phone.replica.vehicle(vehicleId);
      const summary = ({ alerts }: typeof vehicle) =>
        alerts.map(({ type, state, briefDip }) => `${type} ${briefDip ? 'dip' : state}`);
      expect([summary(vehicle), vehicle.battery.latest]).toEqual([
        summary(shown),
        shown.battery.latest,
      ]);
      return { ...vehicle, alerts: summary(vehicle), status: vehicle.battery.latest?.alternator };
    },
  };
}

type Stretch = [millivolts: number, alternatorByte?: number, seconds?: number];

describe('the alternator', () => {
  test.each<[Stretch[], string, string[]]>([
    [[[12_600]], 'unknown', []],
    [[[13_000]], 'unknown', []],
    [[[13_200], [14_800, 0, 60]], 'ok', []],
    [[[14_801]], 'over', ['alternatorOver open']],
    [[[12_900, 1, 1]], 'low', ['alternatorLow open']],
    [[[12_900, 2, 1]], 'low', ['alternatorLow open']],
    [[[13_100]], 'low', ['alternatorLow open']],
    [[[14_200], [13_100, 0, 3600]], 'unknown', []],
    [[[14_200], [12_900, 2, 15], [14_200]], 'ok', []],
    [[[14_200], [12_900, 2, 20], [14_200], [12_900, 2, 20]], 'ok', []],
    [[[12_900, 2, 9], [14_200]], 'ok', ['alternatorLow dip']],
    [[[12_900, 2, 30], [14_200]], 'ok', ['alternatorLow open']],
    [[[14_200], [15_200, 0, 29]], 'ok', []],
    [[[14_200], [15_200, 0, 30]], 'over', ['alternatorOver open']],
    [[[14_200], [15_200, 0, 35], [14_200]], 'ok', ['alternatorOver open']],
    [[[25_400]], 'unknown', []],
    [[[25_400], [28_200]], 'ok', []],
    [[[25_800, 2]], 'low', ['alternatorLow open']],
    [[[14_200], [24_000, 0, 30]], 'over', ['alternatorOver open']],
  ])('%j ends %s with %j', async (stretches, status, alerts) => {
    const sensor = await connected();
    for (const [millivolts, alternator = 0, seconds] of stretches) {
      await sensor.send(millivolts, { alternator }, seconds);
    }
    expect(await sensor.synced()).toMatchObject({ status, alerts });
  });

  test('closes a brief dip whose end only the next connection sees', async () => {
    const sensor = await connected();
    await sensor.send(12_900, { alternator: 2 }, 3);
    await sensor.reconnect();
    await sensor.send(14_200);
    expect((await sensor.synced()).alerts).toEqual(['alternatorLow dip']);
  });

  test('says that it is checking while a fault has not held', async () => {
    const sensor = await connected();
    await sensor.send(14_200);
    expect(await sensor.send(15_200)).toMatchObject({ status: 'ok', checking: true });
  });

  test('takes 13.1 V for surface charge in a later connection too, until it sees a crank', async () => {
    const sensor = await connected();
    await sensor.send(14_200);
    await sensor.reconnect();
    expect(await sensor.send(13_100, { crankMinMv: 9700 })).toMatchObject({
      status: 'unknown',
      surfaceCharge: true,
    });
    expect((await sensor.synced()).battery.lastAlternator?.status).toBe('ok');

    await sensor.send(13_100, { crankMinMv: 9700 });
    await sensor.send(13_100, { crankMinMv: 9800 }, 30);
    expect((await sensor.synced()).alerts).toEqual(['alternatorLow open']);
  });

  test.each([
    ['truck', 'unknown'],
    ['bus', 'unknown'],
    ['camper', 'over'],
  ] as const)('judges 18 V, which proves no system, on a %s as %s', async (type, status) => {
    const sensor = await connected({ type });
    await sensor.send(18_000);
    expect(await sensor.synced()).toMatchObject({ status, systemVolts: null });
  });

  test('lets the first telling reading set the system, and the owner correct it', async () => {
    const sensor = await connected({ type: 'truck' });
    await sensor.send(14_200);
    expect(await sensor.synced()).toMatchObject({ status: 'ok', systemVolts: 12 });
    await sensor.phone.submit({
      type: 'vehicle.edit',
      vehicleId: sensor.vehicleId,
      data: { systemVolts: 24 },
    });
    await sensor.send(14_200);
    expect(await sensor.synced()).toMatchObject({ status: 'unknown', systemVolts: 24 });
  });
});

describe('a start', () => {
  test.each([
    [59, false],
    [60, true],
  ])('with %i s at or below 13.0 V after it: no charging is %s', async (seconds, noted) => {
    const sensor = await connected();
    await sensor.send(12_600);
    await sensor.send(13_000, { crankMinMv: 9800 }, seconds);
    expect((await sensor.synced()).battery.noChargingAt !== null).toBe(noted);
  });

  test('that was not seen live, or that did charge, is no fault', async () => {
    const sensor = await connected();
    await sensor.send(12_600, { crankMinMv: 9800 }, 90);
    await sensor.send(12_200, { crankMinMv: 9700 });
    await sensor.send(14_200, { crankMinMv: 9700 }, 5);
    await sensor.send(12_700, { crankMinMv: 9700 }, 90);
    expect((await sensor.synced()).battery.noChargingAt).toBeNull();
  });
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
  const frames = { 0: encodeFrame(), 1: withBadChecksum(encodeFrame()), 601.5: over, 631.5: over };
  const file = Object.entries(frames).map(
    ([seconds, bytes]) => `${seconds} ${Buffer.from(bytes).toString('hex')}\r\n`,
  );
  expect(await replayFrames(parseFrameFile(file.join('')))).toEqual({
    frames: 4,
    dropped: 1,
    stored: 3,
    alerts: [{ type: 'alternatorOver', seconds: 631.5 }],
  });
});
