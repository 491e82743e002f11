import { serialSchema } from '../../common/fields';
import { FIRST_MODEL_YEAR, storedFieldsSchema } from '../../records/vehicleFields';
import { readWholeNumber, readYesNo } from '../../spreadsheet/cells';
import { headingKey } from '../../spreadsheet/table';
import {
  isCommonMake,
  looksLikeDate,
  looksLikePlate,
  readCapacity,
  readRepeat,
  readType,
  readYear,
} from '../fleetCells';
import type { FleetColumn } from '../fleetColumns';

/** How to recognise a column. The patterns are tried on a heading's `headingKey`. */
interface ColumnClues {
  /** Headings that mean it whatever the cells hold, so that a wrong cell is reported. */
  sure?: RegExp;
  /** Headings that mean it if most cells fit. */
  likely?: RegExp;
  fits?: (cell: string) => boolean;
  /** Cells that give it away under any heading. */
  telltale?: (cell: string) => boolean;
}

const DUE =
  /due|next|expir|until|renew|valid|deadline|enddate|fallig|nachste|ablauf|gultig|bis$|termin|scad|prossim|rinnovo/;
const DONE = /last|previous|prior|start|letzte|beginn|ultim|inizio/;

/** "Last service" is no deadline. */
export const namesWhatIsDone = (heading: string): boolean => DONE.test(headingKey(heading));

/** "Service date" may be the next service or the last one, and only the date tells. */
export function mayNameWhatIsDone(heading: string): boolean {
  const key = headingKey(heading);
  return /date|datum|^data/.test(key) && !DUE.test(key);
}

const fitsField =
  (field: 'name' | 'plate' | 'make' | 'model' | 'group') =>
  (cell: string): boolean =>
    storedFieldsSchema.shape[field].safeParse(cell).success && !looksLikeDate(cell);

const isYear = (year = 0): boolean => year >= FIRST_MODEL_YEAR && year < 2100;
const isVin = (cell: string): boolean => /^[A-Z\d]{17}$/i.test(cell);

export const COLUMN_CLUES: Record<FleetColumn, ColumnClues> = {
  name: {
    sure: /^((vehicle)?name|vehicle|fahrzeug(name)?|nome(veicolo)?|veicolo)$/,
    likely:
      /^((nick|display|asset|unit|car|truck|bus)name|callsign|(funk)?rufname|(fahrzeug)?bezeichnung|(auto)?mezzo)$/,
    fits: fitsField('name'),
  },
  unit: {
    sure: /^((fleet|unit)(no|nr|num|number|id)|wagen(nr|nummer)|numeroaziendale)$/,
    likely:
      /^((veh|vehicle|asset|equipment|car|van|truck|bus|fahrzeug|fzg|inventar)(no|nr|num|number|nummer|id|code)|unit|fleet|asset|truck|bus|matricola|(id|codice|numero)(veicolo|mezzo))$/,
    fits: fitsField('name'),
  },
  plate: {
    sure: /^((number|licen[cs]e)?plate(no|number)?|kennzeichen|targa)$/,
    likely:
      /(?<!tem)plate(?!state|type)|^(vehicle)?reg(o|iste?ration)?(no|nr|num|number|mark)?$|^(vrm|vrn|tag|licen[cs]e)(no|number)?$|kennz|nummernschild|targa/,
    fits: fitsField('plate'),
    telltale: looksLikePlate,
  },
  type: {
    likely:
      /^(vehicle|asset|unit|car|body|fahrzeug)?(type?|class|category|kind|style|body|art|klasse|kategorie)$|^(tipo(logia)?|categoria)(di)?(veicolo|mezzo)?$/,
    telltale: (cell) => !/\d$/.test(cell) && readType(cell) !== undefined,
  },
  make: {
    sure: /^(make|brand|manufacturer|marke|hersteller|marca)$/,
    likely: /make|brand|manufacturer|hersteller|fabrikat|costruttore/,
    fits: fitsField('make'),
    telltale: isCommonMake,
  },
  model: { sure: /^model(lo?)?$/, likely: /model(?!year|ljahr)/, fits: fitsField('model') },
  year: {
    sure: /^((model)?year|baujahr|jahr|anno)$/,
    likely: /year|^(yr|bj|ez)$|built|firstreg|erstzulassung|^anno|immatricolazione/,
    fits: (cell) => isYear(readYear(cell)),
    // 2000 is likelier a payload or an engine's size.
    telltale: (cell) => /^(199\d|200[1-9]|20[1-4]\d)$/.test(String(readWholeNumber(cell))),
  },
  group: {
    sure: /^(group|gruppe|gruppo)$/,
    likely:
      /depot|department|^dept|division|branch|garage|^(home)?(base|site|location|yard|team)$|standort|abteilung|betriebshof|niederlassung|filiale|deposito|reparto|^sede/,
    fits: fitsField('group'),
  },
  sensorId: {
    sure: /^(sensor(id|serial|serialnumber|seriennummer)?|(serialedel)?sensore)$/,
    likely: /sensor|^(serial(no|number|e)?|seriennummer)$/,
    fits: (cell) => serialSchema.safeParse(cell).success && !isVin(cell),
    telltale: (cell) => /^[A-Z]{1,4}-[\dA-F]{8}$/.test(cell),
  },
  capacityAh: {
    sure: /^(battery|batterie|batteria)?(capacity|kapazitat|capacita)?ah$|^batterycapacity$/,
    likely: /^(capacity|(batterie)?kapazitat|capacita(batteria)?)$/,
    fits: (cell) => storedFieldsSchema.shape.capacityAh.safeParse(readCapacity(cell)).success,
    telltale: (cell) => /^\d+ ?Ah$/i.test(cell),
  },
  startStop: {
    sure: /^start(and)?stopp?$/,
    likely: /start(and|e)?stop|stopstart/,
    fits: (cell) => readYesNo(cell) !== undefined,
  },
  deadline: {
    likely: new RegExp(`${DUE.source}|^(mot|hu|uvv|bollo)$|tax$|tacho`),
    fits: looksLikeDate,
    telltale: looksLikeDate,
  },
  inspection: {
    sure: /^((next)?inspection(due)?(date)?|mot|hu|tuv|hauptuntersuchung|revisione)$/,
    likely:
      /inspection|^(next)?mot(due|date|exp)|^(nachste)?hu(au|bis|fallig|termin|datum|$)|tue?v|hauptuntersuchung|revisione/,
    fits: looksLikeDate,
  },
  insurance: {
    sure: /^((next)?insurance(due)?(date)?|versicherung|assicurazione)$/,
    likely: /insurance|versicherung|assicurazione|polizza|rca$/,
    fits: looksLikeDate,
  },
  service: {
    sure: /^((next)?service(due)?(date)?|wartung|tagliando)$/,
    likely: /(?<!in)service|maintenance|wartung|inspektion|tagliando|manutenzione/,
    fits: looksLikeDate,
  },
  title: {
    sure: /^((deadline|reminder)(title)?|termin|scadenza)$/,
    likely: /^(title|task|titel|titolo)$/,
  },
  dueDate: {
    sure: /^((deadline)?due(date)?|(deadline|reminder)date|nextdeadline|falligam|datadiscadenza)$/,
  },
  repeat: {
    sure: /^(repeat|wiederholung|ripetizione)$/,
    likely: /repeat|interval|frequen|turnus|periodicita/,
    fits: (cell) => readRepeat(cell) !== undefined,
  },
  notifyDaysBefore: {
    sure: /^notifydaysbefore$/,
    likely: /daysbefore|leadtime|vorlauf|tagevorher|preavviso|giorniprima/,
    fits: (cell) => readWholeNumber(cell) !== undefined,
  },
};
