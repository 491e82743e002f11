import { z } from 'zod';
import { emailSchema, idSchema } from '../../domain/common/fields';
import { LIMITS } from '../../domain/common/limits';
import { done, vehicleParams, type EndpointTable } from './endpoint';

const personOnVehicles = z.object({
  email: emailSchema,
  vehicleIds: z.array(idSchema).min(1).max(LIMITS.vehiclesPerBulkChange),
});

export const SHARING_ENDPOINTS = {
  invite: {
    method: 'POST',
    url: '/vehicles/:id/invites',
    summary: 'Invite a viewer',
    params: vehicleParams,
    body: z.object({ email: emailSchema }),
    reply: done,
  },
  inviteToMany: {
    method: 'POST',
    url: '/invites',
    summary: 'Invite a viewer to many vehicles with one mail, all or nothing',
    body: personOnVehicles,
    reply: done,
  },
  revokeInvites: {
    method: 'POST',
    url: '/invites/revoke',
    summary: "End an address's invites to these vehicles, accepted or pending, all or nothing",
    body: personOnVehicles,
    reply: done,
  },
  removeMember: {
    method: 'DELETE',
    url: '/vehicles/:id/members/:userId',
    summary: 'Remove a member, or leave the vehicle',
    params: vehicleParams.extend({ userId: idSchema }),
    reply: done,
  },
} as const satisfies EndpointTable;
