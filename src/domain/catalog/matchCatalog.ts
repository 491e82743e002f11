import { looseText } from '../common/looseText';
import type { CatalogEntry } from './catalogEntry';

export interface CatalogQuery {
  make: string;
  model: string;
  year: number;
}

export function matchesCatalogEntry(
  entry: CatalogEntry,
  { make, model, year }: CatalogQuery,
): boolean {
  return (
    year >= entry.yearFrom &&
    year <= entry.yearTo &&
    looseText(entry.make) === looseText(make) &&
    matchesPattern(looseText(entry.modelPattern), looseText(model))
  );
}

function matchesPattern(pattern: string, model: string): boolean {
  const literals = pattern.split(/\*+/).map((part) => part.replace(/\W/g, '\\$&'));
  return new RegExp(`^${literals.join('.*')}$`).test(model);
}
