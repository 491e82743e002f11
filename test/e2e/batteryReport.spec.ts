import { SOUND_CHECK } from '../fakes/simulatedVehicle';
import { sampleReading } from '../support/samples';
import { daysAgo, expect, openPairedVehicle, pairedVehicle, test } from './support/fixtures';

test("Report: one page, offline, in which users' text stays text", async ({
  phone,
  site,
  context,
}) => {
  const name = '<b>Van</b> & "Co" <script>';
  const faults = Array.from({ length: 40 }, (_, day) =>
    sampleReading(daysAgo(40 - day), {
      voltageMv: day % 2 ? 12_100 + day : 15_900,
      alternator: day % 2 ? 'low' : 'over',
      socPct: 55 - day,
      healthPct: 30,
      crankMinMv: 9000 + day,
    }),
  );
  const { owner, vehicleId } = await pairedVehicle(site, faults, { name });
  await owner.submit({
    type: 'battery.check',
    vehicleId,
    data: { ...SOUND_CHECK, idleMv: 12_400, loadMv: 12_100 },
  });
  await owner.sync();
  await phone.signIn(owner.email);
  await phone.openVehicle(name);
  await phone.openTab('Statistics');
  await phone.sees(/^Before /);
  await phone.openTab('Battery');
  await phone.setSystem({ online: false });
  await phone.tap('Report for the workshop');

  const page = await context.newPage();
  await page.setContent((await phone.page.locator('#printed-page').getAttribute('srcdoc'))!);
  await expect(page.locator('h1')).toHaveText(name);
  await expect(page.getByRole('row', { name: /^Alternator low/ })).toContainText(
    /12\.10.V.*13\.2–14\.8.V/s,
  );
  await expect(page.locator('body')).toContainText(/May not start.*does not charge enough/s);
  await expect(page.locator('svg')).toHaveCount(2);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('Report: a battery that was never read says so', async ({ phone, site }) => {
  await openPairedVehicle(phone, site);
  await phone.tap(/^Share a report/);
  await expect(phone.page.locator('#printed-page')).toHaveAttribute(
    'srcdoc',
    /not been read yet.*No guided check yet/s,
  );
});
