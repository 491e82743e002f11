import { DAY_MS } from '../../../src/domain/common/time';
import { SPREADSHEET_DAY_ZERO } from '../../../src/domain/spreadsheet/dates';

/** `clock` is what the reader's clock shows, counted as if it were UTC: a workbook knows no zones. */
export type Cell =
  | string
  | number
  | { day: string }
  | { clock: number }
  | { volts: number }
  | { percent: number }
  | null
  | undefined;

export interface Column {
  heading: string;
  /** In letters. */
  width: number;
}

export const XML_START = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
export const MAIN_NAMESPACE = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';

const LEFT = '<alignment horizontal="left" vertical="top" wrapText="1"/>';
const style = (attributes: string): string =>
  `<xf ${attributes} applyNumberFormat="1" applyAlignment="1">${LEFT}</xf>`;

const STYLES = {
  blank: '<xf numFmtId="0"/>',
  heading: style('numFmtId="0" fontId="1" fillId="2" applyFont="1" applyFill="1"'),
  // With the prefix, text such as =1+1 stays text even after someone edits the cell.
  text: style('numFmtId="0" quotePrefix="1"'),
  number: style('numFmtId="0"'),
  day: style('numFmtId="164"'),
  clock: style('numFmtId="165"'),
  volts: style('numFmtId="166"'),
  percent: style('numFmtId="167"'),
};
const STYLE_NAMES = Object.keys(STYLES);

export const STYLES_XML = `${XML_START}<styleSheet ${MAIN_NAMESPACE}>
  <numFmts count="4">
    <numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/>
    <numFmt numFmtId="165" formatCode="yyyy\\-mm\\-dd\\ hh:mm"/>
    <numFmt numFmtId="166" formatCode="0.00&quot; V&quot;"/>
    <numFmt numFmtId="167" formatCode="0&quot; %&quot;"/>
  </numFmts>
  <fonts count="2">
    <font><sz val="11"/><name val="Calibri"/></font>
    <font><b/><sz val="11"/><color rgb="FFFFFFFF"/><name val="Calibri"/></font>
  </fonts>
  <fills count="3">
    <fill><patternFill patternType="none"/></fill>
    <fill><patternFill patternType="gray125"/></fill>
    <fill><patternFill patternType="solid"><fgColor rgb="FF1A1A2E"/></patternFill></fill>
  </fills>
  <borders count="1"><border/></borders>
  <cellStyleXfs count="1"><xf/></cellStyleXfs>
  <cellXfs count="${STYLE_NAMES.length}">${Object.values(STYLES).join('')}</cellXfs>
</styleSheet>`;

/** XML cannot hold control characters, so a workbook spells them like `_x0007_`, and that spelling too. */
export function xmlText(text: string): string {
  return text
    .replace(
      /[^\t\n -\ufffd]|_(?=x[\da-f]{4}_)/gi,
      (one) => `_x${one.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replace(/[&<>"]/g, (one) => `&#${one.charCodeAt(0)};`);
}

const textCell = (text: string, name: keyof typeof STYLES): string =>
  ` s="${STYLE_NAMES.indexOf(name)}" t="inlineStr"><is><t xml:space="preserve">${xmlText(text)}</t></is>`;
const numberCell = (value: number, name: keyof typeof STYLES): string =>
  ` s="${STYLE_NAMES.indexOf(name)}"><v>${value}</v>`;
const dayNumberOf = (moment: number): number => (moment - SPREADSHEET_DAY_ZERO) / DAY_MS;

function contentOf(cell: NonNullable<Cell>): string {
  if (typeof cell === 'string') return textCell(cell, 'text');
  if (typeof cell === 'number') return numberCell(cell, 'number');
  if ('day' in cell) return numberCell(dayNumberOf(Date.parse(cell.day)), 'day');
  if ('clock' in cell) return numberCell(dayNumberOf(cell.clock), 'clock');
  return 'volts' in cell ? numberCell(cell.volts, 'volts') : numberCell(cell.percent, 'percent');
}

/** No sheet of ours goes past Z. */
const letterOf = (column: number): string => String.fromCharCode(65 + column);

export function rowXml(cells: readonly Cell[], row: number, content = contentOf): string {
  let xml = `<row r="${row}">`;
  cells.forEach((cell, column) => {
    if (cell || cell === 0) xml += `<c r="${letterOf(column)}${row}"${content(cell)}</c>`;
  });
  return `${xml}</row>`;
}

/** Up to the end of the header row, which stays in view. */
export function sheetStart(columns: readonly Column[]): string {
  const widths = columns.map(({ heading, width }, place) => {
    // A heading is bold, and its filter button takes about three letters.
    const needed = Math.max(width, Math.ceil(1.2 * heading.length) + 3);
    return `<col min="${place + 1}" max="${place + 1}" width="${needed}" customWidth="1"/>`;
  });
  const header = rowXml(
    columns.map(({ heading }) => heading),
    1,
    (cell) => textCell(String(cell), 'heading'),
  );
  return `${XML_START}<worksheet ${MAIN_NAMESPACE}><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews><cols>${widths.join('')}</cols><sheetData>${header}`;
}

export function sheetEnd(columns: readonly Column[], rows: number): string {
  return `</sheetData><autoFilter ref="A1:${letterOf(columns.length - 1)}${rows}"/>
    <pageSetup orientation="landscape" fitToHeight="0"/></worksheet>`;
}
