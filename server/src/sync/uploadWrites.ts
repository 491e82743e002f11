import type { Actor } from '../../../src/domain/records/profile';
import type { ClockView } from '../../../src/protocol/clock';
import { settleWrites, validWritesIn, type Submission } from '../../../src/protocol/settleWrites';
import type { WriteResult } from '../../../src/protocol/syncMessages';
import { vehicleIdsIn } from '../../../src/protocol/write';
import { saveProfile } from '../accounts/accountRepository';
import type { Queryable } from '../database/pool';
import { announceChanges } from '../mail/announceChanges';
import { insertReadings } from '../readings/readingRepository';
import { listPendingVehicles } from '../sharing/teamRepository';
import { checkOutVehicles, lockMentions } from '../vehicles/checkOutVehicles';
import type { Revision } from '../vehicles/children/childTable';
import { recallDeadlines } from '../vehicles/children/deadlineTable';
import { restampPeople } from '../vehicles/saveVehicles';
import { openLedger } from './openLedger';
import { saveReceipts } from './receipts';

export interface Uploaded {
  results: WriteResult[];
  revisions: Revision[];
  stampsBefore: ReadonlyMap<string, number>;
}

/** Applies a request's writes and records their results, all in the caller's transaction. */
export async function uploadWrites(
  db: Queryable,
  actor: Actor,
  submissions: readonly Submission[],
  clock: ClockView,
): Promise<Uploaded> {
  const writes = validWritesIn(submissions);
  const renames = writes.some(({ type, data }) => type === 'profile.edit' && 'displayName' in data);
  const showingName = renames ? await lockMentions(db, actor) : [];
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
