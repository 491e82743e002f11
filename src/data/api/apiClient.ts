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

/** What the proxy before our server answers while the server is down. */
const GATEWAY_STATUSES = [502, 503, 504];

function headersFor(token: string | undefined): Record<string, string> {
  return { [APP_VERSION_HEADER]: APP_VERSION, ...(token && { authorization: `Bearer ${token}` }) };
}

/** A captive portal answers too, with any status. Only a body of our own shape is believed. */
async function errorIn(response: Response): Promise<Error> {
  const ours = errorReplySchema.safeParse(await response.json().catch(() => null)).data;
  if (ours) {
    const { reason, message, ...particulars } = ours;
    return message === NO_SUCH_ROUTE
      ? new OlderServer()
      : new Refusal(reason, message, particulars);
  }
  return GATEWAY_STATUSES.includes(response.status)
    ? new Refusal('serverError', 'The server is down')
    : new Error(`Something else answered, with status ${response.status}`);
}

async function withinTimeout<Result>(
  exchange: (signal: AbortSignal) => Promise<Result>,
  cancel?: AbortSignal,
): Promise<Result> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  const timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  cancel?.addEventListener('abort', abort);
  try {
    return await exchange(request.signal);
  } catch (cause) {
    if (cause instanceof Refusal || cause instanceof OlderServer) throw cause;
    throw new Unreachable(request.signal.aborted, { cause });
  } finally {
    clearTimeout(timer);
  }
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
        ...headersFor(token),
        ...(endpoint.body && { 'content-type': 'application/json' }),
      },
      body: endpoint.body && JSON.stringify(input.body),
      signal,
    });
    if (!response.ok) throw await errorIn(response);
    const body: unknown = await response.json();
    return endpoint.read?.(body) ?? endpoint.reply.parse(body);
  }

  return (name, input) =>
    withinTimeout((signal) => exchange(ENDPOINTS[name], input as AnyInput, signal)) as Promise<
      EndpointReply<typeof name>
    >;
}

export interface FileRequest {
  path: string;
  mediaType: string;
  signal: AbortSignal;
}

/** A file as it arrives. It rejects as an endpoint does, and is timed only until it begins. */
export function downloadFile(
  apiUrl: string,
  network: Pick<Network, 'fetch'>,
  token: string,
  { path, mediaType, signal: cancel }: FileRequest,
): Promise<ReadableStream<Uint8Array>> {
  return withinTimeout(async (signal) => {
    const response = await network.fetch(apiUrl + path, {
      method: 'GET',
      headers: headersFor(token),
      signal,
    });
    if (response.ok && response.headers.get('content-type') === mediaType) return response.body!;
    throw await errorIn(response);
  }, cancel);
}

export function pathOf({ url }: Endpoint, { params = {}, querystring = {} }: AnyInput): string {
  const path = url.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name]!));
  const query = Object.entries(querystring).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}
