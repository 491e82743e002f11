import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { imported, outcomesOf, previewOf } from './previewOf';

const CLEAN = `Name,Type,Year,Start-stop,Capacity (Ah),Sensor serial,Deadline,Due date
Büs 1,bus,2019,No,70,CL-0000A001,Inspection,2027-03-04`;

const meaningOf = async (file: string | Uint8Array) =>
  (await previewOf(file)).map(({ key, row, changes, ...meaning }) => meaning);
const datesOf = async (...cells: string[]) => {
  const rows = await previewOf(
    ['Name;Type;Inspection', ...cells.map((cell, place) => `Van ${place};car;${cell}`)].join('\n'),
  );
  return rows.map(({ deadlines, faults }) => faults[0]?.code ?? deadlines[0].dueDate);
};

test('a clean file gives its values', async () => {
  expect(await meaningOf(CLEAN)).toMatchObject([
    {
      status: 'new',
      fields: {
        name: 'Büs 1',
        type: 'bus',
        year: 2019,
        capacityAh: 70,
        expectedSerial: 'CL-0000A001',
      },
      deadlines: [{ title: 'Inspection', dueDate: '2027-03-04' }],
    },
  ]);
});

test.each([
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a byte-order mark and CRLF', `\ufeff${CLEAN.replace('\n', '\r\n')}`],
  [
    'a title and empty rows',
    `Vehicle\nas of May 3, 2027, all depots\n\n${CLEAN.replaceAll(',', ';').replace('\n', '\n;;;\n\n')}\n\n`,
  ],
  ['spaces around cells', CLEAN.replaceAll(',', ' ,\u00a0')],
  ['quoted cells', CLEAN.replace(/[^,\n]+/g, '"$&"')],
  ['another column order', CLEAN.replace(/.+/g, (line) => line.split(',').reverse().join())],
  [
    "the spec's field names",
    CLEAN.replace(/.+/, 'name,type,year,startStop,capacityAh,sensorId,title,dueDate'),
  ],
  [
    'other letter case',
    CLEAN.replace(/.+/, (header) => header.toUpperCase())
      .replace('bus', 'BUS')
      .replace('CL-0000A', 'cl-0000a'),
  ],
  [
    'units and number formats',
    CLEAN.replace('70', '70 Ah').replace('2019', '2019.0').replace('No', 'FALSE'),
  ],
  ['scientific and full-width numbers', CLEAN.replace('2019', '2.019E+03').replace('70', '７０')],
  ['decomposed accents', CLEAN.normalize('NFD')],
])('%s read alike', async (_, file) => {
  expect(await meaningOf(file)).toEqual(await meaningOf(CLEAN));
});

test('a workbook with typed cells reads alike', async () => {
  const row = [
    'Büs 1',
    'bus',
    2019,
    false,
    70,
    'CL-0000A001',
    'Inspection',
    new Date('2027-03-04'),
  ];
  const sheet = [['Our fleet'], [], CLEAN.split('\n')[0].split(','), row];
  const workbook = await writeExcelFile(sheet, { dateFormat: 'mm/dd/yyyy' }).toBuffer();
  expect(await meaningOf(workbook)).toEqual(await meaningOf(CLEAN));
  expect(await previewOf(workbook)).toMatchObject([{ row: 4 }]);
});

describe('dates', () => {
  test.each([
    '2027/3/4',
    '20270304',
    '04.03.2027',
    '4.3.27',
    '4 March 2027',
    '4-Mar-27',
    'March 4th, 2027',
    'Mar 4 2027',
    'Thursday, March 4, 2027',
    '4. März 2027',
    '4 marzo 2027',
    '2027-03-04 00:00:00',
    '2027-03-04T00:00:00.000Z',
    '46450',
  ])('%s is 4 March 2027', async (cell) => {
    expect(await datesOf(cell)).toEqual(['2027-03-04']);
  });

  test('04/03/2027 is ambiguous, unless its column proves the order', async () => {
    expect(await datesOf('04/03/2027', '05/05/2027')).toEqual(['ambiguousDate', '2027-05-05']);
    expect(await datesOf('04/03/2027', '25/03/2027')).toEqual(['2027-03-04', '2027-03-25']);
    expect(await datesOf('04/03/2027', '03/25/2027')).toEqual(['2027-04-03', '2027-03-25']);
    expect(await datesOf('04/03/2027', '03/25/2027', '25/03/2027')).toEqual([
      'ambiguousDate',
      '2027-03-25',
      '2027-03-25',
    ]);
  });

  test.each(['02/2028', '2.2028', '2028-02', 'Feb 2028', 'February, 2028', 'febbraio 2028'])(
    '%s is the last day of that month',
    async (cell) => {
      expect(await datesOf(cell)).toEqual(['2028-02-29']);
    },
  );

  test('a short year may come first, unless its column or the user says otherwise', async () => {
    expect(await datesOf('27-03-04')).toEqual(['ambiguousDate']);
    expect(await datesOf('27/03/04')).toEqual(['ambiguousDate']);
    expect(await datesOf('31/05/27')).toEqual(['2027-05-31']);
    expect(await datesOf('27-03-04', '32-01-01')).toEqual(['2027-03-04', '2032-01-01']);
    expect(await previewOf('Name,MOT\nVan,27-03-04', [], { dateOrder: 'yearFirst' })).toMatchObject(
      [{ deadlines: [{ dueDate: '2027-03-04' }] }],
    );
  });

  test.each(['31.02.2027', '13/2027', 'soon', '2027-03-03T23:00:00Z'])(
    '%s is refused',
    async (cell) => {
      expect(await datesOf(cell)).toEqual(['invalid']);
    },
  );
});

test.each([
  ['No', 'Yes', { code: 'startStop' }],
  ['No', 'TRUE', { code: 'startStop' }],
  ['No', 'maybe', { code: 'invalid', column: 'startStop' }],
  ['70', '70.5', { code: 'invalid', column: 'capacityAh', value: '70.5' }],
  ['2019', '2029', { code: 'invalid', column: 'year' }],
  ['CL-0000A001', '1.23E+11', { code: 'invalid', column: 'sensorId' }],
  ['2027-03-04', '', { code: 'missing', column: 'dueDate' }],
  ['Büs 1', 'Bus, red', { code: 'shifted' }],
])('a row with %s replaced by "%s" is wrong: %o', async (before, after, fault) => {
  expect(await previewOf(CLEAN.replace(before, after))).toMatchObject([
    { row: 2, status: 'wrong', faults: [fault], changes: [] },
  ]);
});

test('an empty cell too many shifts a row, unless every row ends in a separator', async () => {
  const header = 'Name,Type,Capacity,Plate';
  expect(await outcomesOf(`${header}\nA,car,70,5,`)).toEqual(['shifted']);
  expect(await outcomesOf(`${header}\nA,car,70,5,\nB,car,70,`)).toEqual(['shifted', 'new']);
  expect(await outcomesOf(`${header}\nA,car,70,X 1,\nB,car,70,5,,`)).toEqual(['new', 'shifted']);
});

test.each([
  ['yearly', 'yearly', null],
  ['1 month', 'monthly', null],
  ['None', 'none', null],
  ['6 weeks', 'none', { every: 6, unit: 'weeks' }],
  ['6-weekly', 'none', { every: 6, unit: 'weeks' }],
  ['alle 2 Jahre', 'none', { every: 2, unit: 'years' }],
  ['semestrale', 'none', { every: 6, unit: 'months' }],
])('the repeat "%s"', async (cell, repeat, customRepeat) => {
  expect(await imported(`Name,Due date,Repeat\nVan,2027-03-01,${cell}`)).toMatchObject([
    { reminders: [{ repeat, customRepeat }] },
  ]);
});

const rowsOf = (count: number) =>
  `Name,Type\n${Array.from({ length: count }, (_, place) => `Van ${place},car`).join('\n')}`;

test.each([
  ['encoding', Buffer.from(CLEAN, 'latin1')],
  ['encoding', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['noRows', 'Name,Type'],
  ['noRows', ''],
  ['tooManyColumns', 'a,'.repeat(501)],
  ['openQuote', 'Name,Type\n"Van 1,car\nVan 2,car'],
  ['oldExcel', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['damagedWorkbook', Buffer.from('504b030400', 'hex')],
  ['tooBigUnpacked', zipSync({ 'xl/sharedStrings.xml': new Uint8Array(21 * 2 ** 20) })],
  ['tooBig', Buffer.alloc(5 * 2 ** 20 + 1)],
  ['tooManyRows', rowsOf(10_001)],
])('a whole file is refused as %s', async (code, file) => {
  await expect(previewOf(file)).rejects.toMatchObject({ fault: { code } });
});

test('10,000 rows are within the limit', async () => {
  expect((await previewOf(rowsOf(10_000))).filter(({ status }) => status === 'new')).toHaveLength(
    10_000,
  );
});
