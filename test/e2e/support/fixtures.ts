import { expect, test as base } from '@playwright/test';
import type { DemoVehicle } from '../../../dev/demo/demoVehicle';
import { loadSampleCatalog } from '../../../dev/demo/seed';
import { DAY_MS } from '../../../src/domain/common/time';
import type { Reading } from '../../../src/domain/records/reading';
import type { VehicleFields } from '../../../src/domain/records/vehicleFields';
import { freshSerial, sampleDeadline } from '../../support/samples';
import { startTestBackend, type TestBackend } from '../../support/testBackend';
import { serveWebBuild } from '../../support/webBuild';
import { BrowserPhone, type Site } from './browserPhone';

export { expect };

export type TestSite = TestBackend & Site;

export const test = base.extend<
  { phone: BrowserPhone; otherPhone: BrowserPhone },
  { site: TestSite }
>({
  site: [
    // Playwright reads a fixture's needs from this pattern, and it has none.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const web = await serveWebBuild();
      const backend = await startTestBackend({ origins: [web.url] });
      await loadSampleCatalog(backend.context.pool);
      await provide({ ...backend, appUrl: web.url });
      await Promise.all([backend.stop(), web.stop()]);
    },
    { scope: 'worker' },
  ],

  // Every test also shows that the app raises no error and talks to no other host.
  async phone({ context, site }, provide) {
    const ownHosts = [site.url, site.appUrl, site.mailbox.url];
    const faults: string[] = [];
    context.on('weberror', (error) => faults.push(String(error.error().stack)));
    context.on(
      'request',
      (request) => ownHosts.includes(new URL(request.url()).origin) || faults.push(request.url()),
    );
    await provide(await BrowserPhone.open(context, site));
    site.travel(Date.now() - site.now());
    expect(faults).toEqual([]);
  },

  async otherPhone({ browser, site }, provide) {
    const context = await browser.newContext();
    await provide(await BrowserPhone.open(context, site));
    await context.close();
  },
});

/** An account whose one vehicle has a sensor, set up on another phone. */
export async function pairedVehicle(
  site: TestBackend,
  readings: Reading[] = [],
  fields: Partial<VehicleFields> = {},
) {
  const owner = await site.phone();
  const serial = freshSerial();
  const vehicleId = await owner.addVehicle(fields);
  await owner.addReadings(vehicleId, readings);
  await owner.sync();
  await owner.api('pairSensor', { body: { vehicleId, serial, kind: 'kit' } });
  return { owner, serial, vehicleId };
}

/** The same, signed in and with the vehicle open. */
export async function openPairedVehicle(
  phone: BrowserPhone,
  site: TestBackend,
  readings: Reading[] = [],
) {
  const paired = await pairedVehicle(site, readings);
  await phone.signIn(paired.owner.email);
  await phone.openVehicle('Van');
  return paired;
}

/** A named owner of numbered vans, each with a sensor and a deadline that is due. */
export async function depotOf(site: TestBackend, size: number) {
  const owner = await site.phone();
  await owner.submit({ type: 'profile.edit', data: { displayName: 'Depot office' } });
  const vans = [];
  for (let number = 1; number <= size; number++) {
    const vehicleId = await owner.addVehicle({ name: `Van ${number}`, plate: `DP ${number}` });
    await owner.submit({
      type: 'reminder.create',
      vehicleId,
      data: sampleDeadline({ title: `Service ${number}`, dueDate: inDays(2) }),
    });
    const body = { vehicleId, serial: freshSerial(), kind: 'kit' } as const;
    await owner.account.sync.changeOnServer('pairSensor', { body });
    vans.push(body);
  }
  await owner.sync();
  return { owner, vans, vehicleIds: vans.map(({ vehicleId }) => vehicleId) };
}

export const daysAgo = (days: number) => Date.now() - days * DAY_MS;

export const inDays = (days: number) =>
  new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);

export const withFreshSerials = (fleet: DemoVehicle[]) =>
  fleet.map((vehicle) => ({ ...vehicle, serial: freshSerial() }));
