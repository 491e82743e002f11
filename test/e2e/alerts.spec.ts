import { HOUR_MS } from '../../src/domain/common/time';
import { sampleReading } from '../support/samples';
import { daysAgo, expect, openPairedVehicle, pairedVehicle, test } from './support/fixtures';

test('a swipe acknowledges an alert, and the card still shows the fault', async ({
  phone,
  site,
}) => {
  await openPairedVehicle(phone, site, [sampleReading(Date.now() - HOUR_MS, { healthPct: 35 })]);
  await phone.openTab('Alerts');
  const box = (await phone.role('group', 'Weak battery').boundingBox())!;
  await phone.page.mouse.move(box.x + box.width - 80, box.y + 40);
  await phone.page.mouse.down();
  await phone.page.mouse.move(box.x + 40, box.y + 40, { steps: 20 });
  await phone.page.mouse.up();

  await phone.sees('No open alerts');
  await phone.tap('All', 'radio');
  await phone.sees(/^Acknowledged by you/);
  await phone.tap('Back');
  await expect(phone.card('Van')).toContainText('Worn 35 %');
});

test('a double tap closes one alert, whose note every member sees until its writer is gone', async ({
  phone,
  otherPhone,
  site,
}) => {
  const { owner, vehicleId } = await pairedVehicle(site, [
    sampleReading(daysAgo(1), { socPct: 10 }),
  ]);
  const driver = await site.phone();
  await driver.submit({ type: 'profile.edit', data: { displayName: 'Night shift' } });
  await driver.sync();
  await owner.api('invite', { params: { id: vehicleId }, body: { email: driver.email } });
  await phone.signIn(driver.email);
  await phone.openVehicle('Van');
  await phone.openTab('Alerts');

  await phone.role('button', 'Acknowledge').first().dblclick();
  await phone.tap('Add a note');
  await phone.fill('Note', 'Charged overnight');
  await phone.tap('Save');
  const sql = `select notes->0->>'text' as note from alerts where vehicle_id = $1 and state <> 'open'`;
  await expect.poll(() => site.rows(sql, [vehicleId])).toEqual([{ note: 'Charged overnight' }]);

  async function ownerSees(author: RegExp) {
    await otherPhone.openVehicle('Van');
    await otherPhone.openTab('Alerts');
    await otherPhone.tap('All', 'radio');
    await otherPhone.sees('Charged overnight', author);
  }
  await otherPhone.signIn(owner.email);
  await ownerSees(/^Night shift · .*\d:\d\d/);
  await driver.api('deleteAccount', {});
  await otherPhone.relaunch();
  await ownerSees(/^A former member · /);
});

test('"It has a smart alternator" is one tap on an alert that ended by itself', async ({
  phone,
  site,
}) => {
  await openPairedVehicle(phone, site, [
    sampleReading(daysAgo(1), { alternator: 'low', voltageMv: 12_500 }),
    sampleReading(daysAgo(1) + 90_000, { alternator: 'ok', voltageMv: 14_200 }),
  ]);
  await phone.sees('It has a smart alternator');
  await phone.openTab('Alerts');
  await phone.sees('The running engine did not charge the battery enough.');
  await phone.tap('It has a smart alternator');
  await phone.sees('No open alerts');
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
