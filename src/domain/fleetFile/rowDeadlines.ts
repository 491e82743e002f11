import { repeatFieldsOf } from '../deadlines/repeats';
import {
  customRepeatSchema,
  deadlineFieldsSchema,
  LONGEST_TITLE,
  type DeadlineFields,
} from '../records/deadline';
import { readWholeNumber } from '../spreadsheet/cells';
import type { DateOrder } from '../spreadsheet/dates';
import { dateReaderFor, type CellReader } from './cellReader';
import { readRepeat } from './fleetCells';
import { DATE_COLUMNS, type ColumnRoles, type DeadlineTitles } from './fleetColumns';
import type { FleetTable } from './fleetTables';
import { mayNameWhatIsDone } from './guessing/columnClues';

export type RowDeadline = Pick<DeadlineFields, 'title' | 'dueDate'> & Partial<DeadlineFields>;

export interface DeadlineSetting {
  today: string;
  titles: DeadlineTitles;
  dateOrder?: DateOrder;
}

/** `road_tax` becomes "Road tax". */
export function titleFromHeading(heading: string): string {
  const [first = '', ...rest] = heading.replace(/_+/g, ' ').trim();
  return [...first.toUpperCase(), ...rest].slice(0, LONGEST_TITLE).join('').trim();
}

/** Gives the function that reads the deadlines of one of the table's rows. */
export function deadlineReaderFor(
  { columns, rows }: FleetTable,
  roles: ColumnRoles,
  { today, titles, dateOrder }: DeadlineSetting,
): (reader: CellReader) => RowDeadline[] {
  const { shape } = deadlineFieldsSchema;
  const repeatSchema = customRepeatSchema.nullable();
  const usualTitles: Partial<Record<string, string>> = titles;
  const dated = columns.flatMap(({ heading }, place) => {
    const role = roles[place];
    if (!role || !(DATE_COLUMNS.includes(role) || role === 'title')) return [];
    return {
      role,
      place,
      title:
        (role === 'deadline' ? titleFromHeading(heading) : usualTitles[role]) || titles.untitled,
      earliest: role in titles && mayNameWhatIsDone(heading) ? today : '',
      read: dateReaderFor(
        rows.map(({ cells }) => cells[place] ?? ''),
        dateOrder,
      ),
    };
  });

  return (reader) => {
    const dateOfTitle = new Map<string, string>();
    for (const { role, place, title, earliest, read } of dated) {
      const cell = reader.text(role, place);
      if (!cell || (role === 'title' && reader.text('dueDate'))) continue;
      // A column that is headed "Deadline" holds the date as often as the title.
      if (role === 'title' && read(cell).length === 0) {
        reader.faults.push({ code: 'missing', column: 'dueDate' });
        continue;
      }
      const given = role === 'dueDate' ? reader.value('title', shape.title) : undefined;
      const date = reader.date(place, read);
      if (date && date >= earliest) dateOfTitle.set(given ?? title, date);
    }

    const notifyDaysBefore = reader.value(
      'notifyDaysBefore',
      shape.notifyDaysBefore,
      readWholeNumber,
    );
    const repeat = reader.value('repeat', repeatSchema, readRepeat);
    const shared = { notifyDaysBefore, ...(repeat !== undefined && repeatFieldsOf(repeat)) };
    return [...dateOfTitle].map(([title, dueDate]) => ({ title, dueDate, ...shared }));
  };
}
