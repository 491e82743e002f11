import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { exitWithReason } from '../../server/src/exitWithReason';
import { calendarDateOf } from '../../src/domain/common/calendarDate';
import { readFleetTables } from '../../src/domain/fleetFile/fleetTables';
import { NO_CHOICES } from '../../src/domain/fleetFile/importChoices';
import { previewImport, type PreviewRow } from '../../src/domain/fleetFile/previewImport';
import { refuseIfTooBig } from '../../src/domain/spreadsheet/readSheets';
import { UnreadableFile } from '../../src/domain/spreadsheet/table';
import { deadlineTitling } from '../../src/i18n/deadlineTitles';
import { fileFaultText, rowFaultText } from '../../src/i18n/fileFaultText';
import { wordingFor } from '../../src/i18n/wording';

interface PrintedPreview {
  vehicles: object[];
  problems: { sheet?: string; row: number | null; message: string }[];
}

const wording = wordingFor('en');

function printed({ status, fields, serial, deadlines }: PreviewRow): object {
  const { systemVolts, expectedSerial, ...named } = fields;
  return { status, ...named, sensorId: serial ?? null, reminders: deadlines };
}

/** The app's preview of a file, for an account without vehicles. */
async function previewFile(file: string): Promise<PrintedPreview> {
  try {
    refuseIfTooBig((await stat(file)).size);
    const today = calendarDateOf(Date.now());
    const rows = previewImport(await readFleetTables(await readFile(file), today), NO_CHOICES, {
      fleet: [],
      actor: { id: '', email: '', displayName: '' },
      today,
      ...deadlineTitling(wording),
      newId: randomUUID,
    });
    return {
      vehicles: rows.filter(({ faults }) => faults.length === 0).map(printed),
      problems: rows.flatMap(({ sheet, row, faults }) =>
        faults.map((fault) => ({
          sheet: sheet || undefined,
          row,
          message: rowFaultText(wording, fault),
        })),
      ),
    };
  } catch (error) {
    if (!(error instanceof UnreadableFile)) throw error;
    process.exitCode = 1;
    return {
      vehicles: [],
      problems: [{ row: null, message: fileFaultText(wording, error.fault) }],
    };
  }
}

const file = process.argv[2] ?? exitWithReason('Usage: npm run -s preview-import -- FILE');
console.log(JSON.stringify(await previewFile(file).catch(exitWithReason)));
