import { HOUR_MS } from '../../src/domain/common/time';
import { sampleDeadline, sampleReading } from '../support/samples';
import { daysAgo, expect, openPairedVehicle, pairedVehicle, test } from './support/fixtures';

test('a swipe acknowledges an alert, and the card still shows the fault', async ({
  phone,
  site,
}) => {
  await openPairedVehicle(phone, site, [sampleReading(Date.now() - HOUR_MS, { healthPct: 35 })]);
  await phone.openTab('Alerts');
  const box = (await phone.role('group', 'Weak battery').boundingBox())!;
  await phone.page.mouse.move(box.x + box.width - 20, box.y + 70);
  await phone.page.mouse.down();
  await phone.page.mouse.move(box.x + 40, box.y + 70, { steps: 20 });
  await phone.page.mouse.up();

  await phone.sees('No open alerts');
  await phone.tap('All', 'radio');
  await phone.sees(/^Acknowledged by you/);
  await phone.tap('Back');
  await expect(phone.card('Van')).toContainText('Worn 35 %');
});

test('a double tap closes one alert, and completes one repeat', async ({ phone, site }) => {
  const { owner, vehicleId } = await pairedVehicle(site, [
    sampleReading(daysAgo(1), { socPct: 10 }),
  ]);
  await owner.submit({
    type: 'reminder.create',
    vehicleId,
    data: sampleDeadline({ repeat: 'yearly' }),
  });
  await owner.sync();
  await phone.signIn(owner.email);
  await phone.openVehicle('Van');

  // However slowly the test runs, no time passes between its two taps.
  await phone.page.evaluate('performance.now = ((frozen) => () => frozen)(performance.now())');
  await phone.openTab('Alerts');
  await phone.role('button', 'Acknowledge').first().click();
  await expect(phone.role('group')).toHaveCount(1);
  await phone.tap('Acknowledge');

  await phone.openTab('Deadlines');
  await phone.tap('Mark done: Inspection');
  await phone.sees('Done');
  await phone.tap('Mark done: Inspection');
  await phone.tap('Back');
  await phone.tap('Sync now');
  await phone.sees('Everything is up to date', '1 alert');
  expect(await site.rows('select from reminders where vehicle_id = $1', [vehicleId])).toHaveLength(
    2,
  );
});

test('"Battery replaced" starts the forecast afresh, marks the chart and keeps the history', async ({
  phone,
  site,
}) => {
  await openPairedVehicle(
    phone,
    site,
    [6, 4, 2, 1].map((days) => sampleReading(daysAgo(days), { socPct: 70 + 3 * days })),
  );
  await phone.sees(/−3\.0.% a day/);
  await phone.tap('Battery replaced');
  await phone.tap('Battery replaced');
  await phone.sees(/Too little data/, 'This battery has not been read yet.');
  await phone.openTab('Statistics');
  await phone.sees('New battery', '73 %', '88 %');
});
