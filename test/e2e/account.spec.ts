import maker from '../../maker.json' with { type: 'json' };
import { HOUR_MS } from '../../src/domain/common/time';
import { wordingFor } from '../../src/i18n/wording';
import { APP_VERSION } from '../../src/protocol/versions';
import { guessCodesOf } from '../support/guessCodes';
import { freshAddress } from '../support/headlessPhone';
import { sampleReading } from '../support/samples';
import type { BrowserPhone } from './support/browserPhone';
import { expect, openPairedVehicle, pairedVehicle, test } from './support/fixtures';

async function openSettingsCard(phone: BrowserPhone, title: string) {
  await phone.openTab('Settings');
  await phone.tap(new RegExp(`^${title}`));
}

const storedKeys = (phone: BrowserPhone) =>
  phone.page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('cranklight-phone-1'));
    return result(database.transaction('values').objectStore('values').getAllKeys());
  });

test('signing in needs a connection, a sound address and the right code', async ({
  phone,
  site,
  context,
}) => {
  await context.setOffline(true);
  await phone.sees('Connect to the internet to sign in');
  await context.setOffline(false);
  await expect(phone.text('Connect to the internet to sign in')).toBeHidden();

  await phone.fill('E-mail address', 'not an address');
  await phone.tap('Sign in');
  await phone.sees('Enter an address such as name@example.com');

  const email = freshAddress();
  await phone.fill('E-mail address', email);
  await phone.tap('Sign in');
  await expect(phone.role('textbox', 'Sign-in code')).toHaveAttribute(
    'autocomplete',
    'one-time-code',
  );
  const code = await site.codeFor(email);
  await phone.fill('Sign-in code', code === '000000' ? '000001' : '000000');
  await phone.sees(/That code is wrong/);
  await phone.fill('Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await phone.sees('No vehicles yet');
});

test('the code screen is back after a restart, and waits for all 12 digits of a long code', async ({
  phone,
  site,
}) => {
  const email = freshAddress();
  await guessCodesOf(site, email);
  await phone.fill('E-mail address', email);
  await phone.tap('Sign in');
  await phone.sees('Check your mail');
  await phone.relaunch();
  await phone.sees(`We sent a 12-digit code to ${email}. It is valid for 10 minutes.`);

  const tried = phone.page.waitForRequest(`${site.url}/auth/verify`);
  const code = await site.codeFor(email);
  await phone.role('textbox', 'Sign-in code').pressSequentially(code);
  expect((await tried).postDataJSON()).toEqual({ email, code });
  await phone.sees('No vehicles yet');
});

test('a 401 shows Welcome, and the queue is sent after the next sign-in', async ({
  phone,
  site,
}) => {
  const { owner, vehicleId } = await openPairedVehicle(phone, site);
  await phone.setSystem({ online: false });
  await phone.tap('Edit vehicle');
  await phone.fill('Name', 'Renamed offline');
  await phone.tap('Save');
  await phone.sees('pending sync');
  await owner.api('signOutOthers', {});
  await phone.setSystem({ online: true });
  await phone.sees(/Your session has ended/);

  await phone.signIn(owner.email);
  await expect
    .poll(() => site.rows('select name from vehicles where id = $1', [vehicleId]))
    .toEqual([{ name: 'Renamed offline' }]);
});

test('sign-out warns of unsent writes, and leaves nothing on the phone', async ({
  phone,
  site,
}) => {
  const { owner } = await openPairedVehicle(phone, site, [sampleReading(Date.now() - HOUR_MS)]);
  await expect.poll(() => phone.titlesIn('scheduled')).toEqual(['Van: No recent reading']);
  await phone.tap('Back');
  await phone.setSystem({ online: false });
  await openSettingsCard(phone, 'Units and theme');
  await phone.tap('°F', 'radio');
  await phone.tap(/^Account/);
  await phone.tap('Sign out');
  await phone.sees(/not reached the server, and will be lost/);

  await phone.setSystem({ online: true });
  await expect(phone.text(/will be lost/)).toBeHidden();
  await phone.tap('Sign out');
  await phone.sees('Know before you turn the key.');
  await expect.poll(() => storedKeys(phone)).toEqual([]);
  expect(await phone.titlesIn('scheduled')).toEqual([]);
  await expect
    .poll(() => site.rows('select from sessions where account_id = $1', [owner.session.profile.id]))
    .toHaveLength(1);
});

test('settings hold across a relaunch, and a toggle silences a notification but not its alert', async ({
  phone,
  site,
}) => {
  const { owner, serial } = await pairedVehicle(site);
  await phone.signIn(owner.email);
  await openSettingsCard(phone, 'Profile');
  await phone.fill('Your name', 'Depot office');
  await phone.tap('Save');
  await phone.sees('Name saved');
  await phone.tap(/^Alert notifications/);
  await phone.tap('Low battery charge', 'switch');
  await phone.tap(/^Units and theme/);
  await phone.tap('Light', 'radio');
  await phone.tap('°F', 'radio');
  await phone.sees('°F · Light');

  await phone.relaunch();
  await phone.openTab('Settings');
  await phone.sees('Depot office', '4 of 5 on', '°F · Light');
  await expect(phone.role('heading', 'Settings')).toHaveCSS('color', 'rgb(20, 20, 43)');
  await expect(phone.page.locator('html')).toHaveCSS('color-scheme', 'light');
  await phone.openTab('Vehicles');
  await phone.openVehicle('Van');
  await phone.hearOne(serial, { socPct: 40, healthPct: 30, tempC: -10 });
  await phone.tap('Read now');
  await phone.sees('14 °F');
  await expect(phone.role('tab', 'Alerts, 2')).toBeVisible();
  await expect.poll(() => phone.titlesIn('tray')).toEqual(['Van: Weak battery']);
  await owner.sync();
  expect(owner.replica.state().profile.pushTokens).toEqual(['workbench-push-token']);
});

test('other phones can be signed out, and the account deleted', async ({ phone, site }) => {
  const { owner, vehicleId } = await pairedVehicle(site);
  await phone.signIn(owner.email);
  await openSettingsCard(phone, 'Account');
  await phone.tap('Sign out other phones');
  await phone.tap('Sign out other phones');
  await phone.sees('The other phones are signed out');
  await expect(owner.sync()).rejects.toMatchObject({ reason: 'signedOut' });

  await phone.tap('Delete account');
  await phone.sees(/erases your profile and the vehicles that you own \(1\)/);
  await phone.tap('Delete account');
  await phone.sees('Know before you turn the key.');
  expect(await site.rows('select from vehicles where id = $1', [vehicleId])).toEqual([]);
  await expect.poll(() => storedKeys(phone)).toEqual([]);
});

test("an account deleted on the server's page leaves a phone that had not yet synced", async ({
  phone,
  site,
  context,
}) => {
  const { owner } = await pairedVehicle(site);
  await phone.page.route(`${site.url}/sync`, (route) => route.abort());
  await phone.signIn(owner.email);
  await openSettingsCard(phone, 'Account');
  await phone.tap('Delete account');
  await phone.sees(/the vehicles that you own, with all/);

  const page = await context.newPage();
  await page.goto(`${site.url}/delete-account`);
  await page.getByLabel('E-mail address').fill(owner.email);
  await page.getByRole('button', { name: 'Mail me a code' }).click();
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(await site.codeFor(owner.email));
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('heading')).toHaveText('The account was deleted');

  await phone.page.unrouteAll();
  await phone.relaunch();
  await phone.sees('The account was deleted');
  expect(await storedKeys(phone)).toEqual([]);
});

test("About gives the version, and opens the maker's links", async ({ phone }) => {
  await phone.signIn();
  await phone.page.evaluate('window.open = (address) => void (window.opened = address)');
  await openSettingsCard(phone, `About Version ${APP_VERSION}`);
  await phone.tap('Privacy policy', 'link');
  await expect.poll(() => phone.page.evaluate('window.opened')).toBe(maker.links.privacy);
});

test('the app talks to no host but its own server', async ({ phone, site, context }) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await phone.relaunch();
  const { serial } = await openPairedVehicle(phone, site);
  await phone.hearOne(serial, { socPct: 10 });
  await phone.tap('Read now');
  await expect.poll(() => phone.titlesIn('tray')).toEqual(['Van: Deep discharge']);

  origins.delete(site.mailbox.url);
  expect([...origins]).toEqual([site.appUrl, site.url]);
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('a small screen shows the whole warning of a sign-out without scrolling', async ({
    phone,
  }) => {
    await phone.page.setViewportSize({ width: 320, height: 568 });
    phone.t = wordingFor('de');
    await phone.signIn();
    await phone.openTab('Einstellungen');
    await phone.setSystem({ online: false });
    await phone.tap(/^Einheiten/);
    await phone.tap('°F', 'radio');
    await phone.tap(/^Konto/);
    await phone.tap('Abmelden');
    await expect(phone.text(/geht beim Abmelden verloren/)).toBeInViewport({ ratio: 1 });
  });

  test('screens, figures, mail and notifications follow the language', async ({ phone, site }) => {
    const { owner } = await pairedVehicle(site, [sampleReading(Date.now() - 49 * HOUR_MS)]);
    await phone.fill('E-Mail-Adresse', owner.email);
    await phone.tap('Anmelden');
    await phone.sees('Anmeldecode');
    expect(site.mailbox.mails.find(({ to }) => to === owner.email)?.subject).toMatch(
      /ist dein Cranklight-Code$/,
    );
    await phone.fill('Anmeldecode', await site.codeFor(owner.email));
    await phone.openVehicle('Van');
    await phone.sees('12,60 V', 'Gemessen vor 2 Tagen');
    await expect.poll(() => phone.titlesIn('scheduled')).toEqual(['Van: Ohne neue Messung']);

    await phone.tap('Zurück');
    await phone.openTab('Einstellungen');
    await phone.tap(/^Sprache/);
    await phone.tap('Italiano', 'radio');
    await phone.sees('Lingua');
    await expect.poll(() => phone.titlesIn('scheduled')).toEqual(['Van: Senza dati recenti']);
    await expect
      .poll(() => site.rows('select language from accounts where email = $1', [owner.email]))
      .toEqual([{ language: 'it' }]);
  });
});
