import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { STORY_START, VehicleStory } from '../../../../test/support/vehicleStory';
import { wordingFor } from '../../../i18n/wording';
import { DAY_MS } from '../../common/time';
import type { Vehicle } from '../../records/vehicle';
import { storedFieldsSchema } from '../../records/vehicleFields';
import { fleetCsv, templateCsv } from '../exportFiles';
import { imported, outcomesOf } from './previewOf';

const exportOf = (vehicles: Vehicle[]) =>
  fleetCsv(vehicles, wordingFor('en').verdict.title, STORY_START + DAY_MS);

test('a parked vehicle exports its last alternator result with its date, its group, and no junk', () => {
  const { vehicle } = new VehicleStory({ group: 'North' })
    .read(0, { voltageMv: 14_200, alternator: 'ok' })
    .read(600, { tempC: -127, remainingMonths: 255 });
  const [row] = Papa.parse<Record<string, string>>(exportOf([vehicle]), { header: true }).data;
  expect(row).toMatchObject({
    Alternator: 'ok',
    Group: 'North',
    'Months left': '',
    'Temperature (°C)': '',
  });
  expect(Date.parse(row['Alternator seen at'])).toBe(STORY_START);
});

test('the template imports', async () => {
  expect(await outcomesOf(templateCsv(2027), [])).toEqual(['new']);
});

test.each(['=1+1', '+39 van', '-5', '@home', "'=1"])(
  'the name %s stays text in a spreadsheet, and imports as it was',
  async (name) => {
    const csv = exportOf([new VehicleStory({ name }).vehicle]);
    expect(csv).toContain(`\n"'${name}",`);
    expect(await imported(csv)).toMatchObject([{ name }]);
  },
);

test('any exported fleet imports back unchanged', async () => {
  const awkward = fc
    .string({ unit: fc.constantFrom(...`aA1 ,;"'=-\t\né`, '🚚'), maxLength: 4 })
    .map((text) => text.trim());
  const fields = fc.record({
    name: awkward.filter((name) => storedFieldsSchema.shape.name.safeParse(name).success),
    plate: awkward,
    make: awkward,
    group: awkward,
  });
  const property = fc.asyncProperty(
    fc.array(fields, { minLength: 1, maxLength: 8 }),
    async (all) => {
      const vehicles = all.map((one, place) => ({
        ...new VehicleStory(one).read(0, { tempC: -3 }).vehicle,
        ...(place % 3 > 0 && { sensor: null }),
      }));
      expect(await outcomesOf(exportOf(vehicles), vehicles.toReversed())).toEqual(
        all.map(() => 'unchanged'),
      );
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
