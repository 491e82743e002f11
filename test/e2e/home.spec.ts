import { sampleDeadline, sampleReading } from '../support/samples';
import { daysAgo, expect, inDays, pairedVehicle, test } from './support/fixtures';

test('someone with one car sees its charge, what to do, the next deadline and Read now', async ({
  phone,
  site,
}) => {
  await phone.page.setViewportSize({ width: 375, height: 667 });
  const { owner, vehicleId, serial } = await pairedVehicle(site, [
    sampleReading(daysAgo(1), { socPct: 41 }),
  ]);
  for (const [title, days] of [
    ['Insurance', 90],
    ['Inspection', 30],
  ] as const) {
    await owner.submit({
      type: 'reminder.create',
      vehicleId,
      data: sampleDeadline({ title, dueDate: inDays(days) }),
    });
  }
  await owner.sync();
  await phone.signIn(owner.email);

  await expect(phone.card('Van')).toContainText(
    /1 day ago41.%.*Recharge soon.*charger.*Health 90.%Alternator/,
  );
  await expect(phone.role('tab')).toHaveText(['Vehicles', 'Settings']);
  await expect(phone.text(/Needs attention|Read all nearby|Insurance/)).toHaveCount(0);
  await expect(phone.role('button', 'Read now')).toBeInViewport({ ratio: 1 });

  await phone.tap(/^Inspection/);
  await phone.sees('Insurance');
  await phone.tap('Back');
  await phone.hearOne(serial, { socPct: 47 });
  await phone.role('button', 'Read now').dblclick();
  await phone.sees('Live', '47 %');
});

test("a stranger's invites come last, and leave a one-car home as it is", async ({
  phone,
  site,
}) => {
  const { owner } = await pairedVehicle(site, [sampleReading(daysAgo(1))]);
  const stranger = await site.phone();
  for (let place = 1; place <= 5; place++) {
    const id = await stranger.addVehicle({ name: `Bait ${place}` });
    await stranger.addReadings(id, [sampleReading(daysAgo(1), { socPct: 5 })]);
    await stranger.sync();
    await stranger.api('invite', { params: { id }, body: { email: owner.email } });
  }
  await phone.signIn(owner.email);

  await expect(phone.role('button', /Alternator/)).toContainText([/^Van/, /^Bait 1/]);
  await expect(phone.role('button', 'Read now')).toBeVisible();
  await expect(phone.text('Needs attention')).toHaveCount(0);
});
