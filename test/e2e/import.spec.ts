import { depotFleet } from '../../dev/demo/depotFleet';
import { seedAccount } from '../../dev/demo/seed';
import { freshAddress } from '../support/headlessPhone';
import { expect, test, withFreshSerials } from './support/fixtures';

test('an export imports back unchanged, and a member is removed from many vehicles', async ({
  phone,
  site,
}) => {
  const owner = await seedAccount(site, freshAddress(), withFreshSerials(depotFleet(5, 3)));
  await owner.addVehicle({ name: '=1+1' });
  await owner.sync();
  const email = freshAddress();
  await owner.api('inviteToMany', {
    body: { email, vehicleIds: [...owner.replica.state().vehicles.keys()] },
  });
  await phone.signIn(owner.email);

  await phone.tap('More');
  const csv = await phone.download('Export fleet status');
  expect(csv).toContain(`"'=1+1"`);
  await phone.tap('More');
  await phone.tap('Import vehicles');
  await phone.chooseFile('Choose a file', 'fleet.csv', csv);
  await expect(phone.role('checkbox')).toHaveText(['0Wrong', '0New', '0Changed', '6Unchanged']);
  await phone.tap('Back');

  await phone.tap('More');
  await phone.tap('Select vehicles');
  await phone.tap('Select all 6');
  await phone.tap('Remove member');
  await phone.tap(`${email} 6 vehicles`);
  await phone.tap('Remove');
  await phone.sees(`${email} was removed`);
  expect(await site.rows('select from invites where email = $1', [email])).toEqual([]);
});
