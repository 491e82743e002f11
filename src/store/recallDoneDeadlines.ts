import { doneAmong, RECENT_DONE } from '../domain/deadlines/archiveDeadlines';
import type { FleetTable } from '../domain/fleetFile/fleetTables';
import type { ImportChoices } from '../domain/fleetFile/importChoices';
import { previewImport, type ImportContext } from '../domain/fleetFile/previewImport';
import { isOpenDeadline, type Deadline } from '../domain/records/deadline';
import type { Vehicle } from '../domain/records/vehicle';
import { failureOf } from './clientStore';
import { fetchDoneDeadlines } from './deadlineActions';

const hasOlderDone = ({ reminders }: Vehicle): boolean =>
  doneAmong(reminders).length >= RECENT_DONE;

async function withAllDone(vehicle: Vehicle): Promise<Vehicle> {
  const done: Deadline[] = [];
  for (let more = true; more;) {
    const page = await fetchDoneDeadlines(vehicle.id, done.length);
    done.push(...page.reminders);
    more = page.more;
  }
  return { ...vehicle, reminders: [...vehicle.reminders.filter(isOpenDeadline), ...done] };
}

/**
 * A deadline that was done long ago has left the phone, and an old file would bring it back as
 * overdue. So a vehicle that would gain an overdue one first gets its done ones from the server.
 */
export async function recallDoneDeadlines(
  tables: readonly FleetTable[],
  choices: ImportChoices,
  context: ImportContext,
  signal: AbortSignal,
): Promise<ImportContext> {
  if (!context.fleet.some(hasOlderDone)) return context;
  const fleet = new Map(context.fleet.map((vehicle) => [vehicle.id, vehicle]));
  for (const { vehicle, changes } of previewImport(tables, choices, context)) {
    const gainsOverdue = changes.some(
      ({ type, data }) => type === 'reminder.create' && data.dueDate < context.today,
    );
    if (vehicle && gainsOverdue && hasOlderDone(vehicle) && !signal.aborted) {
      fleet.set(
        vehicle.id,
        await withAllDone(vehicle).catch((error: unknown) =>
          // A server without the route has sent them all.
          failureOf(error) === 'updateServer' ? vehicle : Promise.reject(error),
        ),
      );
    }
  }
  return { ...context, fleet: [...fleet.values()] };
}
