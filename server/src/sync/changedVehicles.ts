import { MAX as LAST_ID } from 'uuid';
import type { Actor } from '../../../src/domain/records/profile';
import { rowsOf, type Queryable } from '../database/pool';
import type { Cursor, OwnerPosition } from './cursor';
import type { OwnerHead } from './syncHead';

interface ChangedPage {
  ids: string[];
  positions: Cursor['owners'];
  more: boolean;
}

/** The next page of vehicles that changed since the given positions, owner by owner. */
export async function findChangedVehicles(
  db: Queryable,
  actor: Actor,
  owners: readonly OwnerHead[],
  from: Cursor['owners'],
  pageSize: number,
): Promise<ChangedPage> {
  const page: ChangedPage = { ids: [], positions: {}, more: false };
  for (const { id: ownerId, stamp, losses } of owners) {
    const start: OwnerPosition = { ...(from[ownerId] ?? { stamp: 0 }), losses };
    const upToDate = start.stamp === stamp && start.afterId === undefined;
    if (upToDate || page.more) {
      page.positions[ownerId] = start;
      continue;
    }

    const room = pageSize - page.ids.length;
    const rows = await rowsOf<{ stamp: number; id: string }>(
      db,
      `select stamp, id from vehicles where owner_id = $1 and (stamp, id) > ($2, $3)
         and ($1 = $4 or id in (select vehicle_id from invites where email = $5 and owner_id = $1 and listed))
       order by stamp, id limit $6`,
      [ownerId, start.stamp, start.afterId ?? LAST_ID, actor.id, actor.email, room + 1],
    );
    const taken = rows.slice(0, room);
    const last = taken.at(-1);
    const reached = last ? { stamp: last.stamp, afterId: last.id, losses } : start;
    page.ids.push(...taken.map(({ id }) => id));
    page.more = rows.length > room;
    page.positions[ownerId] = page.more ? reached : { stamp, losses };
  }
  return page;
}
