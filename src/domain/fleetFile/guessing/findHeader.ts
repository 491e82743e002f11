import { filledCellsOf, type GridRow } from '../../spreadsheet/table';
import { isCommonMake, looksLikeDate, looksLikePlate, readType } from '../fleetCells';
import { isHeadingOf } from './guessColumns';

const looksLikeValue = (cell: string): boolean =>
  /^[\d\s.,]+$/.test(cell) ||
  [looksLikeDate, looksLikePlate, isCommonMake, readType].some((test) => test(cell));

const valuesIn = (row?: GridRow): number =>
  row ? filledCellsOf(row).filter(looksLikeValue).length : 0;

/** None unless one says which vehicle is meant: "North depot" and "Maintenance" are cells as often. */
function knownHeadingsIn(row: GridRow): number {
  const words = filledCellsOf(row).filter((cell) => !/\d/.test(cell) && !readType(cell));
  const identifies = words.some((word) => isHeadingOf(word, ['name', 'unit', 'plate', 'make']));
  return identifies ? words.filter((word) => isHeadingOf(word)).length : 0;
}

/** The row with the most known headings, or else the first full one, unless that is a vehicle already. */
export function findHeader(top: readonly GridRow[], usualFill: number): GridRow | undefined {
  const known = top.map(knownHeadingsIn);
  const most = Math.max(...known);
  // One known word alone is likelier a title, such as "Vehicle".
  if (most > 1) return top[known.indexOf(most)];

  const [first, second] = top.filter((row) => filledCellsOf(row).length > usualFill * 0.6);
  return valuesIn(first) <= valuesIn(second) / 3 ? first : undefined;
}
