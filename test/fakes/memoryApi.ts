import type { z } from 'zod';
import { requireRight } from '../../src/domain/access/rights';
import { ALERT_PAGE_SIZE } from '../../src/domain/alerts/archiveAlerts';
import { matchesCatalogEntry } from '../../src/domain/catalog/matchCatalog';
import { parseOrRefuse, Refusal, statusOfRefusal } from '../../src/domain/common/refusal';
import type { CatalogEntry } from '../../src/domain/records/catalogEntry';
import { pairSensor, unpairSensor } from '../../src/domain/sensor/pairing';
import { inviteViewer, removeMember, revokeInvite } from '../../src/domain/sharing/invites';
import {
  ENDPOINTS,
  type EndpointInput,
  type EndpointName,
  type EndpointReply,
} from '../../src/protocol/endpoints';
import type { Endpoint } from '../../src/protocol/routes/endpoint';
import { MemoryBackend, type MemoryAccount } from './memoryBackend';

type FakeRoutes = {
  [Name in EndpointName]: (
    input: EndpointInput<Name>,
    account: MemoryAccount,
    token: string,
  ) => EndpointReply<Name> | void;
};

function routesOf(data: MemoryBackend, catalog: readonly CatalogEntry[]): FakeRoutes {
  return {
    health: () => undefined,
    requestCode: ({ body }) => data.issueCode(body.email),
    verifyCode: ({ body }) => data.signIn(body.email, body.code),
    signOut: (_input, _account, token) => void data.sessions.delete(token),
    signOutOthers: (_input, account, token) => data.endSessions(account, token),
    deleteAccount: (_input, account) => data.deleteAccount(account),
    sync: ({ body }, account) => data.sync(account, body),
    olderAlerts({ params, querystring }, { profile }) {
      requireRight(profile, 'see', data.find(params.id));
      const older = data.archive
        .get(params.id)!
        .filter(({ episodeAt }) => episodeAt <= querystring.until);
      return { alerts: older.slice(0, ALERT_PAGE_SIZE), more: older.length > ALERT_PAGE_SIZE };
    },
    pairSensor({ body }, { profile }) {
      const holder = data.allVehicles().find(({ sensor }) => sensor?.id === body.serial);
      data.save(
        pairSensor({ target: data.find(body.vehicleId), holder }, body, profile, data.now()),
      );
    },
    unpairSensor: ({ params }, { profile }) =>
      data.save([unpairSensor(data.find(params.id), profile, data.now())]),
    invite: ({ params, body }, { profile }) =>
      data.save([inviteViewer(data.find(params.id), profile, body.email)]),
    inviteToMany: ({ body }, { profile }) =>
      data.save(body.vehicleIds.map((id) => inviteViewer(data.find(id), profile, body.email))),
    revokeInvites: ({ body }, { profile }) =>
      data.save(body.vehicleIds.map((id) => revokeInvite(data.find(id), profile, body.email))),
    removeMember: ({ params }, { profile }) =>
      data.save([removeMember(data.find(params.id), profile, params.userId)]),
    catalog: ({ querystring }) => ({
      entries: catalog.filter((entry) => matchesCatalogEntry(entry, querystring)),
    }),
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
      if (!account && !endpoint.open) throw new Refusal('signedOut', 'Sign in first');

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
    throw new Refusal('notFound', 'No such route');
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
