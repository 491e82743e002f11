import { HOUR_MS, MINUTE_MS } from '../../src/domain/common/time';
import { sampleReading } from '../support/samples';
import type { BrowserPhone } from './support/browserPhone';
import { expect, pairedVehicle, test } from './support/fixtures';

async function onWorkbench({ page }: BrowserPhone, name: string | RegExp) {
  const handle = page.locator('#workbench .handle');
  if ((await handle.getAttribute('aria-expanded')) === 'false') await handle.click();
  await page.locator('#workbench').getByRole('button', { name }).click();
}

test('Background: a closed app tells of an alert that another phone found', async ({
  phone,
  site,
}) => {
  const { owner, vehicleId } = await pairedVehicle(site);
  await phone.setSystem({ permission: 'granted' });
  await phone.signIn(owner.email);
  await expect(phone.card('Van')).toBeVisible();
  await Promise.all([phone.page.waitForEvent('load'), onWorkbench(phone, 'Close the app')]);

  await owner.addReadings(vehicleId, [sampleReading(Date.now(), { socPct: 12 })]);
  await owner.sync();
  expect(await phone.titlesIn('tray')).toEqual([]);
  await onWorkbench(phone, 'Run the background task');
  await expect(phone.page.getByText('The background task succeeded.')).toBeVisible();
  expect(await phone.system()).toMatchObject({
    tray: [{ title: 'Van: Deep discharge' }],
    radio: 'notAsked',
  });
  await expect(phone.page.locator('#root')).toBeEmpty();

  await onWorkbench(phone, /^Van: Deep discharge/);
  await expect(phone.role('tab', /^Alerts/)).toHaveAttribute('aria-selected', 'true');
  await phone.tap('Back');
  await phone.openTab('Settings');
  await phone.tap('Background checks Last run: just now');
  await phone.sees('Synced · 0 sensors read');
  await phone.tap('Check while the app is closed', 'switch');
  await expect.poll(async () => (await phone.system()).taskScheduled).toBe(false);
});

test('Background: a closed app reads the sensor in range, and other phones get it', async ({
  phone,
  site,
}) => {
  const { owner, serial, vehicleId } = await pairedVehicle(site);
  await phone.signIn(owner.email);
  await expect(phone.card('Van')).toBeVisible();
  await phone.setSystem({ appClosed: true });
  await phone.relaunch();
  await phone.setSystem({ permission: 'granted', radio: 'ready' });
  await phone.hearOne(serial, { socPct: 41 });
  await onWorkbench(phone, 'Run the background task');
  await expect.poll(() => phone.titlesIn('tray')).toEqual(['Van: Low battery charge']);
  await owner.sync();
  expect(owner.replica.vehicle(vehicleId).battery.latest?.socPct).toBe(41);
});

test('Depot watch: it carries on through no network, no Bluetooth and a relaunch, and its end is mailed', async ({
  phone,
  site,
}) => {
  const { owner, serial, vehicleId } = await pairedVehicle(site);
  const chargeOnServer = () =>
    owner.sync().then(() => owner.replica.vehicle(vehicleId).battery.latest?.socPct);
  const mailDue = () =>
    site.rows<{ at: number }>(
      `select to_ms(due_at) as at from outbox where kind = 'watch' and recipient = $1`,
      [owner.email],
    );
  const roundWasReported = () =>
    expect
      .poll(async () => (await mailDue())[0]?.at ?? 0)
      .toBeGreaterThan(site.now() + 2 * HOUR_MS);
  async function pass(ms: number) {
    site.travel(ms);
    await phone.page.clock.fastForward(ms);
  }
  await phone.page.clock.install();
  await phone.relaunch();
  await phone.signIn(owner.email);
  await phone.hearOne(serial, { socPct: 80 });
  await phone.tap('More');
  await phone.tap('Depot watch');
  await phone.tap('Start depot watch');
  await phone.sees('No work found', /^1 of 1 read/);
  await roundWasReported();

  await phone.setSystem({ online: false, radio: 'off' });
  await phone.hearOne(serial, { socPct: 45 });
  await pass(HOUR_MS);
  await phone.sees(phone.t.failure.off, 'No connection to the server');
  await phone.setSystem({ radio: 'ready' });
  await pass(2 * MINUTE_MS);
  await phone.sees('1 vehicle needs work', '45 %');

  await phone.setSystem({ online: true });
  await phone.relaunch();
  await phone.sees('1 vehicle needs work', /^1 of 1 read/);
  await expect.poll(chargeOnServer).toBe(45);
  await roundWasReported();

  await phone.page.close();
  site.travel(3 * HOUR_MS);
  await expect
    .poll(() => site.mailbox.mails.find(({ to }) => to === owner.email)?.subject)
    .toBe('Depot watch has stopped');
});
