import { isDeepStrictEqual } from 'node:util';
import { rowsOf, type Queryable } from '../database/pool';
import { ALERT_TABLE } from './children/alertTable';
import type { Revision } from './children/childTable';
import { DEADLINE_TABLE } from './children/deadlineTable';
import { INVITE_TABLE } from './children/inviteTable';
import { SENSOR_TABLE } from './children/sensorTable';

export const CHILD_TABLES = [SENSOR_TABLE, INVITE_TABLE, DEADLINE_TABLE, ALERT_TABLE];

/** Writes the rows that changed, in two statements a table however many vehicles there are. */
export async function saveChildren(db: Queryable, revisions: readonly Revision[]): Promise<void> {
  for (const { rowsIn, remove, insert } of CHILD_TABLES) {
    const outdated: { id?: string; vehicleId: string }[] = [];
    const fresh: typeof outdated = [];
    for (const { before, after } of revisions) {
      const [was, is] = [before ? rowsIn(before) : [], rowsIn(after)];
      if (isDeepStrictEqual(was, is)) continue;
      const onlyIn = (rows: typeof is, others: typeof is): typeof outdated =>
        rows
          .filter(
            (row) =>
              !isDeepStrictEqual(
                row,
                others.find(({ id }) => id === row.id),
              ),
          )
          .map((row) => ({ ...row, vehicleId: after.id }));
      outdated.push(...onlyIn(was, is));
      fresh.push(...onlyIn(is, was));
    }
    const vehicleIds = outdated.map(({ vehicleId }) => vehicleId);
    if (outdated.length > 0) {
      await rowsOf(db, remove, [vehicleIds, outdated.map(({ id }) => id)]);
    }
    if (fresh.length > 0) await rowsOf(db, insert, [JSON.stringify(fresh)]);
  }
}
