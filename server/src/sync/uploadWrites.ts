import type { Actor } from '../../../src/domain/records/profile';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import { historyOverlapOf } from '../../../src/protocol/applyWrite';
import type { ClockView } from '../../../src/protocol/clock';
import {
  settleWrites,
  validWritesIn,
  type Ledger,
  type Submission,
} from '../../../src/protocol/settleWrites';
import type { WriteResult } from '../../../src/protocol/syncMessages';
import { vehicleIdsIn, type Write } from '../../../src/protocol/write';
import { findProfile, saveProfile } from '../accounts/accountRepository';
import type { Queryable } from '../database/pool';
import { announceChanges } from '../mail/announceChanges';
import { insertReadings, loadStoredTimes } from '../readings/readingRepository';
import { listPendingVehicles, loadManagers } from '../sharing/teamRepository';
import { checkOutVehicles } from '../vehicles/checkOutVehicles';
import type { Revision } from '../vehicles/children/childTable';
import { recallDeadlines } from '../vehicles/children/deadlineTable';
import { countOwnedVehicles, deletedAmong, vehiclesThatMention } from '../vehicles/findVehicles';
import { restampPeople } from '../vehicles/saveVehicles';
import { loadReceipts, saveReceipts } from './receipts';

export interface Uploaded {
  results: WriteResult[];
  revisions: Revision[];
  stampsBefore: ReadonlyMap<string, number>;
}

export const NOTHING_UPLOADED: Uploaded = { results: [], revisions: [], stampsBefore: new Map() };

/** Applies a request's writes and records their results, all in the caller's transaction. */
export async function uploadWrites(
  db: Queryable,
  actor: Actor,
  submissions: readonly Submission[],
  clock: ClockView,
): Promise<Uploaded> {
  const writes = validWritesIn(submissions);
  const renames = writes.some(({ type, data }) => type === 'profile.edit' && 'displayName' in data);
  const showingName = renames ? await vehiclesThatMention(db, actor) : [];
  const checkedOut = await checkOutVehicles(
    db,
    [...vehicleIdsIn(writes), ...showingName],
    actor.id,
  );

  await recallDeadlines(db, checkedOut.vehicles, writes);
  const opening = await openLedger(db, actor, writes, checkedOut.vehicles, clock);
  const ledger = { ...opening, vehicles: new Map(opening.vehicles) };
  const results = settleWrites(submissions, ledger, clock);

  const entries = [...ledger.vehicles];
  const revisions = await checkedOut.save(
    entries.flatMap(([, vehicle]) => vehicle ?? []),
    entries.flatMap(([id, vehicle]) => (!vehicle && opening.vehicles.get(id) !== null ? id : [])),
  );
  for (const { email, account } of ledger.managers) {
    if (!account) await listPendingVehicles(db, actor.id, email);
  }
  if (renames) {
    await restampPeople(
      db,
      actor.id,
      showingName.flatMap((id) => checkedOut.vehicles.get(id) ?? []),
    );
  }
  if (ledger.profile && ledger.profile !== opening.profile) await saveProfile(db, ledger.profile);
  await insertReadings(
    db,
    ledger.kept.filter(({ vehicleId }) => ledger.vehicles.get(vehicleId)),
  );
  await announceChanges(db, revisions, actor, clock.now);
  await saveReceipts(db, actor.id, writes, ledger.receipts, clock.now);
  return { results, revisions, stampsBefore: checkedOut.stamps };
}

async function openLedger(
  db: Queryable,
  actor: Actor,
  writes: readonly Write[],
  vehicles: ReadonlyMap<string, Vehicle>,
  clock: ClockView,
): Promise<Ledger> {
  const createdIds = vehicleIdsIn(writes.filter(({ type }) => type === 'vehicle.create'));
  const creates = createdIds.length > 0;
  const deletedIds = creates ? await deletedAmong(db, createdIds) : [];
  const overlaps = writes.flatMap((write) => {
    if (write.type === 'profile.edit') return [];
    const vehicle = vehicles.get(write.vehicleId);
    const span = vehicle && historyOverlapOf(vehicle, write, clock);
    return span ? { ...span, vehicleId: write.vehicleId } : [];
  });
  return {
    actor,
    profile: writes.some(({ type }) => type === 'profile.edit')
      ? await findProfile(db, actor.email)
      : undefined,
    vehicles: new Map<string, Vehicle | null>([
      ...deletedIds.map((id) => [id, null] as const),
      ...vehicles,
    ]),
    ownedCount: creates ? await countOwnedVehicles(db, actor.id) : 0,
    managers: creates ? await loadManagers(db, actor.id) : [],
    receipts: await loadReceipts(db, actor.id, writes),
    storedAt: await loadStoredTimes(db, overlaps),
    kept: [],
  };
}
