import { errorReplySchema, Refusal } from '../../domain/common/refusal';
import {
  ENDPOINTS,
  type EndpointInput,
  type EndpointName,
  type EndpointReply,
} from '../../protocol/endpoints';
import type { Endpoint } from '../../protocol/routes/endpoint';
import { APP_VERSION, APP_VERSION_HEADER, NO_SUCH_ROUTE } from '../../protocol/versions';
import type { Network } from '../../services/network/network';

export const REQUEST_TIMEOUT_MS = 15_000;

/** No answer from our server: no link, too slow, or something else answered in its place. */
export class Unreachable extends Error {
  constructor(
    readonly timedOut: boolean,
    options?: ErrorOptions,
  ) {
    super('The server is out of reach', options);
  }
}

/** The server is of an earlier release, which lacks the route. */
export class OlderServer extends Error {}

/** Rejects with the server's Refusal, or with Unreachable or OlderServer. */
export type ApiClient = <Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
) => Promise<EndpointReply<Name>>;

interface AnyInput {
  params?: Record<string, string>;
  querystring?: Record<string, string | number>;
  body?: unknown;
}

export function createApiClient(
  apiUrl: string,
  network: Pick<Network, 'fetch'>,
  token?: string,
): ApiClient {
  async function exchange(
    endpoint: Endpoint,
    input: AnyInput,
    signal: AbortSignal,
  ): Promise<unknown> {
    const response = await network.fetch(apiUrl + pathOf(endpoint, input), {
      method: endpoint.method,
      headers: {
        [APP_VERSION_HEADER]: APP_VERSION,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(endpoint.body && { 'content-type': 'application/json' }),
      },
      body: endpoint.body && JSON.stringify(input.body),
      signal,
    });
    // A captive portal answers too, with any status. Only a body of our own shape is believed.
    const body: unknown = await response.json();
    if (response.ok) return endpoint.read?.(body) ?? endpoint.reply.parse(body);
    const { reason, message } = errorReplySchema.parse(body);
    throw message === NO_SUCH_ROUTE ? new OlderServer() : new Refusal(reason, message);
  }

  return async (name, input) => {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
    try {
      return (await exchange(ENDPOINTS[name], input as AnyInput, timeout.signal)) as EndpointReply<
        typeof name
      >;
    } catch (cause) {
      if (cause instanceof Refusal || cause instanceof OlderServer) throw cause;
      throw new Unreachable(timeout.signal.aborted, { cause });
    } finally {
      clearTimeout(timer);
    }
  };
}

export function pathOf({ url }: Endpoint, { params = {}, querystring = {} }: AnyInput): string {
  const path = url.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name]!));
  const query = Object.entries(querystring).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}
