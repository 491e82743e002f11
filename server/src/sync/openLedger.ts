import type { Actor } from '../../../src/domain/records/profile';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import { historyOverlapOf } from '../../../src/protocol/applyWrite';
import type { ClockView } from '../../../src/protocol/clock';
import type { Ledger } from '../../../src/protocol/settleWrites';
import { vehicleIdsIn, type Write } from '../../../src/protocol/write';
import { findProfile } from '../accounts/accountRepository';
import type { Queryable } from '../database/pool';
import { loadStoredTimes } from '../readings/readingRepository';
import { loadManagers } from '../sharing/teamRepository';
import { countOwnedVehicles, deletedAmong } from '../vehicles/findVehicles';
import { loadReceipts } from './receipts';

/** Loads what these writes need beside their vehicles. */
export async function openLedger(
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
