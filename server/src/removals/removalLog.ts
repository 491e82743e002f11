import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { z } from 'zod';
import { idSchema } from '../../../src/domain/common/fields';
import { keyedHash } from '../auth/keyedHash';
import { afterCommit, rowsOf, type Queryable } from '../database/pool';

// A restore undoes whatever the database holds, so removals are also written outside it.

export const loggedRemovalSchema = z.object({
  id: idSchema,
  kind: z.enum(['account', 'vehicle', 'member', 'manager', 'session']),
  /** The account or vehicle that was deleted, or that lost someone. */
  of: idSchema,
  /** Whom it lost, as `disguise` gives it. */
  who: z.string().optional(),
  seal: z.string(),
});
export type LoggedRemoval = z.infer<typeof loggedRemovalSchema>;
type Removal = Omit<LoggedRemoval, 'seal'>;

const shortHash = (secret: string, ...parts: string[]): string =>
  keyedHash(secret, ...parts).toString('hex', 0, 16);

/** Differs from line to line, so the log does not even show that two lines mean one person. */
export const disguise = (secret: string, { id }: Pick<Removal, 'id'>, who: string): string =>
  shortHash(secret, 'removed', id, who);

/** Shows that a server with this secret wrote the line. */
export const sealOf = (secret: string, { id, kind, of, who = '' }: Removal): string =>
  shortHash(secret, 'removal', id, kind, of, who);

const writers = new WeakMap<Pool, (removal: Removal) => void>();

/** From now on, every removal that commits through this pool is handed to `write`. */
export function keepRemovalLog(
  pool: Pool,
  secret: string,
  write: (removal: LoggedRemoval) => void,
): void {
  writers.set(pool, (removal) => {
    const disguised = { ...removal, who: removal.who && disguise(secret, removal, removal.who) };
    write({ ...disguised, seal: sealOf(secret, disguised) });
  });
}

/** Call it in the transaction that removes them. */
export async function logRemovals(
  db: Queryable,
  kind: Removal['kind'],
  removed: readonly Pick<Removal, 'of' | 'who'>[],
): Promise<void> {
  if (removed.length === 0) return;
  const removals = removed.map(({ of, who }) => ({ id: randomUUID(), kind, of, who }));
  await markApplied(
    db,
    removals.map(({ id }) => id),
  );
  afterCommit(db, (pool) => removals.forEach((removal) => writers.get(pool)?.(removal)));
}

/** False if they were all marked already. */
export async function markApplied(db: Queryable, ids: readonly string[]): Promise<boolean> {
  const sql =
    'insert into applied_removals select unnest($1::uuid[]) on conflict do nothing returning id';
  return (await rowsOf(db, sql, [ids])).length > 0;
}

export function logDeletedVehicles(db: Queryable, ids: readonly string[]): Promise<void> {
  return logRemovals(
    db,
    'vehicle',
    ids.map((of) => ({ of })),
  );
}

export function logRemovedMembers(
  db: Queryable,
  removed: readonly { vehicleId: string; email: string }[],
): Promise<void> {
  return logRemovals(
    db,
    'member',
    removed.map(({ vehicleId, email }) => ({ of: vehicleId, who: email })),
  );
}

export function logRemovedManager(db: Queryable, ownerId: string, email: string): Promise<void> {
  return logRemovals(db, 'manager', [{ of: ownerId, who: email }]);
}
