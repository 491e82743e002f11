import { z } from 'zod';
import { invitationSchema } from '../../domain/records/member';
import { profileSchema, type Profile } from '../../domain/records/profile';
import { isInRange, type SyncReply } from '../../protocol/syncMessages';
import { PROTOCOL } from '../../protocol/versions';

/** Where the phone stands with the server, and what it holds of the account beside vehicles. */
export const positionSchema = z.object({
  cursor: z.string().nullable(),
  /** Whose vehicles the phone held at this cursor. The cursor tells of no other owner's losses. */
  ownerIds: z.array(z.string()),
  epoch: z.string().nullable(),
  skewMs: z.number(),
  /** By the server's clock. */
  syncedAt: z.number().nullable(),
  hasSynced: z.boolean(),
  invitations: z.array(invitationSchema).default([]),
  /** The records that an app of this protocol could not read. A later one fetches them again. */
  skipped: z.object({ protocol: z.number(), ids: z.array(z.string()) }).optional(),
  profile: profileSchema,
});
export type SyncPosition = z.infer<typeof positionSchema>;

export function firstPosition(profile: Profile): SyncPosition {
  return {
    cursor: null,
    ownerIds: [],
    epoch: null,
    skewMs: 0,
    syncedAt: null,
    hasSynced: false,
    invitations: [],
    profile,
  };
}

export function positionAfter(
  before: SyncPosition,
  reply: SyncReply,
  ownerIds: string[],
): SyncPosition {
  const {
    cursor,
    epoch,
    syncedAt,
    profile = before.profile,
    invitations = before.invitations,
  } = reply;
  return {
    cursor,
    ownerIds,
    epoch,
    syncedAt,
    profile,
    invitations,
    skewMs: reply.clockSkewMs,
    hasSynced: before.hasSynced || !reply.more,
    skipped: skippedAfter(before, reply),
  };
}

function skippedAfter(
  before: SyncPosition,
  { vehicles, profile, remaining, unreadableIds = [] }: SyncReply,
): SyncPosition['skipped'] {
  const isGone = (id: string): boolean | undefined =>
    remaining && isInRange(id, remaining) && !remaining.ids.includes(id);
  // A vehicle that came without its lists may still hold what could not be read.
  const wasRead = (id: string): boolean =>
    profile?.id === id || vehicles.some((sent) => sent.id === id && sent.members !== undefined);
  const still =
    before.skipped?.ids.filter((id) => !wasRead(id) && (id === before.profile.id || !isGone(id))) ??
    [];
  const ids = [...new Set([...still, ...unreadableIds])];
  return ids.length > 0 ? { protocol: PROTOCOL, ids } : undefined;
}
