import { forgetPerson } from '../../../src/domain/sharing/invites';
import { keyedHash } from '../auth/keyedHash';
import { forgetAllowances } from '../auth/rateLimits';
import { forgetCode } from '../auth/signInCodes';
import type { ServerContext } from '../context';
import { inTransaction } from '../database/pool';
import { DONE, type Handlers } from '../http/handlers';
import { dropMailTo } from '../mail/outbox';
import { checkOutVehicles } from '../vehicles/checkOutVehicles';
import { vehiclesThatMention } from '../vehicles/findVehicles';
import { deleteAccountRow } from './accountRepository';

export function accountRoutes({ pool, secret }: ServerContext): Handlers<'deleteAccount'> {
  return {
    deleteAccount: ({ actor }) =>
      inTransaction(pool, async (db) => {
        const others = await checkOutVehicles(db, await vehiclesThatMention(db, actor), actor.id);
        await others.save(
          [...others.vehicles.values()].map((vehicle) => forgetPerson(vehicle, actor)),
        );

        const emailHash = keyedHash(secret, actor.email);
        await forgetAllowances(db, emailHash, '');
        await forgetCode(db, emailHash);
        await dropMailTo(db, actor.email);
        // Years of a large fleet's readings take longer than any other statement may.
        await db.query('set local statement_timeout = 0');
        await deleteAccountRow(db, actor.id);
        return DONE;
      }),
  };
}
