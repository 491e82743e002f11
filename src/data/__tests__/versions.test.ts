import { expect, test } from 'vitest';
import manifest from '../../../app.json';
import packageFile from '../../../package.json';
import { createMemoryApi } from '../../../test/fakes/memoryApi';
import { MemoryStore } from '../../../test/fakes/memoryStore';
import { HeadlessPhone } from '../../../test/support/headlessPhone';
import { sampleDeadline, sampleReading, steadyReadings } from '../../../test/support/samples';
import { rawWrite } from '../../../test/support/serverSuite';
import { APP_VERSION, PROTOCOL } from '../../protocol/versions';
import { AccountStorage } from '../storage/accountStorage';
import { SCHEMA_DIGEST } from '../storage/cachedVehicle';
import { migrateStorage, type Migration } from '../storage/migrations';

type Body = Record<string, never>;

/** A phone whose requests and replies pass through `link`, which plays another release's server. */
async function phoneBehind() {
  const server = createMemoryApi();
  const link = { request: (body: Body): object => body, reply: (body: Body): object => body };
  const phone = await HeadlessPhone.signIn(server, undefined, {
    async fetch(url, init) {
      const response = await server.fetch(url, {
        ...init,
        body: JSON.stringify(link.request(JSON.parse(String(init.body)))),
      });
      return Response.json(link.reply(await response.json()), response);
    },
  });
  return { phone, link, other: await HeadlessPhone.signIn(server, phone.email) };
}

const namesOn = ({ replica }: HeadlessPhone) =>
  Array.from(replica.state().vehicles.values(), ({ name }) => name).sort();

function editStored({ storage }: HeadlessPhone, edit: (text: string) => string) {
  for (const [key, text] of storage.values) storage.values.set(key, edit(text));
}

test('the app, its manifest and its package name one version', () => {
  expect([manifest.expo.version, packageFile.version]).toEqual([APP_VERSION, APP_VERSION]);
});

test('an unknown value holds up its own vehicle alone, until a later app fetches it again', async () => {
  const { phone, other, link } = await phoneBehind();
  const vehicleId = await phone.addVehicle({ name: 'Old name' });
  await phone.sync();
  await other.sync();
  await other.submit({ type: 'vehicle.edit', vehicleId, data: { name: 'Tractor', type: 'bus' } });
  await other.addVehicle({ name: 'Plain' });
  await other.sync();

  link.reply = (body) => JSON.parse(JSON.stringify(body).replace('"bus"', '"tractor"'));
  await phone.submit({ type: 'reminder.create', vehicleId, data: sampleDeadline() });
  await phone.sync();
  expect(namesOn(phone)).toEqual(['Old name', 'Plain']);
  expect(phone.client.stores.account.getState()).toMatchObject({
    link: 'online',
    outdated: 'app',
    unsent: [],
  });

  link.reply = (body) => body;
  editStored(phone, (text) => text.replace(`"protocol":${PROTOCOL}`, '"protocol":1'));
  const updated = await phone.relaunch();
  await updated.sync();
  expect([namesOn(updated), updated.replica.state().outdated]).toEqual([
    ['Plain', 'Tractor'],
    null,
  ]);
});

test('a later reading does not make the phone forget a deadline that it could not read', async () => {
  const { phone, other, link } = await phoneBehind();
  link.reply = (body) => JSON.parse(JSON.stringify(body).replace('"yearly"', '"weekly"'));
  const vehicleId = await other.addVehicle();
  await other.submit({
    type: 'reminder.create',
    vehicleId,
    data: sampleDeadline({ repeat: 'yearly' }),
  });
  await other.sync();
  await phone.sync();
  await other.addReadings(vehicleId, [sampleReading(Date.now())]);
  await other.sync();
  await phone.sync();
  expect(phone.replica.state().outdated).toBe('app');
});

test("a write that the server is too old for waits, with its vehicle's later ones", async () => {
  const { phone, other, link } = await phoneBehind();
  const vehicleId = await phone.addVehicle();
  await phone.sync();
  link.request = ({ newerWrites, ...body }) => body;
  link.reply = ({ protocol, ...body }) => body;
  await phone.submit(
    { type: 'vehicle.edit', vehicleId, data: { group: 'North' } },
    { type: 'vehicle.edit', vehicleId, data: { name: 'Renamed' } },
  );
  await phone.addVehicle({ name: 'Goes ahead' });
  await phone.sync();
  await other.sync();
  expect(namesOn(other)).toEqual(['Goes ahead', 'Van']);
  expect(phone.replica.state()).toMatchObject({
    outdated: 'server',
    unsent: { length: 2 },
    refused: [],
  });

  link.request = link.reply = (body) => body;
  await phone.sync();
  await other.sync();
  expect(other.replica.vehicle(vehicleId)).toMatchObject({ name: 'Renamed', group: 'North' });
  expect(phone.replica.state().outdated).toBeNull();
});

test('a server leaves alone the writes from the first that needs a later protocol', async () => {
  const { phone } = await phoneBehind();
  const newerWrites = [PROTOCOL, PROTOCOL + 1, 1].map((needs) => ({
    ...rawWrite('profile.edit', undefined, {}),
    needs,
  }));
  const { results } = await phone.api('sync', {
    body: { pageScale: 1, writes: [], history: [], newerWrites },
  });
  expect(results).toEqual([{ id: newerWrites[0].id, status: 200 }]);
});

test('a stored record that lacks a newer field gets its default', async () => {
  const { phone } = await phoneBehind();
  const vehicleId = await phone.addVehicle();
  await phone.sync();
  editStored(phone, (text) => text.replace('"group":"",', '').replace(SCHEMA_DIGEST, 'earlier'));
  expect((await phone.relaunch()).replica.vehicle(vehicleId).group).toBe('');
});

test.each([0, 1, 2, 3, 4, 5])(
  'migrations that are killed after %i changes end as if they were not',
  async (changesLeft) => {
    const values = new Map([
      ['v1/a/queue/1', '{"km":1}'],
      ['v1/a/queue/2', '{"km":2}'],
      ['v1/a/queue/3', '{"cut'],
    ]);
    const migrations: Migration[] = [
      {
        keys: /^queue/,
        upgrade: ({ km, ...rest }) => (km ? { ...rest, metres: 1000 * Number(km) } : rest),
      },
      { keys: /^queue/, upgrade: (entry) => ({ ...entry, unit: 'm' }) },
    ];
    const migrate = async (store: MemoryStore) => {
      const storage = new AccountStorage(store, 'a');
      await migrateStorage(storage, await storage.keys(), migrations);
    };
    await migrate(Object.assign(new MemoryStore(values), { changesLeft })).catch(() => undefined);
    await migrate(new MemoryStore(values));
    expect([...values.values()]).toEqual([
      '{"metres":1000,"unit":"m"}',
      '{"metres":2000,"unit":"m"}',
      '{"cut',
      '3',
    ]);
  },
);

test('a damaged queue entry is shown until it is dismissed, and the rest is sent', async () => {
  const { phone } = await phoneBehind();
  const vehicleId = await phone.addVehicle();
  await phone.addReadings(vehicleId, steadyReadings(1000));
  phone.storage.values.set(
    [...phone.storage.values.keys()].findLast((key) => key.includes('/queue/'))!,
    '{"cut',
  );

  const relaunched = await (await phone.relaunch()).relaunch();
  expect(await relaunched.downloadHistory(vehicleId)).toHaveLength(500);
  expect(relaunched.replica.state().damaged).toHaveLength(1);
  await relaunched.replica.dismissDamaged();
  expect((await relaunched.relaunch()).replica.state().damaged).toEqual([]);
});
