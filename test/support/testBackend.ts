import { randomBytes } from 'node:crypto';
import { dropDatabase } from '../../dev/run/databases';
import {
  startLocalBackend,
  type BackendOptions,
  type LocalBackend,
} from '../../dev/run/localBackend';
import { ensureProfile } from '../../server/src/accounts/accountRepository';
import { openSession } from '../../server/src/auth/sessions';
import type { StoredSession } from '../../src/data/session/storedSession';
import type { PhoneParts } from '../fakes/memoryServices';
import { freshAddress, HeadlessPhone } from './headlessPhone';

export interface TestBackend extends LocalBackend {
  /** The server's clock. */
  now(): number;
  travel(ms: number): void;
  rows<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
  /** A session made in the database, for tests that are not about signing in. */
  session(email?: string): Promise<StoredSession>;
  /** A signed-in phone whose clock follows the server's. */
  phone(email?: string, parts?: PhoneParts): Promise<HeadlessPhone>;
}

export const testDatabaseName = (): string => `cranklight_test_${randomBytes(6).toString('hex')}`;

/** The real server, on a database of its own that is dropped when it stops. */
export async function startTestBackend(
  options: BackendOptions = {},
  database = testDatabaseName(),
): Promise<TestBackend> {
  let travelledMs = 0;
  const now = options.now ?? (() => Date.now() + travelledMs);
  const backend = await startLocalBackend(database, { ...options, now });
  const { pool } = backend.context;

  async function session(email = freshAddress()): Promise<StoredSession> {
    const profile = await ensureProfile(pool, email, now());
    return { profile, token: await openSession(pool, profile.id, now()) };
  }
  return {
    ...backend,
    now,
    session,
    travel: (ms) => void (travelledMs += ms),
    rows: async (sql, values) => (await pool.query(sql, values)).rows,
    phone: async (email, parts) =>
      HeadlessPhone.launch(backend, await session(email), { now, ...parts }),
    stop: () => backend.stop().then(() => dropDatabase(database)),
  };
}
