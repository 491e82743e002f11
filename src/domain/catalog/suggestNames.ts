import type { CatalogEntry } from '../records/catalogEntry';
import { isOfModel, nameKeyOf } from './matchCatalog';

const MOST_SUGGESTIONS = 6;

export interface ListedModel {
  /** It matches its own pattern. */
  name: string;
  kitFits: boolean;
}

/** Each model once, by name. The kit fits only if it fits with every battery listed. */
export function modelsIn(entries: readonly CatalogEntry[]): ListedModel[] {
  const models = new Map<string, ListedModel>();
  for (const { modelPattern, kitFits } of entries) {
    const name = modelPattern.replace(/[*\s]+/g, ' ').trim();
    if (name) models.set(name, { name, kitFits: kitFits && models.get(name)?.kitFits !== false });
  }
  return [...models.values()].sort((a, b) => (nameKeyOf(a.name) < nameKeyOf(b.name) ? -1 : 1));
}

/** Names that begin with the typed text, and then those that hold it. */
export function suggestNames(names: readonly string[], typed: string): string[] {
  const key = nameKeyOf(typed);
  const placeIn = (name: string): number => nameKeyOf(name).indexOf(key);
  const holding = names.filter((name) => placeIn(name) >= 0);
  return holding
    .sort((a, b) => Math.sign(placeIn(a)) - Math.sign(placeIn(b)))
    .slice(0, MOST_SUGGESTIONS);
}

/** Failing a closer one, it offers those with the same first character: "3 Series" for "320d". */
export function suggestModels(entries: readonly CatalogEntry[], typed: string): string[] {
  const key = nameKeyOf(typed);
  const others = modelsIn(entries).flatMap(({ name }) => (nameKeyOf(name) === key ? [] : name));
  const close = suggestNames(others, typed);
  if (close.length > 0 || entries.some((entry) => isOfModel(entry, typed))) return close;
  return others.filter((name) => nameKeyOf(name)[0] === key[0]).slice(0, MOST_SUGGESTIONS);
}
