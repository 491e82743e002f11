import Papa from 'papaparse';
import { findHeader, HEADER_SEARCH_ROWS, UnreadableFile, type TableShape } from './table';

const SEPARATORS = [',', ';', '\t', '|'];

/** Text that a spreadsheet would run as a formula, or that already starts like our guard for it. */
const FORMULA_LIKE = /^'*[=+\-@\t\r]/;

export function readCsvGrid(bytes: Uint8Array, shape: TableShape<string>): string[][] {
  // A file that was edited on two systems ends its lines in both ways.
  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n');
  // The separator is the one that yields a header: a title above it would mislead a count.
  const delimiter = SEPARATORS.find((candidate) => {
    const top = Papa.parse<string[]>(text, { delimiter: candidate, preview: HEADER_SEARCH_ROWS });
    return findHeader(top.data, shape) >= 0;
  });
  if (!delimiter) return [];

  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    transform: withoutFormulaGuard,
  });
  if (errors[0]) throw new UnreadableFile({ code: 'openQuote', row: (errors[0].row ?? 0) + 1 });
  return data;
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
