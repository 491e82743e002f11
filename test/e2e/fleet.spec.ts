import { MIXED_FLEET } from '../../dev/demo/mixedFleet';
import { seedAccount } from '../../dev/demo/seed';
import { fakeSensor } from '../fakes/fakeSensorLink';
import { freshAddress } from '../support/headlessPhone';
import { freshSerial, sampleReading } from '../support/samples';
import { expect, inDays, pairedVehicle, test, withFreshSerials } from './support/fixtures';

test('Fleet day: import 300, read the yard, find the worst, share 20 and set a date in 30 taps', async ({
  phone,
  site,
}) => {
  const fleet = Array.from({ length: 300 }, (_, place) => ({
    name: `${place >= 280 ? 'Harbour' : 'Van'} ${place + 1}`,
    serial: freshSerial(),
  }));
  const flat: Record<number, number> = { 7: 31, 21: 9, 33: 17 };
  const faultOf = (place: number) => (place < 43 ? 'none' : place < 47 ? 'busy' : 'outOfRange');
  await phone.hear(
    fleet
      .slice(0, 50)
      .map(({ serial }, place) =>
        fakeSensor(serial, { socPct: flat[place] ?? 90 }, { fault: faultOf(place) }),
      ),
  );
  const manager = await phone.signIn();
  const driver = freshAddress();
  phone.taps = 0;

  await phone.tap('Import vehicles');
  const rows = fleet.map(({ name, serial }, place) => `${name};Car;DP ${place};70 Ah;${serial}`);
  await phone.chooseFile(
    'Choose a file',
    'fleet.csv',
    ['Our fleet', '', 'NAME;Type;Plate;Capacity;Sensor serial', ...rows].join('\r\n'),
  );
  await phone.tap('Import 300 vehicles');

  await phone.tap('Read all nearby');
  await expect(phone.role('button', 'Retry the rest')).toBeVisible({ timeout: 90_000 });
  await expect(phone.app).toContainText('43Read4Busy253Out of range');
  await phone.tap('Done');

  await phone.tap('3 Needs attention', 'checkbox');
  await expect(phone.card('Van')).toHaveText([/^Van 22.*9.%/, /^Van 34.*17.%/, /^Van 8.*31.%/]);
  await phone.tap('3 Needs attention', 'checkbox');

  await phone.fill('Search', 'harbour');
  await phone.tap('More');
  await phone.tap('Select vehicles');
  await phone.tap('Select all 20');
  await phone.tap('Invite');
  await phone.fill('Your name', 'Harbour office');
  await phone.fill('E-mail address', driver);
  await phone.tap('Send invite');

  await phone.fill('Search', '');
  await phone.tap('Select all 300');
  await phone.tap('Add deadline');
  await phone.fill('Title', 'Inspection');
  await phone.pickDate(inDays(60));
  await phone.tap('Save');
  await phone.tap('Done');

  test.info().annotations.push({ type: 'taps', description: String(phone.taps) });
  expect(phone.taps).toBeLessThanOrEqual(30);
  const dated =
    'select from reminders join accounts a on a.id = created_by where email = $1 and due_date = $2';
  await expect.poll(async () => (await site.rows(dated, [manager, inDays(60)])).length).toBe(300);
  expect(await site.rows('select from invites where email = $1', [driver])).toHaveLength(20);
  const mailsToDriver = () =>
    site.mailbox.mails.filter(({ to }) => to === driver).map(({ subject }) => subject);
  await expect
    .poll(mailsToDriver)
    .toEqual(['Harbour office shared 20 vehicles with you on Cranklight']);
  expect(await phone.card('Van').count()).toBeLessThan(80);
});

test('the demo fleet shows every verdict, and its alerts and deadlines in one place', async ({
  phone,
  site,
}) => {
  const owner = await seedAccount(site, freshAddress(), withFreshSerials(MIXED_FLEET));
  await phone.signIn(owner.email);
  const verdicts = {
    'Old pickup': 'May not start',
    'Delivery van': 'Have the charging checked',
    'Holiday camper': 'Recharge soon',
    'Tipper truck': 'No recent reading',
    'Family car': 'Ready',
  };
  for (const [name, verdict] of Object.entries(verdicts)) {
    await expect(phone.card(name)).toContainText(verdict);
  }

  await phone.tap('Sort and filter');
  await phone.tap('Bus', 'radio');
  await phone.tap('Show 1 vehicle');
  await expect(phone.role('button', /Alternator/)).toHaveText([/^School bus/]);
  await phone.fill('Search', 'ek482');
  await phone.tap('Show all');
  await phone.fill('Search', 'ek482');
  await expect(phone.role('button', /Alternator/)).toHaveText([/^Family car/]);

  await phone.openTab('Deadlines');
  await expect(phone.role('group').first()).toContainText(/Old pickup.*Oil change.*days late/);
  await phone.openTab('Alerts');
  await phone.tap(/^Delivery van/);
  await phone.tap('Open vehicle');
  await phone.sees('Have the charging checked');
});

test('the list does not reorder under a finger', async ({ phone, site }) => {
  const { owner } = await pairedVehicle(site, [sampleReading(Date.now() - 60_000, { socPct: 70 })]);
  const busId = await owner.addVehicle({ name: 'Bus' });
  await owner.addReadings(busId, [sampleReading(Date.now() - 60_000, { socPct: 90 })]);
  await owner.sync();
  await phone.signIn(owner.email);
  const cards = phone.role('button', /Alternator/);
  await expect(cards).toHaveText([/^Van/, /^Bus/]);

  const finger = await phone.page.context().newCDPSession(phone.page);
  await finger.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 200, y: 130 }],
  });
  await owner.addReadings(busId, [sampleReading(Date.now(), { socPct: 10 })]);
  await owner.sync();
  await phone.setSystem({ online: false });
  await phone.setSystem({ online: true });
  await expect.poll(() => phone.titlesIn('tray')).toEqual(['Bus: Deep discharge']);
  await expect(cards).toHaveText([/^Van/, /^Bus/]);

  await finger.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  await expect(cards).toHaveText([/^Bus/, /^Van/]);
});
