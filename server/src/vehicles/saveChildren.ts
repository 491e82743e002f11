import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../database/pool';
import { ALERT_TABLE } from './children/alertTable';
import type { Revision } from './children/childTable';
import { DEADLINE_TABLE } from './children/deadlineTable';
import { INVITE_TABLE } from './children/inviteTable';
import { SENSOR_TABLE } from './children/sensorTable';

export const CHILD_TABLES = [SENSOR_TABLE, INVITE_TABLE, DEADLINE_TABLE, ALERT_TABLE];

/** Rewrites each list that changed, in two statements however many vehicles there are. */
export async function saveChildren(db: Queryable, revisions: readonly Revision[]): Promise<void> {
  for (const { rowsIn, clear, insert } of CHILD_TABLES) {
    const changed = revisions
      .filter(
        ({ before, after }) => !isDeepStrictEqual(before ? rowsIn(before) : [], rowsIn(after)),
      )
      .map(({ after }) => after);
    if (changed.length === 0) continue;
    const rows = changed.flatMap((vehicle) =>
      rowsIn(vehicle).map((row) => ({ ...row, vehicleId: vehicle.id })),
    );
    await db.query(clear, [changed.map(({ id }) => id)]);
    await db.query(insert, [JSON.stringify(rows)]);
  }
}
