import { z } from 'zod';

export const memberSchema = z.object({
  userId: z.string(),
  /** Empty until the person gives a name. */
  displayName: z.string(),
  /** Null for those who may not see addresses. */
  email: z.string().nullable(),
  role: z.enum(['owner', 'viewer']),
  /** A manager is a viewer with this mark, which apps that know no managers pass over. */
  manages: z.boolean().optional(),
});
export type Member = z.infer<typeof memberSchema>;

export const inviteSchema = z.object({
  /** Phones have no use for it, and do not store it. */
  id: z.string().default(''),
  email: z.string(),
  role: z.literal('viewer'),
  manages: z.boolean().optional(),
  state: z.enum(['pending', 'accepted']),
});
export type Invite = z.infer<typeof inviteSchema>;

/** All of one owner's invites that an account has not answered. */
export const invitationSchema = z.object({
  ownerId: z.string(),
  ownerName: z.string(),
  vehicleCount: z.number(),
  manages: z.boolean(),
});
export type Invitation = z.infer<typeof invitationSchema>;
