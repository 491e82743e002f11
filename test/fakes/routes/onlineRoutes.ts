import type { Vehicle } from '../../../src/domain/records/vehicle';
import { inviteOf } from '../../../src/domain/sharing/invites';
import type { EndpointInput, EndpointReply } from '../../../src/protocol/endpoints';
import { applyOnlineChange, type OnlineChangeName } from '../../../src/protocol/onlineChanges';
import type { MemoryAccount, MemoryBackend } from '../memoryBackend';
import type { FakeRoutes } from './fakeRoutes';

const invited = (vehicles: Vehicle[], email: string): EndpointReply<'invite'> => ({
  ok: true,
  pending: vehicles.filter((vehicle) => inviteOf(vehicle, email)?.state === 'pending').length,
});

export function onlineRoutes(
  data: MemoryBackend,
): FakeRoutes<OnlineChangeName | 'blockedOwners' | 'unblockOwner'> {
  const { teams } = data;
  function change<Name extends OnlineChangeName>(
    name: Name,
    input: EndpointInput<Name>,
    { profile }: MemoryAccount,
  ): Vehicle[] {
    const vehicles = new Map(data.allVehicles().map((vehicle) => [vehicle.id, vehicle]));
    const changed = applyOnlineChange(name, input, { vehicles, actor: profile, at: data.now() });
    data.save(changed);
    return changed;
  }

  return {
    pairSensor: (input, account) => void change('pairSensor', input, account),
    unpairSensor: (input, account) => void change('unpairSensor', input, account),
    revokeInvites: (input, account) => void change('revokeInvites', input, account),
    removeMember: (input, account) => void change('removeMember', input, account),
    acceptFleet: (input, account) => void change('acceptFleet', input, account),
    invite: (input, account) => invited(change('invite', input, account), input.body.email),
    inviteToMany: (input, account) =>
      invited(change('inviteToMany', input, account), input.body.email),
    nameManager(input, account) {
      const { email } = input.body;
      const fleet = change('nameManager', input, account);
      teams.dropManager(account.profile.id, email);
      teams.managers.push({ ownerId: account.profile.id, email, account: null });
      for (const vehicle of fleet) teams.noteAccepted(vehicle);
      return invited(fleet, email);
    },
    removeManager(input, account) {
      change('removeManager', input, account);
      teams.dropManager(account.profile.id, input.body.email);
    },
    leaveFleet(input, account) {
      const [{ ownerId }, { email }] = [input.params, account.profile];
      const owner = change('leaveFleet', input, account)[0]?.members[0];
      if (!input.body.only || owner) teams.dropManager(ownerId, email);
      if (input.body.block && owner) {
        teams.blocks.push({ email, ownerId, ownerName: owner.displayName });
      }
    },
    blockedOwners: (_, { profile }) => ({
      blocked: teams.blocks.filter(({ email }) => email === profile.email),
    }),
    unblockOwner({ params }, { profile }) {
      teams.blocks = teams.blocks.filter(
        ({ email, ownerId }) => email !== profile.email || ownerId !== params.ownerId,
      );
      // As changed, so that those which were hidden are sent.
      data.save(
        data
          .allVehicles()
          .flatMap((vehicle) => (vehicle.ownerId === params.ownerId ? { ...vehicle } : [])),
      );
    },
  };
}
