import { MAX as LAST_ID } from 'uuid';
import { roleOf, vehicleAsSeenBy } from '../../../src/domain/access/rights';
import type { Actor } from '../../../src/domain/records/profile';
import {
  HISTORY_WINDOW_MS,
  pageSizes,
  vehiclesNamedIn,
  type RemainingVehicles,
  type SyncReply,
  type SyncRequest,
} from '../../../src/protocol/syncMessages';
import { findProfile } from '../accounts/accountRepository';
import type { Queryable } from '../database/pool';
import { loadInvitations } from '../sharing/teamRepository';
import { visibleVehicleIds } from '../vehicles/findVehicles';
import { loadVehicles } from '../vehicles/loadVehicles';
import { findChangedVehicles } from './changedVehicles';
import { decodeCursor, encodeCursor, type Cursor } from './cursor';
import { loadHistoryPages } from './historyPages';
import { loadSyncHead, type OwnerHead } from './syncHead';

/** One page of what a phone lacks. Run it in one snapshot, so that the cursor matches the page. */
export async function downloadChanges(
  db: Queryable,
  actor: Actor,
  request: SyncRequest,
  now: number,
): Promise<Omit<SyncReply, 'protocol' | 'results' | 'clockSkewMs'>> {
  const sizes = pageSizes(request.pageScale);
  const { epoch, profileVersion, owners } = await loadSyncHead(db, actor);
  const scope = epoch + actor.id.slice(0, 8);
  const cursor = decodeCursor(request.cursor, scope);

  const changed = await findChangedVehicles(
    db,
    actor,
    owners,
    cursor?.owners ?? {},
    sizes.vehicles,
  );
  const loaded = await loadVehicles(db, [...changed.ids, ...vehiclesNamedIn(request)]);

  const listFrom = !cursor || mayHaveLostVehicles(cursor, owners) ? '' : cursor.listAfter;
  const remaining =
    listFrom === undefined ? undefined : await listRemaining(db, actor, listFrom, sizes.ids);
  const listAfter = remaining?.upTo === LAST_ID ? undefined : remaining?.upTo;

  const sendsProfile =
    cursor?.profileVersion !== profileVersion ||
    request.writes.some(({ type }) => type === 'profile.edit');
  const window = { since: now - HISTORY_WINDOW_MS, budget: sizes.readings };

  return {
    cursor: encodeCursor({ scope, profileVersion, owners: changed.positions, listAfter }),
    more: changed.more || listAfter !== undefined,
    epoch,
    syncedAt: now,
    vehicles: loaded.flatMap((vehicle) =>
      roleOf(vehicle, actor) ? vehicleAsSeenBy(vehicle, actor) : [],
    ),
    remaining,
    invitations: owners.length > 1 ? await loadInvitations(db, actor.email) : [],
    profile: sendsProfile ? await findProfile(db, actor.email) : undefined,
    history: await loadHistoryPages(db, actor, request.history, window),
  };
}

/** An owner took a vehicle from someone, or no longer shares any with this account. */
function mayHaveLostVehicles(cursor: Cursor, owners: readonly OwnerHead[]): boolean {
  const lossesNow = new Map(owners.map(({ id, losses }) => [id, losses]));
  return Object.entries(cursor.owners).some(([id, { losses }]) => lossesNow.get(id) !== losses);
}

async function listRemaining(
  db: Queryable,
  actor: Actor,
  after: string,
  limit: number,
): Promise<RemainingVehicles> {
  const found = await visibleVehicleIds(db, actor, after, limit + 1);
  const ids = found.slice(0, limit);
  return { after, upTo: found.length > limit ? ids.at(-1)! : LAST_ID, ids };
}
