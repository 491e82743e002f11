import { expect, test } from 'vitest';
import { dumpRows, restoreDump } from '../support/databaseDump';
import { steadyReadings } from '../support/samples';
import { backendForSuite } from '../support/serverSuite';

const backend = await backendForSuite();

test.each(['a dump is restored', 'a recovery to a point in time'])(
  'after %s, phones agree with the database, and their queues still land',
  async (way) => {
    const phone = await backend.phone();
    const other = await backend.phone(phone.email);
    const readings = steadyReadings(40);
    const vehicleId = await phone.addVehicle({ name: 'In the backup' });
    await phone.addReadings(vehicleId, readings.slice(0, 10));
    await phone.sync();
    const backup = await dumpRows(backend.context.pool);

    await phone.addVehicle({ name: 'Added later' });
    await phone.submit({ type: 'vehicle.edit', vehicleId, data: { name: 'Renamed later' } });
    await phone.addReadings(vehicleId, readings.slice(10, 20));
    await phone.downloadHistory(vehicleId);
    await phone.submit({ type: 'vehicle.edit', vehicleId, data: { make: 'Still queued' } });
    // Recovery brings back every row as it was, the epoch's too, and then empties the unlogged tables.
    const unlogged = await backend.rows<{ relname: string }>(
      `select relname from pg_class where relpersistence = 'u' and relkind = 'r'`,
    );
    const { sync_epoch: epoch, ...logged } = backup;
    await restoreDump(
      backend.context.pool,
      way.includes('dump')
        ? backup
        : { ...logged, ...Object.fromEntries(unlogged.map(({ relname }) => [relname, []])) },
    );

    // This takes the stamp and the history's version to where the first phone left them, and beyond.
    await other.sync();
    await other.addReadings(vehicleId, readings.slice(20));
    await other.sync();

    expect(await phone.downloadHistory(vehicleId)).toEqual([
      ...readings.slice(0, 10),
      ...readings.slice(20),
    ]);
    expect([...phone.replica.state().vehicles.values()]).toMatchObject([
      { name: 'In the backup', make: 'Still queued' },
    ]);
  },
);
