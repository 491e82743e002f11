import { sampleReading } from '../support/samples';
import { daysAgo, expect, openPairedVehicle, test } from './support/fixtures';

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
  await expect(phone.role('radio', '90 days')).toBeChecked();
  await phone.tap('7 days', 'radio');
  await expect(phone.role('img', /^Chart of 7 days. Charge from 80.% to 90.%/)).toBeVisible();
  await phone.sees('85 %', '−10 %', 'No starts were seen in this period.');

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

test('"All" and the export reach back years, and say what is missing offline', async ({
  phone,
  site,
}) => {
  await openPairedVehicle(phone, site, [
    sampleReading(daysAgo(1200), { socPct: 98, healthPct: 100, crankMinMv: 10_400 }),
    sampleReading(daysAgo(400), { socPct: 52, healthPct: 81, crankMinMv: 9800 }),
    sampleReading(daysAgo(3), { socPct: 75, healthPct: 66 }),
  ]);
  const exportedRows = async () =>
    (await phone.download('Export readings')).trim().split('\n').length - 1;
  await phone.openTab('Statistics');
  await phone.sees(/^One reading/);
  await phone.tap('All', 'radio');
  await expect(
    phone.role('img', /Charge from 52.% to 98.%.* Health from 66.% to 100.%/),
  ).toBeVisible();
  await phone.sees('−34 %', '−0.60 V', /2 starts/);
  expect(await exportedRows()).toBe(3);

  await phone.setSystem({ online: false });
  await phone.tap('7 days', 'radio');
  await phone.tap('All', 'radio');
  await phone.sees('History older than 90 days is missing');
  expect(await exportedRows()).toBe(1);
  await phone.sees(/^The file holds the readings since/);
  await phone.setSystem({ online: true });
  await phone.sees('−34 %');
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
