import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

export type Queryable = Pick<pg.PoolClient, 'query'>;
type Work<Result> = (db: Queryable) => Promise<Result>;

// Our bigints are times and counters, far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

// A lost connection fails the query that was using it. Without a listener it also kills the process.
const leaveToTheQuery = (): void => undefined;

// Compiling a query takes longer than any of ours runs.
const settingsFor = (scope: 'session' | 'local'): string =>
  `set ${scope} statement_timeout = '60s'; set ${scope} idle_in_transaction_session_timeout = '60s';
   set ${scope} jit = off`;

/**
 * The pools and connections that reach PostgreSQL itself. A pooler gives each transaction another
 * session, so behind one neither a setting nor a prepared statement lasts.
 */
const keepsItsSession = new WeakSet<Queryable>();

/** A pooler greets with a process id of its own making. */
async function isDirect(client: pg.ClientBase): Promise<boolean> {
  const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
  return 'processID' in client && client.processID === rows[0]!.pid;
}

export async function openPool(url: string): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    application_name: 'cranklight',
    connectionTimeoutMillis: 10_000,
    // Outlasts the pause between a phone's polls, so that prepared statements are used again.
    idleTimeoutMillis: 30_000,
    async onConnect(client) {
      client.on('error', leaveToTheQuery);
      if (!(await isDirect(client))) return;
      await client.query(settingsFor('session'));
      keepsItsSession.add(client).add(pool);
    },
  });
  pool.on('error', leaveToTheQuery);

  try {
    await pool.query('select');
    return pool;
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL at ${new URL(url).host} (${message || code}). Start it, or set DATABASE_URL.`,
      { cause: error },
    );
  }
}

const statementNames = new Map<string, string>();

/** Each connection prepares a text once and keeps it, so whatever varies belongs in `values`. */
export async function rowsOf<Row extends object>(
  db: Queryable,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  const name = keepsItsSession.has(db) ? statementNames.get(text) : undefined;
  return (await db.query<Row>({ name, text, values })).rows;
}

type Sequel = (pool: pg.Pool) => void;
const sequelsOf = new WeakMap<Queryable, Sequel[]>();

/** Runs once the transaction that `db` is in has committed, and never if it rolls back. */
export function afterCommit(db: Queryable, sequel: Sequel): void {
  sequelsOf.get(db)!.push(sequel);
}

async function transact<Result>(pool: pg.Pool, begin: string, work: Work<Result>): Promise<Result> {
  const client = await pool.connect();
  const sequels: Sequel[] = [];
  sequelsOf.set(client, sequels);
  let broken = false;
  try {
    await client.query(keepsItsSession.has(client) ? begin : `${begin}; ${settingsFor('local')}`);
    const result = await work(client);
    await client.query('commit');
    for (const sequel of sequels) sequel(pool);
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

const BEGIN_WRITING = 'begin isolation level read committed';
const LOCK_NOT_AVAILABLE = '55P03';
const LOCK_WAIT_MS = 50;
const LONGEST_PAUSE_MS = 800;

/** Within the phone's 15 s. */
const RETRY_FOR_MS = 10_000;

/**
 * If a lock is taken, it rolls back and starts over after a pause, in which others have its
 * connection. So `work` may run several times, and must change nothing outside the database.
 */
export async function inTransaction<Result>(pool: pg.Pool, work: Work<Result>): Promise<Result> {
  const giveUpAt = performance.now() + RETRY_FOR_MS;
  for (let pauseMs = LOCK_WAIT_MS; ; pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS)) {
    try {
      return await transact(
        pool,
        `${BEGIN_WRITING}; set local lock_timeout = ${LOCK_WAIT_MS}`,
        work,
      );
    } catch (error) {
      const lockedOut = error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE;
      if (!lockedOut || performance.now() > giveUpAt) throw error;
    }
    // Unevenly, so that those who were turned away together do not return together.
    await sleep(pauseMs * (0.5 + Math.random() / 2));
  }
}

/** For migrations and commands: it runs once, waits for its locks, and takes as long as it needs. */
export function inLongTransaction<Result>(pool: pg.Pool, work: Work<Result>): Promise<Result> {
  return transact(pool, BEGIN_WRITING, async (db) => {
    await db.query(
      'set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0',
    );
    return work(db);
  });
}

/** Reads that all see the database as it stood at one moment. */
export function inSnapshot<Result>(pool: pg.Pool, work: Work<Result>): Promise<Result> {
  return transact(pool, 'begin isolation level repeatable read read only', work);
}
