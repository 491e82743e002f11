import type { Vehicle } from '../../../../src/domain/records/vehicle';

export interface Revision {
  before: Vehicle | undefined;
  after: Vehicle;
}

/** How one kind of a vehicle's children is read and stored. */
export interface ChildTable {
  /** Its columns in a query on `vehicles v`. */
  select: string;
  rowsIn: (vehicle: Vehicle) => readonly { id?: string }[];

  /** Deletes single rows, given their vehicles' ids and their own. */
  remove: string;
  insert: string;
}

export const listOf = (select: string): string =>
  `(select coalesce(json_agg(child), '[]') from (${select}) child)`;

export const removalFrom = (table: string): string =>
  `delete from ${table} where (vehicle_id, id) in (select * from unnest($1::uuid[], $2::uuid[]))`;
