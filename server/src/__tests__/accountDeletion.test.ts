import { expect, test } from 'vitest';
import { dumpRows } from '../../../test/support/databaseDump';
import { HeadlessPhone } from '../../../test/support/headlessPhone';
import { freshSerial, sampleDeadline, sampleReading } from '../../../test/support/samples';
import { backendForSuite, rawCall } from '../../../test/support/serverSuite';
import { keyedHash } from '../auth/keyedHash';

const backend = await backendForSuite();

test('nothing of a deleted account is left in any table', async () => {
  const [leaver, other, serial] = [
    await HeadlessPhone.signIn(backend),
    await backend.phone(),
    freshSerial(),
  ];
  const [own, scrapped, foreign] = [
    await leaver.addVehicle({ name: 'Leavers van' }),
    await leaver.addVehicle(),
    await other.addVehicle(),
  ];
  await leaver.submit(
    {
      type: 'profile.edit',
      data: { displayName: 'Leaving driver', pushToken: 'leavers-push-token' },
    },
    { type: 'vehicle.delete', vehicleId: scrapped, data: {} },
  );
  for (const [owner, id, guest] of [
    [leaver, own, other],
    [other, foreign, leaver],
  ] as const) {
    await owner.sync();
    await owner.api('invite', { params: { id }, body: { email: guest.email } });
    await guest.sync();
    await guest.addReadings(id, [sampleReading(Date.now(), { socPct: 10 })]);
    await guest.submit(
      { type: 'reminder.create', vehicleId: id, data: sampleDeadline() },
      { type: 'alert.acknowledge', vehicleId: id, data: { type: 'lowCharge', seenAt: Date.now() } },
    );
    await guest.sync();
  }
  await leaver.api('pairSensor', { body: { vehicleId: own, serial, kind: 'kit' } });
  await leaver.api('requestCode', { body: { email: leaver.email } });
  await rawCall(backend, 'POST /auth/verify', {
    body: { email: leaver.email, code: '0'.repeat(12) },
  });

  const emailHash = keyedHash(backend.context.secret, leaver.email).toString('hex');
  const traces = new RegExp(
    [leaver.session.profile.id, leaver.email, emailHash, own, scrapped, serial, 'Leav'].join('|'),
    'i',
  );
  const tablesWithout = async () =>
    Object.entries(await dumpRows(backend.context.pool)).flatMap(([table, rows]) =>
      traces.test(JSON.stringify(rows)) ? [] : table,
    );
  // So that a new table must be filled here too, before this test says anything about it.
  expect(await tablesWithout()).toEqual([
    'sync_epoch',
    'catalog_entries',
    'sessions_of_deleted_accounts',
    'applied_removals',
  ]);

  expect((await rawCall(backend, 'DELETE /account', leaver.session)).status).toBe(200);
  expect(await tablesWithout()).toEqual(Object.keys(await dumpRows(backend.context.pool)));
  await other.sync();
  expect(other.replica.vehicle(foreign)).toMatchObject({
    members: { length: 1 },
    reminders: [{ createdBy: null }],
    historyVersion: 1,
  });
});
