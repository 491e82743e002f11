import { expect, type BrowserContext, type Locator, type Page } from '@playwright/test';
import type { PhoneSystem } from '../../../dev/standIns/surroundings';
import type { Frame } from '../../../src/domain/sensor/frame';
import { wordingFor, type Wording } from '../../../src/i18n/wording';
import { fakeSensor, type FakeSensor } from '../../fakes/fakeSensorLink';
import { freshAddress, type Backend } from '../../support/headlessPhone';

export interface Site extends Backend {
  appUrl: string;
  mailbox: { url: string };
}

type Name = string | RegExp;

/** The app in a page, driven as a user would drive it. */
export class BrowserPhone {
  taps = 0;
  t: Wording = wordingFor('en');

  private constructor(
    readonly page: Page,
    private readonly site: Site,
  ) {}

  static async open(context: BrowserContext, site: Site): Promise<BrowserPhone> {
    await context.addInitScript(
      `globalThis.workbenchUrls = ${JSON.stringify({ api: site.url, mailbox: site.mailbox.url })}`,
    );
    const page = await context.newPage();
    await page.goto(site.appUrl);
    return new BrowserPhone(page, site);
  }

  /** The same site in another page. */
  in(page: Page): BrowserPhone {
    return new BrowserPhone(page, this.site);
  }

  /** The open sheet, or else the screen. Never the workbench. */
  get app(): Locator {
    return this.page.locator('[aria-modal], body:not(:has([aria-modal])) #root');
  }

  role(role: Parameters<Page['getByRole']>[0], name?: Name): Locator {
    return this.app.getByRole(role, { name, exact: true });
  }

  /** Leaves out the screens that are mounted but covered. */
  text(text: Name): Locator {
    return this.app
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden=true] *):visible'));
  }

  async tap(name: Name, role: Parameters<Page['getByRole']>[0] = 'button'): Promise<void> {
    this.taps++;
    await this.role(role, name).click();
  }

  async fill(label: string, text: string): Promise<void> {
    this.taps++;
    await this.role('textbox', label).or(this.role('searchbox', label)).fill(text);
  }

  openTab(title: string): Promise<void> {
    return this.tap(new RegExp(`^${title}`), 'tab');
  }

  card(name: string): Locator {
    return this.role('button', new RegExp(`^${name} `));
  }

  async openVehicle(name: string): Promise<void> {
    this.taps++;
    await this.card(name).click();
  }

  async sees(...texts: Name[]): Promise<void> {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  async signIn(email = freshAddress()): Promise<string> {
    await this.fill(this.t.field.email, email);
    await this.tap(this.t.welcome.signIn);
    await this.role('textbox', this.t.field.code).waitFor();
    await this.fill(this.t.field.code, await this.site.codeFor(email));
    await this.role('heading', this.t.fleet.title).waitFor();
    return email;
  }

  async pickDate(date: string): Promise<void> {
    await this.tap(new RegExp(`^${this.t.field.dueDate}:`));
    await this.fill(this.t.field.dueDate, date);
  }

  async chooseFile(button: string, name: string, content: string | Buffer): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
  }

  async download(button: string): Promise<string> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return Buffer.concat(await (await download.createReadStream()).toArray()).toString();
  }

  async hear(sensors: FakeSensor[]): Promise<void> {
    await this.page.evaluate(`surroundings.air.setState(${JSON.stringify({ sensors })})`);
  }

  hearOne(
    serial: string,
    values: Partial<Frame> = {},
    fault: FakeSensor['fault'] = 'none',
  ): Promise<void> {
    return this.hear([fakeSensor(serial, values, { fault })]);
  }

  async setSystem(change: Partial<PhoneSystem>): Promise<void> {
    await this.page.evaluate(`surroundings.system.setState(${JSON.stringify(change)})`);
  }

  system(): Promise<PhoneSystem> {
    return this.page.evaluate('surroundings.system.getState()');
  }

  async titlesIn(list: 'tray' | 'scheduled'): Promise<string[]> {
    return (await this.system())[list].map(({ title }) => title);
  }

  /** All that the app has on this phone, as one text. */
  async everythingStored(): Promise<string> {
    const { origins } = await this.page.context().storageState({ indexedDB: true });
    return JSON.stringify(origins.map(({ localStorage: workbench, ...app }) => app));
  }

  async relaunch(): Promise<void> {
    await this.page.reload();
  }
}
