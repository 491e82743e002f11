import { looseText } from '../common/fields';
import { medianOf } from '../common/lists';
import { readSheets } from '../spreadsheet/readSheets';
import type { Sheet } from '../spreadsheet/readWorkbook';
import {
  filledCellsOf,
  HEADER_SEARCH_ROWS,
  rowsBelow,
  UnreadableFile,
  type TableRow,
} from '../spreadsheet/table';
import type { OnProgress } from '../spreadsheet/workbookParts';
import { isPlaceholder } from './fleetCells';
import type { ColumnRoles, FleetColumn } from './fleetColumns';
import { findHeader } from './guessing/findHeader';
import { guessColumns, isHeadingOf, type SampledColumn } from './guessing/guessColumns';
import type { ImportChoices } from './importChoices';

const MOST_ROWS = 10_000;
const SAMPLE_SIZE = 60;

/** One sheet of a file, with what was guessed about it. */
export interface FleetTable {
  /** Empty for a file's only sheet. */
  sheet: string;
  columns: SampledColumn[];
  rows: TableRow[];
  /** The same for all tables with these headings. */
  layout: string;
  /** How many cells a row usually fills. */
  usualFill: number;
  guessedRoles: ColumnRoles;
  holdsVehicles: boolean;
}

export const rolesOf = (table: FleetTable, { roles }: ImportChoices): ColumnRoles =>
  roles.get(table.layout) ?? table.guessedRoles;

export const isImported = (table: FleetTable, { sheets }: ImportChoices): boolean =>
  sheets.get(table.sheet) ?? table.holdsVehicles;

/** The tables in a CSV or xlsx file. Rejects with UnreadableFile. */
export async function readFleetTables(
  bytes: Uint8Array,
  today: string,
  onProgress: OnProgress = () => undefined,
): Promise<FleetTable[]> {
  const tables = (await readSheets(bytes, onProgress))
    .map((sheet) => tableOf(sheet, today))
    .filter(({ rows }) => rows.length > 0);
  if (tables.length === 0) throw new UnreadableFile({ code: 'noRows' });

  const lists = vehicleListsAmong(tables);
  if (lists.reduce((sum, { rows }) => sum + rows.length, 0) > MOST_ROWS) {
    throw new UnreadableFile({ code: 'tooManyRows', limit: MOST_ROWS });
  }
  return tables
    .filter(({ rows }) => rows.length <= MOST_ROWS)
    .map((table) => ({
      ...table,
      sheet: tables.length > 1 ? table.sheet : '',
      holdsVehicles: lists.includes(table),
    }));
}

type GuessedTable = Omit<FleetTable, 'holdsVehicles'>;

function tableOf({ name, grid }: Sheet, today: string): GuessedTable {
  const width = grid.reduce(
    (most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1),
    0,
  );
  const usualFill = medianOf(
    grid.slice(0, 4 * HEADER_SEARCH_ROWS).map((row) => filledCellsOf(row).length),
  );
  const header = findHeader(grid.slice(0, HEADER_SEARCH_ROWS), usualFill);
  // Only text can be shifted by a separator. In a workbook, such a cell is a column without a heading.
  const canShift = header !== undefined && name === '';
  const rows = rowsBelow(grid, header ?? { row: 0, cells: [] }).map((row) =>
    canShift ? row : { ...row, overflows: false },
  );

  const length = canShift ? Math.min(width, header.cells.length) : width;
  const columns = Array.from({ length }, (_, place) => ({
    heading: header?.cells[place] ?? '',
    samples: samplesOf(rows, place),
  }));
  const guessedRoles = guessColumns(columns, today);
  const layout = JSON.stringify(
    columns.map(({ heading }, place) => looseText(heading) || guessedRoles[place]),
  );
  return { sheet: name, columns, rows, layout, usualFill, guessedRoles };
}

function samplesOf(rows: readonly TableRow[], place: number): string[] {
  const samples: string[] = [];
  for (const { cells, overflows } of rows) {
    const cell = cells[place];
    if (cell && !overflows && !isPlaceholder(cell) && samples.push(cell) === SAMPLE_SIZE) break;
  }
  return samples;
}

/** Leaves out sheets of other things, such as drivers, and logs about vehicles that are listed before. */
function vehicleListsAmong(tables: readonly GuessedTable[]): GuessedTable[] {
  const telling: readonly (FleetColumn | null)[] = ['plate', 'type', 'make', 'model', 'sensorId'];
  const listed = new Set<string>();
  const lists = tables.filter(({ guessedRoles, columns, rows }) => {
    const place = (['plate', 'unit', 'name'] as const)
      .map((role) => guessedRoles.indexOf(role))
      .find((at) => at >= 0);
    if (place === undefined) return false;
    if (guessedRoles[place] !== 'plate' && !isHeadingOf(columns[place]!.heading)) return false;
    const keys = rows.flatMap(({ cells }) => cells[place] || []);
    const unlisted = new Set(keys.filter((key) => !listed.has(key)));
    const isList =
      unlisted.size > keys.length / 2 && guessedRoles.some((role) => telling.includes(role));
    if (isList) for (const key of unlisted) listed.add(key);
    return isList;
  });
  return lists.length > 0 ? lists : tables.slice(0, 1);
}
