import { freshAddress } from '../support/headlessPhone';
import type { ApiCases } from './apiCase';

export const sharingCases: ApiCases = {
  routes: [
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
