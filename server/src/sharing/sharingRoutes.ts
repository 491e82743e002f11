import type { Actor } from '../../../src/domain/records/profile';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import { inviteViewer, removeMember, revokeInvite } from '../../../src/domain/sharing/invites';
import { spendAllowances } from '../auth/rateLimits';
import type { ServerContext } from '../context';
import { inTransaction } from '../database/pool';
import { DONE, type Handlers } from '../http/handlers';
import { announceChanges } from '../mail/announceChanges';
import { checkOutVehicles } from '../vehicles/checkOutVehicles';

export function sharingRoutes(
  context: ServerContext,
): Handlers<'invite' | 'inviteToMany' | 'revokeInvites' | 'removeMember'> {
  function changeEach(
    actor: Actor,
    ids: readonly string[],
    change: (vehicle: Vehicle | undefined) => Vehicle,
  ): Promise<typeof DONE> {
    return inTransaction(context.pool, async (db) => {
      const { vehicles, save } = await checkOutVehicles(db, ids, actor.id);
      const revisions = await save([...new Set(ids)].map((id) => change(vehicles.get(id))));
      await announceChanges(db, revisions, actor, context.now());
      return DONE;
    });
  }

  async function invite(actor: Actor, ids: readonly string[], email: string): Promise<typeof DONE> {
    await inTransaction(context.pool, (db) =>
      spendAllowances(db, context, [
        ['invitesSent', actor.email],
        ['invitesToOneAddress', actor.email, email],
        ['invitesReceived', email],
      ]),
    );
    return changeEach(actor, ids, (vehicle) => inviteViewer(vehicle, actor, email));
  }

  return {
    invite: ({ actor, params, body }) => invite(actor, [params.id], body.email),
    inviteToMany: ({ actor, body }) => invite(actor, body.vehicleIds, body.email),
    revokeInvites: ({ actor, body }) =>
      changeEach(actor, body.vehicleIds, (vehicle) => revokeInvite(vehicle, actor, body.email)),
    removeMember: ({ actor, params }) =>
      changeEach(actor, [params.id], (vehicle) => removeMember(vehicle, actor, params.userId)),
  };
}
