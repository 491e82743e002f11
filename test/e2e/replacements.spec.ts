import { sampleReading } from '../support/samples';
import { daysAgo, expect, test } from './support/fixtures';

const TRANSIT = { make: 'Ford', model: 'Transit', year: 2013, capacityAh: 80 };

test('Replace soon: sums by catalog code, by capacity offline, and shares the list', async ({
  phone,
  site,
}) => {
  const owner = await site.phone();
  for (const [fields, remainingMonths] of [
    [{ ...TRANSIT, name: 'Van 1' }, 2],
    [{ ...TRANSIT, name: 'Van 2' }, 6],
    [{ ...TRANSIT, name: 'Van 3' }, 40],
    [{ name: 'Odd one', make: '=1+1', capacityAh: 44 }, 11],
  ] as const) {
    await owner.addReadings(await owner.addVehicle(fields), [
      sampleReading(daysAgo(1), { remainingMonths }),
    ]);
  }
  await owner.addVehicle({ name: 'Unread' });
  await owner.sync();
  await phone.signIn(owner.email);
  await expect(phone.role('button', /Replace soon/)).toHaveText([/^Van 1/, /^Van 2/]);
  const order = phone.role('group', 'To order');

  await phone.setSystem({ online: false });
  await phone.tap('More');
  await phone.tap('Replace soon');
  await phone.sees('Catalog codes are missing', /estimate: 1 vehicle/);
  await expect(order).toContainText(/2 batteries for 2 vehicles80.AhFord Transit2.×/);

  await phone.setSystem({ online: true });
  await phone.tap('Retry');
  await expect(order).toContainText(/SAMPLE-L4-8080.Ah · Ford Transit2.×/);
  await phone.tap('3 months', 'radio');
  await expect(phone.card('Van')).toHaveText([/^Van 1.*2 months/]);
  await phone.tap('12 months', 'radio');
  expect((await phone.download('Share with a supplier')).trim().split('\r\n')).toEqual([
    'Catalog code,Capacity (Ah),Batteries within 3 months,Batteries within 6 months,Batteries within 12 months,For,Now fitted',
    'SAMPLE-L4-80,80,1,2,2,Ford Transit 2013,',
    `,44,0,0,1,"'=1+1",`,
  ]);
});
