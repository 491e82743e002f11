import { utcDateOf } from '../common/calendarDate';
import { calendarDateSchema, LAST_INSTANT, looseText } from '../common/fields';
import { DAY_MS } from '../common/time';

/** In English, German and Italian. Three letters or more of a name are enough. */
const MONTH_SPELLINGS = [
  'january januar janner gennaio',
  'february februar febbraio',
  'march marz mrz marzo',
  'april aprile',
  'may mai maggio',
  'june juni giugno',
  'july juli luglio',
  'august agosto',
  'september settembre',
  'october oktober ottobre',
  'november novembre',
  'december dezember dicembre',
].map((names) => names.split(' '));

/** A time with a zone could fall on either of two days, so only midnight is dropped with one. */
const TIME_OF_DAY =
  /,?[t ](00:00(:00(\.0+)?)? ?(z|utc|[+-][\d:]+)|\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?)$/i;
const LEADING_WEEKDAY = /^((mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?|\p{L}+\.?,) (?!\d{4}$)/iu;

/** Spreadsheets store a date as the number of days since this moment. */
export const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);

/** A short year below this one is as likely a day, in a date that starts with its year. */
const FIRST_LIKELY_SHORT_YEAR = 20;

const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a cell means under each order in which it is a date. Most spellings mean one day in all. */
type DateMeanings = Partial<Record<DateOrder, string>>;

const certain = (date?: string): DateMeanings => ({
  dayFirst: date,
  monthFirst: date,
  yearFirst: date,
});

export function dateOfDayNumber(days: number): string | undefined {
  const moment = SPREADSHEET_DAY_ZERO + Math.floor(days) * DAY_MS;
  return days > 0 && moment < LAST_INSTANT ? utcDateOf(moment) : undefined;
}

/** Without a day, it is the month's last: an inspection that is due in 05/2027 has all of May. */
function dateFrom(year = '', month: string | number = '', day?: string): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const lastDay = (): number => new Date(Date.UTC(Number(fullYear), Number(month), 0)).getUTCDate();
  const twoDigits = (part: string | number): string => String(part).padStart(2, '0');
  return calendarDateSchema.safeParse(
    `${fullYear}-${twoDigits(month)}-${twoDigits(day ?? lastDay())}`,
  ).data;
}

function monthNamed(word: string): number {
  const start = looseText(word);
  return 1 + MONTH_SPELLINGS.findIndex((names) => names.some((name) => name.startsWith(start)));
}

function meaningsOf(cell: string): DateMeanings {
  const text = cell.replace(TIME_OF_DAY, '').replace(LEADING_WEEKDAY, '').replace(/^'/, '');
  if (/^[4-6]\d{4}$/.test(text)) return certain(dateOfDayNumber(Number(text)));
  const parts = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)( of)?\b/i, '$1')
    .split(/[\s,./-]+/)
    .filter(Boolean);

  const word = parts.find((part) => /^\D{3,}$/.test(part));
  const numbers = parts.filter((part) => part !== word);
  const longYear = numbers.find((part) => /^\d{4}$/.test(part));
  if (parts.length === 2 && longYear) {
    return certain(
      dateFrom(longYear, word ? monthNamed(word) : numbers.find((part) => part !== longYear)),
    );
  }
  if (parts.length !== 3) return {};

  const [first, second, third] = numbers;
  if (word) {
    const [year, day] = first === longYear ? [first, second] : [second, first];
    return certain(dateFrom(year, monthNamed(word), day));
  }
  if (first === longYear) return certain(dateFrom(first, second, third));
  const dayFirst = dateFrom(third, second, first);
  const mayStartWithYear = text.includes('-') || Number(third) < FIRST_LIKELY_SHORT_YEAR;
  return {
    dayFirst,
    // Wherever dates are written with dots, the month never comes first.
    monthFirst: text.includes('.') ? dayFirst : dateFrom(third, first, second),
    yearFirst: !longYear && mayStartWithYear ? dateFrom(first, second, third) : undefined,
  };
}

/** The orders in which all of a column's dates can be read: 25/03/2027 rules out month first. */
export function possibleDateOrders(cells: readonly string[]): readonly DateOrder[] {
  const dates = [...new Set(cells)]
    .map(meaningsOf)
    .filter((meanings) => Object.values(meanings).some(Boolean));
  const possible = DATE_ORDERS.filter((order) => dates.every((meanings) => meanings[order]));
  return possible.length > 0 ? possible : DATE_ORDERS;
}

export interface DateReading {
  date: string;
  order: DateOrder;
}

/** The days that a cell can mean: none if it is no date, and several if it is ambiguous. */
export function readDates(cell: string, orders: readonly DateOrder[] = DATE_ORDERS): DateReading[] {
  const meanings = meaningsOf(cell);
  const dates = orders.map((order) => meanings[order]);
  return dates.flatMap((date, place) =>
    date && dates.indexOf(date) === place ? { date, order: orders[place]! } : [],
  );
}
