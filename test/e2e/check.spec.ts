import type { Frame } from '../../src/domain/sensor/frame';
import type { BrowserPhone } from './support/browserPhone';
import { expect, openPairedVehicle, test, type TestSite } from './support/fixtures';

/** Opens the check. `show` makes the sensor send these values, and lets that many seconds pass. */
async function openCheck(phone: BrowserPhone, site: TestSite, first: Partial<Frame>) {
  await phone.page.clock.install();
  const paired = await openPairedVehicle(phone, site);
  await phone.setSystem({ online: false });
  await phone.hearOne(paired.serial, first);
  await phone.tap(/^Alternator.*Check is due/);
  await phone.sees('Never run an engine in a closed garage.');
  await phone.tap('Begin the check');

  async function hold(order: string, values: Partial<Frame>, seconds = 0) {
    await phone.role('heading', order).waitFor();
    await phone.hearOne(paired.serial, values);
    for (let passed = 0; passed < seconds; passed += 4) await phone.page.clock.fastForward(4000);
  }
  return { ...paired, hold };
}

test('Guided check: a sound car passes offline, and the result reaches another phone', async ({
  phone,
  otherPhone,
  site,
}) => {
  const { owner, hold } = await openCheck(phone, site, {});
  await hold('Leave everything off', {}, 15);
  await hold('Start the engine', { voltageMv: 14_250, alternator: 1, crankMinMv: 10_100 });
  await hold('Let it idle', { voltageMv: 14_250, alternator: 1, crankMinMv: 10_100 }, 35);
  await hold(
    'Turn on the lights and blower',
    { voltageMv: 13_900, alternator: 1, crankMinMv: 10_100 },
    45,
  );
  await phone.sees('Battery and charging are fine', '12.60 V', '10.10 V', '14.25 V', '13.90 V');
  await phone.tap('Done');

  site.travel((await phone.page.evaluate(() => Date.now())) - site.now());
  await phone.setSystem({ online: true });
  await expect(phone.text('pending sync')).toBeHidden();
  await otherPhone.signIn(owner.email);
  await otherPhone.openVehicle('Van');
  await otherPhone.sees(/· Battery and charging are fine$/);
});

test('Guided check: a running 24 V truck and a lost link end in weak charging under load', async ({
  phone,
  site,
}) => {
  const idling = { voltageMv: 28_200, alternator: 1 };
  const { serial, hold } = await openCheck(phone, site, idling);
  await phone.sees('Switch the engine off');
  await phone.tap('Check only the charging');
  await hold('Let it idle', idling, 35);
  await phone.sees('Turn on the lights and blower');
  await phone.hear([]);
  await phone.sees('Sensor out of range');
  await phone.hearOne(serial, idling);
  await phone.tap('Connect again');
  await phone.sees('28.20 V');
  await hold('Turn on the lights and blower', { voltageMv: 25_100, alternator: 2 }, 45);
  await phone.sees(
    'The charging gives way under load',
    /^Too low · healthy 26\.4–29\.6.V/,
    'Not measured',
  );
});

test('Guided check: a failed start blames the battery, and the next check is compared with it', async ({
  phone,
  site,
}) => {
  const { hold } = await openCheck(phone, site, { voltageMv: 12_300 });
  await hold('Leave everything off', { voltageMv: 12_100, crankMinMv: 6900 });
  await hold('Start the engine', { voltageMv: 12_100, crankMinMv: 6900 }, 62);
  await phone.sees('The battery is too weak to start it');
  await phone.tap('Done');
  await phone.sees('May not start', /^The last start failed/);

  await phone.tap(/^Check battery and charging/);
  await phone.tap('Begin the check');
  await hold('Leave everything off', { voltageMv: 12_100, crankMinMv: 7300 });
  await phone.tap('It will not start');
  await phone.sees('7.30 V', /was 6\.90.V/);
});
