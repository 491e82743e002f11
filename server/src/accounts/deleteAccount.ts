import type { Actor } from '../../../src/domain/records/profile';
import { forgetPerson } from '../../../src/domain/sharing/invites';
import { closeSessionsForDeletion } from '../auth/closeSessions';
import { keyedHash } from '../auth/keyedHash';
import { forgetAllowances } from '../auth/rateLimits';
import { forgetSignIns } from '../auth/signInCodes';
import type { Queryable } from '../database/pool';
import { dropMailTo } from '../mail/outbox';
import { logRemovals } from '../removals/removalLog';
import { dropManager } from '../sharing/teamRepository';
import { checkOutVehicles, lockMentions } from '../vehicles/checkOutVehicles';
import { forgetArchivedNotesBy } from '../vehicles/children/alertTable';
import { deleteAccountRow } from './accountRepository';

export async function deleteAccount(db: Queryable, secret: string, actor: Actor): Promise<void> {
  const others = await checkOutVehicles(db, await lockMentions(db, actor), actor.id);
  await others.save([...others.vehicles.values()].map((vehicle) => forgetPerson(vehicle, actor)));

  for (const subject of [actor.email, actor.id]) {
    await forgetAllowances(db, keyedHash(secret, subject), '');
  }
  await forgetSignIns(db, keyedHash(secret, actor.email));
  await dropManager(db, actor.email);
  await dropMailTo(db, actor.email);
  await closeSessionsForDeletion(db, actor.id);
  await forgetArchivedNotesBy(db, actor.id);
  await deleteAccountRow(db, actor.id);
  await logRemovals(db, 'account', [{ of: actor.id }]);
}
