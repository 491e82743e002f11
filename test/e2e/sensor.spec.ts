import { DAY_MS, HOUR_MS } from '../../src/domain/common/time';
import { fakeSensor } from '../fakes/fakeSensorLink';
import { encodeFrame } from '../fakes/frames';
import { sampleReading } from '../support/samples';
import { expect, openPairedVehicle, pairedVehicle, test } from './support/fixtures';

const GREY = 'rgb(156, 156, 180)';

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
  await phone.sees('Sensor registered to another account');

  await phone.tap(new RegExp(serial), 'radio');
  await phone.tap('Integrated chip', 'radio');
  await phone.tap('Pair');
  await phone.sees(/This sensor is paired with Van/);
  await phone.tap('Move sensor');
  await phone.sees('Read now', serial, /Sensor · Integrated chip/);

  await phone.tap('Unpair sensor');
  await phone.tap('Unpair sensor');
  await phone.sees('This vehicle has no sensor yet.');
});

test('a busy sensor says so, and one out of range greys the last reading', async ({
  phone,
  site,
}) => {
  const { serial } = await openPairedVehicle(phone, site, [sampleReading(Date.now() - HOUR_MS)]);
  await phone.hearOne(serial, {}, 'busy');
  await phone.tap('Read now');
  await phone.sees('Sensor busy, retry');

  await phone.hearOne(serial, { socPct: 81 });
  await phone.tap('Read now');
  await expect(phone.text('81 %')).not.toHaveCSS('color', GREY);
  await phone.hear([]);
  await phone.sees('Sensor out of range');
  await expect(phone.text('81 %')).toHaveCSS('color', GREY);
});

test('the stream ends on leaving the vehicle, and in the background', async ({ phone, site }) => {
  const { serial } = await openPairedVehicle(phone, site);
  await phone.hearOne(serial);
  await phone.tap('Read now');
  await phone.sees('Live');
  await phone.tap('Back');
  await phone.openVehicle('Van');

  await phone.tap('Read now');
  await phone.sees('Live');
  await phone.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await phone.sees('Read now', 'Read just now');
});

test('a live frame redraws only the figure that it changed', async ({ phone, site }) => {
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.relaunch();
  const { serial } = await openPairedVehicle(phone, site);
  await phone.hearOne(serial);
  await phone.tap('Read now');
  await expect.poll(() => phone.titlesIn('scheduled')).toHaveLength(1);

  const changes = await phone.app.evaluateHandle((root) => {
    const seen: (string | null)[] = [];
    const observer = new MutationObserver((records) =>
      seen.push(...records.map(({ attributeName, target }) => attributeName ?? target.textContent)),
    );
    observer.observe(root, {
      subtree: true,
      childList: true,
      characterData: true,
      attributes: true,
    });
    return seen;
  });
  await phone.hearOne(serial, { voltageMv: 12_550 });
  await phone.sees('12.55 V');
  expect((await changes.jsonValue()).sort()).toEqual(['12.55\u00a0V', 'aria-label']);
});

test('a start that brings no charging reads "No charging seen after the start"', async ({
  phone,
  site,
}) => {
  await phone.page.clock.install();
  const { serial } = await openPairedVehicle(phone, site);
  await phone.hearOne(serial);
  await phone.tap('Read now');
  await phone.sees('Ready');
  await phone.hearOne(serial, { crankMinMv: 9800, voltageMv: 12_300 });
  await phone.sees('12.30 V');

  await phone.setSystem({ online: false });
  await phone.sees('Showing saved data');
  await phone.page.clock.runFor(61_000);
  await phone.sees('Have the charging checked', 'No charging seen after the start.');
});

test('Parked camper: from healthy to the early warning, without a tap on Read now', async ({
  phone,
  site,
}) => {
  const { owner, serial } = await pairedVehicle(site, [], {
    name: 'Camper',
    type: 'camper',
    capacityAh: 100,
  });
  const parkedAt = Date.now();
  async function jumpTo(moment: number) {
    site.travel(moment - site.now());
    await phone.page.clock.setSystemTime(moment);
  }
  async function openBesideIt(day: number) {
    const socPct = 96 - 2 * day;
    await phone.hearOne(serial, { socPct });
    await jumpTo(parkedAt + day * DAY_MS);
    await phone.relaunch();
    await expect(phone.card('Camper')).toContainText(`just now${socPct} %`);
  }
  await phone.setSystem({ radio: 'ready', permission: 'granted' });
  await phone.signIn(owner.email);

  await openBesideIt(0);
  await phone.openVehicle('Camper');
  await phone.sees('Ready', /Too little data for a forecast/);

  for (const day of [3, 6, 9, 12]) await openBesideIt(day);
  await expect(phone.card('Camper')).toContainText(/Ready.*half empty around.*High drain/);
  await phone.openVehicle('Camper');
  await phone.sees(
    /^−2\.0.% a day · about 8\d.mA$/,
    /^Down to 50.%: /,
    /^Down to 20.%: /,
    'High drain',
  );

  const lastWarning = async () => {
    const { scheduled } = await phone.system();
    const upToDate = scheduled.some(
      ({ title, at }) => title.includes('No recent') && at >= parkedAt + 19 * DAY_MS,
    );
    return upToDate ? scheduled.find(({ title }) => title === 'Camper: Recharge soon') : undefined;
  };
  await expect.poll(lastWarning).toBeDefined();
  const warnedOnDay = ((await lastWarning())!.at - parkedAt) / DAY_MS;
  // It truly falls to 50 % on day 23.
  expect(warnedOnDay).toBeGreaterThan(17);
  expect(warnedOnDay).toBeLessThan(21);

  await phone.hear([]);
  await jumpTo(parkedAt + 21 * DAY_MS);
  await expect.poll(() => phone.titlesIn('tray')).toContain('Camper: Recharge soon');
  await phone.setSystem({ tapped: (await phone.system()).tray[0]!.target });
  await phone.sees('No recent reading', /If it stayed parked, it is at about 54.% by now/);

  await openBesideIt(21);
  await expect(phone.card('Camper')).toContainText('Recharge soon');
  await expect(phone.card('Camper')).not.toContainText('alert');
});

test('the workbench plays a frame file to the gauge, into PostgreSQL and onto a second phone', async ({
  phone,
  site,
  context,
}) => {
  const { owner, serial, vehicleId } = await openPairedVehicle(phone, site);
  await phone.page.setViewportSize({ width: 1100, height: 900 });
  const workbench = phone.page.getByRole('complementary', { name: 'Workbench' });
  await expect(workbench).toContainText(
    `${await site.codeFor(owner.email)} is your Cranklight code`,
  );
  await expect(workbench.getByLabel('Serial')).toHaveValue(serial);
  await workbench.getByRole('button', { name: 'Simulate it' }).click();

  const lines = [12_480, 14_010, 14_230].map(
    (voltageMv, place) => `${place / 2} ${Buffer.from(encodeFrame({ voltageMv })).toString('hex')}`,
  );
  await workbench.getByLabel('Play a frame file').setInputFiles({
    name: 'start.frames',
    mimeType: 'text/plain',
    buffer: Buffer.from(lines.join('\n')),
  });
  await expect(workbench).toContainText('plays 3 frames');
  await phone.tap('Read now');
  await phone.sees('14.23 V', 'OK');

  const sql = `select voltage_mv as kept, battery->'latest'->'voltageMv' as latest from readings join vehicles on id = vehicle_id where id = $1`;
  await expect.poll(() => site.rows(sql, [vehicleId])).toEqual([{ kept: 12_480, latest: 14_230 }]);

  const [opened] = await Promise.all([
    context.waitForEvent('page'),
    workbench.getByRole('link', { name: 'Open another phone' }).click(),
  ]);
  const second = phone.in(opened);
  await second.signIn(owner.email);
  await second.openVehicle('Van');
  await second.sees('14.23 V');
});
