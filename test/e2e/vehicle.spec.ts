import { sampleReading } from '../support/samples';
import { daysAgo, expect, openPairedVehicle, test } from './support/fixtures';

test('the vehicle form names each fault, keeps its draft, and deletes only after asking', async ({
  phone,
  site,
}) => {
  const { vehicleId } = await openPairedVehicle(phone, site, [
    sampleReading(daysAgo(1), { socPct: 30 }),
  ]);
  await phone.tap('Edit vehicle');
  await phone.fill('Name', 'x'.repeat(41));
  await phone.fill('Year', '1949');
  await phone.fill('Capacity (Ah)', '251');
  await phone.tap('Save');
  await expect(phone.role('alert')).toHaveText([
    /1 to 40 characters/,
    /from 1950/,
    /from 10 to 250/,
  ]);

  await phone.tap('Back');
  await phone.tap('Edit vehicle');
  await expect(phone.role('textbox', 'Year')).toHaveValue('1949');
  await phone.tap('Discard');
  await expect(phone.role('textbox', 'Name')).toHaveValue('Van');
  await phone.fill('Name', 'x'.repeat(40));
  await phone.fill('Year', '1950');
  await phone.fill('Capacity (Ah)', '250');
  await phone.tap('Save');
  await phone.sees('x'.repeat(40), 'Car · 1950');

  await phone.tap('Edit vehicle');
  await phone.tap('Delete vehicle');
  await phone.tap('Cancel');
  await phone.tap('Delete vehicle');
  await phone.tap('Delete');
  await phone.sees('No vehicles yet');
  const sql =
    'select from readings where vehicle_id = $1 union all select from alerts where vehicle_id = $1';
  await expect.poll(() => site.rows(sql, [vehicleId])).toEqual([]);
});
