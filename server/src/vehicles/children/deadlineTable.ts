import { RECENT_DONE } from '../../../../src/domain/deadlines/archiveDeadlines';
import { findDeadline } from '../../../../src/domain/deadlines/successors';
import type { Deadline } from '../../../../src/domain/records/deadline';
import type { Vehicle } from '../../../../src/domain/records/vehicle';
import type { Write } from '../../../../src/protocol/write';
import { DEADLINE_WRITES } from '../../../../src/protocol/writes/deadlineWrites';
import { rowsOf, type Queryable } from '../../database/pool';
import { listOf, removalFrom, type ChildTable } from './childTable';

export const DEADLINE_COLUMNS = `id, title, to_char(due_date, 'YYYY-MM-DD') as "dueDate",
  notify_days_before as "notifyDaysBefore", repeat, custom_repeat as "customRepeat", notes,
  anchor_day as "anchorDay", to_ms(created_at) as "createdAt", created_by as "createdBy",
  to_ms(done_at) as "doneAt", edited_at as "editedAt", forks`;

const doneOf = (vehicleId: string): string => `
  select ${DEADLINE_COLUMNS} from reminders where vehicle_id = ${vehicleId} and done_at is not null
  order by done_at desc, due_date desc, id desc`;

export const DEADLINE_TABLE: ChildTable = {
  select: `${listOf(`
      select ${DEADLINE_COLUMNS} from reminders where vehicle_id = v.id and done_at is null
      union all (${doneOf('v.id')} limit ${RECENT_DONE}) order by id`)} as reminders`,
  rowsIn: ({ reminders }) => reminders,
  remove: removalFrom('reminders'),
  insert: `
      insert into reminders (vehicle_id, id, title, due_date, notify_days_before, repeat, notes,
        custom_repeat, forks, anchor_day, created_by, edited_at, created_at, done_at)
      select "vehicleId", id, title, "dueDate", "notifyDaysBefore", repeat, notes,
        "customRepeat", coalesce(forks, 0),
        "anchorDay", "createdBy", "editedAt", from_ms("createdAt"), from_ms("doneAt")
      from json_to_recordset($1) as given (
        "vehicleId" uuid, id uuid, title text, "dueDate" date, "notifyDaysBefore" int, repeat text,
        notes text, "anchorDay" int, "createdBy" uuid, "editedAt" jsonb, "createdAt" bigint,
        "doneAt" bigint, "customRepeat" jsonb, forks int
      )
      on conflict do nothing`,
};

export function loadDoneDeadlines(
  db: Queryable,
  vehicleId: string,
  skip: number,
  limit: number,
): Promise<Deadline[]> {
  return rowsOf(db, `${doneOf('$1')} offset $2 limit $3`, [vehicleId, skip, limit]);
}

/** Adds the archived deadlines that these writes change to vehicles that were just checked out. */
export async function recallDeadlines(
  db: Queryable,
  vehicles: ReadonlyMap<string, Vehicle>,
  writes: readonly Write[],
): Promise<void> {
  const absent = writes.flatMap(({ type, vehicleId = '', data }) => {
    const vehicle = vehicles.get(vehicleId);
    const named = type in DEADLINE_WRITES && 'id' in data ? data.id : undefined;
    const id = type === 'battery.edit' ? vehicle?.battery.record?.deadlineId : named;
    return vehicle && id && !findDeadline(vehicle, id) ? { vehicleId, id } : [];
  });
  if (absent.length === 0) return;
  const found = await rowsOf<Deadline & { vehicleId: string }>(
    db,
    `select vehicle_id as "vehicleId", ${DEADLINE_COLUMNS} from reminders
     where (vehicle_id, id) in (select * from unnest($1::uuid[], $2::uuid[]))`,
    [absent.map(({ vehicleId }) => vehicleId), absent.map(({ id }) => id)],
  );
  for (const { vehicleId, ...deadline } of found) vehicles.get(vehicleId)!.reminders.push(deadline);
}
