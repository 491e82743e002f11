import { createApiClient } from '../../../src/data/api/apiClient';
import { guessCodesOf } from '../../support/guessCodes';
import { freshAddress } from '../../support/headlessPhone';
import { startOf, type Tour } from './tour';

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

  async 'guessed codes'(phone, site, stop) {
    const { t } = phone;
    const email = freshAddress();
    await guessCodesOf(site, email);
    await phone.fill(t.field.email, email);
    await phone.tap(t.welcome.haveCode);
    await phone.fill(t.field.code, await site.codeFor(email));
    await phone.tap(t.welcome.verify);
    await stop('code-used-up', t.welcome.codeUsedUp);
    await phone.tap(t.welcome.resend);
    await stop('code-long', t.welcome.whyLong);

    for (let more = 0; more < 4; more++) {
      await createApiClient(site.url, site)('requestCode', { body: { email } });
    }
    await phone.tap(t.common.back);
    await phone.tap(t.welcome.signIn);
    await stop('welcome-limit', t.welcome.waitMinutes(10));
  },

  async 'signing out'(phone, _site, stop) {
    const { t } = phone;
    await phone.signIn();
    await phone.openTab(t.settings.title);
    await phone.setSystem({ online: false });
    await phone.tap(startOf(t.settings.display));
    await phone.tap(t.settings.unit.fahrenheit, 'radio');
    await phone.tap(startOf(t.settings.account));
    await phone.tap(t.settings.signOut);
    await stop('sign-out', startOf(t.settings.signOutEffect));
  },

  async 'retired version'(phone, site, stop) {
    const { t } = phone;
    await phone.signIn();
    await phone.setSystem({ online: false });
    await phone.page.route(`${site.url}/**`, (route) =>
      route.fulfill({
        status: 426,
        headers: { 'access-control-allow-origin': '*' },
        json: { reason: 'updateApp', message: '' },
      }),
    );
    await phone.setSystem({ online: true });
    await stop('update', t.about.store);
  },

  async about(phone, _site, stop) {
    const { t } = phone;
    await phone.signIn();
    await phone.openTab(t.settings.title);
    await phone.tap(startOf(t.about.title));
    await phone.role('button', t.about.licences).scrollIntoViewIfNeeded();
    await stop('settings-about', t.about.licences);
    await phone.tap(t.about.help);
    await stop('help', t.help.notFound.question);
    await phone.tap(t.common.close);
    await phone.tap(t.about.licences);
    await phone.tap(startOf('@expo-google-fonts'));
    await stop('licences', /Permission is hereby granted/);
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
    await phone.tap(t.settings.deleteAccount);
    await stop('welcome-deleted', t.deletion.done.title);
  },

  async compatibility(phone, _site, stop) {
    const { t } = phone;
    await phone.signIn();
    await phone.tap(t.compatibility.title);
    await phone.fill(t.field.make, 'M');
    await stop('compatibility-makes', 'Mercedes-Benz');
    await phone.tap('Mercedes-Benz');
    await phone.fill(t.field.model, 'C 220');
    await phone.fill(t.field.year, '2008');
    await phone.tap(t.compatibility.check);
    await stop('compatibility-unlisted', t.compatibility.otherName);
    await phone.tap(`C-Class ${t.compatibility.kitFits}`);
    await stop('compatibility', 'SAMPLE-L3-72');
  },
};
