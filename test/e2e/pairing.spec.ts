import { fakeSensor } from '../fakes/fakeSensorLink';
import { freshSerial } from '../support/samples';
import { expect, pairedVehicle, test } from './support/fixtures';
import { openNewVehicle } from './tours/tour';

test('pairing explains a denied permission, an empty scan and a sensor that is taken', async ({
  phone,
  site,
}) => {
  const stranger = await pairedVehicle(site);
  const { owner, serial } = await pairedVehicle(site);
  await owner.addVehicle({ name: 'Tractor' });
  await owner.sync();
  await phone.page.clock.install();
  await phone.hear([]);
  await phone.setSystem({ radio: 'denied' });
  await phone.signIn(owner.email);
  await phone.openVehicle('Tractor');
  await phone.tap('Pair sensor');

  await phone.sees(/needs Bluetooth permission/);
  await phone.tap('Open settings');
  expect((await phone.system()).settingsOpened).toBe(1);

  await phone.setSystem({ radio: 'ready' });
  await phone.tap('Retry');
  await phone.sees('Looking for sensors…');
  await phone.page.clock.fastForward(15_000);
  await phone.sees('No sensor found');

  await phone.hear([fakeSensor(stranger.serial), fakeSensor(serial)]);
  await phone.tap('Retry');
  await phone.tap(new RegExp(stranger.serial), 'radio');
  await phone.tap('Pair');
  await phone.sees('Sensor registered to another account', 'Contact support');

  await phone.tap(new RegExp(serial), 'radio');
  await phone.tap('Integrated chip', 'radio');
  await phone.tap('Pair');
  await phone.sees(/This sensor is paired with Van/);
  await phone.tap('Move sensor');
  await phone.sees('Read now', serial, /Sensor · Integrated chip/);

  await phone.tap('Unpair sensor');
  await phone.tap('Unpair sensor');
  await phone.sees('Pair sensor');
});

test("a lone sensor is chosen and read at once, without its last owner's last start", async ({
  phone,
  site,
}) => {
  const seller = await pairedVehicle(site);
  await seller.owner.api('unpairSensor', { params: { id: seller.vehicleId } });
  await phone.hearOne(seller.serial, { socPct: 81, crankMinMv: 9700 });
  await openNewVehicle(phone, site);
  await phone.tap('Pair sensor');
  await phone.tap('Pair');
  await phone.sees('Ready', '81 %', 'Read now');

  await phone.hearOne(seller.serial, { crankMinMv: 9900 });
  await phone.tap('Read now');
  await phone.openTab('Statistics');
  await phone.sees(/9\.90.V/, /^Before /);
  await expect(phone.text(/9\.70.V/)).toHaveCount(0);
});

test('the sensor that is being paired stays chosen when another is heard', async ({
  phone,
  site,
}) => {
  const owner = await site.phone();
  await owner.addVehicle();
  await owner.sync();
  const [first, second] = [fakeSensor(freshSerial()), fakeSensor(freshSerial())];
  await phone.hear([first]);
  await phone.signIn(owner.email);
  await phone.openVehicle('Van');
  await phone.tap('Pair sensor');
  await phone.tap('Integrated chip', 'radio');
  await phone.hear([first, second]);
  await phone.sees(new RegExp(second.serial));
  await phone.tap('Pair');
  await phone.sees(first.serial, /Sensor · Integrated chip/);
});
