import { looseText } from '../common/looseText';

const YES = ['yes', 'y', 'true', '1', 'x', 'ja', 'j', 'wahr', 'si', 'vero'];
const NO = ['no', 'n', 'false', '0', 'nein', 'falsch', 'falso'];

export function readYesNo(cell: string): boolean | undefined {
  const word = looseText(cell);
  if (YES.includes(word)) return true;
  return NO.includes(word) ? false : undefined;
}

/** A whole number, also as a number format dresses it: `70.0`, `2,019`, `2.019,00`, `'2019`. */
export function readWholeNumber(cell: string): number | undefined {
  const digits = /^['+]?(\d+|\d[.,' \u2019]\d{3})([.,]00?)?$/.exec(cell)?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/\D/g, ''));
}
