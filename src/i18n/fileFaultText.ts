import type { RowFault } from '../domain/fleetFile/fleetColumns';
import type { FileFault } from '../domain/spreadsheet/table';
import type { Wording } from './wording';

const LONGEST_QUOTE = 50;

export function fileFaultText({ fileFault, format }: Wording, fault: FileFault): string {
  if ('limit' in fault) return fileFault[fault.code](format.count(fault.limit));
  if ('columns' in fault) return fileFault.noHeader(fault.columns.join(', '));
  if ('column' in fault) return fileFault.doubledColumn(fault.column);
  if ('row' in fault) return fileFault.openQuote(fault.row);
  return fileFault[fault.code];
}

export function rowFaultText({ rowFault, field, rule }: Wording, fault: RowFault): string {
  if ('value' in fault) {
    const quoted =
      fault.value.length > LONGEST_QUOTE ? `${fault.value.slice(0, LONGEST_QUOTE)}…` : fault.value;
    const advice = fault.code === 'invalid' ? ruleOf(rule, fault.column) : rowFault.ambiguousDate;
    return `${field[fault.column]} “${quoted}”: ${advice}`;
  }
  if ('column' in fault) return rowFault.missing(field[fault.column]);
  if ('row' in fault) return rowFault.repeatsRow(fault.row);
  if ('name' in fault) return rowFault.serialInUse(fault.name);
  return rowFault[fault.code];
}

/** The columns without a rule of their own are the named deadlines, which hold dates. */
function ruleOf(rules: Wording['rule'], column: string): string {
  return column in rules ? rules[column as keyof typeof rules] : rules.dueDate;
}
