import { MAX as LAST_ID } from 'uuid';
import { may, vehicleAsSeenBy } from '../../../src/domain/access/rights';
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
import { loadStampedVehicles } from '../vehicles/loadVehicles';
import { findChangedVehicles, withoutUnchangedParts } from './changedVehicles';
import { cursorAt, decodeCursor, encodeCursor, type Cursor } from './cursor';
import { loadSyncHead } from './epochs';
import { loadHistoryPages } from './historyPages';
import type { OwnerHead } from './syncHead';

export type Download = Omit<SyncReply, 'protocol' | 'results' | 'clockSkewMs'>;

/** One page of what a phone lacks. Run it in one snapshot, so that the cursor matches the page. */
export async function downloadChanges(
  db: Queryable,
  actor: Actor,
  request: SyncRequest,
  now: number,
): Promise<Download> {
  const sizes = pageSizes(request.pageScale);
  const head = await loadSyncHead(db, actor);
  const { epoch, profileVersion, owners } = head;
  const given = decodeCursor(request.cursor, cursorAt(head, actor).scope);
  // A cursor from the future means a database that was put back in some way that kept its epoch.
  const cursor = owners.some(({ id, stamp }) => (given?.owners[id]?.stamp ?? 0) > stamp)
    ? null
    : given;

  const named = await loadStampedVehicles(db, vehiclesNamedIn(request));
  const room = named.reduce((left, { bytes }) => left - bytes, sizes.vehicleBytes);
  const changed = await findChangedVehicles(db, actor, owners, cursor?.owners ?? {}, {
    roomBytes: room,
    sentIds: new Set(named.map(({ vehicle }) => vehicle.id)),
  });
  const loaded = [...named, ...(await loadStampedVehicles(db, changed.ids))];
  const held = request.omitUnchanged ? cursor?.owners : undefined;

  const listFrom = !cursor || mayHaveLostVehicles(cursor, owners) ? '' : cursor.listAfter;
  const remaining =
    listFrom === undefined ? undefined : await listRemaining(db, actor, listFrom, sizes.ids);
  const listAfter = remaining?.upTo === LAST_ID ? undefined : remaining?.upTo;
  const sendsProfile =
    cursor?.profileVersion !== profileVersion ||
    request.writes.some(({ type }) => type === 'profile.edit');
  const window = { since: now - HISTORY_WINDOW_MS, budget: sizes.readings };

  return {
    ...encodeCursor({ ...cursorAt(head, actor), owners: changed.positions, listAfter }),
    more: changed.more || listAfter !== undefined,
    epoch,
    syncedAt: now,
    vehicles: loaded
      .filter(({ vehicle }) => may(actor, 'see', vehicle))
      .map(({ vehicle, stamps }) =>
        withoutUnchangedParts(vehicleAsSeenBy(vehicle, actor), stamps, held?.[vehicle.ownerId]),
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
