import { DAY_MS, HOUR_MS } from '../../src/domain/common/time';
import { sampleReading } from '../support/samples';
import { expect, openPairedVehicle, pairedVehicle, test } from './support/fixtures';

const GREY = 'rgb(156, 156, 180)';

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
  // The trace moves with every frame.
  const besideTheTrace = (await changes.jsonValue()).filter(
    (change) => !['d', 'cx', 'cy'].includes(change!),
  );
  expect(besideTheTrace.sort()).toEqual(['12.55\u00a0V', 'aria-label']);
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
  expect(warnedOnDay).toBeGreaterThan(16);
  expect(warnedOnDay).toBeLessThan(21);

  await phone.hear([]);
  await phone.page.goto('about:blank');
  await jumpTo(parkedAt + 21 * DAY_MS);
  await phone.page.goto(site.appUrl);
  await expect.poll(() => phone.titlesIn('tray')).toContain('Camper: Recharge soon');
  await phone.setSystem({ tapped: (await phone.system()).tray[0]!.target });
  await phone.sees('Recharge soon', /If it stayed parked, it is at about 54.% by now/);

  await openBesideIt(21);
  await expect(phone.card('Camper')).toContainText('Recharge soon');
  await expect(phone.card('Camper')).not.toContainText('alert');
});

test('on a small phone with a charging fault, Read now and its error are in view, and a double tap reads', async ({
  phone,
  site,
}) => {
  await phone.page.setViewportSize({ width: 375, height: 667 });
  const fault = sampleReading(Date.now() - HOUR_MS, { alternator: 'low', voltageMv: 12_300 });
  const { serial } = await openPairedVehicle(phone, site, [fault]);
  await expect(phone.role('button', 'Read now')).toBeInViewport({ ratio: 1 });
  await phone.tap('Read now');
  await expect(phone.text('Sensor out of range').first()).toBeInViewport({ ratio: 1 });

  await phone.hearOne(serial);
  await phone.role('button', 'Read now').dblclick();
  await phone.sees('Live');
});
