import { encodeFrame } from '../fakes/frames';
import { expect, openPairedVehicle, test } from './support/fixtures';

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

test('the workbench plays scenes, and sends typed values exactly', async ({ phone, site }) => {
  await openPairedVehicle(phone, site);
  await phone.page.setViewportSize({ width: 1100, height: 900 });
  const workbench = phone.page.getByRole('complementary', { name: 'Workbench' });
  const press = (name: string) => workbench.getByRole('button', { name }).click();
  await expect(workbench).toContainText('Simulated sensor · Van');
  await press('Simulate it');
  await press('Dead alternator');
  await phone.tap('Read now');
  await phone.sees('Have the charging checked', 'Engine running');

  await press('Stop the engine');
  await phone.sees('Parked');
  await press('Plug in a charger');
  await phone.sees('On a charger', 'Have the charging checked');

  await press('Unplug the charger');
  await workbench.getByLabel('Millivolts').fill('14230');
  await phone.page.keyboard.press('Enter');
  await phone.sees('14.23 V', 'Engine running', 'Ready');
});
