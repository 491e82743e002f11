import isEqual from 'fast-deep-equal';
import type { EditTimes } from './fields';

/** Applies the fields of an edit made at `at`, except those that a later edit already set. */
export function mergeEdit<Fields extends object>(
  current: { fields: Fields; editedAt: EditTimes; createdAt: number },
  edit: NoInfer<Partial<Fields>>,
  at: number,
): { fields: Fields; editedAt: EditTimes } {
  const winners = Object.entries(edit).filter(
    ([name, value]) => value !== undefined && at >= (current.editedAt[name] ?? current.createdAt),
  );
  return {
    fields: { ...current.fields, ...Object.fromEntries(winners) },
    editedAt: { ...current.editedAt, ...Object.fromEntries(winners.map(([name]) => [name, at])) },
  };
}

/** The fields of `after` that differ. An edit carries only these, and so overwrites no others. */
export function changedFields<Fields extends object>(
  before: Fields,
  after: Partial<Fields>,
): Partial<Fields> {
  const changed = Object.entries(after).filter(
    ([name, value]) => value !== undefined && !isEqual(value, before[name as keyof Fields]),
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}
