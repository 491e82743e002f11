import { mkdirSync, writeFileSync } from 'node:fs';
import { DAY_MS, HOUR_MS } from '../../src/domain/common/time';
import { SOUND_CHECK } from '../fakes/simulatedVehicle';
import { dumpRows } from '../support/databaseDump';
import { sampleDeadline, sampleReading } from '../support/samples';
import { startTestBackend } from '../support/testBackend';

// Plays the scene that storedFormats.test.ts expects, and saves what today's code stores of it.
const folder = `test/formats/${process.argv[2]}`;
mkdirSync(folder);

const savedAt = Date.UTC(2027, 0, 7, 12);
const backend = await startTestBackend({ now: () => savedAt });
const [owner, viewer] = [
  await backend.phone('owner@example.com'),
  await backend.phone('viewer@example.com'),
];
const vehicleId = await owner.addVehicle({
  name: 'Camper',
  type: 'camper',
  plate: 'AB 123 CD',
  capacityAh: 110,
  group: 'North depot',
});
const readings = [
  [13, 70],
  [12, 68],
  [8, 60],
  [4, 52],
  [1, 46],
].map(([daysAgo, socPct]) =>
  sampleReading(savedAt - daysAgo * DAY_MS, { socPct, crankMinMv: daysAgo === 13 ? 9800 : null }),
);
const episode = { type: 'lowCharge', seenAt: savedAt - DAY_MS } as const;

await owner.addReadings(vehicleId, readings);
await owner.submit(
  {
    type: 'profile.edit',
    data: {
      displayName: 'Depot office',
      temperatureUnit: 'fahrenheit',
      notifyPrefs: { weakBattery: false },
    },
  },
  {
    type: 'reminder.create',
    vehicleId,
    data: sampleDeadline({ dueDate: '2028-02-29', repeat: 'yearly' }),
  },
  { type: 'alert.acknowledge', vehicleId, data: episode },
  { type: 'alert.note', vehicleId, data: { ...episode, text: 'Charger ordered' } },
  { type: 'battery.check', vehicleId, data: SOUND_CHECK },
  { type: 'battery.edit', vehicleId, data: { model: 'AGM 110', warrantyTitle: 'Warranty' } },
);
await owner.sync();
await owner.api('pairSensor', { body: { vehicleId, serial: 'CL-0000F001', kind: 'kit' } });
await owner.api('nameManager', { body: { email: viewer.email } });
await viewer.api('acceptFleet', { params: { ownerId: owner.session.profile.id } });
await owner.downloadHistory(vehicleId);
await owner.account.notifier.review();
await owner.submit({ type: 'vehicle.edit', vehicleId, data: { name: 'Queued name' } });
await owner.addReadings(vehicleId, [sampleReading(savedAt - HOUR_MS, { socPct: 44 })]);

const [{ migration }] = await backend.rows<{ migration: number }>(
  'select max(version) as migration from schemaversion',
);
const files = {
  database: { migration, rows: await dumpRows(backend.context.pool) },
  phone: {
    savedAt,
    keychain: owner.session.token,
    storage: Object.fromEntries(owner.storage.values),
  },
};
for (const [name, content] of Object.entries(files)) {
  writeFileSync(`${folder}/${name}.json`, JSON.stringify(content, null, 2));
}
await backend.stop();
