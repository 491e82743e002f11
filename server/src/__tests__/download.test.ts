import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { SyncReply } from '../../../src/protocol/syncMessages';
import { freshAddress } from '../../../test/support/headlessPhone';
import { sampleDeadline, sampleReading, steadyReadings } from '../../../test/support/samples';
import { backendForSuite, rawCall } from '../../../test/support/serverSuite';
import { startTestBackend } from '../../../test/support/testBackend';
import { loadReadingsFrom } from '../readings/readingRepository';

const backend = await backendForSuite();

/** A phone, and the bodies of its exchanges. */
async function overheard(email?: string) {
  const exchanges: { sent: string; reply: SyncReply }[] = [];
  const phone = await backend.phone(email, {
    async fetch(url, init) {
      const response = await fetch(url, init);
      exchanges.push({ sent: String(init.body), reply: await response.clone().json() });
      return response;
    },
  });
  return { phone, exchanges };
}

test('a reading brings other phones neither the people nor the deadlines again', async () => {
  const owner = await backend.phone();
  const vehicleId = await owner.addVehicle();
  await owner.submit({ type: 'reminder.create', vehicleId, data: sampleDeadline() });
  await owner.sync();
  await owner.api('invite', { params: { id: vehicleId }, body: { email: freshAddress() } });
  const { phone, exchanges } = await overheard(owner.email);
  await phone.sync();
  await owner.addReadings(vehicleId, [sampleReading(Date.now(), { socPct: 30 })]);
  await owner.sync();
  await phone.sync();

  const [{ members, invites, reminders, alerts }] = exchanges.at(-1)!.reply.vehicles;
  expect([members, invites, reminders, alerts?.length]).toEqual([
    undefined,
    undefined,
    undefined,
    1,
  ]);
  const fresh = await backend.phone(owner.email);
  await fresh.sync();
  expect((await phone.relaunch()).replica.vehicle(vehicleId)).toEqual(
    fresh.replica.vehicle(vehicleId),
  );
});

test("a viewer of many owners polls with a short cursor, and still hears of each one's change", async () => {
  const { phone, exchanges } = await overheard();
  const owners = await Promise.all(
    Array.from({ length: 15 }, async () => {
      const owner = await backend.phone();
      const id = await owner.addVehicle();
      await owner.account.sync.changeOnServer('invite', {
        params: { id },
        body: { email: phone.email },
      });
      return { owner, id };
    }),
  );
  for (let poll = 0; poll < 3; poll++) await phone.sync();
  expect(JSON.stringify(exchanges.at(-1)).length).toBeLessThan(500);

  const [{ owner, id }] = owners;
  await owner.submit({ type: 'vehicle.edit', vehicleId: id, data: { name: 'Renamed' } });
  await owner.sync();
  await phone.sync();
  expect(exchanges.at(-1)!.reply.vehicles).toMatchObject([{ id, name: 'Renamed' }]);
});

test('a page comes from one snapshot, whatever commits while it is read', async () => {
  const owner = await backend.phone();
  const id = await owner.addVehicle({ name: 'Before' });
  await owner.sync();
  const fresh = await backend.phone(owner.email);
  const holder = await backend.context.pool.connect();
  await holder.query('begin; lock table sensors');
  const synced = fresh.sync();
  await expect
    .poll(() =>
      backend.rows(`select from pg_locks where relation = 'sensors'::regclass and not granted`),
    )
    .not.toEqual([]);
  await holder.query(`update vehicles set name = 'Meanwhile' where id = '${id}'; commit`);
  holder.release();
  await synced;
  expect(fresh.replica.vehicle(id).name).toBe('Before');
});

test('readings cross block ends in any order, the view agrees, and they are erased with their vehicle', async () => {
  const phone = await backend.phone();
  const id = await phone.addVehicle();
  const readings = steadyReadings(400).map((reading, row) => ({
    ...reading,
    voltageMv: 1000 + 97 * row,
    tempC: (row % 100) - 50,
    remainingMonths: row % 255,
  }));
  for (const [from, to] of [
    [300, 400],
    [0, 19],
    [19, 21],
    [21, 300],
  ]) {
    await phone.addReadings(id, readings.slice(from, to));
    await phone.downloadHistory(id);
  }
  expect(await phone.downloadHistory(id)).toEqual(readings);
  const stored = () =>
    backend.rows(
      `select to_ms(taken_at) as "takenAt", voltage_mv as "voltageMv", temp_c as "tempC", remaining_months as "remainingMonths"
     from readings where vehicle_id = $1 order by taken_at`,
      [id],
    );
  expect(readings).toMatchObject(await stored());
  for (const first of [0, 150, 390]) {
    expect(await loadReadingsFrom(backend.context.pool, id, readings[first].takenAt, 50)).toEqual(
      readings.slice(first, first + 50),
    );
  }

  await phone.submit({ type: 'vehicle.delete', vehicleId: id, data: {} });
  await phone.sync();
  await expect.poll(stored).toEqual([]);
});

test('with a minimum version, older apps are told to update and health checks pass', async ({
  onTestFinished,
}) => {
  const strict = await startTestBackend({ settings: { MIN_APP_VERSION: '1.10.0' } });
  onTestFinished(strict.stop);
  const phone = await strict.phone();
  await phone.addVehicle();
  await phone.account.sync.now();
  expect(phone.client.stores.account.getState()).toMatchObject({
    link: 'updateApp',
    unsent: { length: 1 },
  });

  const statusOf = async (route: string, headers = {}) =>
    (await rawCall(strict, route, { ...phone.session, headers })).status;
  expect([
    await statusOf('GET /health'),
    await statusOf('GET /blocks'),
    await statusOf('GET /blocks', { 'app-version': '1.9.0' }),
    await statusOf('GET /blocks', { 'app-version': '1.10.0' }),
  ]).toEqual([200, 426, 426, 200]);
});

test('live frames that race with other changes to the summary lose none of them', async () => {
  const phone = await backend.phone();
  const vehicleId = await phone.addVehicle();
  await phone.sync();
  const send = (type, data) =>
    phone.api('sync', {
      body: {
        writes: [
          {
            id: randomUUID(),
            updatedAt: new Date(backend.now()).toISOString(),
            type,
            vehicleId,
            data,
          },
        ],
        history: [],
      },
    });
  for (let round = 1; round <= 20; round++) {
    const reading = sampleReading(backend.now() - 100 + round);
    await Promise.all([
      send('battery.edit', { model: `Model ${round}`, warrantyTitle: 'Warranty' }),
      send('readings.latest', reading),
    ]);
    await phone.sync();
    expect(phone.replica.vehicle(vehicleId).battery).toMatchObject({
      latest: reading,
      record: { model: `Model ${round}` },
    });
  }
});
