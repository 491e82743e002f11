import { sampleReading } from '../support/samples';
import { daysAgo, expect, pairedVehicle, test } from './support/fixtures';

test('a removed member loses the vehicle and its notifications, and is told what was refused', async ({
  phone,
  otherPhone,
  site,
}) => {
  const { owner, vehicleId } = await pairedVehicle(site, [sampleReading(daysAgo(1))]);
  const email = await otherPhone.signIn();
  await owner.api('invite', { params: { id: vehicleId }, body: { email } });
  await otherPhone.tap('Sync now');
  await otherPhone.openVehicle('Van');
  await expect.poll(() => otherPhone.titlesIn('scheduled')).toEqual(['Van: No recent reading']);
  await expect
    .poll(() => site.rows('select state from invites where email = $1', [email]))
    .toEqual([{ state: 'accepted' }]);
  await otherPhone.setSystem({ online: false });
  await otherPhone.openTab('Deadlines');
  await otherPhone.tap('Add deadline');
  await otherPhone.fill('Title', 'Wipers');
  await otherPhone.tap('Save');

  await phone.signIn(owner.email);
  await phone.openVehicle('Van');
  await phone.tap('Sharing');
  await phone.tap(`Remove ${email}`);
  await phone.tap('Remove');
  await phone.sees('Members');
  await expect(phone.text(email)).toBeHidden();

  await otherPhone.setSystem({ online: true });
  await otherPhone.sees('No vehicles yet', /Van: new deadline “Wipers”\. .*no longer shared/);
  await expect.poll(() => otherPhone.titlesIn('scheduled')).toEqual([]);
  await otherPhone.tap('OK');
  await expect(otherPhone.text(/Wipers/)).toBeHidden();
});

test('a viewer sees names but no addresses, and can leave', async ({ phone, site }) => {
  const { owner, vehicleId } = await pairedVehicle(site);
  await owner.submit({ type: 'profile.edit', data: { displayName: 'Depot office' } });
  await owner.sync();
  await owner.api('invite', { params: { id: vehicleId }, body: { email: await phone.signIn() } });
  await phone.tap('Sync now');
  await phone.openVehicle('Van');
  await phone.tap('Sharing');
  await phone.sees('Depot office', 'Owner', 'Viewer');
  await expect(phone.app).not.toContainText(owner.email);

  await phone.tap('Leave vehicle');
  await phone.tap('Leave vehicle');
  await phone.sees('No vehicles yet');
});
