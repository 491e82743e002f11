import { z } from 'zod';

export const memberSchema = z.object({
  userId: z.string(),
  /** Empty until the person gives a name. */
  displayName: z.string(),
  /** Null for everyone but the vehicle's owner, who alone sees addresses. */
  email: z.string().nullable(),
  role: z.enum(['owner', 'viewer']),
});
export type Member = z.infer<typeof memberSchema>;

export const inviteSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.literal('viewer'),
  state: z.enum(['pending', 'accepted']),
});
export type Invite = z.infer<typeof inviteSchema>;
