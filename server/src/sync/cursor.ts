import { hash } from 'node:crypto';
import { z } from 'zod';
import { idSchema } from '../../../src/domain/common/fields';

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

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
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

/** A cursor grows with each owner whose vehicles the account sees. Its digest does not. */
export function shortened(encoded: string): string {
  return `=${hash('sha256', encoded, 'base64url').slice(0, 22)}`;
}

export const isShortened = (text: string | null | undefined): text is string => text?.[0] === '=';
