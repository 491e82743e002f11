import { listOf, type ChildTable } from './childTable';

export const DEADLINE_TABLE: ChildTable = {
  select: `${listOf(`
      select id, title, due_date as "dueDate", notify_days_before as "notifyDaysBefore", repeat,
        custom_repeat as "customRepeat", forks,
        notes, anchor_day as "anchorDay", to_ms(created_at) as "createdAt",
        created_by as "createdBy", to_ms(done_at) as "doneAt", edited_at as "editedAt"
      from reminders where vehicle_id = v.id order by id`)} as reminders`,
  rowsIn: ({ reminders }) => reminders,
  clear: 'delete from reminders where vehicle_id = any($1)',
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
      )`,
};
