import { HOUR_MS } from '../../src/domain/common/time';
import { freshAddress } from '../support/headlessPhone';
import { freshSerial, sampleReading } from '../support/samples';
import type { BrowserPhone } from './support/browserPhone';
import { expect, inDays, openPairedVehicle, test } from './support/fixtures';

async function startDeadline(phone: BrowserPhone, title: string) {
  await phone.openTab('Deadlines');
  await phone.tap('Add deadline');
  await phone.fill('Title', title);
}

test('Acceptance 1: a new account starts empty', async ({ phone }) => {
  await phone.signIn();
  await phone.relaunch();
  await phone.sees('No vehicles yet');
  await expect(phone.role('button', 'Add vehicle')).toBeVisible();
});

test('Acceptance 2: a start-stop vehicle is not saved', async ({ phone, site }) => {
  await phone.signIn();
  await phone.tap('Add vehicle');
  await phone.fill('Name', 'Hybrid hatchback');
  await phone.tap('Yes', 'radio');
  await phone.tap('Save');

  await phone.sees('Start-stop vehicles are not supported');
  await expect(phone.role('textbox', 'Name')).toHaveValue('Hybrid hatchback');
  await phone.tap('Back');
  await phone.sees('No vehicles yet');
  expect(await site.rows(`select from vehicles where name = 'Hybrid hatchback'`)).toEqual([]);
});

test('Acceptance 3: pairing shows the serial, and Read now returns values', async ({
  phone,
  site,
}) => {
  const serial = freshSerial();
  await phone.hearOne(serial, { socPct: 77 });
  await phone.signIn();
  await phone.tap('Add vehicle');
  await phone.fill('Name', 'Panda');
  await phone.tap('Save');

  await phone.tap('Pair sensor');
  await phone.tap(new RegExp(`${serial}.*-58.dBm`), 'radio');
  await phone.tap('Kit', 'radio');
  await phone.tap('Pair');
  await phone.tap('Read now');

  await phone.sees(serial, '77 %', 'Live');
  expect(await site.rows('select kind from sensors where serial = $1', [serial])).toEqual([
    { kind: 'kit' },
  ]);
});

test('Acceptance 4: a live reading shows 85 %, 12.60 V and alternator Unknown', async ({
  phone,
  site,
}) => {
  const { serial } = await openPairedVehicle(phone, site);
  await phone.hearOne(serial, { voltageMv: 12_600, socPct: 85, healthPct: 90 });
  await phone.tap('Read now');

  await expect(phone.role('img', /State of charge 85.%, at 12.60.V/)).toContainText('85 %');
  await phone.sees('12.60 V', 'Ready');
  await expect(phone.role('group', 'Alternator')).toContainText('Unknown');
  await expect(phone.role('group', 'Remaining life')).toContainText('90 %');
});

test('Acceptance 5: a low alternator raises one critical alert', async ({ phone, site }) => {
  const { serial, vehicleId } = await openPairedVehicle(phone, site);
  await phone.hearOne(serial, { voltageMv: 12_900, alternator: 2 });
  await phone.tap('Read now');
  await expect(phone.role('group', 'Alternator')).toContainText('Low charge');

  const sql =
    'select type, severity, last_seen_at > created_at as "seenAgain" from alerts where vehicle_id = $1';
  await expect
    .poll(() => site.rows(sql, [vehicleId]))
    .toEqual([{ type: 'alternatorLow', severity: 'critical', seenAgain: true }]);
  await phone.openTab('Alerts');
  await expect(phone.role('group')).toHaveText([/Alternator low.*12\.90.V.*Critical/]);
  await expect.poll(() => phone.titlesIn('tray')).toEqual(['Van: Alternator low']);
});

test('Acceptance 6: a bad frame is not stored, and the last value stays', async ({
  phone,
  site,
}) => {
  const { serial, vehicleId } = await openPairedVehicle(phone, site, [
    sampleReading(Date.now() - HOUR_MS),
  ]);
  await phone.hearOne(serial, { socPct: 12 }, 'badChecksum');
  await phone.tap('Read now');

  await phone.sees(/data is unreadable/, '85 %', 'Read 1 h ago');
  await phone.tap('Back');
  await phone.tap('Sync now');
  await phone.sees('Everything is up to date');
  expect(
    await site.rows('select soc_pct from readings where vehicle_id = $1', [vehicleId]),
  ).toEqual([{ soc_pct: 85 }]);
});

test('Acceptance 7: a deadline within its lead time is due, with a notification', async ({
  phone,
  site,
}) => {
  await phone.page.clock.setFixedTime(`${inDays(0)}T12:00:00Z`);
  await openPairedVehicle(phone, site);
  await startDeadline(phone, 'Insurance');
  await phone.pickDate(inDays(10));
  await phone.fill('Notify days before', '10');
  await phone.tap('Save');

  await phone.sees('Insurance', 'Due');
  await expect.poll(() => phone.titlesIn('scheduled')).toEqual(['Van: Insurance']);
});

test('Acceptance 8: a yearly deadline returns on 31 Jan of the next year', async ({
  phone,
  site,
}) => {
  const year = new Date().getFullYear() + 1;
  await openPairedVehicle(phone, site);
  await startDeadline(phone, 'Road tax');
  await phone.pickDate(`${year}-01-31`);
  await phone.tap('Yearly', 'radio');
  await phone.tap('Save');
  await phone.tap('Mark done: Road tax');

  await expect(phone.role('group', 'Road tax')).toHaveText([
    new RegExp(`31 Jan ${year + 1}.*Pending`),
    new RegExp(`31 Jan ${year}.*Done`),
  ]);
});

test('Acceptance 9: a second phone shows the same vehicle, readings and deadlines', async ({
  phone,
  otherPhone,
  site,
}) => {
  const { owner, serial, vehicleId } = await openPairedVehicle(phone, site);
  await phone.hearOne(serial, { voltageMv: 12_430, socPct: 68 });
  await phone.tap('Read now');
  await phone.sees('68 %');
  await startDeadline(phone, 'Service');
  await phone.tap('Save');
  await expect
    .poll(() => site.rows('select from reminders where vehicle_id = $1', [vehicleId]))
    .toHaveLength(1);

  await otherPhone.signIn(owner.email);
  await expect(otherPhone.card('Van')).toContainText('68 %');
  await otherPhone.openVehicle('Van');
  await otherPhone.sees(serial, '12.43 V');
  await otherPhone.openTab('Statistics');
  await otherPhone.sees(/68.% · 12\.43.V/);
  await otherPhone.openTab('Deadlines');
  await otherPhone.sees('Service');
});

test('Acceptance 10: a deadline added offline reaches the cloud after a relaunch', async ({
  phone,
  site,
}) => {
  const { vehicleId } = await openPairedVehicle(phone, site);
  const inCloud = () => site.rows('select title from reminders where vehicle_id = $1', [vehicleId]);
  await phone.setSystem({ online: false });
  await phone.relaunch();
  await phone.sees('Showing saved data');

  await phone.openVehicle('Van');
  await startDeadline(phone, 'Winter tyres');
  await phone.tap('Save');
  await expect(phone.role('group', 'Winter tyres')).toContainText('pending sync');
  await phone.relaunch();
  await phone.sees('Showing saved data', 'pending sync');
  expect(await inCloud()).toEqual([]);

  await phone.setSystem({ online: true });
  await phone.relaunch();
  await expect.poll(inCloud).toEqual([{ title: 'Winter tyres' }]);
  await expect(phone.card('Van')).not.toContainText('pending sync');
  await expect(phone.text('Showing saved data')).toBeHidden();
});

test('Acceptance 11: a viewer sees the shared vehicle, with no delete option', async ({
  phone,
  otherPhone,
  site,
}) => {
  const viewer = freshAddress();
  await openPairedVehicle(phone, site);
  await phone.tap('Sharing');
  await phone.tap('Invite a viewer');
  await phone.fill('E-mail address', ` ${viewer.toUpperCase()} `);
  await phone.fill('Your name', 'Depot office');
  await phone.tap('Send invite');
  await phone.sees('Pending invites', viewer);
  await expect
    .poll(() => site.mailbox.mails.find(({ to }) => to === viewer)?.text)
    .toMatch(/^- Van, shared by Depot office\n[^@]*$/);

  await otherPhone.signIn(viewer);
  await otherPhone.openVehicle('Van');
  await expect(otherPhone.role('button', 'Read now')).toBeVisible();
  await expect(otherPhone.role('button', /Delete|Edit|Unpair/)).toHaveCount(0);
  await startDeadline(otherPhone, 'Wash');
  await otherPhone.tap('Save');
  await otherPhone.tap('Edit: Wash');
  await expect(otherPhone.role('button', 'Save')).toBeVisible();
  await expect(otherPhone.role('button', /Delete/)).toHaveCount(0);
});

test('Acceptance 12: a vehicle without a catalog match gets the universal kit', async ({
  phone,
}) => {
  await phone.signIn();
  await phone.tap('Compatibility check');
  await phone.fill('Make', 'Trabant');
  await phone.fill('Model', '601');
  await phone.fill('Year', '1985');
  await phone.tap('Check');
  await phone.sees('No listed battery; the universal kit fits standard batteries');
});
