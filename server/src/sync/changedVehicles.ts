import { MAX as LAST_ID } from 'uuid';
import type { Actor } from '../../../src/domain/records/profile';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import { SMALLEST_VEHICLE_BYTES } from '../../../src/protocol/syncMessages';
import { VEHICLE_PARTS, withOnlyParts, type SentVehicle } from '../../../src/protocol/vehicleParts';
import { rowsOf, type Queryable } from '../database/pool';
import type { PartStamps } from '../vehicles/loadVehicles';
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
  { roomBytes, sentIds }: { roomBytes: number; sentIds: ReadonlySet<string> },
): Promise<ChangedPage> {
  const page: ChangedPage = { ids: [], positions: {}, more: false };
  for (const { id: ownerId, stamp, losses } of owners) {
    const start: OwnerPosition = { ...(from[ownerId] ?? { stamp: 0 }), losses };
    const upToDate = start.stamp === stamp && start.afterId === undefined;
    if (upToDate || page.more) {
      page.positions[ownerId] = start;
      continue;
    }

    const most = sentIds.size + Math.ceil(Math.max(0, roomBytes) / SMALLEST_VEHICLE_BYTES);
    const rows = await rowsOf<{ stamp: number; id: string; bytes: number }>(
      db,
      `select stamp, id, bytes from vehicles
       where owner_id = $1 and (stamp, id) > ($2, $3)
         and ($1 = $4 or exists (select from invites where vehicle_id = vehicles.id and email = $5 and listed))
       order by stamp, id limit $6`,
      [ownerId, start.stamp, start.afterId ?? LAST_ID, actor.id, actor.email, most + 1],
    );
    page.positions[ownerId] = start;
    for (const [place, row] of rows.entries()) {
      const isNews = !sentIds.has(row.id);
      page.more = (isNews && roomBytes <= 0) || place === most;
      if (page.more) break;
      if (isNews) {
        roomBytes -= row.bytes;
        page.ids.push(row.id);
      }
      page.positions[ownerId] = {
        stamp: row.stamp,
        afterId: row.id,
        wholeAt: wholeAt(start),
        losses,
      };
    }
    if (!page.more) page.positions[ownerId] = { stamp, losses };
  }
  return page;
}

function wholeAt(position: OwnerPosition | undefined): number {
  return (position?.afterId ? position.wholeAt : position?.stamp) ?? 0;
}

/** Whoever's place among its people changed may not hold the vehicle at all, and gets all of it. */
export function withoutUnchangedParts(
  vehicle: Vehicle,
  stamps: PartStamps,
  position: OwnerPosition | undefined,
): SentVehicle {
  const heldAt = wholeAt(position);
  if (stamps.people > heldAt) return vehicle;
  return withOnlyParts(
    vehicle,
    VEHICLE_PARTS.filter((part) => stamps[part] > heldAt),
  );
}
