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
