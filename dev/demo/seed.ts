import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Pool } from 'pg';
import { readCatalogFile } from '../../server/src/catalog/catalogFile';
import { replaceCatalog } from '../../server/src/catalog/catalogRepository';
import { calendarDateOf, plusDays } from '../../src/domain/common/calendarDate';
import { DAY_MS } from '../../src/domain/common/time';
import { USUAL_LEAD_DAYS } from '../../src/domain/records/deadline';
import type { Change } from '../../src/protocol/write';
import { HeadlessPhone, readingBatches, type Backend } from '../../test/support/headlessPhone';
import type { LocalBackend } from '../run/localBackend';
import { DEMO_ACCOUNTS, demoHistoryOf } from './demoAccounts';
import type { DemoVehicle } from './demoVehicle';

export async function loadSampleCatalog(pool: Pool): Promise<void> {
  await replaceCatalog(
    pool,
    readCatalogFile(await readFile(new URL('sampleCatalog.csv', import.meta.url))),
  );
}

/** Leaves a database that has been seeded as it is. */
export async function seedDemoData(backend: LocalBackend): Promise<void> {
  const { pool } = backend.context;
  if ((await pool.query('select from catalog_entries limit 1')).rowCount) return;
  await pool.query('delete from accounts where email = any($1)', [
    DEMO_ACCOUNTS.map(({ email }) => email),
  ]);
  for (const { email, vehicles } of DEMO_ACCOUNTS) {
    const phone = await seedAccount(backend, email, vehicles);
    await phone.api('signOut', {});
  }
  // Last, so that a seeding that was cut short is done again.
  await loadSampleCatalog(pool);
}

/** Fills an account through the API, as a phone would, and returns that phone. */
export async function seedAccount(
  backend: Backend,
  email: string,
  vehicles: readonly DemoVehicle[],
): Promise<HeadlessPhone> {
  let daysAgo = 0;
  const phone = await HeadlessPhone.signIn(backend, email, {
    now: () => Date.now() - daysAgo * DAY_MS,
  });
  const fleet = vehicles.map((vehicle) => ({ ...vehicle, vehicleId: randomUUID() }));

  await phone.replica.submit(
    fleet.flatMap((vehicle) => changesForDemoVehicle(vehicle.vehicleId, vehicle)),
  );
  for (const { vehicleId, doings = [] } of fleet) {
    for (const [when, type, data] of doings) {
      daysAgo = when;
      await phone.submit({ type, vehicleId, data } as Change);
    }
  }
  daysAgo = 0;
  await phone.sync();

  for (const { vehicleId, serial } of fleet) {
    await phone.api('pairSensor', { body: { vehicleId, serial, kind: 'kit', firmware: '1.4' } });
  }
  await phone.sync();
  return phone;
}

export function changesForDemoVehicle(vehicleId: string, vehicle: DemoVehicle): Change[] {
  const deadlines = vehicle.deadlines.map(({ title, inDays, repeat }): Change => {
    const dueDate = plusDays(calendarDateOf(Date.now()), inDays);
    const data = {
      id: randomUUID(),
      title,
      dueDate,
      notifyDaysBefore: USUAL_LEAD_DAYS,
      repeat,
      notes: '',
    };
    return { type: 'reminder.create', vehicleId, data };
  });
  const history = demoHistoryOf(vehicle);
  const firstDrive = history.findIndex(({ alternator }) => alternator !== 'unknown');
  const [before, since] = [history.slice(0, firstDrive), history.slice(firstDrive)];
  // As a phone does, it tells the server once that this sensor reports the engine.
  const engineReported: Change[] =
    firstDrive < 0
      ? []
      : [{ type: 'readings.latest', vehicleId, data: { ...since[0]!, signs: ['engineByte'] } }];
  return [
    { type: 'vehicle.create', vehicleId, data: vehicle.fields },
    ...deadlines,
    ...readingBatches(vehicleId, before),
    ...engineReported,
    ...readingBatches(vehicleId, since),
  ];
}
