import type { Actor } from '../../../src/domain/records/profile';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import { inviteOf } from '../../../src/domain/sharing/invites';
import type { EndpointReply } from '../../../src/protocol/endpoints';
import type { SHARING_ENDPOINTS } from '../../../src/protocol/routes/sharingEndpoints';
import { spendAllowances } from '../auth/rateLimits';
import type { ServerContext } from '../context';
import { inTransaction, type Queryable } from '../database/pool';
import { DONE, type Handlers } from '../http/handlers';
import { queueNews } from '../mail/outbox';
import { changeOnline } from '../vehicles/changeOnline';
import { lockFleet } from '../vehicles/checkOutVehicles';
import {
  addManager,
  blockOwner,
  dropManager,
  listPendingVehicles,
  loadBlockedOwners,
  unblockOwner,
} from './teamRepository';

export function sharingRoutes(context: ServerContext): Handlers<keyof typeof SHARING_ENDPOINTS> {
  const { pool, now } = context;
  const transact = (work: (db: Queryable) => Promise<unknown>): Promise<typeof DONE> =>
    inTransaction(pool, work).then(() => DONE);

  /** Mails the address about each vehicle that it has not accepted, whether or not it was invited before. */
  async function invite(
    { actor, body: { email } }: { actor: Actor; body: { email: string } },
    change: (db: Queryable) => Promise<Vehicle[]>,
  ): Promise<EndpointReply<'invite'>> {
    await inTransaction(pool, (db) =>
      spendAllowances(db, context, [
        ['invitesSent', actor.email],
        ['invitesToOneAddress', actor.email, email],
        ['invitesReceived', email],
      ]),
    );
    return inTransaction(pool, async (db) => {
      const pending = (await change(db)).filter(
        (vehicle) => inviteOf(vehicle, email)?.state === 'pending',
      );
      for (const ownerId of new Set(pending.map((vehicle) => vehicle.ownerId))) {
        if (!(await listPendingVehicles(db, ownerId, email))) continue;
        const news = {
          kind: 'invite',
          topic: '',
          recipient: email,
          ownDoing: false,
          notBefore: now(),
        } as const;
        await queueNews(
          db,
          pending.flatMap((vehicle) =>
            vehicle.ownerId === ownerId ? { ...news, vehicleId: vehicle.id } : [],
          ),
        );
      }
      return { ...DONE, pending: pending.length };
    });
  }

  return {
    invite: (call) =>
      invite(call, (db) => changeOnline(db, 'invite', call, [call.params.id], now())),
    inviteToMany: (call) =>
      invite(call, (db) => changeOnline(db, 'inviteToMany', call, call.body.vehicleIds, now())),
    revokeInvites: (call) =>
      transact((db) => changeOnline(db, 'revokeInvites', call, call.body.vehicleIds, now())),
    removeMember: (call) =>
      transact((db) => changeOnline(db, 'removeMember', call, [call.params.id], now())),

    nameManager: (call) =>
      invite(call, async (db) => {
        const { actor, body } = call;
        const fleet = await changeOnline(
          db,
          'nameManager',
          call,
          await lockFleet(db, actor.id, actor),
          now(),
        );
        await addManager(db, actor.id, body.email);
        return fleet;
      }),

    removeManager: (call) =>
      transact(async (db) => {
        const { actor, body } = call;
        await changeOnline(db, 'removeManager', call, await lockFleet(db, actor.id, actor), now());
        await dropManager(db, body.email, actor.id);
      }),

    acceptFleet: (call) =>
      transact(async (db) =>
        changeOnline(
          db,
          'acceptFleet',
          call,
          await lockFleet(db, call.params.ownerId, call.actor),
          now(),
        ),
      ),

    leaveFleet: (call) =>
      transact(async (db) => {
        const {
          actor,
          params: { ownerId },
          body,
        } = call;
        const left = await changeOnline(
          db,
          'leaveFleet',
          call,
          await lockFleet(db, ownerId, actor),
          now(),
        );
        if (!body.only || left.length > 0) await dropManager(db, actor.email, ownerId);
        // Only an inviter can be blocked, or the list of blocks would tell any account's name.
        if (body.block && left.length > 0) await blockOwner(db, actor.email, ownerId);
      }),

    blockedOwners: async ({ actor }) => ({ blocked: await loadBlockedOwners(pool, actor.email) }),
    unblockOwner: ({ actor, params: { ownerId } }) =>
      transact(async (db) => {
        await lockFleet(db, ownerId, actor);
        await unblockOwner(db, actor.email, ownerId);
        await listPendingVehicles(db, ownerId, actor.email);
      }),
  };
}
