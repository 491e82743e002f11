import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readSheets } from '../../spreadsheet/readSheets';
import { imported } from './previewOf';

const relations = (...parts: [kind: string, target: string][]) =>
  `<Relationships>${parts.map(([kind, target], place) => `<Relationship Id="r${place}" Type="a/${kind}" Target="${target}"/>`).join('')}</Relationships>`;

/** One worksheet of these rows, beside a chart and a hidden sheet. */
function workbookOf(rows: string, { shared = '', properties = '' } = {}) {
  const parts = {
    '_rels/.rels': relations(['officeDocument', 'xl/workbook.xml']),
    'xl/workbook.xml': `<workbook>${properties}<sheet name="Chart" r:id="r0"/><sheet name="List" r:id="r1"/><sheet name="Old" state="hidden" r:id="r1"/></workbook>`,
    'xl/_rels/workbook.xml.rels': relations(
      ['chartsheet', 'chart.xml'],
      ['worksheet', '/xl/list.xml'],
      ['sharedStrings', 'texts.xml'],
      ['styles', 'styles.xml'],
    ),
    'xl/list.xml': `<x:worksheet>${rows}</x:worksheet>`,
    'xl/texts.xml': `<sst>${shared}</sst>`,
    'xl/styles.xml': `<styleSheet><numFmt numFmtId="164" formatCode="0000"/><numFmt numFmtId="165" formatCode="0 &quot;days&quot;"/>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs>${[0, 14, 17, 164, 165].map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs></styleSheet>`,
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
  );
}

const cellsOf = async (workbook: Uint8Array) =>
  (await readSheets(workbook, () => undefined)).flatMap(({ grid }) => grid[0].cells);

test.each([
  ['<c t="inlineStr"><is><t><![CDATA[A & B]]></t></is></c>', ['A & B']],
  ['<x:c r="C1" t="str"><x:f>A1</x:f><x:v>&#128666;_x000D_1</x:v></x:c>', ['', '', '🚚 1']],
  ['<c><v>70.00000000000001</v></c><c t="b"><v>0</v></c>', ['70', 'FALSE']],
  ['<c s="1"><v>46450.75</v></c><c s="2"><v>46447</v></c>', ['2027-03-04', '2027-03']],
  ['<c s="3"><v>101</v></c><c s="4"><v>7</v></c>', ['0101', '7']],
])('%s reads as %j', async (cells, texts) => {
  expect(await cellsOf(workbookOf(`<row>${cells}</row>`))).toEqual(texts);
});

test('shared text is joined from its runs, and a Mac counts its days from 1904', async () => {
  const shared = '<si><t/></si><si><r><t>Van </t></r><r><t>1</t></r><rPh><t>ban</t></rPh></si>';
  const row = '<row><c t="s"><v>1</v></c><c s="1"><v>44988</v></c></row>';
  expect(
    await cellsOf(workbookOf(row, { shared, properties: '<workbookPr date1904="1"/>' })),
  ).toEqual(['Van 1', '2027-03-04']);
});

test('a large sheet is read in even steps, which split no letter and can be stopped', async () => {
  const workbook = workbookOf(`<row><c t="str"><v>${'€'.repeat(100)}</v></c></row>`.repeat(1000));
  const shares: number[] = [];
  const [{ grid }] = await readSheets(workbook, (share) => void shares.push(share));
  expect(new Set(grid.map(({ cells }) => cells[0]))).toEqual(new Set(['€'.repeat(100)]));
  expect(shares.at(-1)).toBe(1);
  expect(Math.max(...shares.map((share, step) => share - (shares[step - 1] ?? 0)))).toBeLessThan(
    0.11,
  );

  let reached = 0;
  const stopHalfWay = (share: number) => {
    reached = share;
    if (share > 0.5) throw new Error('Cancelled');
  };
  await expect(readSheets(workbook, stopHalfWay)).rejects.toThrow();
  expect(reached).toBeLessThan(0.61);
});

test('every sheet of vehicles is read, and no sheet of drivers or trips unless it is asked for', async () => {
  const sheets = {
    Drivers: [
      ['Name', 'Phone'],
      ['Ann', '555'],
    ],
    North: [
      ['Name', 'Plate'],
      ['Van', 'X 1'],
    ],
    Trucks: [
      ['Plate', 'Make'],
      ['X 2', 'DAF'],
    ],
    Trips: [
      ['Plate', 'km'],
      ['X 1', '12'],
    ],
  };
  const workbook = await writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })),
  ).toBuffer();
  expect(await imported(workbook)).toMatchObject([
    { name: 'Van', type: 'car' },
    { name: 'X 2', type: 'truck' },
  ]);
  const chosen = new Map([
    ['Drivers', true],
    ['Trucks', false],
  ]);
  expect(await imported(workbook, [], { sheets: chosen })).toMatchObject([
    { name: 'Ann' },
    { name: 'Van' },
  ]);
});
