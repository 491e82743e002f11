import { buffer } from 'node:stream/consumers';
import { sampleReading } from '../support/samples';
import { workbookRows } from '../support/workbookRows';
import type { BrowserPhone } from './support/browserPhone';
import { daysAgo, expect, pairedVehicle, test } from './support/fixtures';

async function downloaded(phone: BrowserPhone, button: string) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return {
    name: download.suggestedFilename(),
    ...(await workbookRows(await buffer(await download.createReadStream()))),
  };
}

test("a report covers its period, and one's data has every reading", async ({ phone, site }) => {
  const { owner } = await pairedVehicle(site, [
    sampleReading(daysAgo(900)),
    sampleReading(Date.now() - 1000, { socPct: 30 }),
  ]);
  await phone.signIn(owner.email);
  await phone.tap('More');
  await phone.tap('Report');
  expect(await downloaded(phone, 'Create report')).toMatchObject({
    Alerts: [{ Vehicle: 'Van', 'Worst value': 30 }],
  });
  await phone.tap('Last year', 'radio');
  const year = new Date().getFullYear() - 1;
  expect(await downloaded(phone, 'Create report')).toMatchObject({
    name: `cranklight-report-${year}-01-01-${year}-12-31.xlsx`,
    Alerts: [],
  });

  await phone.tap('Back');
  await phone.openTab('Settings');
  await phone.tap(/^Account/);
  await phone.tap('Download my data');
  expect(await downloaded(phone, 'Download')).toMatchObject({
    Readings: [{ Charge: 85 }, { Charge: 30 }],
  });
});
