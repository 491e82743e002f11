import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/common/time';
import type { HeadlessPhone } from '../../../test/support/headlessPhone';
import { deliverDueMail } from '../mail/deliverMail';
import { withSafeDefaults } from '../mail/mailer';
import { mailScene, PUBLIC_URL } from './mailScene';

const { backend, after, mailsTo, countsFor, depot } = await mailScene();
const FLAT = { socPct: 10 };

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
        /Put it on a charger[^]*Settings > Warnings and mail > Mail for critical alerts/,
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

test('a mail that SMTP is slow to acknowledge is sent once', async () => {
  const { manager, finds } = await depot('Van');
  await after(0);
  let acknowledge = () => {};
  backend.mailbox.acknowledgeAfter = new Promise<void>((resolve) => (acknowledge = resolve));
  await finds(FLAT);
  backend.travel(2 * MINUTE_MS);
  await expect.poll(() => countsFor(manager)).toEqual([1]);
  backend.travel(5 * MINUTE_MS);
  await deliverDueMail(backend.context, { warn: () => undefined });
  acknowledge();
  await after(0);
  await after(HOUR_MS);
  expect(countsFor(manager)).toEqual([1]);
});

test('one click stops that kind of mail, and opening the link or altering it does not', async () => {
  const { manager, finds } = await depot('Van');
  await finds(FLAT);
  await after(2 * MINUTE_MS);
  const { headers, text } = mailsTo(manager)[0];
  const link = headers['list-unsubscribe'].slice(1, -1);
  expect(text).toContain(link);
  expect(headers).toMatchObject({
    'auto-submitted': 'auto-generated',
    'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
  });

  const body = new FormData();
  body.set('List-Unsubscribe', 'One-Click');
  async function follow(url: string, init?: RequestInit) {
    const { status } = await fetch(url.replace(PUBLIC_URL, backend.url), init);
    await manager.sync();
    return [status, manager.replica.state().profile.notifyPrefs];
  }
  expect(await follow(link)).toEqual([200, {}]);
  expect(await follow(link.replace('alertMail', 'deadlineMail'), { method: 'POST', body })).toEqual(
    [400, {}],
  );
  expect(await follow(link, { method: 'POST', body })).toEqual([200, { alertMail: false }]);
});

describe('depot watch', () => {
  const reportRound = (phone: HeadlessPhone, vehicleIds: string[]) =>
    phone.api('reportRound', { body: { everyMinutes: 60, vehicleIds } });

  test('whose rounds stop is mailed once, to the owner and to whoever ran it', async () => {
    const { manager, driver, ids, finds } = await depot('Van 7');
    await finds({});
    for (let round = 0; round < 5; round++) {
      await reportRound(driver, ids).then(() => after(HOUR_MS));
    }
    await after(1.4 * HOUR_MS);
    expect(countsFor(manager, driver)).toEqual([0, 0]);
    for (const ms of [0.2 * HOUR_MS, DAY_MS]) await after(ms);
    expect(countsFor(manager, driver)).toEqual([1, 1]);
    expect(mailsTo(manager)[0].text).toContain(
      'The phone that watches Van 7 has missed two rounds',
    );
  });

  test("that was ended, or is a stranger's, is not", async () => {
    const { manager, ids } = await depot('Van');
    const stranger = await backend.phone();
    await Promise.all([reportRound(manager, ids), reportRound(stranger, ids)]);
    await manager.account.phoneProfile.report();
    await after(DAY_MS);
    expect(countsFor(manager, stranger)).toEqual([0, 0]);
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
