import fc from 'fast-check';
import { expect, test } from 'vitest';
import { VehicleStory } from '../../../../test/support/vehicleStory';
import { previewRowLines } from '../../../i18n/previewRowText';
import { wordingFor } from '../../../i18n/wording';
import type { Vehicle } from '../../records/vehicle';
import { changedBy, imported, outcomesOf, previewOf } from './previewOf';

const fileOf = (...rows: string[]) =>
  ['Name,Plate,Type,Year,Sensor,Inspection', ...rows].join('\n');
const FIRST = fileOf('Van 1,AB 123 CD,car,2015,CL-0001,2027-05-01', 'Van 2,,truck,2016,,');
const fleet = await imported(FIRST);

const serialsOf = (vehicles: Vehicle[]) =>
  vehicles.map(({ name, expectedSerial }) => `${name} ${expectedSerial}`);

test('an imported serial is only expected', () => {
  expect(fleet[0]).toMatchObject({ expectedSerial: 'CL-0001', sensor: null });
});

test('importing again changes nothing', async () => {
  expect(await outcomesOf(FIRST, fleet)).toEqual(['unchanged', 'unchanged']);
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
  expect(await outcomesOf(fileOf('Van,,car,2020'), twins)).toEqual(['unclearMatch']);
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
  [['Bus,Z 1,bus,,cl-0001'], ['serialInUse']],
  [
    ['Van 1', 'Bus,,bus,,cl-0001'],
    ['unchanged', 'serialInUse'],
  ],
  [
    ['Van 2,,,2017', 'Van 2,,,2016'],
    ['repeatsRow', 'unchanged'],
  ],
  [
    ['Bus,,bus,,CL-0002', 'Bus,,bus,,CL-0003'],
    ['new', 'new'],
  ],
  [[',,,2016,CL-0001'], ['changed']],
  [['Renamed,,,,CL-0001'], ['unclearMatch']],
  [['Van 1,Z 1'], ['unclearMatch']],
  [['Van 1,,,,CL-0002'], ['unclearMatch']],
  [['Van 1,Z 1,car,,CL-0002'], ['new']],
  [
    ['Bus,,bus,,CL-0002', 'Coach,,bus,,CL-0002'],
    ['new', 'serialInUse'],
  ],
])('%j gives %j', async (rows, outcomes) => {
  expect(await outcomesOf(fileOf(...rows), fleet)).toEqual(outcomes);
});

test("a file changes neither a paired sensor nor someone else's vehicle", async () => {
  const { vehicle } = new VehicleStory({ plate: 'Z 1' });
  expect(await outcomesOf(fileOf('Van,Z 1,,,CL-0009'), [vehicle])).toEqual(['otherSensorPaired']);
  const shared: Vehicle = { ...vehicle, members: [{ ...vehicle.members[0], role: 'viewer' }] };
  expect(await outcomesOf(fileOf('Van,Z 1,,2020'), [shared])).toEqual(['viewOnly']);
  expect(await outcomesOf(fileOf('Van,,car'), [shared])).toEqual(['new']);
});

test('a plate or number that stands in for a name renames nothing', async () => {
  expect(await imported('Unit no,Plate,Year\n7,AB 123 CD,2018', fleet)).toMatchObject([
    { name: 'Van 1', year: 2018 },
    {},
  ]);
});

test.each([
  ['', ''],
  ['C 11', 'T 41'],
])('serials are handed on and swapped, with the plates "%s" and "%s"', async (camper, truck) => {
  const withSerials = (first: string, second: string) =>
    fileOf(`Camper,${camper},camper,,${first}`, `Truck,${truck},truck,,${second}`);
  for (const mistaken of [withSerials('CL-41', 'CL-41'), withSerials('CL-41', 'CL-11')]) {
    const mended = await imported(withSerials('CL-11', 'CL-41'), await imported(mistaken));
    expect(serialsOf(mended)).toEqual(['Camper CL-11', 'Truck CL-41']);
  }
});

test('no file leaves two vehicles with one serial, or changes anything the second time', async () => {
  const row = fc.tuple(
    fc.constantFrom(...'ABCD'),
    fc.constantFrom('', 'P 1', 'P 2', 'P 3'),
    fc.constant('car'),
    fc.constantFrom('', '', '', '1800'),
    fc.constantFrom('', 'CL-1', 'CL-2', 'CL-3'),
  );
  const file = fc
    .array(row, { minLength: 1, maxLength: 4 })
    .map((rows) => fileOf(...rows.map(String)));
  const property = fc.asyncProperty(file, file, async (first, second) => {
    const vehicles = await imported(first);
    expect(await imported(first, vehicles)).toEqual(vehicles);
    const serials = (await imported(second, vehicles)).flatMap((one) => one.expectedSerial ?? []);
    expect(serials).toEqual([...new Set(serials)]);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a corrected plate among namesakes is found by its serial, or else asked about', async () => {
  const sprinters = (plate: string, serial: string) =>
    fileOf('Sprinter,S 1', 'Sprinter,S 2', `Sprinter,${plate},,,${serial}`);
  const mended = [{ plate: 'S 1' }, { plate: 'S 2' }, { plate: 'S 3' }];
  expect(
    await imported(sprinters('S 3', 'CL-3'), await imported(sprinters('S 8', 'CL-3'))),
  ).toMatchObject(mended);

  const bare = await imported(sprinters('S 8', ''));
  const file = sprinters('S 3', '');
  const { key, status, candidates } = (await previewOf(file, bare))[2];
  expect([status, candidates]).toEqual(['unclear', [bare[2]]]);
  expect(await imported(file, bare, { matches: new Map([[key, bare[2].id]]) })).toMatchObject(
    mended,
  );
  expect(await imported(file, bare, { matches: new Map([[key, null]]) })).toHaveLength(4);
});

test('another language doubles no deadline', async () => {
  expect(await outcomesOf(FIRST, fleet, { language: 'de' })).toEqual(['unchanged', 'unchanged']);
});

test("a date that was done since does not pull next year's back, and a new one moves it", async () => {
  const due = (date: string) => `Name,Inspection,Repeat\nVan,${date},yearly`;
  const [van] = await imported(due('2027-05-15'));
  const done = changedBy(
    [{ type: 'reminder.complete', vehicleId: van.id, data: { id: van.reminders[0].id } }],
    [van],
  );
  const archived = [{ ...done[0], reminders: done[0].reminders.filter(({ doneAt }) => !doneAt) }];
  for (const date of ['2026-05-15', '2027-05-15', '2027-05-31']) {
    expect(await outcomesOf(due(date), done, { language: 'it' })).toEqual(['unchanged']);
    expect(await outcomesOf(due(date), archived)).toEqual(['unchanged']);
  }
  const [moved] = await previewOf(due('2028-04-30'), done);
  expect(previewRowLines(wordingFor('en'), moved)).toEqual([
    'Inspection: May 15, 2028 → Apr 30, 2028',
  ]);
});

test('a changed row shows old and new values', async () => {
  const [row] = await previewOf('Name,Year,Group\nVan 1,2018,North', fleet);
  expect(previewRowLines(wordingFor('en'), row)).toEqual(['Year: 2015 → 2018', 'Group: – → North']);
});
