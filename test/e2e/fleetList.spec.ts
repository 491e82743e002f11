import type { Locator } from '@playwright/test';
import { sampleDeadline, sampleReading } from '../support/samples';
import type { BrowserPhone } from './support/browserPhone';
import { daysAgo, expect, inDays, test, type TestSite } from './support/fixtures';

/** Twelve alike but for their plates. The first six are low, and the higher the plate the more worn. */
async function signInToSprinters(phone: BrowserPhone, site: TestSite) {
  const owner = await site.phone();
  for (let place = 0; place < 12; place++) {
    const vehicleId = await owner.addVehicle({ name: 'Sprinter', plate: `M-XY ${10 + place}` });
    await owner.addReadings(vehicleId, [
      sampleReading(daysAgo(0.1), { socPct: 32 + 3 * place, healthPct: 95 - 2 * place }),
    ]);
    const dueDate = inDays([-2, 3][place - 6] ?? 200);
    await owner.submit({ type: 'reminder.create', vehicleId, data: sampleDeadline({ dueDate }) });
  }
  await owner.sync();
  await phone.signIn(owner.email);
  return owner;
}

const expectFiveInView = (rows: Locator) => expect(rows.nth(4)).toBeInViewport({ ratio: 0.99 });

test('five vehicles and five alerts fit the screen, and a search narrows each list', async ({
  phone,
  site,
}) => {
  await signInToSprinters(phone, site);
  const cards = phone.card('Sprinter');
  await expectFiveInView(cards);
  await expect(phone.role('checkbox')).toHaveText([/^6Needs/, /^6Ready/, /^0No recent/]);
  await expect(phone.card('Sprinter M-XY 16')).toContainText('Inspection · Overdue');
  await expect(phone.card('Sprinter M-XY 17')).toContainText('Inspection · Due');
  await expect(phone.card('Sprinter M-XY 18')).not.toContainText('Inspection');

  await phone.fill('Search', 'xy 2');
  await expect(phone.role('checkbox')).toHaveText([/^0Needs/, /^2Ready/, /^0No recent/]);
  await expect(cards).toContainText(['M-XY 20', 'M-XY 21']);
  await phone.tap('Sort and filter');
  await phone.tap('Least life left', 'radio');
  await phone.tap('Show 2 vehicles');
  await expect(cards).toContainText(['M-XY 21', 'M-XY 20']);

  await phone.openTab('Alerts');
  await expectFiveInView(phone.role('group'));
  await phone.fill('Search', 'xy13');
  await expect(phone.role('group')).toHaveText([/M-XY 13/]);
});

test('Groups: set in bulk offline, undone, searched, filtered, selected and edited', async ({
  phone,
  site,
}) => {
  const owner = await signInToSprinters(phone, site);
  const cards = phone.card('Sprinter');
  async function setGroup(group: string) {
    await phone.tap('Set group');
    await phone.fill('Group', group);
    await phone.tap('Save');
  }
  await expect(cards.first()).toBeVisible();
  await phone.setSystem({ online: false });
  await phone.tap('More');
  await phone.tap('Select vehicles');
  await phone.fill('Search', 'xy 2');
  await phone.tap('Select all 2');
  await setGroup(' Harbour ');
  await phone.sees('2 vehicles moved to Harbour');
  await phone.fill('Search', '');
  await phone.tap('Select all 12');
  await setGroup('Harbour');
  await phone.sees('10 vehicles moved to Harbour');
  await phone.tap('Undo');
  await phone.tap('Done');

  await phone.fill('Search', 'harb');
  await expect(cards).toHaveCount(2);
  await phone.fill('Search', '');
  await phone.openVehicle('Sprinter M-XY 10');
  await phone.tap('Edit vehicle');
  await phone.tap('Harbour');
  await phone.tap('Save');
  await phone.role('button', 'Edit vehicle').waitFor();
  await phone.tap('Back');
  await phone.tap('Sort and filter');
  await phone.tap('No group', 'radio');
  await phone.sees('Show 9 vehicles');
  await phone.tap('Harbour', 'radio');
  await phone.tap('Show 3 vehicles');
  await expect(cards).toContainText(['M-XY 10', 'M-XY 20', 'M-XY 21']);

  await phone.setSystem({ online: true });
  async function platesInHarbour() {
    await owner.sync();
    return [...owner.replica.state().vehicles.values()]
      .flatMap(({ group, plate }) => (group === 'Harbour' ? plate : []))
      .sort();
  }
  await expect.poll(platesInHarbour).toEqual(['M-XY 10', 'M-XY 20', 'M-XY 21']);
});

test('the second half of a double tap lands neither on the next row nor on a scrim', async ({
  phone,
  site,
}) => {
  await signInToSprinters(phone, site);
  await phone.role('button', 'More').dblclick({ delay: 60 });
  await phone.tap('Close');

  await phone.openTab('Alerts');
  await phone
    .role('button', /^Acknowledge/)
    .first()
    .dblclick({ delay: 60 });
  await phone
    .role('button', /^Acknowledge/)
    .first()
    .hover();
  await expect(phone.role('group')).toHaveCount(5);
});

test('a fleet that shrinks until it has no sort control is back in order of urgency', async ({
  phone,
  site,
}) => {
  const owner = await signInToSprinters(phone, site);
  await phone.tap('Sort and filter');
  await phone.tap('Least life left', 'radio');
  await phone.tap('Show 12 vehicles');
  for (const { id, plate } of owner.replica.state().vehicles.values()) {
    if (plate > 'M-XY 12') await owner.submit({ type: 'vehicle.delete', vehicleId: id, data: {} });
  }
  await owner.sync();
  await phone.tap('Sync now');
  await expect(phone.card('Sprinter')).toHaveText([/XY 10/, /XY 11/, /XY 12/]);
});
