import { freshAddress } from '../../support/headlessPhone';
import { signInToDemo, startOf, type Tour } from './tour';

export const accountTours: Record<string, Tour> = {
  async 'signing in'(phone, site, stop) {
    const { t } = phone;
    const email = freshAddress();
    await stop('welcome', t.welcome.promise);
    await phone.setSystem({ online: false });
    await stop('welcome-offline', t.welcome.offline);
    await phone.setSystem({ online: true, radio: 'denied' });
    await phone.fill(t.field.email, email);
    await phone.tap(t.welcome.signIn);
    await stop('code', t.welcome.codeTitle);
    await phone.fill(t.field.code, await site.codeFor(email));
    await stop('fleet-empty', t.fleet.empty);
  },

  async settings(phone, _site, stop) {
    const { t } = phone;

    await phone.signIn();
    await phone.openTab(t.settings.title);
    const shownIn = {
      profile: t.settings.nameHint,
      alerts: t.settings.togglesHint,
      warnings: t.settings.warning.alertMail,
      display: t.settings.units,
      language: t.settings.phoneLanguage,
      account: t.settings.signOutOthers,
    };
    for (const [card, text] of Object.entries(shownIn)) {
      await phone.tap(startOf(t.settings[card as keyof typeof shownIn]));
      await stop(`settings-${card}`, text);
    }
    await phone.tap(t.settings.deleteAccount);
    await stop('delete-account', t.settings.deleteEffect(0));
  },

  async compatibility(phone, site, stop) {
    const { t } = phone;
    await signInToDemo(phone, site);
    await phone.openVehicle('Holiday camper');
    await phone.tap(t.compatibility.title);
    await phone.tap(t.compatibility.check);
    await stop('compatibility', t.compatibility.kitFits);
  },
};
