import { open } from 'node:fs/promises';
import type { Pool } from 'pg';
import type { Actor } from '../../../src/domain/records/profile';
import { withoutPerson } from '../../../src/domain/sharing/invites';
import { deleteAccount } from '../accounts/deleteAccount';
import { closeSession } from '../auth/closeSessions';
import { inLongTransaction, rowsOf, type Queryable } from '../database/pool';
import { dropManager, loadManagers } from '../sharing/teamRepository';
import { checkOutVehicles } from '../vehicles/checkOutVehicles';
import { deleteVehicles } from '../vehicles/saveVehicles';
import {
  disguise,
  loggedRemovalSchema,
  markApplied,
  sealOf,
  type LoggedRemoval,
} from './removalLog';

/** The backup may be older than what was removed, so each step can find nothing to do. */
async function reapply(db: Queryable, secret: string, removal: LoggedRemoval): Promise<void> {
  const { kind, of: id } = removal;
  const isMeant = (who: string): boolean => disguise(secret, removal, who) === removal.who;

  if (kind === 'account') {
    const sql = 'select id, email, display_name as "displayName" from accounts where id = $1';
    const [account] = await rowsOf<Actor>(db, sql, [id]);
    if (account) await deleteAccount(db, secret, account);
  } else if (kind === 'session') {
    const sql = 'select token_hash as hash from sessions where account_id = $1';
    const sessions = await rowsOf<{ hash: Buffer }>(db, sql, [id]);
    const session = sessions.find(({ hash }) => isMeant(hash.toString('hex')));
    if (session) await closeSession(db, session.hash);
  } else if (kind === 'manager') {
    const manager = (await loadManagers(db, id)).find(({ email }) => isMeant(email));
    if (manager) await dropManager(db, manager.email, id);
  } else {
    const { vehicles, save } = await checkOutVehicles(db, [id], null);
    const vehicle = vehicles.get(id);
    if (!vehicle) return;
    if (kind === 'vehicle') return deleteVehicles(db, vehicle.ownerId, [id]);
    const invite = vehicle.invites.find(({ email }) => isMeant(email));
    if (invite) await save([withoutPerson(vehicle, invite.email)]);
  }
}

/** Null for a line that is damaged. Collectors put a prefix before a line, or quote it in JSON of their own. */
function removalIn(line: string): LoggedRemoval | null {
  try {
    return loggedRemovalSchema.parse(JSON.parse(/"removal": ?(\{.*?\})/.exec(line)![1]!));
  } catch {
    return null;
  }
}

/** Applies each removal in these log files that the database does not have yet, and says how it went. */
export async function reapplyRemovals(
  pool: Pool,
  secret: string,
  files: readonly string[],
): Promise<string> {
  const count = { applied: 0, known: 0, unusable: 0 };
  for (const file of files) {
    for await (const quoted of (await open(file)).readLines()) {
      const line = quoted.replaceAll('\\"', '"');
      if (!line.includes('"removal":')) continue;
      const removal = removalIn(line);
      const outcome =
        removal && removal.seal === sealOf(secret, removal)
          ? await inLongTransaction(pool, async (db) => {
              if (!(await markApplied(db, [removal.id]))) return 'known';
              await reapply(db, secret, removal);
              return 'applied';
            })
          : 'unusable';
      count[outcome]++;
    }
  }

  const summary = `Removals applied again: ${count.applied}. Already in the database: ${count.known}.`;
  if (count.unusable > 0) {
    throw new Error(
      `${summary} Not applied: ${count.unusable}, which are damaged or were logged under another AUTH_SECRET. Run this again with that one.`,
    );
  }
  if (count.applied + count.known === 0) {
    throw new Error("No removal is logged there. Give the servers' standard output, uncompressed.");
  }
  return summary;
}
