import { MIXED_FLEET } from '../../../dev/demo/mixedFleet';
import { seedAccount } from '../../../dev/demo/seed';
import { freshAddress } from '../../support/headlessPhone';
import type { BrowserPhone } from '../support/browserPhone';
import { withFreshSerials, type TestSite } from '../support/fixtures';

/** Waits for the text, and has the screen examined under that name. */
export type Stop = (name: string, text: string | RegExp) => Promise<void>;
export type Tour = (phone: BrowserPhone, site: TestSite, stop: Stop) => Promise<void>;

export const LONGEST_NAME = 'Refrigerated delivery van north depot 12';
export const startOf = (text: string) => new RegExp(`^${text}`);

export async function signInToDemo(phone: BrowserPhone, site: TestSite) {
  const fleet = withFreshSerials(MIXED_FLEET);
  const owner = await seedAccount(site, freshAddress(), fleet);
  await phone.signIn(owner.email);
  return fleet;
}

export async function openNewVehicle(phone: BrowserPhone, site: TestSite) {
  const owner = await site.phone();
  await owner.addVehicle({ name: LONGEST_NAME });
  await owner.sync();
  await phone.signIn(owner.email);
  await phone.openVehicle(LONGEST_NAME);
}
