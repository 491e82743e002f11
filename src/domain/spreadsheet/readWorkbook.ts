import { plainNumber, readNumberFormats, type NumberFormat } from './numberFormats';
import { refuseIfTooWide, tidyCell, type GridRow } from './table';
import { WorkbookParts, type OnProgress } from './workbookParts';

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  grid: GridRow[];
}

/** The visible worksheets of an xlsx file, with every cell as text. */
export async function readWorkbook(archive: Uint8Array, onProgress: OnProgress): Promise<Sheet[]> {
  const parts = new WorkbookParts(archive, onProgress);
  const book = (await parts.relationsOf('')).find(({ kind }) => kind === 'officeDocument')!;
  const relations = await parts.relationsOf(book.path);

  const worksheets: { name: string; path: string }[] = [];
  let from1904 = false;
  await parts.visit(book.path, {
    open(tag, { name = '', state = 'visible', date1904, ...others }) {
      from1904 ||= date1904 === '1' || date1904 === 'true';
      if (tag !== 'sheet' || state !== 'visible') return;
      const relationId = Object.entries(others).find(([key]) => key.endsWith(':id'))?.[1];
      const part = relations.find(({ id }) => id === relationId);
      if (part?.kind === 'worksheet') worksheets.push({ name, path: part.path });
    },
  });

  const [texts, styles] = ['sharedStrings', 'styles'].map((wanted) =>
    relations.find(({ kind }) => kind === wanted),
  );
  const shared = texts ? await readSharedTexts(parts, texts.path) : [];
  const formats = styles ? await readNumberFormats(parts, styles.path, from1904) : [];

  const sheets: Sheet[] = [];
  for (const { name, path } of worksheets) {
    sheets.push({ name, grid: await readCells(parts, path, shared, formats) });
  }
  return sheets;
}

/** A workbook spells what XML cannot hold, such as a carriage return, like `_x000D_`. */
const cellTextOf = (stored: string): string =>
  tidyCell(
    stored.includes('_x')
      ? stored.replace(/_x([0-9A-F]{4})_/g, (_, hex: string) =>
          String.fromCharCode(parseInt(hex, 16)),
        )
      : stored,
  );

async function readSharedTexts(parts: WorkbookParts, path: string): Promise<string[]> {
  const texts: string[] = [];
  const runs: string[] = [];
  await parts.visit(path, {
    close(tag, text) {
      if (tag === 't') runs.push(text);
      // That run was a hint on pronunciation, which the cell does not show.
      else if (tag === 'rPh') runs.pop();
      else if (tag === 'si') texts.push(cellTextOf(runs.splice(0).join('')));
    },
  });
  return texts;
}

/** 0 for A1, and 27 for AB7. */
function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) > 64; at++) {
    column = column * 26 + reference.charCodeAt(at) - 64;
  }
  return column - 1;
}

async function readCells(
  parts: WorkbookParts,
  path: string,
  shared: readonly string[],
  formats: readonly NumberFormat[],
): Promise<GridRow[]> {
  const grid: GridRow[] = [];
  let cells: string[] = [];
  let cell: { t?: string; s?: string } = {};
  let [row, column, stored] = [0, -1, ''];

  function shownText({ t: type = 'n', s: style = '0' }: typeof cell): string {
    if (type === 's') return shared[Number(stored)] ?? '';
    if (type === 'b') return stored === '1' ? 'TRUE' : 'FALSE';
    if (type === 'n') return (formats[Number(style)] ?? plainNumber)(Number(stored));
    return cellTextOf(stored);
  }

  await parts.visit(path, {
    open(tag, attributes) {
      if (tag === 'c') {
        cell = attributes;
        column = attributes.r ? columnOf(attributes.r) : column + 1;
        stored = '';
      } else if (tag === 'row') {
        row = Number(attributes.r ?? row + 1);
        column = -1;
        cells = [];
      }
    },
    close(tag, text) {
      if (tag === 'v' || tag === 't') stored += text;
      else if (tag === 'c' && stored) {
        refuseIfTooWide(column + 1);
        while (cells.length < column) cells.push('');
        cells[column] = shownText(cell);
      } else if (tag === 'row' && cells.some(Boolean)) grid.push({ row, cells });
    },
  });
  return grid;
}
