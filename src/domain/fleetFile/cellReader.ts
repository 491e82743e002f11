import type { z } from 'zod';
import {
  possibleDateOrders,
  readDates,
  type DateOrder,
  type DateReading,
} from '../spreadsheet/dates';
import { isPlaceholder } from './fleetCells';
import type { ColumnRoles, FleetColumn, RowFault } from './fleetColumns';

/** Works each distinct cell out once, since a column repeats few values many times. */
export function onceForEachCell<Result>(read: (cell: string) => Result): (cell: string) => Result {
  const results = new Map<string, Result>();
  return (cell) => {
    if (!results.has(cell)) results.set(cell, read(cell));
    return results.get(cell) as Result;
  };
}

/** Reads a column's dates in the order that they prove, or else in the one that the user chose. */
export function dateReaderFor(
  cells: readonly string[],
  chosen: DateOrder | undefined,
): (cell: string) => DateReading[] {
  const orders = possibleDateOrders(cells);
  return onceForEachCell((cell) => {
    const readings = readDates(cell, orders);
    const answer = readings.find(({ order }) => order === chosen);
    return answer ? [answer] : readings;
  });
}

/** Reads one row's cells by the rules of the forms, and notes each that breaks them. */
export class CellReader {
  readonly faults: RowFault[] = [];

  constructor(
    private readonly cells: readonly string[],
    private readonly roles: ColumnRoles,
  ) {}

  /** Undefined for a cell that says nothing. */
  text(column: FleetColumn, place = this.roles.indexOf(column)): string | undefined {
    const cell = this.cells[place];
    if (!cell) return undefined;
    // A vehicle can be called anything, and "None" is a repeat.
    const isMeant = column === 'name' || (column === 'repeat' && /^none$/i.test(cell));
    return isMeant || !isPlaceholder(cell) ? cell : undefined;
  }

  value<Value>(
    column: FleetColumn,
    schema: z.ZodType<Value>,
    read: (cell: string) => unknown = String,
  ): Value | undefined {
    const value = this.text(column);
    if (value === undefined) return undefined;
    const parsed = schema.safeParse(read(value));
    if (!parsed.success) this.faults.push({ code: 'invalid', column, value });
    return parsed.data;
  }

  date(place: number, read: (cell: string) => DateReading[]): string | undefined {
    const column = this.roles[place]!;
    const value = this.text(column, place);
    if (value === undefined) return undefined;
    const readings = read(value);
    if (readings.length === 1) return readings[0]!.date;
    this.faults.push(
      readings.length === 0
        ? { code: 'invalid', column, value }
        : { code: 'ambiguousDate', column, value, readings },
    );
  }
}
