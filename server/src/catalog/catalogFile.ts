import { z } from 'zod';
import { derivedId, textSchema } from '../../../src/domain/common/fields';
import type { CatalogEntry } from '../../../src/domain/records/catalogEntry';
import { LONGEST_MODEL_NAME } from '../../../src/domain/records/vehicleFields';
import { readWholeNumber, readYesNo } from '../../../src/domain/spreadsheet/cells';
import { readCsvGrid } from '../../../src/domain/spreadsheet/csvGrid';
import {
  HEADER_SEARCH_ROWS,
  headingKey,
  rowsBelow,
  UnreadableFile,
  type GridRow,
  type TableRow,
} from '../../../src/domain/spreadsheet/table';

type Column = Exclude<keyof CatalogEntry, 'id'>;

/** The headings that mean each column, besides its own name. */
const HEADINGS: Record<Column, string[]> = {
  make: ['brand', 'manufacturer'],
  modelPattern: ['model'],
  yearFrom: ['from', 'from year'],
  yearTo: ['to', 'to year'],
  batteryCode: ['battery'],
  kitFits: ['kit'],
};
const COLUMNS = Object.keys(HEADINGS) as Column[];

const MOST_ROWS = 200_000;

const yearCell = z.string().transform(readWholeNumber).pipe(z.int().min(1900).max(9999));

const rowSchema = z.object({
  make: textSchema(1, LONGEST_MODEL_NAME),
  modelPattern: textSchema(1, LONGEST_MODEL_NAME),
  yearFrom: yearCell,
  yearTo: yearCell,
  batteryCode: textSchema(1, 60),
  kitFits: z.string().transform(readYesNo).pipe(z.boolean()),
});

const EXPECTED: Partial<Record<Column, string>> = {
  yearFrom: 'a year',
  yearTo: 'a year',
  kitFits: 'yes or no',
};

const MOST_PROBLEMS_SHOWN = 100;

/** The entries of the maker's CSV file, or an error that names each bad row. */
export function readCatalogFile(bytes: Uint8Array): CatalogEntry[] {
  const grid = readCsvGrid(bytes);
  const header = headerOf(grid);
  const columns = header.cells.map(columnHeaded);
  const rows = rowsBelow(grid, header);
  if (rows.length > MOST_ROWS) throw new UnreadableFile({ code: 'tooManyRows', limit: MOST_ROWS });

  const entries = new Map<string, CatalogEntry>();
  const problems = rows.length === 0 ? ['The file has no rows below its header.'] : [];

  for (const row of rows) {
    const entry = entryOf(row, columns);
    if (typeof entry === 'string') {
      problems.push(`Row ${row.row}: ${entry}.`);
    } else if (entries.get(entry.id)?.kitFits === !entry.kitFits) {
      problems.push(`Row ${row.row}: an earlier row gives the same battery another kitFits.`);
    } else {
      entries.set(entry.id, entry);
    }
  }
  if (problems.length === 0) return [...entries.values()];
  const verdict = `Nothing was loaded. Problems: ${problems.length}.`;
  throw new Error([...problems.slice(0, MOST_PROBLEMS_SHOWN), verdict].join('\n'));
}

function columnHeaded(heading: string): Column | undefined {
  return COLUMNS.find((name) =>
    [name, ...HEADINGS[name]].map(headingKey).includes(headingKey(heading)),
  );
}

function headerOf(grid: readonly GridRow[]): GridRow {
  for (const row of grid.slice(0, HEADER_SEARCH_ROWS)) {
    const columns = row.cells.map(columnHeaded);
    if (!COLUMNS.every((name) => columns.includes(name))) continue;
    const doubled = columns.findIndex((name, place) => name && columns.indexOf(name) !== place);
    if (doubled >= 0) throw new Error(`The column “${row.cells[doubled]}” repeats an earlier one.`);
    return row;
  }
  throw new Error(`No header row was found. It needs these columns: ${COLUMNS.join(', ')}.`);
}

/** The row's entry, or what is wrong with it. */
function entryOf(row: TableRow, columns: readonly (Column | undefined)[]): CatalogEntry | string {
  if (row.overflows) {
    return 'it has more cells than the header; quote text that holds the separator';
  }
  const cells: Partial<Record<Column, string>> = Object.fromEntries(
    COLUMNS.map((name) => [name, row.cells[columns.indexOf(name)]]),
  );
  const parsed = rowSchema.safeParse(cells);
  if (!parsed.success) {
    const complaints = parsed.error.issues.map(({ path }) => {
      const column = path[0] as Column;
      const expected = EXPECTED[column] ?? 'text of at most 60 characters';
      return cells[column]
        ? `${column} "${cells[column]}" is not ${expected}`
        : `${column} is empty`;
    });
    return complaints.join('; ');
  }
  const { kitFits, ...identity } = parsed.data;
  if (identity.yearTo < identity.yearFrom) return 'yearTo is before yearFrom';
  return { id: derivedId(JSON.stringify(identity)), ...parsed.data };
}
