import type { CatalogQuery } from '../domain/catalog/matchCatalog';
import type { CatalogEntry } from '../domain/records/catalogEntry';
import { account } from './clientStore';

export async function lookUpBatteries(querystring: CatalogQuery): Promise<CatalogEntry[]> {
  return (await account().api('catalog', { querystring })).entries;
}
