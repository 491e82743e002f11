import type { CatalogAnswer, CatalogQuery } from '../domain/catalog/matchCatalog';
import type { CatalogEntry } from '../domain/records/catalogEntry';
import { account } from './clientStore';

export function lookUpBatteries(querystring: CatalogQuery): Promise<CatalogAnswer> {
  return account().api('catalog', { querystring });
}

export async function loadListedMakes(): Promise<string[]> {
  return (await account().api('catalogMakes', {})).makes;
}

export async function loadEntriesOfMake(make: string): Promise<CatalogEntry[]> {
  return (await account().api('catalogModels', { querystring: { make } })).entries;
}
