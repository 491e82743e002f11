import { matchesCatalogEntry } from '../../../src/domain/catalog/matchCatalog';
import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';
import { catalogOfMake } from './catalogRepository';

export function catalogRoutes({ pool }: ServerContext): Handlers<'catalog'> {
  return {
    async catalog({ querystring }) {
      const entries = await catalogOfMake(pool, querystring.make);
      return { entries: entries.filter((entry) => matchesCatalogEntry(entry, querystring)) };
    },
  };
}
