import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/common/time';
import type { Reading } from '../../../src/domain/records/reading';
import type { HeadlessPhone } from '../../../test/support/headlessPhone';
import { sampleDeadline, sampleReading } from '../../../test/support/samples';
import { backendForSuite } from '../../../test/support/serverSuite';
import { deliverDueMail } from '../mail/deliverMail';
import { withSafeDefaults } from '../mail/mailer';

const backend = await backendForSuite({ settings: { LOG_LEVEL: 'silent' } });
const FLAT = { socPct: 10 };

/** Lets the time pass, and has three more workers share the outbox with the server's own. */
async function after(ms: number) {
  backend.travel(ms);
  await Promise.all(
    [1, 2, 3].map(() => deliverDueMail(backend.context, { warn: () => undefined })),
  );
  const claims = `select from outbox where claimed_until is not null union all
    select from pg_locks join pg_database on oid = database where locktype = 'advisory' and datname = current_database()`;
  await expect.poll(() => backend.rows(claims)).toEqual([]);
}

const mailsTo = ({ email }: HeadlessPhone) =>
  backend.mailbox.mails.filter(
    ({ to, subject }) => to === email && !subject.includes('with you on Cranklight'),
  );
const countsFor = (...phones: HeadlessPhone[]) => phones.map((phone) => mailsTo(phone).length);

async function depot(...names: string[]) {
  const [manager, driver] = [await backend.phone(), await backend.phone()];
  const ids = await Promise.all(names.map((name) => manager.addVehicle({ name })));
  await manager.sync();
  await manager.api('inviteToMany', { body: { email: driver.email, vehicleIds: ids } });
  await driver.sync();
  const finds = async (values: Partial<Reading>, id = ids[0]) => {
    await driver.record(id, sampleReading(backend.now(), values));
    await driver.sync();
  };
  return { manager, driver, ids, finds };
}

describe('a critical alert', () => {
  test('reaches the manager after two minutes, once, with what to do and how to turn it off', async () => {
    const { manager, driver, finds } = await depot('Van 7');
    await finds(FLAT);
    await after(1.8 * MINUTE_MS);
    expect(countsFor(manager)).toEqual([0]);

    await after(0.2 * MINUTE_MS);
    await finds({ socPct: 8 });
    await after(HOUR_MS);
    expect(countsFor(manager, driver)).toEqual([1, 0]);
    expect(mailsTo(manager)[0]).toMatchObject({
      subject: 'Van 7: Deep discharge, 10 %',
      text: expect.stringMatching(
        /Put it on a charger now[^]*Settings > Warnings and mail > Mail for critical alerts/,
      ),
    });
  });

  test("reaches the reader's own account if it has another phone, and never a pending invitee", async () => {
    const { manager, driver, ids, finds } = await depot('Van');
    const invitee = await backend.phone();
    await manager.api('invite', { params: { id: ids[0] }, body: { email: invitee.email } });
    await backend.session(driver.email);
    await finds(FLAT);
    await after(2 * MINUTE_MS);
    expect(countsFor(manager, driver, invitee)).toEqual([1, 1, 0]);

    const opener = await backend.phone(invitee.email);
    await opener.sync();
    await opener.submit({ type: 'invite.accept', vehicleId: ids[0], data: {} });
    await opener.sync();
    await after(HOUR_MS);
    expect(countsFor(invitee), 'nor once they accept').toEqual([0]);
  });

  test('shares one mail with the rest of the yard, even if reading it takes minutes', async () => {
    const { manager, ids, finds } = await depot('A', 'B', 'C', 'D');
    for (const id of ids) await finds(FLAT, id).then(() => after(1.5 * MINUTE_MS));
    await after(MINUTE_MS);
    expect(mailsTo(manager)).toMatchObject([{ subject: '4 critical battery alerts' }]);
  });

  test('that comes and goes is mailed once in 6 hours', async () => {
    const { manager, finds } = await depot('Van');
    const counts = [];
    for (const socPct of [10, 30, 10, 30, 10, 10, 10, 10]) {
      await finds({ socPct });
      await after(HOUR_MS);
      counts.push(...countsFor(manager));
    }
    expect(counts).toEqual([1, 1, 1, 1, 1, 1, 2, 2]);
  });

  test('sends nothing for a warning, or for a brief dip', async () => {
    const { manager, driver, ids, finds } = await depot('Van');
    await finds({ socPct: 40, alternator: 'low' });
    await after(10_000);
    await finds({ socPct: 40, alternator: 'ok' });
    await driver.submit({
      type: 'alert.closeDip',
      vehicleId: ids[0],
      data: { type: 'alternatorLow' },
    });
    await driver.sync();
    await after(HOUR_MS);
    expect(countsFor(manager)).toEqual([0]);
  });

  test.each(['alertMail', 'deepDischarge'])('sends nothing with %s turned off', async (topic) => {
    const { manager, finds } = await depot('Van');
    await finds(FLAT);
    await manager.submit({ type: 'profile.edit', data: { notifyPrefs: { [topic]: false } } });
    await manager.sync();
    await after(HOUR_MS);
    expect(countsFor(manager)).toEqual([0]);
  });

  test("is in the recipient's language, with a vehicle's name as plain text", async () => {
    const { manager, finds } = await depot('<b>Van</b>\r\nBcc: spy@example.com');
    await manager.submit({ type: 'profile.edit', data: { language: 'de' } });
    await manager.sync();
    await finds({ alternator: 'over', voltageMv: 15_200 });
    await after(2 * MINUTE_MS);
    expect(mailsTo(manager)[0].subject).toBe(
      '<b>Van</b> Bcc: spy@example.com: Lichtmaschine überlädt, 15,20 V',
    );
    expect(backend.mailbox.mails.map(({ to }) => to)).not.toContain('spy@example.com');
  });

  test.each([
    [451, 'Try later', 1],
    [554, '5.7.1 Relay access denied', 1],
    [550, '5.1.0 Sender address rejected', 1],
    [550, '5.1.1 No such mailbox', 0],
  ])(
    'after hours of SMTP answering %i %s is sent %i times',
    async (responseCode, message, count) => {
      const { manager, finds } = await depot('Van');
      backend.mailbox.refusal = { responseCode, message };
      await finds(FLAT);
      for (let hour = 0; hour < 8; hour++) await after(HOUR_MS);
      backend.mailbox.refusal = null;
      await after(HOUR_MS);
      expect(countsFor(manager)).toEqual([count]);
    },
  );
});

describe('a deadline that someone else added', () => {
  async function added() {
    await after(DAY_MS - (backend.now() % DAY_MS));
    const { manager, driver, ids } = await depot('Van');
    const data = sampleDeadline({
      dueDate: new Date(backend.now() + 10 * DAY_MS).toISOString().slice(0, 10),
    });
    await manager.submit({ type: 'profile.edit', data: { utcOffsetMinutes: -360 } });
    await manager.sync();
    await driver.submit({ type: 'reminder.create', vehicleId: ids[0], data });
    await driver.sync();
    return { manager, driver, vehicleId: ids[0], data };
  }

  test("is mailed once, on the recipient's morning of the day that it turns due", async () => {
    const { manager, driver } = await added();
    await after(3 * DAY_MS + 13.9 * HOUR_MS);
    expect(countsFor(manager)).toEqual([0]);
    await after(0.1 * HOUR_MS);
    expect(mailsTo(manager)).toMatchObject([
      { subject: expect.stringMatching(/^Van: Inspection. Due on /) },
    ]);
    await after(20 * DAY_MS);
    expect(countsFor(manager, driver)).toEqual([1, 0]);
  });

  test('is not mailed once it is done', async () => {
    const { manager, driver, vehicleId, data } = await added();
    await driver.submit({ type: 'reminder.complete', vehicleId, data });
    await driver.sync();
    await after(20 * DAY_MS);
    expect(countsFor(manager)).toEqual([0]);
  });
});

test('SMTP requires TLS everywhere but on loopback', () => {
  const needsTls = (address: string) =>
    new URL(withSafeDefaults(address)).searchParams.get('requireTLS');
  expect(
    [
      'smtp://mail.example.com?requireTLS=false',
      'smtp://127.0.0.1.example.com',
      'smtp://127.0.0.1:25',
    ].map(needsTls),
  ).toEqual(['true', 'true', null]);
});
