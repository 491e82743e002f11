import { readCsvGrid } from './csvGrid';
import { readWorkbook, type Sheet } from './readWorkbook';
import { UnreadableFile } from './table';
import { MB, type OnProgress } from './workbookParts';

const MOST_FILE_MB = 5;

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

export function refuseIfTooBig(sizeBytes: number): void {
  if (sizeBytes > MOST_FILE_MB * MB) {
    throw new UnreadableFile({ code: 'tooBig', limit: MOST_FILE_MB });
  }
}

/** The sheets of a workbook, or a CSV file as one. Rejects with UnreadableFile. */
export async function readSheets(bytes: Uint8Array, onProgress: OnProgress): Promise<Sheet[]> {
  refuseIfTooBig(bytes.length);
  const startsWith = (signature: number[]): boolean =>
    signature.every((byte, place) => bytes[place] === byte);
  if (startsWith(XLS_SIGNATURE)) throw new UnreadableFile({ code: 'oldExcel' });
  if (!startsWith(ZIP_SIGNATURE)) return [{ name: '', grid: readCsvGrid(bytes) }];

  return readWorkbook(bytes, onProgress).catch((error: unknown) => {
    throw error instanceof UnreadableFile ? error : new UnreadableFile({ code: 'damagedWorkbook' });
  });
}
