import { searchCatalog } from '../../../src/domain/catalog/matchCatalog';
import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';
import { catalogOfMake, listedMakes } from './catalogRepository';

export function catalogRoutes({
  pool,
}: ServerContext): Handlers<'catalog' | 'catalogMakes' | 'catalogModels'> {
  return {
    catalog: async ({ querystring }) =>
      searchCatalog(await catalogOfMake(pool, querystring.make), querystring),
    catalogMakes: async () => ({ makes: await listedMakes(pool) }),
    catalogModels: async ({ querystring }) => ({
      entries: await catalogOfMake(pool, querystring.make),
    }),
  };
}
