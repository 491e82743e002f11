import isEqual from 'fast-deep-equal';
import type { Actor } from '../../../src/domain/records/profile';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import type { ClockView } from '../../../src/protocol/clock';
import { settleWrites, validWritesIn, type Submission } from '../../../src/protocol/settleWrites';
import { rowsOf, type Queryable } from '../database/pool';
import { loadVehicles } from '../vehicles/loadVehicles';
import { openLedger } from './openLedger';
import type { SyncHead } from './syncHead';
import type { Uploaded } from './uploadWrites';

/**
 * Stores a live frame without a transaction, if it changes one vehicle's summary and nothing else,
 * and nobody has changed that owner's vehicles since `head` was read. Null if nothing was stored.
 */
export async function quickUpload(
  db: Queryable,
  head: SyncHead,
  actor: Actor,
  submissions: readonly Submission[],
  clock: ClockView,
): Promise<Uploaded | null> {
  if (submissions.length === 0) return { results: [], revisions: [], stampsBefore: new Map() };
  const writes = validWritesIn(submissions);
  if (submissions.length > 1 || writes[0]?.type !== 'readings.latest') return null;
  const [before] = await loadVehicles(db, [writes[0].vehicleId]);
  const owner = head.owners.find(({ id }) => id === before?.ownerId);
  if (!before || !owner) return null;

  const ledger = await openLedger(db, actor, writes, new Map([[before.id, before]]), clock);
  const results = settleWrites(submissions, ledger, clock);
  const after = ledger.vehicles.get(before.id)!;
  const onlySummary = after !== before && isEqual({ ...after, battery: before.battery }, before);
  return onlySummary && (await saveSummary(db, after, owner.stamp))
    ? { results, revisions: [{ before, after }], stampsBefore: new Map([[owner.id, owner.stamp]]) }
    : null;
}

async function saveSummary(
  db: Queryable,
  { id, ownerId, battery }: Vehicle,
  stamp: number,
): Promise<boolean> {
  const saved = await rowsOf(
    db,
    `with raised as (
       update accounts set stamp = stamp + 1
       where id = (select id from accounts where id = $1 and stamp = $2 for no key update skip locked)
       returning stamp)
     update vehicles set battery = $4, stamp = raised.stamp from raised where id = $3 returning id`,
    [ownerId, stamp, id, JSON.stringify(battery)],
  );
  return saved.length > 0;
}
