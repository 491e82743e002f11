import { looseText } from '../common/fields';
import type { CatalogEntry } from '../records/catalogEntry';

export interface CatalogQuery {
  make: string;
  model: string;
  year: number;
}

const EVERYDAY_MAKES = new Map([
  ['vw', 'volkswagen'],
  ['mercedes', 'mercedesbenz'],
  ['alfa', 'alfaromeo'],
  ['chevy', 'chevrolet'],
]);

export function makeKeyOf(make: string): string {
  return EVERYDAY_MAKES.get(looseText(make)) ?? looseText(make);
}

export function matchesCatalogEntry(
  entry: CatalogEntry,
  { make, model, year }: CatalogQuery,
): boolean {
  return (
    year >= entry.yearFrom &&
    year <= entry.yearTo &&
    makeKeyOf(entry.make) === makeKeyOf(make) &&
    matchesPattern(looseText(entry.modelPattern), looseText(model))
  );
}

function matchesPattern(pattern: string, model: string): boolean {
  const literals = pattern.split(/\*+/).map((part) => part.replace(/\W/g, '\\$&'));
  return new RegExp(`^${literals.join('.*')}$`).test(model);
}
