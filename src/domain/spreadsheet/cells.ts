import { looseText } from '../common/fields';

const YES = ['yes', 'y', 'true', '1', 'x', 'ja', 'j', 'wahr', 'si', 'vero'];
const NO = ['no', 'n', 'false', '0', 'nein', 'falsch', 'falso'];

export function readYesNo(cell: string): boolean | undefined {
  const word = looseText(cell);
  if (YES.includes(word)) return true;
  return NO.includes(word) ? false : undefined;
}

/** A whole number, also as a number format dresses it: `70.0`, `2,019`, `2.019,00`, `7.00E+01`. */
export function readWholeNumber(cell: string): number | undefined {
  const text = cell.normalize('NFKC');
  const scientific = /^\d(?:[.,](\d+))?e\+?(\d+)$/i.exec(text);
  if (scientific) {
    // With fewer decimals than its exponent, the format has rounded the number: 2.02E+03.
    const [, decimals = '', exponent] = scientific;
    return decimals.length >= Number(exponent) ? Number(text.replace(',', '.')) : undefined;
  }
  const digits = /^['+]?(\d+|\d[.,' \u2019]\d{3})([.,]00?)?$/.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/\D/g, ''));
}
