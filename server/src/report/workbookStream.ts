import {
  MAIN_NAMESPACE,
  rowXml,
  sheetEnd,
  sheetStart,
  STYLES_XML,
  XML_START,
  xmlText,
  type Cell,
  type Column,
} from './sheetXml';
import { zipStream, type TextFile } from './zipStream';

export interface SheetSource {
  name: string;
  columns: readonly Column[];
  /** Its rows, a few at a time. It is not begun before the sheets ahead of it have ended. */
  batches: AsyncIterator<Cell[][]>;
}

/** Excel opens no more. */
const ROWS_PER_SHEET = 1_048_576;

/** An xlsx file that holds one batch of rows in memory at a time. A full sheet goes on in another. */
export function workbookStream(
  sheets: readonly SheetSource[],
  rowsPerSheet = ROWS_PER_SHEET,
): AsyncGenerator<Uint8Array> {
  return zipStream(workbookFiles(sheets, rowsPerSheet));
}

async function* workbookFiles(
  sheets: readonly SheetSource[],
  rowsPerSheet: number,
): AsyncGenerator<TextFile> {
  const names: string[] = [];
  for (const { name, columns, batches } of sheets) {
    let next = await batches.next();
    async function* oneSheet(): AsyncGenerator<string> {
      yield sheetStart(columns);
      let row = 1;
      while (!next.done) {
        const fitting = next.value.splice(0, rowsPerSheet - row);
        if (fitting.length > 0) yield fitting.map((cells) => rowXml(cells, ++row)).join('');
        if (next.value.length > 0) break;
        next = await batches.next();
      }
      yield sheetEnd(columns, row);
    }
    for (let part = 1; part === 1 || !next.done; part++) {
      names.push(part === 1 ? name : `${name} ${part}`);
      yield [`xl/worksheets/sheet${names.length}.xml`, oneSheet()];
    }
  }
  // Last, since only now are the sheets counted.
  for (const [path, xml] of Object.entries(indexFiles(names))) yield [path, [XML_START + xml]];
  yield ['xl/styles.xml', [STYLES_XML]];
}

const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

type Part = [kind: string, path: string];

function indexFiles(names: readonly string[]): Record<string, string> {
  const parts: Part[] = [
    ...names.map((_, place): Part => ['worksheet', `worksheets/sheet${place + 1}.xml`]),
    ['styles', 'styles.xml'],
  ];
  const relation = ([kind, path]: Part, place: number): string =>
    `<Relationship Id="rId${place + 1}" Type="${RELATION}/${kind}" Target="${path}"/>`;
  const relations = (related: Part[]): string =>
    `<Relationships xmlns="${PACKAGE}/relationships">${related.map(relation).join('')}</Relationships>`;
  const contentType = ([kind, path]: Part): string =>
    `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${kind}+xml"/>`;
  const tabs = names.map(
    (name, place) =>
      `<sheet name="${xmlText(name)}" sheetId="${place + 1}" r:id="rId${place + 1}"/>`,
  );
  return {
    '[Content_Types].xml': `<Types xmlns="${PACKAGE}/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      ${contentType(['sheet.main', 'workbook.xml'])}${parts.map(contentType).join('')}</Types>`,
    '_rels/.rels': relations([['officeDocument', 'xl/workbook.xml']]),
    'xl/_rels/workbook.xml.rels': relations(parts),
    'xl/workbook.xml': `<workbook ${MAIN_NAMESPACE} xmlns:r="${RELATION}">
      <bookViews><workbookView/></bookViews><sheets>${tabs.join('')}</sheets></workbook>`,
  };
}
