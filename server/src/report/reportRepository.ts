import { may, vehicleAsSeenBy } from '../../../src/domain/access/rights';
import { inChunks, indexBy } from '../../../src/domain/common/lists';
import type { TimeSpan } from '../../../src/domain/common/time';
import { sortedByName } from '../../../src/domain/fleet/nameOrder';
import type { Alert } from '../../../src/domain/records/alert';
import type { Deadline } from '../../../src/domain/records/deadline';
import type { Actor } from '../../../src/domain/records/profile';
import type { Reading } from '../../../src/domain/records/reading';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import type { ReportQuery } from '../../../src/protocol/report';
import { rowsOf, type Queryable } from '../database/pool';
import { loadReadingsFrom } from '../readings/readingRepository';
import { ALERT_COLUMNS } from '../vehicles/children/alertTable';
import { DEADLINE_COLUMNS } from '../vehicles/children/deadlineTable';
import { visibleVehicleIds } from '../vehicles/findVehicles';
import { loadVehicles } from '../vehicles/loadVehicles';

const VEHICLES_AT_ONCE = 100;
const READINGS_AT_ONCE = 500;

export async function vehicleIdsByName(db: Queryable, actor: Actor): Promise<string[]> {
  const named = await rowsOf<{ id: string; name: string }>(
    db,
    'select id, name from vehicles where id = any($1) order by plate, id',
    [await visibleVehicleIds(db, actor, '', Number.MAX_SAFE_INTEGER)],
  );
  return sortedByName(named).map(({ id }) => id);
}

/** Asks for the right batch by batch, so that access which ends during a long download ends in it too. */
export async function* vehiclesSeenBy(
  db: Queryable,
  actor: Actor,
  ids: readonly string[],
): AsyncGenerator<Vehicle[]> {
  for (const batch of inChunks(ids, VEHICLES_AT_ONCE)) {
    yield (await loadVehicles(db, batch))
      .filter((vehicle) => may(actor, 'see', vehicle))
      .sort((a, b) => batch.indexOf(a.id) - batch.indexOf(b.id))
      .map((vehicle) => vehicleAsSeenBy(vehicle, actor));
  }
}

/** Each vehicle with its rows of a query whose `$1` is their ids. */
async function* childrenOf<Child>(
  db: Queryable,
  vehicles: readonly Vehicle[],
  sql: string,
  values: unknown[],
): AsyncGenerator<[Vehicle, Child[]]> {
  const rows = await rowsOf<Child & { vehicleId: string }>(db, sql, [
    vehicles.map(({ id }) => id),
    ...values,
  ]);
  const rowsOfVehicle = indexBy(rows, ({ vehicleId }) => vehicleId);
  for (const vehicle of vehicles) yield [vehicle, rowsOfVehicle(vehicle.id)];
}

/** Those that were open at some time in the span. */
export function alertsDuring(
  db: Queryable,
  vehicles: readonly Vehicle[],
  { from, to }: TimeSpan,
): AsyncGenerator<[Vehicle, Alert[]]> {
  const sql = `select vehicle_id as "vehicleId", ${ALERT_COLUMNS} from alerts
    where vehicle_id = any($1) and created_at < from_ms($3)
      and (state = 'open' or greatest(last_seen_at, ack_at) >= from_ms($2))
    order by created_at, type`;
  return childrenOf(db, vehicles, sql, [from, to]);
}

/** Those that were due, overdue or done in the period. */
export function deadlinesDuring(
  db: Queryable,
  vehicles: readonly Vehicle[],
  span: TimeSpan,
  { from = '-infinity', to = 'infinity' }: ReportQuery,
): AsyncGenerator<[Vehicle, Deadline[]]> {
  const sql = `select vehicle_id as "vehicleId", ${DEADLINE_COLUMNS} from reminders
    where vehicle_id = any($1) and (due_date <= $5 or done_at < from_ms($3))
      and (due_date >= $4 or done_at is null or done_at >= from_ms($2))
    order by due_date, title`;
  return childrenOf(db, vehicles, sql, [span.from, span.to, from, to]);
}

export async function* readingsDuring(
  db: Queryable,
  vehicles: readonly Vehicle[],
  span: TimeSpan,
): AsyncGenerator<[Vehicle, Reading[]]> {
  for (const vehicle of vehicles) {
    for (let from = span.from; from < span.to;) {
      const page = await loadReadingsFrom(db, vehicle.id, from, READINGS_AT_ONCE);
      yield [vehicle, page.filter(({ takenAt }) => takenAt < span.to)];
      from = page.length === READINGS_AT_ONCE ? page.at(-1)!.takenAt + 1 : span.to;
    }
  }
}
