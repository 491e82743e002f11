import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { readCsvGrid } from './csvGrid';
import { findHeader, UnreadableFile, type TableShape } from './table';

const MOST_FILE_MB = 5;
const MOST_UNPACKED_MB = 20;
const MB = 1024 * 1024;

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

export function refuseIfTooBig(sizeBytes: number): void {
  if (sizeBytes > MOST_FILE_MB * MB) {
    throw new UnreadableFile({ code: 'tooBig', limit: MOST_FILE_MB });
  }
}

/** The cells of a CSV file, or of a workbook's first sheet that has the header. */
export async function readGrid(bytes: Uint8Array, shape: TableShape<string>): Promise<string[][]> {
  refuseIfTooBig(bytes.length);
  const startsWith = (signature: number[]): boolean =>
    signature.every((byte, place) => bytes[place] === byte);
  if (startsWith(XLS_SIGNATURE)) throw new UnreadableFile({ code: 'oldExcel' });
  if (!startsWith(ZIP_SIGNATURE)) return readCsvGrid(bytes, shape);

  try {
    const sheets = await readWorkbook(withoutCompression(bytes));
    const grids = sheets.map(({ data }) => data.map((cells) => cells.map(textOfCell)));
    return grids.find((grid) => findHeader(grid, shape) >= 0) ?? [];
  } catch (error) {
    throw error instanceof UnreadableFile ? error : new UnreadableFile({ code: 'damagedWorkbook' });
  }
}

/** The reader would unpack any size, and large sheets in a Worker, which Hermes lacks. */
function withoutCompression(workbook: Uint8Array): Uint8Array {
  let unpackedBytes = 0;
  const parts = unzipSync(workbook, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += originalSize;
      if (unpackedBytes <= MOST_UNPACKED_MB * MB) return true;
      throw new UnreadableFile({ code: 'tooBigUnpacked', limit: MOST_UNPACKED_MB });
    },
  });
  return zipSync(parts, { level: 0 });
}

function textOfCell(cell: unknown): string {
  // The reader gives a date cell as that day in UTC.
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');
}
