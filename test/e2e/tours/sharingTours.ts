import { freshAddress } from '../../support/headlessPhone';
import { depotOf } from '../support/fixtures';
import { signInToDemo, type Tour } from './tour';

export const sharingTours: Record<string, Tour> = {
  async sharing(phone, site, stop) {
    const { t } = phone;
    await signInToDemo(phone, site);
    await phone.openVehicle('Holiday camper');
    await phone.tap(t.sharing.title);
    await phone.tap(t.sharing.inviteTitle);
    await phone.fill(t.field.email, 'driver@example.com');
    await phone.fill(t.field.displayName, 'Depot office');
    await stop('invite', t.sharing.send);
    await phone.tap(t.sharing.send);
    await stop('sharing', t.sharing.pending);
  },

  async people(phone, site, stop) {
    const { t } = phone;
    const { owner, vehicleIds } = await depotOf(site, 3);
    await phone.signIn(owner.email);
    await phone.tap(t.fleet.more);
    await phone.tap(t.people.title);
    await stop('people-none', t.people.none);
    const driver = await site.phone();
    await driver.submit({ type: 'profile.edit', data: { displayName: 'Night shift' } });
    await owner.api('inviteToMany', {
      body: { email: driver.email, vehicleIds: vehicleIds.slice(1) },
    });
    await driver.account.sync.changeOnServer('acceptFleet', {
      params: { ownerId: owner.session.profile.id },
    });
    await phone.tap(t.people.addManager);
    await phone.fill(t.field.email, 'deputy@example.com');
    await stop('add-manager', t.people.managerRights);
    await phone.tap(t.sharing.send);
    await phone.tap(/^Night shift/);
    await stop('people', t.people.handOver);
    await phone.tap(t.people.removeFromAll);
    await stop('remove-member', t.people.removeEffect);
    await phone.tap(t.common.cancel);
    await phone.tap(t.people.changeVehicles);
    await stop('people-vehicles', 'Van 1');
  },

  async 'an invitation and its end'(phone, site, stop) {
    const { t } = phone;
    const { owner, vehicleIds } = await depotOf(site, 3);
    const body = { email: freshAddress(), vehicleIds };
    await owner.api('inviteToMany', { body });
    await phone.signIn(body.email);
    await stop('invitation', t.invitation.decline);
    await phone.openVehicle('Van 1');
    await phone.openTab(t.deadlines.tab);
    await stop('invitation-left-out', t.invitation.leftOut.deadlines);
    await phone.setSystem({ online: false });
    await phone.tap(t.deadlines.add);
    await phone.fill(t.field.deadlineTitle, 'Wipers');
    await phone.tap(t.common.save);
    await owner.api('revokeInvites', { body });
    await phone.setSystem({ online: true });
    await stop('refused-and-gone', t.sync.refused);
  },
};
