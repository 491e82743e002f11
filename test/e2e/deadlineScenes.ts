import type { DeadlineFields } from '../../src/domain/records/deadline';
import { sampleDeadline } from '../support/samples';
import type { BrowserPhone } from './support/browserPhone';
import type { TestSite } from './support/fixtures';

/** An account whose van has these deadlines, set up on another phone. */
export async function vehicleWithDeadlines(site: TestSite, fields: Partial<DeadlineFields>[]) {
  const owner = await site.phone();
  const vehicleId = await owner.addVehicle();
  const deadlines = fields.map((one) => sampleDeadline(one));
  async function onOtherPhone(action: 'create' | 'complete' | 'delete', some = deadlines) {
    await owner.submit(
      ...some.map((data) => ({ type: `reminder.${action}` as const, vehicleId, data })),
    );
    await owner.sync();
  }
  await onOtherPhone('create');
  return { owner, deadlines, onOtherPhone };
}

/** The same, signed in and on the van's Deadlines. */
export async function openDeadlines(
  phone: BrowserPhone,
  site: TestSite,
  fields: Partial<DeadlineFields>[],
) {
  const scene = await vehicleWithDeadlines(site, fields);
  await phone.signIn(scene.owner.email);
  await phone.openVehicle('Van');
  await phone.openTab(phone.t.deadlines.tab);
  return scene;
}

/** A phone syncs when its network comes back, which is sooner than its next poll. */
export async function syncSoon(phone: BrowserPhone) {
  for (const online of [false, true]) await phone.setSystem({ online });
}
