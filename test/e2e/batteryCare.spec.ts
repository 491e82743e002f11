import { HOUR_MS } from '../../src/domain/common/time';
import { freshSerial, sampleReading } from '../support/samples';
import type { BrowserPhone } from './support/browserPhone';
import {
  daysAgo,
  expect,
  inDays,
  openPairedVehicle,
  pairedVehicle,
  test,
} from './support/fixtures';

async function pickDate(phone: BrowserPhone, label: string, date: string) {
  await phone.tap(new RegExp(`^${label}:`));
  await phone.fill(label, date);
}

test('Park until: it answers without a measured drain, keeps the plan, and a drive ends it', async ({
  phone,
  site,
}) => {
  await phone.setSystem({ permission: 'granted' });
  const { serial } = await openPairedVehicle(phone, site, [sampleReading(Date.now() - HOUR_MS)]);
  await phone.setSystem({ online: false });
  await phone.tap(/^Park until/);
  await phone.sees('It should start', /^Expected charge: \d+–\d+.%$/, /^This is an estimate/);
  await pickDate(phone, 'Return date', inDays(120));
  await phone.sees('It will not start', /^Connect a maintenance charger/);
  await phone.tap('Save plan');
  await phone.sees(/^Parked until/);

  const beforeReturn = async () =>
    (await phone.system()).scheduled.flatMap(({ title, at }) => (at < daysAgo(-119) ? title : []));
  await expect.poll(beforeReturn).toEqual(['Van: Recharge soon']);

  await phone.hearOne(serial, { voltageMv: 14_200, alternator: 1 });
  await phone.tap('Read now');
  await phone.sees('Engine running');
  await expect(phone.text(/^Parked until/)).toBeHidden();
});

test('Park until: on a charger, a falling charge says that the charger seems to be off', async ({
  phone,
  site,
}) => {
  const { serial } = await openPairedVehicle(phone, site, [
    sampleReading(Date.now() - HOUR_MS, { socPct: 100 }),
  ]);
  await phone.tap(/^Park until/);
  await pickDate(phone, 'Return date', inDays(40));
  await phone.sees('Risky');
  await phone.tap('Yes', 'radio');
  await phone.tap('7 days', 'radio');
  await phone.tap('Save plan');
  await phone.sees('It should start', /look in every 7 days/);

  await phone.hearOne(serial, { socPct: 80 });
  await phone.tap('Read now');
  await phone.sees('Recharge soon', /^The charger seems to be off/);
});

test('On a charger: one tap tells it from the engine, and it says when it will be full', async ({
  phone,
  site,
}) => {
  await phone.page.clock.install();
  await phone.setSystem({ permission: 'granted' });
  const { serial } = await openPairedVehicle(phone, site);
  await phone.setSystem({ online: false });
  await phone.hearOne(serial, { voltageMv: 13_100, socPct: 60 });
  await phone.tap('Read now');
  await phone.sees('Have the charging checked');
  await phone.tap('The engine is off');
  await phone.sees(
    'Ready',
    'On a charger',
    'Leave it charging until it is full.',
    /says when it will be full/,
  );

  await phone.tap('Stop reading');
  await phone.page.clock.fastForward(HOUR_MS);
  await phone.hearOne(serial, { voltageMv: 13_900, socPct: 70 });
  await phone.tap('Read now');
  await phone.sees('+10 %', /^Full around/);
  await expect.poll(() => phone.titlesIn('scheduled')).toContain('Van: About full');
});

test('On a charger: too high a voltage names the charger, and not the alternator', async ({
  phone,
  site,
}) => {
  const { serial } = await openPairedVehicle(phone, site);
  await phone.hearOne(serial, { voltageMv: 14_200, alternator: 1 });
  await phone.tap('Read now');
  await phone.sees('OK');
  await phone.tap('Stop reading');
  await phone.hearOne(serial, { voltageMv: 15_600 });
  await phone.tap('Read now');
  await phone.sees(/^Unplug the charger/);
  await phone.openTab('Alerts');
  await expect(phone.role('group', 'Charger overcharge')).toContainText(
    /15\.60.V · healthy 13\.2–14\.8.V/,
  );
  await phone.hearOne(serial, { voltageMv: 13_600 });
  await phone.sees(/· Recovered$/);
});

test('Battery record: a wrong date is refused, and a warranty adds its deadline', async ({
  phone,
  site,
}) => {
  await openPairedVehicle(phone, site, [sampleReading(daysAgo(1), { remainingMonths: 5 })]);
  await phone.sees('Replace soon');
  await phone.tap('Battery replaced');
  await phone.fill('Battery model', 'L3 760 A');
  await pickDate(phone, 'Warranty ends', inDays(-3));
  await phone.tap('Battery replaced');
  await phone.sees('Choose a day after the fitting date.');
  await phone.fill('Warranty ends', inDays(700));
  await phone.tap('Battery replaced');
  await phone.sees(/^L3 760 A\sFitted .*\sWarranty until/);

  await phone.tap('Edit battery details');
  await phone.fill(phone.t.field.capacityAh, '74');
  await phone.tap('Save');
  await phone.sees(/^L3 760 A · 74.Ah/);
  await phone.openTab('Deadlines');
  await phone.sees('Battery warranty ends');
});

test('Battery record: a new battery with a built-in chip leads to pairing it', async ({
  phone,
  site,
}) => {
  const { owner, serial, vehicleId } = await pairedVehicle(site, [sampleReading(daysAgo(1))]);
  await owner.api('pairSensor', { body: { vehicleId, serial, kind: 'integrated' } });
  const chip = freshSerial();
  await phone.hearOne(chip, { socPct: 97 });
  await phone.signIn(owner.email);
  await phone.openVehicle('Van');
  await phone.tap('Battery replaced');
  await phone.tap('Battery replaced');
  await phone.sees('Sensors nearby');
  await phone.tap('Back');
  await phone.tap('Pair the new battery');
  await phone.tap('Pair');
  await phone.sees('Ready', '97 %', chip, /Sensor · Integrated chip/);
});
