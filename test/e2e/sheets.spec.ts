import { wordingFor } from '../../src/i18n/wording';
import { expect, test } from './support/fixtures';
import { startOf } from './tours/tour';

test.use({ viewport: { width: 320, height: 568 }, locale: 'de' });

test('a sheet shows its warning first, and cannot be left while its action runs', async ({
  phone,
  site,
}) => {
  const { settings, common, fleet, field } = (phone.t = wordingFor('de'));
  await phone.signIn();
  await phone.tap(fleet.add);
  await phone.page.route(`${site.url}/sync`, (route) => route.abort());
  await phone.fill(field.name, 'Van');
  await phone.tap(common.save);
  await phone.openTab(phone.t.statistics.title);
  await phone.tap(common.back);
  await phone.openTab(settings.title);
  await phone.tap(startOf(settings.account));

  await phone.tap(settings.signOut);
  await expect(phone.text(settings.unsentWarning(1))).toBeInViewport({ ratio: 0.99 });
  await phone.tap(common.cancel);

  let fail = () => {};
  const failing = new Promise<void>((resolve) => (fail = resolve));
  await phone.page.route(`${site.url}/account`, (route) => failing.then(() => route.abort()));
  await phone.tap(settings.deleteAccount);
  await phone.tap(settings.deleteAccount);
  await expect(phone.role('button', common.cancel)).toBeDisabled();
  await phone.page.mouse.click(10, 8);
  await phone.page.keyboard.press('Escape');

  fail();
  await expect(phone.role('alert').first()).toBeVisible();
  await phone.tap(common.cancel);
  await phone.sees(settings.signOut);
});
