import { z } from 'zod';
import { emailSchema, idSchema } from '../../domain/common/fields';
import { LIMITS } from '../../domain/common/limits';
import { done, vehicleParams, type EndpointTable } from './endpoint';

const personOnVehicles = z.object({
  email: emailSchema,
  vehicleIds: z.array(idSchema).min(1).max(LIMITS.vehiclesPerBulkChange),
});

/** `pending` counts the vehicles that the mail names. With none, no mail is sent. */
const invited = done.extend({ pending: z.number().default(1) });
const ownerParams = z.object({ ownerId: idSchema });

export const SHARING_ENDPOINTS = {
  invite: {
    method: 'POST',
    url: '/vehicles/:id/invites',
    summary: 'Invite a viewer',
    params: vehicleParams,
    body: z.object({ email: emailSchema }),
    reply: invited,
  },
  inviteToMany: {
    method: 'POST',
    url: '/invites',
    summary: 'Invite a viewer to many vehicles with one mail, all or nothing',
    body: personOnVehicles,
    reply: invited,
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
  nameManager: {
    method: 'POST',
    url: '/managers',
    summary: "Invite a manager to all of the account's present and future vehicles",
    body: z.object({ email: emailSchema }),
    reply: invited,
  },
  removeManager: {
    method: 'POST',
    url: '/managers/remove',
    summary: "Remove a manager from all of the account's vehicles",
    body: z.object({ email: emailSchema }),
    reply: done,
  },
  acceptFleet: {
    method: 'POST',
    url: '/fleets/:ownerId/accept',
    summary: "Accept all of an owner's pending invites",
    params: ownerParams,
    reply: done,
  },
  leaveFleet: {
    method: 'POST',
    url: '/fleets/:ownerId/leave',
    summary:
      "Leave all of an owner's vehicles, or only the pending ones; `block` hides their later invites",
    params: ownerParams,
    body: z.object({ only: z.literal('pending').optional(), block: z.boolean().optional() }),
    reply: done,
  },
  blockedOwners: {
    method: 'GET',
    url: '/blocks',
    summary: 'The owners whose invites the account has blocked',
    reply: z.object({ blocked: z.array(z.object({ ownerId: z.string(), ownerName: z.string() })) }),
  },
  unblockOwner: {
    method: 'DELETE',
    url: '/blocks/:ownerId',
    summary: "Show an owner's invites again",
    params: ownerParams,
    reply: done,
  },
} as const satisfies EndpointTable;
