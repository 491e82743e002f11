import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { encodeFrame } from '../../../test/fakes/frames';
import { HandFedLink } from '../../../test/fakes/handFedLink';
import { createMemoryApi } from '../../../test/fakes/memoryApi';
import { MemoryStore } from '../../../test/fakes/memoryStore';
import { freshAddress, HeadlessPhone } from '../../../test/support/headlessPhone';
import { freshSerial, sampleDeadline, sampleReading } from '../../../test/support/samples';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/common/time';
import { overrulingLines, refusalText } from '../../i18n/setbackText';
import { wordingFor } from '../../i18n/wording';
import { readingChange } from '../sync/sensorChange';

beforeEach(
  () => void vi.useFakeTimers({ toFake: ['Date', 'performance', 'setTimeout', 'clearTimeout'] }),
);
afterEach(() => void vi.useRealTimers());

const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);

/** Two clients of one account, each with a clock that can be set, and a paired van. */
async function twoPhones() {
  const server = createMemoryApi(() => Date.now());
  const email = freshAddress();
  async function launch() {
    const [link, clock, fetch] = [new HandFedLink(), { aheadMs: 0 }, vi.fn(server.fetch)];
    const phone = await HeadlessPhone.signIn(server, email, {
      sensorLink: link,
      fetch,
      now: () => Date.now() + clock.aheadMs,
    });
    return Object.assign(phone, {
      clock,
      fetch,
      live: phone.client.stores.live.getState,
      goOffline: () => fetch.mockRejectedValue(new TypeError('Network request failed')),
      async hear(socPct: number) {
        link.send(encodeFrame({ socPct }));
        await pass(100);
      },
      async readNow(socPct: number) {
        void phone.account.live.start(vehicleId);
        await link.nextConnection();
        await this.hear(socPct);
      },
    });
  }
  const [one, two] = [await launch(), await launch()];
  const vehicleId = await one.addVehicle();
  const sensor = { serial: freshSerial(), firmware: '', rssiDbm: 0 };
  await one.account.sensors.pair(vehicleId, sensor, 'kit');
  await Promise.all([one.sync(), two.sync()]);
  return { server, one, two, vehicleId, sensor };
}

describe('a connection', () => {
  test.each(['before', 'after'])(
    'stops when its sensor moves, heard of %s the next frame',
    async (when) => {
      const { one, two, vehicleId, sensor } = await twoPhones();
      await two.readNow(55);
      await one.account.sensors.pair(await one.addVehicle(), sensor, 'kit', true);
      await pass(1000);
      if (when === 'before') await two.sync();
      await two.hear(45);
      await two.sync();

      await expect
        .poll(two.live)
        .toMatchObject({ phase: 'idle', failure: 'sensorMoved', vehicle: null });
      expect(two.replica.vehicle(vehicleId)).toMatchObject({
        alerts: [],
        battery: { latest: { socPct: 55 } },
      });
    },
  );

  test('ends after ten silent seconds', async () => {
    const { one } = await twoPhones();
    await one.readNow(90);
    await pass(9800);
    expect(one.live().phase).toBe('live');
    await pass(200);
    expect(one.live()).toMatchObject({ phase: 'idle', failure: 'silent' });
  });

  test.each([
    'its clock was set back an hour',
    'the last reader was 25 s fast',
    'the disk is full',
  ])('shows its newest frame although %s', async (trouble) => {
    const { one, two, vehicleId } = await twoPhones();
    if (trouble.includes('fast')) two.clock.aheadMs = 25_000;
    await two.readNow(90);
    await two.sync();
    await one.sync();
    one.goOffline();
    if (trouble.includes('back')) one.clock.aheadMs = -HOUR_MS;
    one.storage.full = trouble.includes('full');

    await one.readNow(14);
    const flat = { battery: { latest: { socPct: 14 } }, alerts: { length: 2 } };
    expect(one.live()).toMatchObject({
      phase: 'live',
      vehicle: flat,
      failure: one.storage.full ? 'storageFull' : null,
    });
    one.storage.full = false;
    one.fetch.mockReset();
    await one.hear(14);
    await one.sync();
    await two.sync();
    expect(two.replica.vehicle(vehicleId)).toMatchObject(flat);
  });
});

describe.each([-HOUR_MS, HOUR_MS])(
  'a clock that is %i ms ahead is corrected, and hours pass before the sync',
  (aheadMs) => {
    async function winnerOf(...steps: ('correct' | 'relaunch' | 'ours' | 'theirs')[]) {
      const { one, two, vehicleId } = await twoPhones();
      one.clock.aheadMs = aheadMs;
      await one.sync();
      await pass(2 * HOUR_MS);
      let ours: HeadlessPhone = one;
      for (const step of steps) {
        await pass(10 * MINUTE_MS);
        if (step === 'correct') one.clock.aheadMs = 0;
        else if (step === 'relaunch') ours = await ours.relaunch();
        else {
          await (step === 'ours' ? ours : two).submit({
            type: 'vehicle.edit',
            vehicleId,
            data: { name: step },
          });
        }
      }
      await pass(3 * HOUR_MS);
      await two.sync();
      await ours.sync();
      return ours.replica.vehicle(vehicleId).name;
    }

    test('the later edit wins, made before or after the correction', async () => {
      expect(await winnerOf('theirs', 'correct', 'ours')).toBe('ours');
      expect(await winnerOf('theirs', 'correct', 'relaunch', 'ours')).toBe('ours');
      expect(await winnerOf('theirs', 'ours', 'correct')).toBe('ours');
      expect(await winnerOf('correct', 'ours', 'theirs')).toBe('theirs');
      expect(await winnerOf('ours', 'correct', 'theirs')).toBe('theirs');
    });
  },
);

test('every online action shows, though the sync after it fails', async () => {
  const { server, one, vehicleId, sensor } = await twoPhones();
  one.fetch.mockImplementation((url, init) =>
    url.endsWith('/sync') ? Promise.reject(new TypeError()) : server.fetch(url, init),
  );
  const { sensors, sync } = one.account;
  const stored = async () => {
    const storage = new MemoryStore(new Map(one.storage.values));
    return (await HeadlessPhone.resume({ ...one.client.services, storage })).replica.vehicle(
      vehicleId,
    );
  };
  const body = { email: freshAddress(), vehicleIds: [vehicleId] };

  await sensors.unpair(vehicleId);
  expect((await stored()).sensor).toBeNull();
  await sensors.pair(vehicleId, sensor, 'kit');
  expect((await stored()).sensor?.id).toBe(sensor.serial);
  for (const [name, invites] of [
    ['inviteToMany', 1],
    ['revokeInvites', 0],
    ['nameManager', 1],
    ['removeManager', 0],
  ] as const) {
    await sync.changeOnServer(name, { body });
    expect((await stored()).invites).toHaveLength(invites);
  }
});

test('a viewer who leaves loses the vehicle, though the sync after it fails', async () => {
  const { server, one, vehicleId } = await twoPhones();
  const fetch = vi.fn(server.fetch);
  const viewer = await HeadlessPhone.signIn(server, freshAddress(), { fetch });
  const params = { ownerId: one.session.profile.id };
  await one.api('invite', { params: { id: vehicleId }, body: { email: viewer.email } });
  await viewer.api('acceptFleet', { params });
  await viewer.sync();
  fetch.mockImplementation((url, init) =>
    url.endsWith('/sync') ? Promise.reject(new TypeError()) : server.fetch(url, init),
  );
  await viewer.account.sync.changeOnServer('leaveFleet', { params, body: {} });
  expect(viewer.replica.state().vehicles.size).toBe(0);
});

test('a 401 signs the client out and keeps its queue for the next sign-in', async () => {
  const { server, one, two, vehicleId } = await twoPhones();
  await one.submit({ type: 'vehicle.edit', vehicleId, data: { name: 'Queued' } });
  await two.api('signOutOthers', {});
  await one.account.sync.now();
  const { session, stores } = one.client;
  await session.settled();
  expect(stores.account.getState()).toMatchObject({ phase: 'expired', vehicles: { size: 0 } });

  await session.requestCode(one.email);
  await session.signIn(one.email, await server.codeFor(one.email));
  await session.requireAccount().sync.run();
  await two.sync();
  expect(two.replica.vehicle(vehicleId).name).toBe('Queued');
});

describe('when two offline phones', () => {
  const t = wordingFor('en', 'en-GB');

  test('change one field, the loser is told both values, and the winner nothing', async () => {
    const { one, two, vehicleId } = await twoPhones();
    const deadline = sampleDeadline();
    await one.submit({ type: 'reminder.create', vehicleId, data: deadline });
    await one.sync();
    await two.sync();
    for (const [phone, plate, dueDate] of [
      [one, 'A 0', '2090-03-01'],
      [one, 'A 1', '2090-03-01'],
      [two, 'B 2', '2090-04-02'],
    ] as const) {
      await pass(5 * MINUTE_MS);
      await phone.submit(
        { type: 'vehicle.edit', vehicleId, data: { plate, make: 'Ford' } },
        { type: 'reminder.edit', vehicleId, data: { id: deadline.id, dueDate } },
      );
    }
    await two.sync();
    await one.sync();
    expect(two.replica.state().refused).toEqual([]);
    expect(
      (await one.relaunch()).replica.state().refused.flatMap((entry) => overrulingLines(t, entry)),
    ).toEqual([
      'Van, Plate: now “B 2”, not your “A 1”.',
      'Van, Inspection, Due date: now “2 Apr 2090”, not your “1 Mar 2090”.',
    ]);
  });

  test('delete and edit one deadline, the refusal names it', async () => {
    const { one, two, vehicleId } = await twoPhones();
    const data = sampleDeadline();
    await one.submit({ type: 'reminder.create', vehicleId, data });
    await one.sync();
    await two.sync();
    await one.submit({ type: 'reminder.delete', vehicleId, data });
    await two.submit({ type: 'reminder.edit', vehicleId, data: { id: data.id, notes: 'Late' } });
    await one.sync();
    await two.sync();
    expect(refusalText(t, two.replica.state().refused[0])).toMatch(/^Van: .* “Inspection”\./);
  });

  test('delete one vehicle, neither is told of a refusal', async () => {
    const { one, two, vehicleId } = await twoPhones();
    for (const phone of [one, two]) {
      await phone.submit({ type: 'vehicle.delete', vehicleId, data: {} });
    }
    for (const phone of [one, two]) await phone.sync();
    expect(two.replica.state()).toMatchObject({ refused: [], unsent: [], vehicles: { size: 0 } });
  });
});

test("a month of offline readings is one queued batch, but two sensors' are two", async () => {
  const { one, vehicleId } = await twoPhones();
  const read = async (sensorId: string) => {
    await pass(DAY_MS);
    await one.replica.record(
      readingChange({ vehicleId, sensorId }, sampleReading(Date.now()), 'history'),
    );
    await one.account.sync.now();
  };
  one.goOffline();
  for (let day = 0; day < 30; day++) await read('FIRST');
  await read('SECOND');
  expect(one.replica.state().unsent).toMatchObject([
    { write: { sensorId: 'FIRST', data: { stepMs: { length: 30 } } } },
    { write: { sensorId: 'SECOND' } },
  ]);
});
