import type { FleetColumn, RowFault } from '../domain/fleetFile/fleetColumns';
import type { FileFault } from '../domain/spreadsheet/table';
import type { Wording } from './wording';

const LONGEST_QUOTE = 40;

/** A cell, cut to a length that can be quoted. */
export function shortened(cell: string): string {
  const letters = Array.from(cell.slice(0, 4 * LONGEST_QUOTE));
  return letters.length > LONGEST_QUOTE ? `${letters.slice(0, LONGEST_QUOTE).join('')}…` : cell;
}

export function columnName({ field, importColumn }: Wording, column: FleetColumn | null): string {
  return { ...field, ...importColumn }[column ?? 'none'];
}

export function rowPlaceText(
  { fleetImport }: Wording,
  { sheet, row }: { sheet: string; row: number },
): string {
  return sheet ? `${fleetImport.row(row)} (${sheet})` : fleetImport.row(row);
}

export function fileFaultText({ fileFault, format }: Wording, fault: FileFault): string {
  if ('limit' in fault) return fileFault[fault.code](format.count(fault.limit));
  if ('row' in fault) return fileFault.openQuote(fault.row);
  return fileFault[fault.code];
}

export function rowFaultText(wording: Wording, fault: RowFault): string {
  const { rowFault, rule } = wording;
  if ('value' in fault) {
    // The columns without a rule of their own hold dates.
    const rules: Partial<Record<FleetColumn, string>> = {
      ...rule,
      unit: rule.name,
      repeat: rowFault.repeat,
    };
    const advice =
      fault.code === 'invalid' ? (rules[fault.column] ?? rule.dueDate) : rowFault.ambiguousDate;
    return `${columnName(wording, fault.column)} “${shortened(fault.value)}”: ${advice}`;
  }
  if ('column' in fault) return rowFault.missing(columnName(wording, fault.column));
  if ('word' in fault) return rowFault[fault.code](shortened(fault.word));
  if ('row' in fault) return rowFault.repeatsRow(rowPlaceText(wording, fault));
  if ('name' in fault) return rowFault.serialInUse(fault.name);
  return rowFault[fault.code];
}
