import { freshAddress } from '../support/headlessPhone';
import type { ApiCases } from './apiCase';
import type { Stage } from './stage';

const ofOwner = ({ phones }: Stage) => ({ params: { ownerId: phones.owner.session.profile.id } });

export const sharingCases: ApiCases = {
  routes: [
    ['nameManager', 'signedIn', () => ({ body: { email: freshAddress() } })],
    ['removeManager', 'signedIn', ({ phones }) => ({ body: { email: phones.manager.email } })],
    ['acceptFleet', 'signedIn', ofOwner],
    [
      'leaveFleet',
      'signedIn',
      (stage) => ({ ...ofOwner(stage), body: { only: 'pending', block: true } }),
    ],
    ['blockedOwners', 'signedIn'],
    ['unblockOwner', 'signedIn', ofOwner],
    ['invite', 'managers', ({ id }) => ({ params: { id }, body: { email: freshAddress() } })],
    [
      'inviteToMany',
      'managers',
      ({ id }) => ({ body: { email: freshAddress(), vehicleIds: [id, id] } }),
    ],
    [
      'revokeInvites',
      'managers',
      ({ id, colleague }) => ({ body: { email: colleague.email, vehicleIds: [id] } }),
    ],
    [
      'removeMember',
      'managers',
      ({ id, colleague }) => ({ params: { id, userId: colleague.session.profile.id } }),
    ],
  ],
  writes: [['invite.accept', 'members']],
};
