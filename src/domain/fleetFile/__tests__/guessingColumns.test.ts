import { expect, test } from 'vitest';
import { withRole } from '../guessing/guessColumns';
import { NO_CHOICES } from '../importChoices';
import { questionsAbout } from '../importQuestions';
import { imported, outcomesOf, previewOf, tablesOf } from './previewOf';

test.each([
  ['Reg No,Make,Model,Year|XK16 ABC,Ford,Transit,2016', 'plate,make,model,year'],
  ['Fleet #,Tag,Notes|007,XK0001,4 DOOR SEDAN', 'unit,plate,type'],
  [
    'targa;scadenza bollo;data immatricolazione|XK001XK;31/05/2027;02/03/2016',
    'plate,deadline,year',
  ],
  [
    'Kenteken,Merk,Soort,Bouw,APK|XK-001-A,DAF,truck,2016,2027-09-01',
    'plate,make,type,year,deadline',
  ],
  ['XK16 ABC,Ford,2016|XK17 ABC,Fiat,2017', 'plate,make,year'],
  ['lkw_id,km,bar|LKW-01,2874,7.8|LKW-02,1986,8.4', 'unit,,'],
  ['Name,Capacity,Fuel type,Serial|A,5,diesel,1FTFW1E50NFA00001', 'name,,,'],
  ['Name,Bought,Last service,Next service|A,2020-01-01,2026-01-01,45000', 'name,,,'],
  ['Name,Insurance,Title|A,Acme,Clean|B,Acme,Clean|C,Zenith,Lien', 'name,,'],
  ['Name,MOT,Inspection|A,2026-01-01,2027-05-01', 'name,deadline,inspection'],
  ['Name,Reminder,Expiry|A,Tacho,2027-05-01', 'name,title,dueDate'],
  ['Name,Type,Vehicle name|A,car,B', 'name,type,'],
  ['Plate|XK16 ABC', 'plate'],
])('%s is read as %s', async (file, roles) => {
  const [{ guessedRoles }] = await tablesOf(file.replaceAll('|', '\n'));
  expect(guessedRoles.join()).toBe(roles);
});

test('a vehicle whose cells sound like headings is not taken for the header', async () => {
  const file = 'Ref,Sort,Where,State\nA1,Van,Harbour,Ready\nA2,Truck,North depot,Maintenance';
  expect(await imported(file)).toMatchObject([{ name: 'A1' }, { name: 'A2', type: 'truck' }]);
});

test('a vehicle without a name gets its number, its plate, or its make and model', async () => {
  const file = 'Name,Unit no,Plate,Make,Model\nVan,1,X 1,,\n,002,X 2,,\n,,X 3,Ford,\n,,,Ford,Ka';
  expect((await imported(file)).map(({ name }) => name)).toEqual(['Van', '002', 'X 3', 'Ford Ka']);
});

test('a missing type is assumed for new vehicles alone', async () => {
  const file = 'Name,Type\nOld,\nNew,\nStated,truck';
  const fleet = await imported('Name,Type\nOld,camper');
  expect(await previewOf(file, fleet)).toMatchObject([
    { status: 'unchanged' },
    { typeAssumed: true, fields: { type: 'car' } },
    { typeAssumed: false },
  ]);
  expect((await imported(file, fleet, { assumedType: 'bus' })).map(({ type }) => type)).toEqual([
    'camper',
    'bus',
    'truck',
  ]);
});

test.each(
  Object.entries({
    car: ['Sedan', 'Pick-up truck', 'Autovettura', 'Kombi', 'CARGO_VAN'],
    truck: ['Autocarro', 'Dump truck', 'Sattelzugmaschine'],
    camper: ['Camper van', 'Reisemobil'],
    bus: ['Minibus', 'School Bus', 'Pullman'],
  }),
)('a %s is known as %j', async (type, words) => {
  const vehicles = await imported(
    ['Name,Type', ...words.map((word) => `${word},${word}`)].join('\n'),
  );
  expect(vehicles).toMatchObject(words.map(() => ({ type })));
});

test('an unknown type word is asked about once', async () => {
  const file = 'Name,Type\nA,Gritter\nB,GRITTER\nC,Car trailer';
  const { typeWords } = questionsAbout(await tablesOf(file), NO_CHOICES);
  expect([...typeWords.keys()]).toEqual(['gritter', 'cartrailer']);
  expect(await imported(file)).toEqual([]);
  const answers = new Map([
    ['gritter', 'truck'],
    ['cartrailer', 'leaveOut'],
  ] as const);
  expect(await imported(file, [], { typeWords: answers })).toMatchObject([
    { type: 'truck' },
    { type: 'truck' },
  ]);
});

test('a past "Service date" is the last service, and a past "Service due" is overdue', async () => {
  const counts = async (heading: string) =>
    (await imported(`Name,${heading}\nA,2026-06-01\nB,2027-06-01`)).map(
      ({ reminders }) => reminders.length,
    );
  expect(await counts('Service date')).toEqual([0, 1]);
  expect(await counts('Service due')).toEqual([1, 1]);
});

test('a choice of columns holds for other files with the same headings', async () => {
  const [{ layout, guessedRoles }] = await tablesOf('Name,Alias,tail_lift\nAnn,Van 1,2026-01-01');
  const roles = new Map([[layout, withRole(withRole(guessedRoles, 1, 'name'), 2, 'deadline')]]);
  expect(await imported('NAME;Alias;tail_lift\nBob;Van 2;2026-02-01', [], { roles })).toMatchObject(
    [{ name: 'Van 2', reminders: [{ title: 'Tail lift', dueDate: '2026-02-01' }] }],
  );
});

test('subheadings and totals become no vehicles', async () => {
  expect(
    await outcomesOf('Name,Type,Ah\nNorth depot\nA,car,70\nB,car,70\nC,car,70\nTotal:,,210'),
  ).toEqual(['noVehicle', 'new', 'new', 'new', 'noVehicle']);
});
