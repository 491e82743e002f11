import { depotOf, expect, test } from './support/fixtures';

test('a value from a later release asks for an update, while the rest syncs', async ({
  phone,
  site,
}) => {
  const { owner, vehicleIds } = await depotOf(site, 3);
  await phone.signIn(owner.email);
  await phone.sees('Van 1');
  await phone.page.route('**/sync', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace('"bus"', '"tram"') });
  });
  await owner.submit(
    { type: 'vehicle.edit', vehicleId: vehicleIds[0], data: { name: 'Tram', type: 'bus' } },
    { type: 'vehicle.edit', vehicleId: vehicleIds[1], data: { name: 'Renamed' } },
  );
  await owner.sync();
  await phone.tap('Sync now');
  await phone.sees('Update Cranklight', 'Renamed', 'Van 1');
  await expect(phone.text('Showing saved data')).toBeHidden();
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a damaged queue entry is reported once', async ({ phone, site }) => {
  const { owner } = await depotOf(site, 1);
  await phone.signIn(owner.email);
  await phone.page.evaluate(
    `phoneStorage.setItem('v1/${owner.session.profile.id}/queue/000000000099', '{"cut')`,
  );
  await phone.relaunch();
  await phone.sees('1 change could not be sent');
  await phone.tap('OK');
  await expect(phone.text('1 change could not be sent')).toBeHidden();
});
