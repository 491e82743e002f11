import { hash } from 'node:crypto';
import { z } from 'zod';
import { idSchema } from '../../../src/domain/common/fields';
import type { Actor } from '../../../src/domain/records/profile';
import type { SyncReply } from '../../../src/protocol/syncMessages';
import type { SyncHead } from './syncHead';

/** How far a phone has come through one owner's vehicles, in the order of (stamp, id). */
const positionSchema = z.object({
  stamp: z.int(),
  afterId: idSchema.optional(),
  /** With `afterId`: the last stamp at which the phone had them all. */
  wholeAt: z.int().optional(),
  losses: z.int(),
});
export type OwnerPosition = z.infer<typeof positionSchema>;

const cursorSchema = z.object({
  /** The epoch and the account that it was made for. */
  scope: z.string(),
  profileVersion: z.int(),
  owners: z.record(z.string(), positionSchema),
  /** Where the list of remaining vehicles goes on, while one is under way. */
  listAfter: idSchema.optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

/** Below this, a digest saves less than the second request that it can cost. */
const LONG_CURSOR_CHARS = 600;
export const DIGEST_MARK = '=';

/** The cursor of a phone that lacks nothing. */
export function cursorAt({ epoch, profileVersion, owners }: SyncHead, actor: Actor): Cursor {
  return {
    scope: epoch + actor.id.slice(0, 8),
    profileVersion,
    owners: Object.fromEntries(owners.map(({ id, ...position }) => [id, position])),
  };
}

/** A cursor grows with each owner whose vehicles the account sees. Its digest does not. */
export function encodeCursor(position: Cursor): Pick<SyncReply, 'cursor' | 'shortCursor'> {
  const cursor = Buffer.from(JSON.stringify(position)).toString('base64url');
  if (cursor.length <= LONG_CURSOR_CHARS) return { cursor };
  return { cursor, shortCursor: DIGEST_MARK + hash('sha256', cursor, 'base64url').slice(0, 22) };
}

/** A cursor grants nothing, so it needs no signature. One that is of no use means "send everything". */
export function decodeCursor(text: string | null | undefined, scope: string): Cursor | null {
  if (!text) return null;
  try {
    const cursor = cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
    return cursor.scope === scope ? cursor : null;
  } catch {
    return null;
  }
}
