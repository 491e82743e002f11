import { expect, pairedVehicle, test } from './support/fixtures';

test('compatibility is prefilled from a vehicle, and a failed request shows no result', async ({
  phone,
  site,
}) => {
  const { owner } = await pairedVehicle(site, [], {
    make: 'mercedes benz',
    model: 'Sprinter 313',
    year: 2018,
  });
  await phone.signIn(owner.email);
  await phone.openVehicle('Van');
  await phone.tap('Compatibility check');
  await phone.tap('Check');
  await phone.sees('SAMPLE-L5-95', 'The kit does not fit');

  await phone.setSystem({ online: false });
  await phone.fill('Year', '2019');
  await phone.tap('Check');
  await phone.sees(/This needs a connection/);
  await expect(phone.text(/universal kit|SAMPLE/)).toBeHidden();

  await phone.tap('Yes', 'radio');
  await phone.sees('Not compatible');
});

test("a model by another name leads to the catalog's, and abandoned input is gone next time", async ({
  phone,
}) => {
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.signIn();
  await phone.tap('Compatibility check');
  await phone.fill('Make', 'bm');
  await phone.tap('BMW');
  await phone.fill('Model', '320d');
  await expect(phone.role('group', 'Suggestions')).toHaveText('3 Series');
  await phone.fill('Year', '2004');
  await phone.tap('Check');
  await expect(phone.text(/^No listed battery; the universal kit/)).toBeInViewport({ ratio: 1 });
  await phone.tap('3 Series The kit does not fit');
  await phone.sees('SAMPLE-L3-72');

  await phone.fill('Make', 'MAN');
  await phone.fill('Model', 'Lion’s City');
  await phone.tap('Check');
  await phone.sees('SAMPLE-C-225');

  await phone.tap('Yes', 'radio');
  await phone.tap('Back');
  await phone.tap('Compatibility check');
  await expect(phone.role('textbox', 'Make')).toBeEmpty();
  await expect(phone.text('Not compatible')).toBeHidden();
});
