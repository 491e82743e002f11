import fc from 'fast-check';
import { expect, test } from 'vitest';
import { VehicleStory } from '../../../../test/support/vehicleStory';
import { storedFieldsSchema } from '../../records/vehicleFields';
import { fleetCsv, templateCsv } from '../exportFiles';
import { imported, previewOf } from './previewOf';

const fileOf = (...rows: string[]) =>
  ['Name,Plate,Type,Year,Sensor,Inspection', ...rows].join('\n');
const FIRST = fileOf('Van 1,AB 123 CD,car,2015,CL-0001,2027-05-01', 'Van 2,,truck,2016,,');
const fleet = await imported(FIRST);

const outcomesOf = async (file: string, vehicles = fleet) =>
  (await previewOf(file, vehicles)).map(({ status, faults }) => faults[0]?.code ?? status);

test('an imported serial is only expected', () => {
  expect(fleet[0]).toMatchObject({ expectedSerial: 'CL-0001', sensor: null });
});

test('importing again changes nothing', async () => {
  expect(await outcomesOf(FIRST)).toEqual(['unchanged', 'unchanged']);
});

test('rows match by plate, then by name, and a blank cell changes nothing', async () => {
  expect(
    await imported(fileOf('van 2,XY 9,,2020,,', 'Van 2 old,ab123cd,,,,2027-06-01'), fleet),
  ).toMatchObject([
    {
      name: 'Van 2 old',
      year: 2015,
      expectedSerial: 'CL-0001',
      reminders: [{ dueDate: '2027-06-01' }],
    },
    { name: 'van 2', plate: 'XY 9', type: 'truck', year: 2020 },
  ]);
});

test('"n/a" and "-" are blank cells, and match no other vehicle', async () => {
  const first = await imported(fileOf('One,n/a,van,-,none,tbd'));
  expect(await imported(fileOf('Two,N/A,bus'), first)).toMatchObject([
    { name: 'One', type: 'car', plate: '', year: null },
    { name: 'Two' },
  ]);
});

test('vehicles of one name are told apart by their plates', async () => {
  const twins = await imported(fileOf('Van,B-AB 123,car', 'Van,BA-B 123,car'));
  expect(await outcomesOf(fileOf('Van,BA-B 123', 'Van,B-AB 123', 'Van,M-X 1,car'), twins)).toEqual([
    'unchanged',
    'unchanged',
    'new',
  ]);
  expect(await outcomesOf(fileOf('Van,,car,2020'), twins)).toEqual(['severalMatch']);
});

test.each([
  [
    ['Bus,,bus', 'bus,,bus'],
    ['new', 'repeatsRow'],
  ],
  [
    ['Bus,Z 1,bus', 'Coach,Z-1,bus'],
    ['new', 'repeatsRow'],
  ],
  [
    ['Van 2,,,2016', 'Van 2,,,2017'],
    ['unchanged', 'repeatsRow'],
  ],
  [['Bus,,bus,,cl-0001'], ['serialInUse']],
  [
    ['Bus,,bus,,CL-0002', 'Coach,,bus,,CL-0002'],
    ['new', 'serialInUse'],
  ],
])('%j gives %j', async (rows, outcomes) => {
  expect(await outcomesOf(fileOf(...rows))).toEqual(outcomes);
});

test("a file changes neither a paired sensor nor someone else's vehicle", async () => {
  const { vehicle } = new VehicleStory();
  expect(await outcomesOf(fileOf('Van,,,,CL-0009'), [vehicle])).toEqual(['otherSensorPaired']);
  expect(
    await outcomesOf(fileOf('Van,,,2020'), [
      { ...vehicle, members: [{ ...vehicle.members[0], role: 'viewer' }] },
    ]),
  ).toEqual(['notOwner']);
});

test('the template imports', async () => {
  expect(await outcomesOf(templateCsv(2027), [])).toEqual(['new']);
});

test.each(['=1+1', '+39 van', '-5', '@home', "'=1"])(
  'the name %s stays text in a spreadsheet, and imports as it was',
  async (name) => {
    const csv = fleetCsv([new VehicleStory({ name }).vehicle], () => '');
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
  });
  const property = fc.asyncProperty(
    fc.array(fields, { minLength: 1, maxLength: 8 }),
    async (all) => {
      const vehicles = all.map((one, place) => ({
        ...new VehicleStory(one).read(0, { tempC: -3 }).vehicle,
        ...(place % 3 > 0 && { sensor: null }),
      }));
      expect(
        await outcomesOf(
          fleetCsv(vehicles, () => 'Ready'),
          vehicles.toReversed(),
        ),
      ).toEqual(all.map(() => 'unchanged'));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
