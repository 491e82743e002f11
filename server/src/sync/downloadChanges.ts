import type { Pool } from 'pg';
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
import { inSnapshot, type Queryable } from '../database/pool';
import { loadInvitations } from '../sharing/teamRepository';
import { visibleVehicleIds } from '../vehicles/findVehicles';
import { loadStampedVehicles } from '../vehicles/loadVehicles';
import { findChangedVehicles, withoutUnchangedParts } from './changedVehicles';
import { decodeCursor, encodeCursor, isShortened, shortened, type Cursor } from './cursor';
import { loadHistoryPages } from './historyPages';
import { loadSyncHead, type OwnerHead, type SyncHead } from './syncHead';

type Download = Omit<SyncReply, 'protocol' | 'results' | 'clockSkewMs'>;

/** Below this, a short cursor saves less than the second request that it can cost. */
const LONG_CURSOR_CHARS = 600;

/** One page of what a phone lacks. Most polls find nothing, which takes one statement to tell. */
export async function downloadChanges(
  pool: Pool,
  actor: Actor,
  request: SyncRequest,
  now: number,
): Promise<Download> {
  const { cursor, writes, history } = request;
  if (cursor && writes.length + history.length === 0) {
    const head = await loadSyncHead(pool, actor);
    const owners = Object.fromEntries(head.owners.map(({ id, ...position }) => [id, position]));
    const current = encodeCursor({ ...scopeOf(head, actor), owners });
    if (cursor === current || isShortened(cursor)) {
      const more = cursor !== current && cursor !== shortened(current);
      return {
        ...withShortForm(cursor),
        more,
        epoch: head.epoch,
        syncedAt: now,
        vehicles: [],
        history: [],
      };
    }
  }
  return inSnapshot(pool, (db) => downloadPage(db, actor, request, now));
}

const scopeOf = ({ epoch, profileVersion }: SyncHead, actor: Actor): Omit<Cursor, 'owners'> => ({
  scope: epoch + actor.id.slice(0, 8),
  profileVersion,
});

const withShortForm = (cursor: string): Pick<Download, 'cursor' | 'shortCursor'> => ({
  cursor,
  shortCursor: cursor.length > LONG_CURSOR_CHARS ? shortened(cursor) : undefined,
});

/** Run it in one snapshot, so that the cursor matches the page. */
async function downloadPage(
  db: Queryable,
  actor: Actor,
  request: SyncRequest,
  now: number,
): Promise<Download> {
  const sizes = pageSizes(request.pageScale);
  const head = await loadSyncHead(db, actor);
  const { epoch, profileVersion, owners } = head;
  const given = decodeCursor(request.cursor, scopeOf(head, actor).scope);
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
    ...withShortForm(
      encodeCursor({ ...scopeOf(head, actor), owners: changed.positions, listAfter }),
    ),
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
