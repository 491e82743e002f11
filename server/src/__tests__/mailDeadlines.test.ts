import { expect, test } from 'vitest';
import { utcDateOf } from '../../../src/domain/common/calendarDate';
import { DAY_MS, HOUR_MS } from '../../../src/domain/common/time';
import type { Change } from '../../../src/protocol/write';
import type { HeadlessPhone } from '../../../test/support/headlessPhone';
import { sampleDeadline } from '../../../test/support/samples';
import { mailScene } from './mailScene';

const { backend, after, mailsTo, countsFor, depot } = await mailScene();

const inDays = (days: number) => utcDateOf(backend.now() + days * DAY_MS);

/** At midnight the driver adds a deadline, with a week's notice. */
async function added(dueDate = () => inDays(10)) {
  await after(DAY_MS - (backend.now() % DAY_MS));
  const { manager, driver, ids } = await depot('Van');
  const deadline = sampleDeadline({ dueDate: dueDate() });
  async function save(phone: HeadlessPhone, type: Change['type'], data: object = {}) {
    await phone.sync();
    await phone.submit({ type, vehicleId: ids[0], data: { id: deadline.id, ...data } } as Change);
    await phone.sync();
  }
  await save(driver, 'reminder.create', deadline);
  return { manager, driver, save };
}

test("a deadline is mailed once, on the recipient's morning of the day that it turns due", async () => {
  const { manager, driver, save } = await added();
  await save(manager, 'profile.edit', { utcOffsetMinutes: -360 });
  await after(3 * DAY_MS + 13.9 * HOUR_MS);
  expect(countsFor(manager)).toEqual([0]);
  await after(0.1 * HOUR_MS);
  expect(mailsTo(manager)).toMatchObject([
    { subject: expect.stringMatching(/^Van: Inspection. Due on /) },
  ]);
  await after(20 * DAY_MS);
  expect(countsFor(manager, driver)).toEqual([1, 0]);
});

test.each([
  ['Europe/Berlin', '01', 7],
  ['Europe/Berlin', '07', 6],
  ['Unknown/Zone', '07', 7],
])('in %s, the morning in month %s is at %i UTC', async (timeZone, month, hour) => {
  const { manager, save } = await added(() => `2090-${month}-15`);
  await save(manager, 'profile.edit', { timeZone, utcOffsetMinutes: 60 });
  const sql = `select to_ms(due_at) as at from outbox where recipient = $1 and kind = 'deadline'`;
  expect(await backend.rows(sql, [manager.email])).toEqual([
    { at: Date.parse(`2090-${month}-08T0${hour}:00Z`) },
  ]);
});

test('it is not mailed once it is done', async () => {
  const { manager, driver, save } = await added();
  await save(driver, 'reminder.complete');
  await after(20 * DAY_MS);
  expect(countsFor(manager)).toEqual([0]);
});

test('whoever added it is mailed if their only phone may not notify', async () => {
  const { driver } = await added();
  driver.client.services.notifications.granted = 'denied';
  await driver.account.phoneProfile.report();
  await after(4 * DAY_MS);
  expect(countsFor(driver)).toEqual([1]);
});

test('and if that phone has been silent for over a month', async () => {
  const { driver } = await added(() => inDays(40));
  await after(34 * DAY_MS);
  expect(countsFor(driver)).toEqual([1]);
});

test('and if someone else moves it', async () => {
  const { manager, driver, save } = await added();
  await save(manager, 'reminder.edit', { dueDate: inDays(9) });
  await after(20 * DAY_MS);
  expect(countsFor(manager, driver)).toEqual([0, 1]);
});

test('a new lead time moves a mail that waits, and neither it nor Undo repeats one that left', async () => {
  const { manager, driver, save } = await added();
  await save(driver, 'reminder.edit', { notifyDaysBefore: 14 });
  await after(HOUR_MS);
  expect(countsFor(manager)).toEqual([1]);
  await save(driver, 'reminder.edit', { notifyDaysBefore: 12 });
  await save(driver, 'reminder.complete');
  await save(driver, 'reminder.reopen');
  await after(20 * DAY_MS);
  expect(countsFor(manager)).toEqual([1]);
});
