import { dateOfDayNumber } from './dates';
import type { WorkbookParts } from './workbookParts';

/** Turns a cell's number into the text that its format stands for. */
export type NumberFormat = (value: number) => string;

/** A sum such as 0.1 + 0.2 is stored with an error in its 17th digit. */
export const plainNumber: NumberFormat = (value) =>
  String(Number.isInteger(value) ? value : Number(value.toPrecision(15)));

/** Workbooks from old Macs count their days from 1904. */
const DAYS_TO_1904 = 1462;

/** The date formats that a workbook names by number alone. */
function builtInCode(id: number): string {
  if (id === 17) return 'mmm-yy';
  const isDate = [14, 15, 16, 22, 36].includes(id) || (id >= 27 && id <= 31);
  return isDate ? 'yyyy-mm-dd' : '';
}

function formatOf(code: string, from1904: boolean): NumberFormat {
  // Unit 0101 is stored as 101.
  if (/^0+$/.test(code)) return (value) => plainNumber(value).padStart(code.length, '0');
  const letters = code.replace(/"[^"]*"|\[[^\]]*\]|\\./g, '');
  if (!/[dy]/i.test(letters)) return plainNumber;
  const shown = /d/i.test(letters) ? 'yyyy-mm-dd' : 'yyyy-mm';
  return (value) =>
    dateOfDayNumber(from1904 ? value + DAYS_TO_1904 : value)?.slice(0, shown.length) ??
    plainNumber(value);
}

/** The format of each cell style, by the style's number. */
export async function readNumberFormats(
  parts: WorkbookParts,
  path: string,
  from1904: boolean,
): Promise<NumberFormat[]> {
  const codes = new Map<string, string | undefined>();
  const formats: NumberFormat[] = [];
  let inCellStyles = false;
  await parts.visit(path, {
    open(name, { numFmtId = '0', formatCode }) {
      if (name === 'numFmt') codes.set(numFmtId, formatCode);
      else if (name === 'cellXfs') inCellStyles = true;
      else if (name === 'xf' && inCellStyles) {
        formats.push(formatOf(codes.get(numFmtId) ?? builtInCode(Number(numFmtId)), from1904));
      }
    },
    close(name) {
      if (name === 'cellXfs') inCellStyles = false;
    },
  });
  return formats;
}
