import { looseText } from '../common/fields';
import type { CustomRepeat } from '../records/deadline';
import type { VehicleType } from '../records/vehicleFields';
import { readWholeNumber } from '../spreadsheet/cells';
import { readDates } from '../spreadsheet/dates';

/** What people type for "nothing here", or a formula leaves. As a plate, it would match an unrelated vehicle. */
export const isPlaceholder = (cell: string): boolean =>
  /^([-–—?.]*|#?n\/?a|#[a-z/0]+[!?]|n\.a\.|nan|none|null|tbd|unknown)$/i.test(cell);

/** The first that matches wins: a pickup truck is a car, a camper van is not, and a car trailer is neither. */
const TYPE_WORDS: [VehicleType | undefined, RegExp][] = [
  [undefined, /trailer|anhanger|auflieger|rimorchio|fork ?lift/],
  ['car', /\bpick ?up/],
  ['camper', /camper|motor ?(home|caravan)|\brv\b|(wohn|reise)mobil|autocaravan/],
  ['bus', /bus(es|se)?\b|\bcoach|pullman|corriera|decker\b/],
  [
    'truck',
    /truck|lorr(y|ies)|tipper|tanker|\b(hgv|lkw|rigid|artic|tractor unit)s?\b|last(kraft)?wagen|sattelzug|zugmaschine|kipper|camion|autocarr[oi]|motrice/,
  ],
  [
    'car',
    /\b(car|(mini)?van|suv|mpv|lcv|ute|sedan|saloon|hatch(back)?|estate|wagon|coupe|convertible|crossover|auto|automobile?|pkw|kombi|limousine|cabrio(let)?|berlina|utilitaria|monovolume)s?\b|transporter|(klein|kasten|liefer|gelande|personen(kraft)?)wagen|autovettur|furgon/,
  ],
];

export function readType(cell: string): VehicleType | undefined {
  const words = cell
    .split(/[\s_-]+/)
    .map(looseText)
    .join(' ');
  return TYPE_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
}

const COMMON_MAKES = new Set(
  `adria alfaromeo audi bmw chevrolet chevy chrysler citroen dacia daf dodge fiat ford freightliner gmc
   hino honda hymer hyundai international isuzu iveco jeep kenworth kia knaus lancia landrover mack man
   mazda mercedes mercedesbenz mitsubishi nissan opel peterbilt peugeot ram renault scania seat setra
   skoda subaru suzuki toyota vauxhall volkswagen volvo vw`.split(/\s+/),
);

export const isCommonMake = (cell: string): boolean => COMMON_MAKES.has(looseText(cell));

/** Capitals and digits in short groups, as in AB 123 CD. */
export const looksLikePlate = (cell: string): boolean =>
  /^(?=.*\d)(?=.*[A-Z])(?:[A-ZÄÖÜ\d][ -]?){5,9}$/.test(cell) && !readType(cell);

/** Leaves out bare numbers, which a date column reads as days but which are likelier mileages. */
export const looksLikeDate = (cell: string): boolean =>
  /\D/.test(cell) && readDates(cell).length > 0;

export const readCapacity = (cell: string): number | undefined =>
  readWholeNumber(cell.replace(/ ?Ah$/i, ''));

/** A year, or that of a date such as the first registration. */
export function readYear(cell: string): number | undefined {
  return readWholeNumber(looksLikeDate(cell) ? (/\d{4}/.exec(cell)?.[0] ?? '') : cell);
}

type Interval = [every: number, unit: CustomRepeat['unit']];

const INTERVAL_WORDS: [RegExp, Interval][] = [
  [/^(weekly|wochentlich|settimanale)$/, [1, 'weeks']],
  [/^(fortnightly|quindicinale)$/, [2, 'weeks']],
  [/^(monthly|monatlich|mensile)$/, [1, 'months']],
  [/^(quarterly|vierteljahrlich|trimestrale)$/, [3, 'months']],
  [/^(halfyearly|semiannual(ly)?|halbjahrlich|semestrale)$/, [6, 'months']],
  [/^(yearly|annual(ly)?|jahrlich|annuale)$/, [1, 'years']],
  [/^(biennial(ly)?|zweijahrlich|biennale)$/, [2, 'years']],
];

const COUNTED_INTERVAL =
  /^(?:every|alle|jede[ns]?|ogni)?(\d*)(?:(w|wks?|week(?:s|ly)?|wochen?|settiman[ae])|(m|month(?:s|ly)?|monate?|mes[ei])|y|yrs?|year(?:s|ly)?|jahre?|ann[oi])$/;

function intervalIn(text: string): Interval | undefined {
  const counted = COUNTED_INTERVAL.exec(text);
  if (!counted) return INTERVAL_WORDS.find(([pattern]) => pattern.test(text))?.[1];
  const [, count, weeks, months] = counted;
  return [Number(count || 1), weeks ? 'weeks' : months ? 'months' : 'years'];
}

/** `yearly`, `6 weeks` or `alle 2 Jahre`. Null for a cell that says never. */
export function readRepeat(cell: string): CustomRepeat | null | undefined {
  const text = looseText(cell);
  if (/^(none|no|never|once|nie|nein|keine|einmalig|mai|nessuna)$/.test(text)) return null;
  const interval = intervalIn(text);
  return interval && { every: interval[0], unit: interval[1], from: 'due' };
}
