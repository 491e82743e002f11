import { readdirSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { ensureDatabase } from '../../dev/run/databases';
import { openPool } from '../../server/src/database/pool';
import { migrate } from '../../server/src/migrate';
import { resumeSession } from '../../src/data/session/storedSession';
import { MemoryStore, memoryTokenStore } from '../fakes/memoryStore';
import { restoreDump } from '../support/databaseDump';
import { HeadlessPhone } from '../support/headlessPhone';
import { startTestBackend, testDatabaseName } from '../support/testBackend';

// Each folder is what one format stored of the same scene. Never edit one: add the next.
const FORMATS = readdirSync('test/formats').filter((name) => /^v\d+$/.test(name));
const read = (format: string, name: string) =>
  JSON.parse(readFileSync(`test/formats/${format}/${name}.json`, 'utf8'));

const CAMPER = {
  name: 'Queued name',
  plate: 'AB 123 CD',
  capacityAh: 110,
  sensor: { id: 'CL-0000F001', kind: 'kit' },
  members: [{ displayName: 'Depot office' }, { email: 'viewer@example.com' }],
  reminders: [{ title: 'Inspection', dueDate: '2028-02-29', repeat: 'yearly' }],
  alerts: [{ type: 'lowCharge', state: 'acknowledged' }],
  battery: {
    latest: { socPct: 44 },
    cranks: [{ minMv: 9800 }],
    drain: { rate: { likely: expect.closeTo(2, 1) } },
  },
};
/** What later formats add to the scene. */
const SINCE_V2 = {
  group: 'North depot',
  members: [{}, { manages: true }],
  alerts: [{ notes: [{ text: 'Charger ordered' }] }],
};
const PROFILE = { temperatureUnit: 'fahrenheit', notifyPrefs: { weakBattery: false } };

async function serverOn(format: string, now: () => number) {
  const { migration, rows } = read(format, 'database');
  const database = testDatabaseName();
  const pool = await openPool(await ensureDatabase(database));
  await migrate(pool, String(migration));
  await restoreDump(pool, rows);
  await pool.end();
  const backend = await startTestBackend({ now }, database);
  onTestFinished(backend.stop);
  return backend;
}

function expectTheScene(format: string, { replica }: HeadlessPhone, unsent: number) {
  const state = replica.state();
  expect([...state.vehicles.values()]).toMatchObject([CAMPER]);
  if (format !== 'v1') expect([...state.vehicles.values()]).toMatchObject([SINCE_V2]);
  expect(state).toMatchObject({ profile: PROFILE, unsent: { length: unsent }, refused: [] });
  return [...state.vehicles.keys()][0];
}

test.each(FORMATS)("a database and a phone's storage of format %s open whole", async (format) => {
  const { savedAt, keychain, storage } = read(format, 'phone');
  const now = () => savedAt;
  const backend = await serverOn(format, now);
  const stores = {
    storage: new MemoryStore(new Map(Object.entries(storage))),
    tokenStore: memoryTokenStore(),
  };
  await stores.tokenStore.save(keychain);

  const phone = await HeadlessPhone.launch(backend, (await resumeSession(stores))!, {
    ...stores,
    now,
  });
  const vehicleId = expectTheScene(format, phone, 2);
  await phone.replica.watchHistory(vehicleId);
  expect(phone.replica.state().histories.get(vehicleId)?.columns.socPct).toEqual([
    70, 68, 60, 52, 46,
  ]);
  await phone.sync();

  const fresh = await backend.phone(phone.email);
  expect((await fresh.downloadHistory(vehicleId)).map(({ socPct }) => socPct)).toEqual([
    70, 68, 60, 52, 46, 44,
  ]);
  expectTheScene(format, fresh, 0);
});
