import { START_STOP_REFUSAL } from '../../domain/records/vehicleFields';
import { english, german, italian } from '../counts';
import { defineTexts } from '../defineTexts';

export const importTexts = defineTexts({
  en: {
    fleetImport: {
      title: 'Import vehicles',
      intro: 'Add or update many at once',
      introHint:
        'Choose a CSV or xlsx file with a name and a type for each vehicle. Plate, sensor serial and deadlines are optional. You see a preview before anything is saved.',
      choose: 'Choose a file',
      chooseAnother: 'Other file',
      template: 'Get the template',
      status: { wrong: 'Wrong', new: 'New', changed: 'Changed', unchanged: 'Unchanged' },
      row: (row: number) => `Row ${row}`,
      ignored: (columns: string) => `Columns not imported: ${columns}`,
      confirm: (count: number) => `Import ${english.vehicles(count)}`,
      nothing: 'The file has nothing new to import',
      imported: (count: number) => `${english.vehicles(count)} imported`,
    },
    fileFault: {
      encoding: 'The file’s encoding is not UTF-8. Save it as “CSV UTF-8” and try again.',
      damagedWorkbook: 'This is not a readable xlsx workbook. Save it again as xlsx or CSV.',
      oldExcel: 'This is an xls or password-protected workbook. Save it as plain xlsx or CSV.',
      tooBig: (megabytes: string) => `The file is larger than ${megabytes} MB.`,
      tooBigUnpacked: (megabytes: string) => `The workbook unpacks to more than ${megabytes} MB.`,
      tooManyRows: (rows: string) => `The file has more than ${rows} rows.`,
      noHeader: (columns: string) => `No header row was found. It needs these columns: ${columns}.`,
      doubledColumn: (column: string) => `The column “${column}” repeats an earlier one.`,
      openQuote: (row: number) => `A quotation mark in row ${row} is not closed.`,
    },
    rowFault: {
      startStop: START_STOP_REFUSAL as string,
      shifted: 'It has more cells than the header. Put text with a separator in quotes.',
      severalMatch: 'Several vehicles match it. Give each a plate or a name of its own.',
      notOwner: 'This vehicle is shared with you, and only its owner can change it.',
      otherSensorPaired: 'This vehicle has another sensor. Unpair that one first.',
      ambiguousDate:
        'This date is ambiguous: day or month could be first. Write it like 2027-03-31.',
      missing: (column: string) => `${column} is missing.`,
      repeatsRow: (row: number) => `It is the same vehicle as row ${row}.`,
      serialInUse: (name: string) => `Its sensor serial belongs to ${name}.`,
    },
  },
  de: {
    fleetImport: {
      title: 'Fahrzeuge importieren',
      intro: 'Viele auf einmal anlegen oder ändern',
      introHint:
        'Wähle eine CSV- oder xlsx-Datei mit Name und Typ je Fahrzeug. Kennzeichen, Seriennummer und Termine sind optional. Vor dem Speichern siehst du eine Vorschau.',
      choose: 'Datei wählen',
      chooseAnother: 'Andere Datei',
      template: 'Vorlage holen',
      status: { wrong: 'Fehlerhaft', new: 'Neu', changed: 'Geändert', unchanged: 'Unverändert' },
      row: (row) => `Zeile ${row}`,
      ignored: (columns) => `Nicht importierte Spalten: ${columns}`,
      confirm: (count) => `${german.vehicles(count)} importieren`,
      nothing: 'Die Datei enthält nichts Neues',
      imported: (count) => `${german.vehicles(count)} importiert`,
    },
    fileFault: {
      encoding: 'Die Datei ist nicht in UTF-8 kodiert. Speichere sie als „CSV UTF-8“.',
      damagedWorkbook: 'Das ist keine lesbare xlsx-Mappe. Speichere sie erneut als xlsx oder CSV.',
      oldExcel: 'Das ist eine xls- oder passwortgeschützte Mappe. Speichere sie als xlsx oder CSV.',
      tooBig: (megabytes) => `Die Datei ist größer als ${megabytes} MB.`,
      tooBigUnpacked: (megabytes) => `Die Mappe ist entpackt größer als ${megabytes} MB.`,
      tooManyRows: (rows) => `Die Datei hat mehr als ${rows} Zeilen.`,
      noHeader: (columns) => `Keine Kopfzeile gefunden. Sie braucht diese Spalten: ${columns}.`,
      doubledColumn: (column) => `Die Spalte „${column}“ wiederholt eine frühere.`,
      openQuote: (row) => `Ein Anführungszeichen in Zeile ${row} wird nicht geschlossen.`,
    },
    rowFault: {
      startStop: 'Start-Stopp-Fahrzeuge werden nicht unterstützt',
      shifted:
        'Mehr Zellen als in der Kopfzeile. Setze Text mit Trennzeichen in Anführungszeichen.',
      severalMatch: 'Mehrere Fahrzeuge passen. Gib jedem ein Kennzeichen oder einen eigenen Namen.',
      notOwner: 'Dieses Fahrzeug ist mit dir geteilt; nur der Besitzer kann es ändern.',
      otherSensorPaired: 'Dieses Fahrzeug hat einen anderen Sensor. Entkopple ihn zuerst.',
      ambiguousDate:
        'Das Datum ist mehrdeutig: Tag oder Monat könnte vorn stehen. Schreibe es wie 31.03.2027.',
      missing: (column) => `„${column}“ fehlt.`,
      repeatsRow: (row) => `Dasselbe Fahrzeug wie in Zeile ${row}.`,
      serialInUse: (name) => `Die Seriennummer gehört zu ${name}.`,
    },
  },
  it: {
    fleetImport: {
      title: 'Importa veicoli',
      intro: 'Aggiungine o aggiornane molti insieme',
      introHint:
        'Scegli un file CSV o xlsx con nome e tipo di ogni veicolo. Targa, seriale del sensore e scadenze sono facoltativi. Prima di salvare vedi un’anteprima.',
      choose: 'Scegli un file',
      chooseAnother: 'Altro file',
      template: 'Scarica il modello',
      status: { wrong: 'Errato', new: 'Nuovo', changed: 'Modificato', unchanged: 'Invariato' },
      row: (row) => `Riga ${row}`,
      ignored: (columns) => `Colonne non importate: ${columns}`,
      confirm: (count) => `Importa ${italian.vehicles(count)}`,
      nothing: 'Il file non contiene nulla di nuovo',
      imported: (count) => italian.counted(count, 'veicolo importato', 'veicoli importati'),
    },
    fileFault: {
      encoding: 'La codifica del file non è UTF-8. Salvalo come “CSV UTF-8” e riprova.',
      damagedWorkbook: 'Non è un file xlsx leggibile. Salvalo di nuovo come xlsx o CSV.',
      oldExcel: 'È un file xls o protetto da password. Salvalo come xlsx o CSV.',
      tooBig: (megabytes) => `Il file supera ${megabytes} MB.`,
      tooBigUnpacked: (megabytes) => `Decompresso, il file supera ${megabytes} MB.`,
      tooManyRows: (rows) => `Il file ha più di ${rows} righe.`,
      noHeader: (columns) => `Manca la riga di intestazione. Servono queste colonne: ${columns}.`,
      doubledColumn: (column) => `La colonna “${column}” ne ripete una precedente.`,
      openQuote: (row) => `Le virgolette alla riga ${row} non sono chiuse.`,
    },
    rowFault: {
      startStop: 'I veicoli con start-stop non sono supportati',
      shifted: 'Ha più celle dell’intestazione. Metti tra virgolette il testo con un separatore.',
      severalMatch: 'Corrisponde a più veicoli. Dai a ciascuno una targa o un nome diverso.',
      notOwner: 'Questo veicolo è condiviso con te; può modificarlo solo il proprietario.',
      otherSensorPaired: 'Questo veicolo ha un altro sensore. Prima dissocia quello.',
      ambiguousDate:
        'La data è ambigua: può iniziare col giorno o col mese. Scrivila come 2027-03-31.',
      missing: (column) => `Manca il campo “${column}”.`,
      repeatsRow: (row) => `È lo stesso veicolo della riga ${row}.`,
      serialInUse: (name) => `Il seriale del sensore appartiene a ${name}.`,
    },
  },
});
