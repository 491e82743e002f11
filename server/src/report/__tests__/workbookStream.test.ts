import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readSheets } from '../../../../src/domain/spreadsheet/readSheets';
import { tidyCell } from '../../../../src/domain/spreadsheet/table';
import { workbookRows } from '../../../../test/support/workbookRows';
import type { Cell } from '../sheetXml';
import { workbookStream } from '../workbookStream';
import { zoneClock } from '../zoneClock';

function streamOf(rows: Iterable<Cell[][]>, rowsPerSheet?: number) {
  const batches = (async function* () {
    yield* rows;
  })();
  return workbookStream(
    [{ name: 'Rows', columns: [{ heading: 'A', width: 9 }], batches }],
    rowsPerSheet,
  );
}

test.each([
  [[], { Rows: [] }],
  [[[1, 2], [], [3], []], { Rows: [1, 2, 3] }],
  [
    [
      [0, 1],
      [2, 3, 4, 5, 6],
    ],
    { Rows: [0, 1, 2], 'Rows 2': [3, 4, 5], 'Rows 3': [6] },
  ],
])('with three rows to a sheet, %j fills %j', async (batches, sheets) => {
  const bytes = await buffer(
    streamOf(
      batches.map((batch) => batch.map((value) => [value])),
      4,
    ),
  );
  const read = Object.entries(await workbookRows(bytes));
  expect(Object.fromEntries(read.map(([name, rows]) => [name, rows.map(({ A }) => A)]))).toEqual(
    sheets,
  );
});

test('any text comes back as that text', async () => {
  const unit = fc.constantFrom(...'=+<>&"\'\u0007\uffff\r', '_x0041_', ']]>', '🚚', '007');
  const property = fc.asyncProperty(fc.string({ unit }), async (text) => {
    const [{ grid }] = await readSheets(await buffer(streamOf([[[`${text}.`]]])), () => undefined);
    expect(grid[1].cells).toEqual([tidyCell(`${text}.`)]);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('rows are asked for only as the file is read', async () => {
  let made = 0;
  function* endless() {
    for (; ; made++) yield Array.from({ length: 1000 }, () => [randomUUID()]);
  }
  const stream = streamOf(endless());
  for (let read = 0; read < 200_000;) read += (await stream.next()).value.length;
  for (let turn = 0; turn < 2000; turn++) await setImmediate();
  expect(made).toBeLessThan(20);
  await stream.return(null);
});

test('a failure half way ends the file with that failure', async () => {
  function* failing() {
    yield [[1]];
    throw new Error('Lost the database');
  }
  await expect(buffer(streamOf(failing()))).rejects.toThrow('Lost the database');
});

test.each([
  ['Europe/Berlin', '2027-03-28T00:59Z', '2027-03-28T01:59Z'],
  ['Europe/Berlin', '2027-03-28T01:00Z', '2027-03-28T03:00Z'],
  ['America/St_Johns', '2027-01-01T00:00Z', '2026-12-31T20:30Z'],
  ['UTC', '2027-01-01T00:00Z', '2027-01-01T00:00Z'],
])('in %s, %s shows as %s', (zone, moment, shown) => {
  expect(zoneClock(zone)(Date.parse(moment))).toBe(Date.parse(shown));
});
