import { MINUTE_MS } from '../../src/domain/common/time';
import { sampleDeadline, sampleReading } from '../support/samples';
import { openDeadlines, vehicleWithDeadlines } from './deadlineScenes';
import { daysAgo, expect, inDays, pairedVehicle, test } from './support/fixtures';

test('a deadline can be edited and deleted, and its notification follows', async ({
  phone,
  site,
}) => {
  const { owner, vehicleId } = await pairedVehicle(site);
  await owner.submit({
    type: 'reminder.create',
    vehicleId,
    data: sampleDeadline({ dueDate: inDays(-1) }),
  });
  await owner.sync();
  await phone.signIn(owner.email);
  await phone.openVehicle('Van');
  await phone.openTab('Deadlines');
  await phone.sees('Overdue');

  await phone.tap('Edit: Inspection');
  await phone.fill('Notify days before', '31');
  await phone.tap('Save');
  await phone.sees('Enter a whole number from 0 to 30');
  await phone.fill('Notify days before', '30');
  await phone.pickDate(inDays(40));
  await phone.tap('Save');
  await phone.sees('Pending');
  await expect
    .poll(async () => (await phone.system()).scheduled.map(({ at }) => at))
    .toEqual([Date.parse(`${inDays(10)}T09:00Z`)]);

  await phone.tap('Edit: Inspection');
  await phone.tap('Delete deadline');
  await phone.tap('Delete');
  await phone.sees('No deadlines yet');
  await expect.poll(() => phone.titlesIn('scheduled')).toEqual([]);
});

test('a tapped notification opens its vehicle and tab, from a cold start too', async ({
  phone,
  site,
}) => {
  const { owner, vehicleId } = await pairedVehicle(site, [
    sampleReading(daysAgo(1), { socPct: 15, healthPct: 30 }),
  ]);
  await phone.signIn(owner.email);
  await expect.poll(() => phone.titlesIn('tray')).toEqual(['2 open alerts']);
  await phone.setSystem({ tapped: (await phone.system()).tray[0]!.target });
  await expect(phone.role('tab', 'Alerts, 3')).toHaveAttribute('aria-selected', 'true');

  await phone.setSystem({ tapped: { tab: 'alerts' } });
  await expect(phone.card('Van')).toBeVisible();

  const state = { ...(await phone.system()), tapped: { vehicleId, tab: 'deadlines' } };
  await phone.page.addInitScript(
    (text) => localStorage.setItem('workbench/phone-1', text),
    JSON.stringify({ state, version: 0 }),
  );
  await phone.relaunch();
  await phone.sees('Van', 'No deadlines yet');
});

test('a tapped notification shows its deadline first, or the deadlines of both cars', async ({
  phone,
  site,
}) => {
  const earlier = [1, 2, 3, 4, 5].map((day) => ({ title: `Job ${day}`, dueDate: inDays(day) }));
  const { owner } = await vehicleWithDeadlines(site, [...earlier, { dueDate: inDays(20) }]);
  const vehicleId = await owner.addVehicle({ name: 'Golf' });
  await owner.submit({
    type: 'reminder.create',
    vehicleId,
    data: sampleDeadline({ title: 'Tax', dueDate: inDays(0) }),
  });
  await owner.sync();
  await phone.setSystem({ permission: 'granted' });
  await phone.signIn(owner.email);
  await expect
    .poll(() => phone.titlesIn('tray'), { timeout: 20_000 })
    .toEqual(['6 deadlines are due']);
  const { tray, scheduled } = await phone.system();

  await phone.setSystem({ tapped: scheduled[0]!.target });
  await phone.sees('From your notification');
  await expect(phone.role('group', 'Inspection')).toBeInViewport({ ratio: 1 });
  await phone.setSystem({ tapped: tray[0]!.target });
  await phone.sees('Golf', 'Tax', 'Van', 'Job 1');
});

test('with notifications denied, Deadlines says so and the mail comes', async ({ phone, site }) => {
  await phone.setSystem({ permission: 'denied' });
  const { owner } = await openDeadlines(phone, site, []);
  await owner.api('signOut', {});
  await phone.tap('Add deadline');
  await phone.tap('Insurance');
  await phone.pickDate(inDays(2));
  await phone.tap('Save');
  await phone.sees(
    'Notifications are not allowed on this phone.',
    'You are reminded by mail instead.',
  );
  await expect
    .poll(() => site.rows('select from outbox where recipient = $1', [owner.email]))
    .toHaveLength(1);
  site.travel(3 * MINUTE_MS);
  await expect
    .poll(() => site.mailbox.mails.find(({ to }) => to === owner.email)?.subject)
    .toMatch(/^Van: Insurance/);
});
