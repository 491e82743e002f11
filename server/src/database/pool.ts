import pg from 'pg';

export type Queryable = Pick<pg.PoolClient, 'query'>;

// Our bigints are times and counters, far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

// A lost connection fails the query that was using it. Without a listener it also kills the process.
const leaveToTheQuery = (): void => undefined;

export async function openPool(url: string): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    application_name: 'cranklight',
    connectionTimeoutMillis: 10_000,
    statement_timeout: 60_000,
    idle_in_transaction_session_timeout: 60_000,
    // Compiling a query takes longer than any of ours runs.
    options: '-c jit=off',
  });
  pool.on('error', leaveToTheQuery);
  pool.on('connect', (client) => client.on('error', leaveToTheQuery));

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

export async function rowsOf<Row extends object>(
  db: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  return (await db.query<Row>(sql, values)).rows;
}

export async function inTransaction<Result>(
  pool: pg.Pool,
  work: (db: Queryable) => Promise<Result>,
  begin = 'begin isolation level read committed',
): Promise<Result> {
  const client = await pool.connect();
  let broken = false;
  try {
    await client.query(begin);
    const result = await work(client);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

/** Reads that all see the database as it stood at one moment. */
export function inSnapshot<Result>(
  pool: pg.Pool,
  work: (db: Queryable) => Promise<Result>,
): Promise<Result> {
  return inTransaction(pool, work, 'begin isolation level repeatable read read only');
}
