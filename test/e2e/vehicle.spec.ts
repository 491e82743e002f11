import { DAY_MS, HOUR_MS } from '../../src/domain/common/time';
import { sampleDeadline, sampleReading } from '../support/samples';
import { expect, inDays, openPairedVehicle, pairedVehicle, test } from './support/fixtures';

const daysAgo = (days: number) => Date.now() - days * DAY_MS;

test('the vehicle form names each fault, keeps its draft, and deletes only after asking', async ({
  phone,
  site,
}) => {
  const { vehicleId } = await openPairedVehicle(phone, site, [
    sampleReading(daysAgo(1), { socPct: 30 }),
  ]);
  await phone.tap('Edit vehicle');
  await phone.fill('Name', 'x'.repeat(41));
  await phone.fill('Year', '1949');
  await phone.fill('Capacity (Ah)', '251');
  await phone.tap('Save');
  await expect(phone.role('alert')).toHaveText([
    /1 to 40 characters/,
    /from 1950/,
    /from 10 to 250/,
  ]);

  await phone.tap('Back');
  await phone.tap('Edit vehicle');
  await expect(phone.role('textbox', 'Year')).toHaveValue('1949');
  await phone.tap('Discard');
  await expect(phone.role('textbox', 'Name')).toHaveValue('Van');
  await phone.fill('Name', 'x'.repeat(40));
  await phone.fill('Year', '1950');
  await phone.fill('Capacity (Ah)', '250');
  await phone.tap('Save');
  await phone.sees('x'.repeat(40), 'Car · 1950');

  await phone.tap('Edit vehicle');
  await phone.tap('Delete vehicle');
  await phone.tap('Cancel');
  await phone.tap('Delete vehicle');
  await phone.tap('Delete');
  await phone.sees('No vehicles yet');
  const sql =
    'select from readings where vehicle_id = $1 union all select from alerts where vehicle_id = $1';
  await expect.poll(() => site.rows(sql, [vehicleId])).toEqual([]);
});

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

test('statistics show each period, the value under the finger and the cranks, offline too', async ({
  phone,
  site,
}) => {
  await openPairedVehicle(phone, site, [
    sampleReading(daysAgo(80), { socPct: 56, voltageMv: 12_200 }),
    sampleReading(daysAgo(20), { socPct: 64, crankMinMv: 9870 }),
    sampleReading(daysAgo(2), { socPct: 90 }),
    sampleReading(daysAgo(1), { socPct: 80 }),
  ]);
  await phone.openTab('Statistics');
  await expect(phone.role('img', /^Chart of 7 days. Charge from 80.% to 90.%/)).toBeVisible();
  await phone.sees('85 %', 'No starts were seen in this period.');

  await phone.setSystem({ online: false });
  await phone.relaunch();
  await phone.openVehicle('Van');
  await phone.openTab('Statistics');
  await phone.tap('30 days', 'radio');
  await phone.sees('64 %', '78 %', 'Lowest 9.87 V');
  await phone.tap('90 days', 'radio');
  await phone.role('img', /^Chart of 90 days/).click({ position: { x: 70, y: 60 } });
  await phone.sees(/56.% · 12\.20.V$/);
  await phone.tap('Later reading');
  await phone.sees(/64.% · 12\.60.V$/);
  expect((await phone.download('Export readings')).trim().split('\n')).toHaveLength(5);
});

test('history that is not downloaded never reads "No readings yet"', async ({ phone, site }) => {
  await phone.page.route(`${site.url}/sync`, (route) =>
    route.request().postDataJSON()?.history.length ? route.abort() : route.continue(),
  );
  const { owner } = await openPairedVehicle(phone, site, [sampleReading(daysAgo(1))]);
  await phone.openTab('Statistics');
  await phone.sees('History not downloaded yet');

  await owner.addVehicle({ name: 'Unread' });
  await owner.sync();
  await phone.page.unrouteAll();
  await phone.relaunch();
  await phone.openVehicle('Unread');
  await phone.openTab('Statistics');
  await phone.sees('No readings yet');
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

test('a removed member loses the vehicle and its notifications, and is told what was refused', async ({
  phone,
  otherPhone,
  site,
}) => {
  const { owner, vehicleId } = await pairedVehicle(site, [sampleReading(daysAgo(1))]);
  const email = await otherPhone.signIn();
  await owner.api('invite', { params: { id: vehicleId }, body: { email } });
  await otherPhone.tap('Sync now');
  await otherPhone.openVehicle('Van');
  await expect.poll(() => otherPhone.titlesIn('scheduled')).toEqual(['Van: No recent reading']);
  await expect
    .poll(() => site.rows('select state from invites where email = $1', [email]))
    .toEqual([{ state: 'accepted' }]);
  await otherPhone.setSystem({ online: false });
  await otherPhone.openTab('Deadlines');
  await otherPhone.tap('Add deadline');
  await otherPhone.fill('Title', 'Wipers');
  await otherPhone.tap('Save');

  await phone.signIn(owner.email);
  await phone.openVehicle('Van');
  await phone.tap('Sharing');
  await phone.tap(`Remove ${email}`);
  await phone.tap('Remove');
  await phone.sees('Members');
  await expect(phone.text(email)).toBeHidden();

  await otherPhone.setSystem({ online: true });
  await otherPhone.sees('No vehicles yet', /Van: new deadline “Wipers”\. .*no longer shared/);
  await expect.poll(() => otherPhone.titlesIn('scheduled')).toEqual([]);
  await otherPhone.tap('OK');
  await expect(otherPhone.text(/Wipers/)).toBeHidden();
});

test('a viewer sees names but no addresses, and can leave', async ({ phone, site }) => {
  const { owner, vehicleId } = await pairedVehicle(site);
  await owner.submit({ type: 'profile.edit', data: { displayName: 'Depot office' } });
  await owner.sync();
  await owner.api('invite', { params: { id: vehicleId }, body: { email: await phone.signIn() } });
  await phone.tap('Sync now');
  await phone.openVehicle('Van');
  await phone.tap('Sharing');
  await phone.sees('Depot office', 'Owner', 'Viewer');
  await expect(phone.app).not.toContainText(owner.email);

  await phone.tap('Leave vehicle');
  await phone.tap('Leave vehicle');
  await phone.sees('No vehicles yet');
});

test('compatibility is prefilled from a vehicle, and a failed request shows no result', async ({
  phone,
  site,
}) => {
  const { owner } = await pairedVehicle(site, [], {
    make: 'mercedes benz',
    model: 'Sprinter 313',
    year: 2018,
  });
  await phone.signIn(owner.email);
  await phone.openVehicle('Van');
  await phone.tap('Compatibility check');
  await phone.tap('Check');
  await phone.sees('SAMPLE-L5-95', 'The kit does not fit');

  await phone.setSystem({ online: false });
  await phone.fill('Year', '2019');
  await phone.tap('Check');
  await phone.sees(/This needs a connection/);
  await expect(phone.text(/universal kit|SAMPLE/)).toBeHidden();

  await phone.tap('Yes', 'radio');
  await phone.sees('Not compatible');
});
