import { randomUUID } from 'node:crypto';
import { afterAll, afterEach } from 'vitest';
import type { BackendOptions } from '../../dev/run/localBackend';
import type { Backend } from './headlessPhone';
import { startTestBackend } from './testBackend';

/** One server for a test file. */
export async function backendForSuite(options?: BackendOptions) {
  const backend = await startTestBackend(options);
  afterEach(() => void (backend.mailbox.refusal = null));
  afterAll(backend.stop);
  return backend;
}

interface RawCall {
  token?: string;
  body?: unknown;
  headers?: Record<string, string>;
}

/** A request as any HTTP client would send it, without the app's checks. */
export async function rawCall(
  backend: Pick<Backend, 'url' | 'fetch'>,
  route: string,
  { token, body, headers }: RawCall = {},
) {
  const [method, path] = route.split(' ');
  const response = await backend.fetch(backend.url + path, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: body instanceof Uint8Array ? body : JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    body: await (isJson ? response.json() : response.text()),
    headers: response.headers,
  };
}

export function rawWrite(
  type: string,
  vehicleId: string | undefined,
  data: unknown,
  at = Date.now(),
) {
  return { id: randomUUID(), type, vehicleId, updatedAt: new Date(at).toISOString(), data };
}
