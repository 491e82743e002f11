import Papa from 'papaparse';
import {
  HEADER_SEARCH_ROWS,
  refuseIfTooWide,
  tidyCell,
  UnreadableFile,
  type GridRow,
} from './table';

const SEPARATORS = [',', ';', '\t', '|'];

/** Text that a spreadsheet would run as a formula, or that already starts like our guard for it. */
const FORMULA_LIKE = /^'*[=+\-@\t\r]/;

export function readCsvGrid(bytes: Uint8Array): GridRow[] {
  // A file that was edited on two systems ends its lines in both ways.
  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n');
  const scores = SEPARATORS.map((separator) => likenessToTable(text, separator));
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: SEPARATORS[scores.indexOf(Math.max(...scores))],
    transform: (cell) => tidyCell(withoutFormulaGuard(cell)),
  });
  if (errors[0]) throw new UnreadableFile({ code: 'openQuote', row: (errors[0].row ?? 0) + 1 });
  return data.flatMap((cells, place) => {
    const width = cells.findLastIndex(Boolean) + 1;
    refuseIfTooWide(width);
    return width > 0 ? { row: place + 1, cells } : [];
  });
}

/** High where a separator cuts many rows into equally many cells, whatever titles stand above them. */
function likenessToTable(text: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(text, { delimiter, preview: 2 * HEADER_SEARCH_ROWS });
  const rowsOfWidth = (width: number): number => data.filter((row) => row.length === width).length;
  return data.reduce((sum, { length }) => sum + rowsOfWidth(length) * Math.log2(length), 0);
}

/** With a byte-order mark, without which Excel garbles accents. */
export function writeCsv(headings: string[], rows: (string | number | null)[][]): string {
  return `\ufeff${Papa.unparse([headings, ...rows], { escapeFormulae: FORMULA_LIKE })}\r\n`;
}

function withoutFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_LIKE.test(cell) ? cell.slice(1) : cell;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableFile({ code: 'encoding' });
  }
}
