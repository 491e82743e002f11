import { createHash } from 'node:crypto';
import { isOfMake, searchCatalog } from '../../../src/domain/catalog/matchCatalog';
import type { CatalogEntry } from '../../../src/domain/records/catalogEntry';
import type { ACCOUNT_ENDPOINTS } from '../../../src/protocol/routes/accountEndpoints';
import type { CATALOG_ENDPOINTS } from '../../../src/protocol/routes/catalogEndpoints';
import type { MemoryBackend } from '../memoryBackend';
import type { FakeRoutes } from './fakeRoutes';

export function accountRoutes(
  data: MemoryBackend,
  catalog: readonly CatalogEntry[],
): FakeRoutes<keyof typeof ACCOUNT_ENDPOINTS | keyof typeof CATALOG_ENDPOINTS> {
  return {
    requestCode: ({ body }) => data.issueCode(body.email),
    verifyCode: ({ body }) => data.signIn(body.email, body.code),
    signOut: (_input, _account, token) => void data.sessions.delete(token),
    signOutByHash({ body }) {
      for (const token of data.sessions.keys()) {
        if (createHash('sha256').update(token).digest('hex') === body.tokenHash) {
          data.sessions.delete(token);
        }
      }
    },
    signOutOthers: (_input, account, token) => data.endSessions(account, token),
    deleteAccount: (_input, account) => data.deleteAccount(account),
    catalog: ({ querystring }) => searchCatalog(catalog, querystring),
    catalogMakes: () => ({ makes: [...new Set(catalog.map(({ make }) => make))].sort() }),
    catalogModels: ({ querystring }) => ({
      entries: catalog.filter((entry) => isOfMake(entry, querystring.make)),
    }),
  };
}
