import { looseText } from '../common/fields';

/** Why a whole file cannot be read. */
export type FileFault =
  | { code: 'encoding' | 'damagedWorkbook' | 'oldExcel' | 'noRows' }
  | { code: 'tooBig' | 'tooBigUnpacked' | 'tooManyRows' | 'tooManyColumns'; limit: number }
  | { code: 'openQuote'; row: number };

export class UnreadableFile extends Error {
  constructor(readonly fault: FileFault) {
    super(`Unreadable file: ${fault.code}`);
  }
}

/** A row that is not blank. */
export interface GridRow {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Tidied. */
  cells: string[];
}

export interface TableRow extends GridRow {
  /** It has more cells than the header, so a stray separator has shifted them. */
  overflows: boolean;
}

/** How far down a header is looked for, below titles. */
export const HEADER_SEARCH_ROWS = 50;

const MOST_COLUMNS = 500;

export function refuseIfTooWide(columns: number): void {
  if (columns > MOST_COLUMNS) {
    throw new UnreadableFile({ code: 'tooManyColumns', limit: MOST_COLUMNS });
  }
}

const INVISIBLE = /[\0\u200b\ufeff]/g;
const MAYBE_UNTIDY = /[^ -~]|^ | $| {2}/;

export const tidyCell = (cell: string): string =>
  MAYBE_UNTIDY.test(cell)
    ? cell.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize('NFC')
    : cell;

export const filledCellsOf = ({ cells }: GridRow): string[] => cells.filter(Boolean);

/** A heading without its case, accents and punctuation. */
export const headingKey = (heading: string): string => looseText(heading).replace(/[^a-z0-9]/g, '');

/** The rows below a header, but for those that repeat it, as a printed list's pages do. */
export function rowsBelow(grid: readonly GridRow[], header: GridRow): TableRow[] {
  const rows = grid.filter(
    ({ row, cells }) =>
      row > header.row && cells.some((cell, place) => cell !== (header.cells[place] ?? '')),
  );
  const headed = header.cells.length;
  // Some programs end every row but the header with a separator.
  const allLonger = rows.length > 1 && rows.every(({ cells }) => cells.length > headed);
  const width = allLonger ? headed + 1 : headed;
  return rows.map(({ row, cells }) => ({
    row,
    cells,
    overflows: cells.length > width || cells.slice(headed).some(Boolean),
  }));
}
