import { calendarDateSchema, looseText } from '../common/fields';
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
const LEADING_WEEKDAY = /^((mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?|\p{L}+\.?,) /iu;
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);

export type DateOrder = 'dayFirst' | 'monthFirst';

/** What a cell means under each order in which it is a date. Most spellings mean one day in both. */
type DateMeanings = Partial<Record<DateOrder, string>>;

function dateFrom(year = '', month: string | number = '', day = ''): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return calendarDateSchema.safeParse(
    `${fullYear}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`,
  ).data;
}

function meaningsOf(cell: string): DateMeanings {
  const certain = (date?: string): DateMeanings => ({ dayFirst: date, monthFirst: date });
  const text = cell.replace(TIME_OF_DAY, '').replace(LEADING_WEEKDAY, '').replace(/^'/, '');
  if (/^[4-6]\d{4}$/.test(text)) {
    return certain(
      new Date(SPREADSHEET_DAY_ZERO + Number(text) * DAY_MS).toISOString().slice(0, 10),
    );
  }
  const parts = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)( of)?\b/i, '$1')
    .split(/[\s,./-]+/)
    .filter(Boolean);
  if (parts.length !== 3) return {};

  const word = parts.find((part) => /^\D{3,}$/.test(part));
  const [first, second, third] = parts.filter((part) => part !== word);
  const yearFirst = first?.length === 4;
  if (word) {
    const month =
      1 +
      MONTH_SPELLINGS.findIndex((names) => names.some((name) => name.startsWith(looseText(word))));
    return certain(yearFirst ? dateFrom(first, month, second) : dateFrom(second, month, first));
  }
  if (yearFirst) return certain(dateFrom(first, second, third));
  const dayFirst = dateFrom(third, second, first);
  // Wherever dates are written with dots, the day comes first.
  return text.includes('.')
    ? certain(dayFirst)
    : { dayFirst, monthFirst: dateFrom(third, first, second) };
}

/** The order that a column's own dates prove, as 25/03/2027 does. None if they prove both. */
export function provenDateOrder(cells: readonly string[]): DateOrder | undefined {
  const meanings = [...new Set(cells)].map(meaningsOf);
  const dayFirst = meanings.some((meaning) => meaning.dayFirst && !meaning.monthFirst);
  const monthFirst = meanings.some((meaning) => meaning.monthFirst && !meaning.dayFirst);
  if (dayFirst === monthFirst) return undefined;
  return dayFirst ? 'dayFirst' : 'monthFirst';
}

/** The days that a cell can mean: none if it is no date, and two if it is ambiguous. */
export function readDates(cell: string, order: DateOrder | undefined): string[] {
  const meanings = meaningsOf(cell);
  const possible = order ? [meanings[order]] : Object.values(meanings);
  return [...new Set(possible)].filter((date) => date !== undefined);
}
