import type { z } from 'zod';
import { requireRight } from '../../src/domain/access/rights';
import { ALERT_PAGE_SIZE } from '../../src/domain/alerts/archiveAlerts';
import {
  parseOrRefuse,
  Refusal,
  signedOut,
  statusOfRefusal,
} from '../../src/domain/common/refusal';
import type { CatalogEntry } from '../../src/domain/records/catalogEntry';
import { ENDPOINTS, type EndpointName } from '../../src/protocol/endpoints';
import type { Endpoint } from '../../src/protocol/routes/endpoint';
import { NO_SUCH_ROUTE } from '../../src/protocol/versions';
import { MemoryBackend } from './memoryBackend';
import { accountRoutes } from './routes/accountRoutes';
import type { FakeRoutes } from './routes/fakeRoutes';
import { historyRoutes } from './routes/historyRoutes';
import { onlineRoutes } from './routes/onlineRoutes';
import { watchRoutes } from './routes/watchRoutes';

function routesOf(data: MemoryBackend, catalog: readonly CatalogEntry[]): FakeRoutes {
  return {
    health: () => undefined,
    ...accountRoutes(data, catalog),
    ...historyRoutes(data),
    ...watchRoutes(),
    sync: ({ body }, account) => data.sync(account, body),
    olderAlerts({ params, querystring }, { profile }) {
      requireRight(profile, 'see', data.find(params.id));
      const older = data.archive
        .get(params.id)!
        .filter(({ episodeAt }) => episodeAt <= querystring.until);
      return { alerts: older.slice(0, ALERT_PAGE_SIZE), more: older.length > ALERT_PAGE_SIZE };
    },
    ...onlineRoutes(data),
  };
}

export interface MemoryApi {
  url: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** The code that the real server would have mailed. */
  codeFor(email: string): Promise<string>;
}

/** The server's routes behind a `fetch` that never leaves the process. */
export function createMemoryApi(now = Date.now, catalog: readonly CatalogEntry[] = []): MemoryApi {
  const data = new MemoryBackend(now);
  const routes = routesOf(data, catalog);

  function answer({ pathname, searchParams }: URL, init: RequestInit): unknown {
    for (const [name, endpoint] of Object.entries<Endpoint>(ENDPOINTS)) {
      const match = new RegExp(`^${endpoint.url.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(
        pathname,
      );
      if (!match || endpoint.method !== init.method) continue;

      const token = new Headers(init.headers).get('authorization')?.replace('Bearer ', '') ?? '';
      const account = data.sessions.get(token);
      if (!account && !endpoint.open) throw signedOut();

      const checked = (schema: z.ZodType | undefined, part: unknown): unknown =>
        schema && parseOrRefuse(schema, part);
      const input = {
        params: checked(endpoint.params, { ...match.groups }),
        querystring: checked(endpoint.querystring, Object.fromEntries(searchParams)),
        body: checked(endpoint.body, JSON.parse(String(init.body ?? null))),
      };
      const route = routes[name as EndpointName] as (...call: unknown[]) => unknown;
      return route(input, account, token) ?? { ok: true };
    }
    throw new Refusal('notFound', NO_SUCH_ROUTE);
  }

  return {
    url: 'https://api.cranklight.test',
    codeFor: async (email) => data.codes.get(email)!.code,
    async fetch(url, init) {
      try {
        return Response.json(answer(new URL(url), init));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { reason, message } = error;
        return Response.json({ reason, message }, { status: statusOfRefusal(reason) });
      }
    },
  };
}
