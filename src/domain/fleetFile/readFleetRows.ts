import type { z } from 'zod';
import { looseText, serialSchema } from '../common/fields';
import { deadlineFieldsSchema, type DeadlineFields } from '../records/deadline';
import { vehicleFieldsSchema, type VehicleFields } from '../records/vehicleFields';
import { readWholeNumber, readYesNo } from '../spreadsheet/cells';
import { provenDateOrder, readDates, type DateOrder } from '../spreadsheet/dates';
import type { TableRow } from '../spreadsheet/table';
import {
  NAMED_DEADLINES,
  type DeadlineTitles,
  type FleetColumn,
  type RowFault,
} from './fleetColumns';

export type RowDeadline = Pick<DeadlineFields, 'title' | 'dueDate'> & Partial<DeadlineFields>;

/** What a row says. A blank cell says nothing, and is undefined here. */
export interface FleetRow {
  row: number;
  fields: Partial<VehicleFields>;
  serial: string | undefined;
  deadlines: RowDeadline[];
  faults: RowFault[];
}

function wordsFor(meanings: Record<string, string[]>): (cell: string) => string | undefined {
  const pairs = Object.entries(meanings).flatMap(([meaning, words]) =>
    [meaning, ...words].map((word) => [word, meaning] as const),
  );
  const meaningOf = new Map(pairs);
  return (cell) => meaningOf.get(looseText(cell));
}

const readType = wordsFor({
  car: ['van', 'pickup', 'suv', 'auto', 'pkw', 'transporter', 'furgone'],
  truck: ['lorry', 'lkw', 'camion'],
  camper: ['campervan', 'motorhome', 'wohnmobil'],
  bus: ['coach', 'autobus'],
});
const readRepeat = wordsFor({
  none: ['no', 'never', 'nie', 'mai'],
  monthly: ['monatlich', 'mensile'],
  yearly: ['annually', 'jahrlich', 'annuale'],
});
const readCapacity = (cell: string): number | undefined =>
  readWholeNumber(cell.replace(/ ?Ah$/i, ''));

const DATE_COLUMNS = ['title', 'dueDate', ...NAMED_DEADLINES] as const;

/** Reads one row's cells by the rules of the forms, and notes each that breaks them. */
class CellReader {
  readonly faults: RowFault[] = [];

  constructor(
    readonly cells: TableRow<FleetColumn>['cells'],
    private readonly dateOrders: ReadonlyMap<FleetColumn, DateOrder | undefined>,
  ) {}

  value<Value>(
    column: FleetColumn,
    schema: z.ZodType<Value>,
    read: (cell: string) => unknown = String,
  ): Value | undefined {
    const value = this.cells[column];
    if (value === undefined) return undefined;
    const parsed = schema.safeParse(read(value));
    if (!parsed.success) this.faults.push({ code: 'invalid', column, value });
    return parsed.data;
  }

  date(column: FleetColumn): string | undefined {
    const value = this.cells[column];
    if (value === undefined) return undefined;
    const dates = readDates(value, this.dateOrders.get(column));
    if (dates.length === 1) return dates[0];
    this.faults.push({ code: dates.length === 0 ? 'invalid' : 'ambiguousDate', column, value });
  }
}

export function readFleetRows(
  rows: readonly TableRow<FleetColumn>[],
  currentYear: number,
  titles: DeadlineTitles,
): FleetRow[] {
  const { shape } = vehicleFieldsSchema(currentYear);
  const dateOrders = new Map(
    DATE_COLUMNS.map((column) => [
      column,
      provenDateOrder(rows.flatMap(({ cells }) => cells[column] ?? [])),
    ]),
  );

  return rows.map(({ row, cells, overflows }) => {
    const reader = new CellReader(withoutPlaceholders(cells), dateOrders);
    if (readYesNo(cells.startStop ?? '')) reader.faults.push({ code: 'startStop' });
    else reader.value('startStop', shape.startStop, readYesNo);

    const fields = {
      name: reader.value('name', shape.name),
      type: reader.value('type', shape.type, readType),
      plate: reader.value('plate', shape.plate),
      make: reader.value('make', shape.make),
      model: reader.value('model', shape.model),
      year: reader.value('year', shape.year, readWholeNumber),
      capacityAh: reader.value('capacityAh', shape.capacityAh, readCapacity),
    };
    const serial = reader.value('sensorId', serialSchema);
    const deadlines = deadlinesIn(reader, titles);
    return {
      row,
      fields,
      serial,
      deadlines,
      faults: overflows ? [{ code: 'shifted' }] : reader.faults,
    };
  });
}

/** What people type for "nothing here". As a plate, it would match an unrelated vehicle. */
const PLACEHOLDER = /^([-–—?]+|n\/a|n\.a\.|none|tbd|unknown)$/i;

function withoutPlaceholders({
  name,
  repeat,
  ...others
}: CellReader['cells']): CellReader['cells'] {
  const filled = Object.entries(others).filter(([, cell]) => !PLACEHOLDER.test(cell));
  return { name, repeat, ...Object.fromEntries(filled) };
}

function deadlinesIn(reader: CellReader, titles: DeadlineTitles): RowDeadline[] {
  const { shape } = deadlineFieldsSchema;
  const dateOfTitle = new Map(
    NAMED_DEADLINES.map((column) => [titles[column], reader.date(column)]),
  );

  const { title, dueDate } = reader.cells;
  if (dueDate !== undefined) {
    dateOfTitle.set(reader.value('title', shape.title) ?? titles.title, reader.date('dueDate'));
  } else if (title !== undefined) {
    // A column that is headed "Deadline" holds the date as often as the title.
    if (readDates(title, undefined).length > 0) dateOfTitle.set(titles.title, reader.date('title'));
    else reader.faults.push({ code: 'missing', column: 'dueDate' });
  }

  const notifyDaysBefore = reader.value(
    'notifyDaysBefore',
    shape.notifyDaysBefore,
    readWholeNumber,
  );
  const repeat = reader.value('repeat', shape.repeat, readRepeat);
  return [...dateOfTitle].flatMap(([text, date]) =>
    date ? { title: text, dueDate: date, notifyDaysBefore, repeat } : [],
  );
}
