import { utcDateOf } from '../../../src/domain/common/calendarDate';
import { LAST_INSTANT } from '../../../src/domain/common/fields';
import { DAY_MS, type TimeSpan } from '../../../src/domain/common/time';
import type { Actor } from '../../../src/domain/records/profile';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import { serverWordingFor, type ServerWording } from '../../../src/i18n/serverWording';
import type { ReportQuery } from '../../../src/protocol/report';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';
import { vehicleIdsByName, vehiclesSeenBy } from './reportRepository';
import type { Cell } from './sheetXml';
import type { SheetSource } from './workbookStream';
import { zoneClock } from './zoneClock';

/** Whose report it is, of which period, and in whose words and time. */
export interface ReportScope {
  /** The pool itself: each query gives its connection back before its rows are sent. */
  db: Queryable;
  actor: Actor;
  query: ReportQuery;
  t: ServerWording;
  now: number;
  /** Without its end. */
  span: TimeSpan;
  dateAt(moment: number): string;
  timeCell(moment: number | null | undefined): Cell;
  /** By name, a batch at a time. */
  vehicles(): AsyncIterable<Vehicle[]>;
}

export async function reportScopeOf(
  { pool, now }: ServerContext,
  actor: Actor,
  query: ReportQuery,
): Promise<ReportScope> {
  const clockAt = zoneClock(query.timeZone);
  const offsetAt = (moment: number): number => clockAt(moment) - moment;
  const momentOf = (clock: number): number => clock - offsetAt(clock - offsetAt(clock));
  const ids = await vehicleIdsByName(pool, actor);
  return {
    db: pool,
    actor,
    query,
    t: serverWordingFor(query.language),
    now: now(),
    span: {
      from: query.from ? momentOf(Date.parse(query.from)) : 0,
      to: query.to ? momentOf(Date.parse(query.to) + DAY_MS) : LAST_INSTANT,
    },
    dateAt: (moment) => utcDateOf(clockAt(moment)),
    timeCell: (moment) => (moment ? { clock: clockAt(moment) } : null),
    vehicles: () => vehiclesSeenBy(pool, actor, ids),
  };
}

export type ColumnOf<Item> = [
  heading: string,
  width: number,
  cell: (item: Item, vehicle: Vehicle) => Cell,
];

/** A sheet with a row for each item that `itemsOf` finds, which starts with the item's vehicle. */
export function sheetByVehicle<Item>(
  { t: { field, report }, vehicles }: ReportScope,
  name: string,
  own: ColumnOf<Item>[],
  itemsOf: (batch: Vehicle[]) => AsyncIterable<[Vehicle, Item[]]> | [Vehicle, Item[]][],
): SheetSource {
  const columns: ColumnOf<Item>[] = [
    [report.heading.vehicle, 24, (_, vehicle) => vehicle.name],
    [field.plate, 14, (_, vehicle) => vehicle.plate],
    ...own,
  ];
  async function* batches(): AsyncGenerator<Cell[][]> {
    for await (const batch of vehicles()) {
      for await (const [vehicle, items] of itemsOf(batch)) {
        yield items.map((item) => columns.map(([, , cell]) => cell(item, vehicle)));
      }
    }
  }
  return {
    name,
    columns: columns.map(([heading, width]) => ({ heading, width })),
    batches: batches(),
  };
}
