import { signInToDemo, type Tour } from './tour';

export const sharingTours: Record<string, Tour> = {
  async sharing(phone, site, stop) {
    const { t } = phone;
    await signInToDemo(phone, site);
    await phone.openVehicle('Holiday camper');
    await phone.tap(t.sharing.title);
    await phone.tap(t.sharing.inviteTitle);
    await phone.fill(t.field.email, 'driver@example.com');
    await stop('invite', t.sharing.send);
    await phone.tap(t.sharing.send);
    await stop('sharing', t.sharing.pending);
  },
};
