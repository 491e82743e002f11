import type { DateReading } from '../spreadsheet/dates';

/** Columns that hold the date of a deadline with one of the usual titles. */
export const USUAL_DEADLINES = ['inspection', 'insurance', 'service'] as const;

/** What a column can be imported as. Only `deadline`, which takes its heading as title, can occur twice. */
export const FLEET_COLUMNS = [
  'name',
  'unit',
  'plate',
  'type',
  'make',
  'model',
  'year',
  'group',
  'sensorId',
  'capacityAh',
  'startStop',
  'deadline',
  ...USUAL_DEADLINES,
  'title',
  'dueDate',
  'repeat',
  'notifyDaysBefore',
] as const;
export type FleetColumn = (typeof FLEET_COLUMNS)[number];

/** What each of a table's columns is imported as. Null for not at all. */
export type ColumnRoles = readonly (FleetColumn | null)[];

export const DATE_COLUMNS: readonly FleetColumn[] = ['deadline', ...USUAL_DEADLINES, 'dueDate'];

/** The titles that deadlines get when the file gives only a date. */
export type DeadlineTitles = Record<(typeof USUAL_DEADLINES)[number] | 'untitled', string>;

/** Why a row is not imported. */
export type RowFault =
  | {
      code:
        'startStop' | 'shifted' | 'viewOnly' | 'otherSensorPaired' | 'noVehicle' | 'unclearMatch';
    }
  | { code: 'missing'; column: FleetColumn }
  | { code: 'invalid'; column: FleetColumn; value: string }
  | { code: 'ambiguousDate'; column: FleetColumn; value: string; readings: DateReading[] }
  | { code: 'unknownType' | 'typeLeftOut'; word: string }
  | { code: 'repeatsRow'; sheet: string; row: number }
  | { code: 'serialInUse'; name: string };
