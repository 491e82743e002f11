import { describe, expect, test } from 'vitest';
import { dumpRows } from '../../../test/support/databaseDump';
import { freshAddress, HeadlessPhone } from '../../../test/support/headlessPhone';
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
  await other.api('nameManager', { body: { email: leaver.email } });
  const unwelcome = await backend.phone();
  const offered = await unwelcome.addVehicle();
  await unwelcome.sync();
  await unwelcome.api('invite', { params: { id: offered }, body: { email: leaver.email } });
  await leaver.api('leaveFleet', {
    params: { ownerId: unwelcome.session.profile.id },
    body: { block: true },
  });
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
    'last_pairings',
    'sessions_of_deleted_accounts',
    'applied_removals',
    'erasures',
  ]);

  expect((await rawCall(backend, 'DELETE /account', leaver.session)).status).toBe(200);
  await expect.poll(tablesWithout).toEqual(Object.keys(await dumpRows(backend.context.pool)));
  await other.sync();
  expect(other.replica.vehicle(foreign)).toMatchObject({
    members: { length: 1 },
    reminders: [{ createdBy: null }],
    historyVersion: 1,
  });
});

describe('the deletion page', () => {
  async function post(form: Record<string, string>, language = 'en') {
    const response = await fetch(`${backend.url}/delete-account`, {
      method: 'POST',
      headers: { 'accept-language': language },
      body: new URLSearchParams(form),
    });
    return `${response.status} ${await response.text()}`;
  }

  test('deletes an account for the mailed code, and for no other', async () => {
    const {
      profile: { email },
    } = await backend.session();
    const accounts = () => backend.rows('select from accounts where email = $1', [email]);
    await post({ email: ` ${email.toUpperCase()}` }, 'fr-CH, de;q=0.8');
    const code = await backend.codeFor(email);
    expect(backend.mailbox.mails[0].subject).toBe(`${code} löscht dein Cranklight-Konto`);

    expect(await post({ email, code: code + code })).toMatch(/^400 .*That code is wrong/s);
    expect(await accounts()).toHaveLength(1);
    expect(await post({ email, code: code.replace(/.../, '$& ') })).toMatch(
      /^200 .*The account was deleted/s,
    );
    expect(await accounts()).toEqual([]);
  });

  test('tells only the holder of an address that it has no account, and keeps it as text', async () => {
    const email = `o'${freshAddress()}`;
    expect(await post({ email })).toMatch(/^200 .*Enter the code that we mailed to o&#39;driver/s);
    expect(await post({ email, code: await backend.codeFor(email) })).toContain(
      'Nothing to delete',
    );
    expect(await post({ email: '<script>' })).toMatch(/^400 (?!.*<script)/s);
  });
});
