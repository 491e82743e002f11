import { fakeSensor } from '../fakes/fakeSensorLink';
import { freshAddress } from '../support/headlessPhone';
import { sampleReading } from '../support/samples';
import { daysAgo, depotOf, expect, pairedVehicle, test } from './support/fixtures';

test('a removed member loses the vehicle and its notifications, and is told what was refused', async ({
  phone,
  otherPhone,
  site,
}) => {
  const { owner, vehicleId } = await pairedVehicle(site, [sampleReading(daysAgo(1))]);
  const email = await otherPhone.signIn();
  await owner.api('invite', { params: { id: vehicleId }, body: { email } });
  await otherPhone.tap('Sync now');
  await otherPhone.tap('Accept');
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
  await otherPhone.sees(
    'This vehicle is no longer here',
    /Van: new deadline “Wipers”\. .*no longer shared/,
  );
  await expect.poll(() => otherPhone.titlesIn('scheduled')).toEqual([]);
  await otherPhone.tap('OK');
  await expect(otherPhone.text(/Wipers/)).toBeHidden();
  await otherPhone.tap('Back to vehicles');
  await otherPhone.sees('No vehicles yet');
});

test('a viewer sees names but no addresses, and can leave', async ({ phone, site }) => {
  const { owner, vehicleId } = await pairedVehicle(site);
  await owner.submit({ type: 'profile.edit', data: { displayName: 'Depot office' } });
  await owner.sync();
  await owner.api('invite', { params: { id: vehicleId }, body: { email: await phone.signIn() } });
  await phone.tap('Sync now');
  await phone.openVehicle('Van');
  await phone.tap('Sharing');
  await phone.tap('Accept');
  await phone.sees('Depot office', 'Owner', 'Viewer');
  await expect(phone.app).not.toContainText(owner.email);

  await phone.tap('Leave vehicle');
  await phone.tap('Leave vehicle');
  await phone.sees('No vehicles yet');
});

test('Manager: a deputy accepts once, runs the fleet, gets a later van, and keeps nothing when removed', async ({
  phone,
  otherPhone: deputy,
  site,
}) => {
  const { owner, vans, vehicleIds } = await depotOf(site, 5);
  const email = await deputy.signIn();
  await phone.signIn(owner.email);
  await phone.tap('More');
  await phone.tap('People');
  await phone.tap('Add a manager');
  await phone.fill('E-mail address', email);
  await phone.tap('Send invite');
  await phone.sees('Manager · all vehicles · pending');
  await expect
    .poll(() => site.mailbox.mails.find(({ to }) => to === email)?.subject)
    .toMatch(/^Depot office asks you to manage/);

  await deputy.tap('Sync now');
  await deputy.sees('Depot office shared 5 vehicles with you');
  await deputy.tap('Read all nearby');
  await deputy.sees('Shared vehicles are read once you accept');
  await deputy.tap('Accept');
  await deputy.sees('5 vehicles accepted');
  await deputy.tap('Back');
  await deputy.openTab('Deadlines');
  await deputy.tap('Mark done: Service 1');
  await expect
    .poll(() =>
      site.rows('select from reminders where vehicle_id = $1 and done_at is not null', [
        vehicleIds[0],
      ]),
    )
    .toHaveLength(1);

  await owner.addVehicle({ name: 'Later van' });
  await owner.sync();
  await deputy.openTab('Vehicles');
  await deputy.hear(vans.map(({ serial }) => fakeSensor(serial)));
  await deputy.tap('Read all nearby');
  await deputy.tap('Done');
  await expect
    .poll(() => site.rows('select from readings where vehicle_id = any($1)', [vehicleIds]))
    .toHaveLength(5);
  await deputy.openVehicle('Later van');
  await deputy.tap('Edit vehicle');
  await expect(deputy.role('button', 'Save')).toBeVisible();
  await expect(deputy.role('button', /Delete/)).toHaveCount(0);

  await phone.tap(new RegExp(`^${email}`));
  await phone.tap('Remove from all');
  await phone.tap('Remove from all');
  await phone.sees('Nobody else has access');
  await deputy.relaunch();
  await deputy.sees('No vehicles yet');
  await expect
    .poll(async () => [...(await deputy.titlesIn('tray')), ...(await deputy.titlesIn('scheduled'))])
    .toEqual([]);
  await expect
    .poll(() => deputy.everythingStored())
    .not.toMatch(new RegExp([...vehicleIds, owner.email, 'Depot office'].join('|')));
});

test('Invitation: declining and blocking answer for all vehicles, and a block can be lifted', async ({
  phone,
  site,
}) => {
  const { owner, vehicleIds } = await depotOf(site, 3);
  const body = {
    email: await phone.signIn((await pairedVehicle(site, [], { name: 'My car' })).owner.email),
    vehicleIds,
  };
  for (const answer of ['Decline', 'Block']) {
    await owner.api('inviteToMany', { body });
    await phone.tap('Sync now');
    await phone.sees('Depot office shared 3 vehicles with you', 'My car');
    await phone.tap(answer);
    await phone.tap(answer);
    await expect(phone.text(/^Van|Depot office/)).toHaveCount(0);
  }
  await owner.api('inviteToMany', { body });
  await phone.tap('Sync now');
  await phone.tap('More');
  await phone.tap('People');
  await phone.sees('Blocked');
  await expect(phone.role('button', 'Accept')).toHaveCount(0);
  await phone.tap('Unblock');
  await phone.tap('Accept');
  await phone.tap('Leave all vehicles of Depot office');
  await phone.tap('Leave all');
  await expect
    .poll(() => site.rows('select from invites where email = $1', [body.email]))
    .toEqual([]);
});

test("Invitation: a driver's invite is resent, changed and handed to another address", async ({
  phone,
  site,
}) => {
  const { owner, vehicleIds } = await depotOf(site, 3);
  const [email, successor] = [freshAddress(), freshAddress()];
  const mails = () =>
    site.mailbox.mails.filter(({ to }) => to === email).map(({ subject }) => subject);
  await owner.api('invite', { params: { id: vehicleIds[0] }, body: { email } });
  await phone.signIn(owner.email);
  await phone.tap('More');
  await phone.tap('People');
  await phone.tap(new RegExp(`^${email}`));
  await expect.poll(mails).toEqual(['Depot office shared 1 vehicle with you on Cranklight']);
  await phone.tap('Resend the invite');
  await expect.poll(mails).toHaveLength(2);

  await phone.tap('Change vehicles');
  for (const name of [/^Van 1/, /^Van 2/, /^Van 3/]) await phone.tap(name, 'checkbox');
  await phone.tap('Save');
  await phone.sees('2 vehicles added, 1 removed');
  await phone.tap('Hand to another address');
  await phone.fill('E-mail address', successor);
  await phone.tap('Hand over');
  await phone.sees(`${successor} takes over from ${email}`, 'Viewer · 2 vehicles · pending');
  expect(
    await site.rows('select email from invites where vehicle_id = any($1)', [vehicleIds]),
  ).toEqual([{ email: successor }, { email: successor }]);
});

test('Invitation: a double tap revokes one invite, and that can be undone', async ({
  phone,
  site,
}) => {
  const { owner, vehicleId: id } = await pairedVehicle(site);
  for (let count = 0; count < 3; count++) {
    await owner.api('invite', { params: { id }, body: { email: freshAddress() } });
  }
  await phone.signIn(owner.email);
  await phone.openVehicle('Van');
  await phone.tap('Sharing');
  const revokeButtons = phone.role('button', /^Revoke/);
  await revokeButtons.first().dblclick({ delay: 100 });
  await phone.sees(/revoked$/);
  expect(await site.rows('select from invites where vehicle_id = $1', [id])).toHaveLength(2);
  await phone.tap('Undo');
  await expect(revokeButtons).toHaveCount(3);
});

test('a new viewer is asked for notifications, even of a vehicle without a sensor', async ({
  phone,
  site,
}) => {
  const owner = await site.phone();
  const id = await owner.addVehicle();
  await owner.sync();
  await owner.api('invite', { params: { id }, body: { email: await phone.signIn() } });
  await phone.tap('Sync now');
  await phone.sees('Van');
  expect((await phone.system()).permission).toBe('undecided');
  await phone.tap('Accept');
  await expect.poll(async () => (await phone.system()).permission).toBe('granted');
});

test('someone who has blocked their only inviter can lift that', async ({ phone, site }) => {
  const { owner, vehicleIds } = await depotOf(site, 1);
  const body = { email: await phone.signIn(), vehicleIds };
  await owner.api('inviteToMany', { body });
  await phone.tap('Sync now');
  await phone.tap('Block');
  await phone.tap('Block');
  await phone.sees('No vehicles yet');
  await owner.api('inviteToMany', { body });
  await phone.tap('People');
  await phone.tap('Unblock');
  await phone.tap('Back');
  await phone.sees('Van 1');
});
