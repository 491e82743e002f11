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

// All but the wildcard.
const PUNCTUATION = /[!-)+-/:-@[-`{-~\u00b7\u02bc\u2016-\u205e]/g;

export const nameKeyOf = (name: string): string => looseText(name).replace(PUNCTUATION, '');

export function makeKeyOf(make: string): string {
  return EVERYDAY_MAKES.get(nameKeyOf(make)) ?? nameKeyOf(make);
}

export const isOfMake = (entry: CatalogEntry, make: string): boolean =>
  makeKeyOf(entry.make) === makeKeyOf(make);

const isOfYear = ({ yearFrom, yearTo }: CatalogEntry, year: number): boolean =>
  year >= yearFrom && year <= yearTo;

export function matchesCatalogEntry(
  entry: CatalogEntry,
  { make, model, year }: CatalogQuery,
): boolean {
  return isOfYear(entry, year) && isOfMake(entry, make) && isOfModel(entry, model);
}

export interface CatalogAnswer {
  entries: CatalogEntry[];
  /** Where nothing matches, the make's other entries for that year: one may be this model by another name. */
  sameMake?: CatalogEntry[];
}

export function searchCatalog(
  catalog: readonly CatalogEntry[],
  query: CatalogQuery,
): CatalogAnswer {
  const entries = catalog.filter((entry) => matchesCatalogEntry(entry, query));
  const sameMake = catalog.filter(
    (entry) => isOfYear(entry, query.year) && isOfMake(entry, query.make),
  );
  return entries.length === 0 && sameMake.length > 0 ? { entries, sameMake } : { entries };
}

export function isOfModel({ modelPattern }: CatalogEntry, model: string): boolean {
  return new RegExp(`^${nameKeyOf(modelPattern).replace(/\*+/g, '.*')}$`).test(nameKeyOf(model));
}
