import { looseText } from '../common/fields';

/** Why a whole file cannot be read. */
export type FileFault =
  | { code: 'encoding' | 'damagedWorkbook' | 'oldExcel' }
  | { code: 'tooBig' | 'tooBigUnpacked' | 'tooManyRows'; limit: number }
  | { code: 'noHeader'; columns: string[] }
  | { code: 'doubledColumn'; column: string }
  | { code: 'openQuote'; row: number };

export class UnreadableFile extends Error {
  constructor(readonly fault: FileFault) {
    super(`Unreadable file: ${fault.code}`);
  }
}

export interface TableShape<Column extends string> {
  /** The headings that mean each column, besides its own name. */
  headings: Record<Column, readonly string[]>;
  /** A header has every column of one of these sets. */
  required: readonly (readonly Column[])[];
  maxRows: number;
}

export interface TableRow<Column extends string> {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Trimmed. Blank cells are left out. */
  cells: Partial<Record<Column, string>>;
  /** It has text past the last heading, so a stray separator has shifted its cells. */
  overflows: boolean;
}

export interface Table<Column extends string> {
  rows: TableRow<Column>[];
  /** Headings that name no known column. */
  ignored: string[];
}

/** How far down a header is looked for, below titles and empty rows. */
export const HEADER_SEARCH_ROWS = 50;

const INVISIBLE = /[\0\u200b\ufeff]/g;

export const tidyCell = (cell: string): string =>
  cell.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize('NFC');

const headingKey = (heading: string): string => looseText(heading).replace(/[^a-z0-9]/g, '');

function headingReader<Column extends string>(
  shape: TableShape<Column>,
): (heading: string) => Column | undefined {
  const names = Object.keys(shape.headings) as Column[];
  const columnOfKey = new Map(
    names.flatMap((name) =>
      [name, ...shape.headings[name]].map((text) => [headingKey(text), name]),
    ),
  );
  return (heading) => columnOfKey.get(headingKey(heading));
}

/** The header's place in the grid, or -1. */
export function findHeader<Column extends string>(
  grid: readonly string[][],
  shape: TableShape<Column>,
): number {
  const columnOf = headingReader(shape);
  return grid.slice(0, HEADER_SEARCH_ROWS).findIndex((cells) => {
    const columns = cells.map(columnOf).filter(Boolean);
    // One known word alone is likelier a title, such as "Vehicle".
    return (
      columns.length > 1 &&
      shape.required.some((set) => set.every((name) => columns.includes(name)))
    );
  });
}

/** Names a grid's cells by its header, whatever the order and letter case. */
export function toTable<Column extends string>(
  grid: readonly string[][],
  shape: TableShape<Column>,
): Table<Column> {
  const headerAt = findHeader(grid, shape);
  const header = grid[headerAt]?.map(tidyCell);
  if (!header) throw new UnreadableFile({ code: 'noHeader', columns: [...shape.required[0]!] });

  const columns = header.map(headingReader(shape));
  const doubled = columns.findIndex((name, place) => name && columns.indexOf(name) !== place);
  if (doubled >= 0) throw new UnreadableFile({ code: 'doubledColumn', column: header[doubled]! });
  const width = header.findLastIndex(Boolean) + 1;

  const rows: TableRow<Column>[] = [];
  for (let index = headerAt + 1; index < grid.length; index++) {
    const texts = grid[index]!.map(tidyCell);
    const blankOrHeaderAgain = !texts.some(Boolean) || texts.join() === header.join();
    if (blankOrHeaderAgain) continue;
    if (rows.length === shape.maxRows) {
      throw new UnreadableFile({ code: 'tooManyRows', limit: shape.maxRows });
    }
    const cells: TableRow<Column>['cells'] = {};
    columns.forEach((name, place) => {
      if (name && texts[place]) cells[name] = texts[place];
    });
    rows.push({ row: index + 1, cells, overflows: texts.slice(width).some(Boolean) });
  }
  return { rows, ignored: header.filter((heading, place) => heading && !columns[place]) };
}
