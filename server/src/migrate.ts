import { fileURLToPath } from 'node:url';
import type { Pool } from 'pg';
import Postgrator from 'postgrator';
import { inLongTransaction } from './database/pool';

// This file lies as deep in src as the bundle does in dist, so the path holds for both.
const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url)).replaceAll('\\', '/');

/** All or nothing, and under a lock, so that servers can start together. */
export function migrate(pool: Pool, upTo = 'max'): Promise<void> {
  return inLongTransaction(pool, async (db) => {
    await db.query(`select pg_advisory_xact_lock(hashtext('migrations'))`);
    const runner = new Postgrator({
      driver: 'pg',
      migrationPattern: `${MIGRATIONS}/*.sql`,
      newline: 'LF',
      execQuery: (sql) => db.query(sql),
    });
    if ((await runner.getMigrations()).length === 0) {
      throw new Error(`No migrations in ${MIGRATIONS}. Deploy that folder beside dist.`);
    }
    await runner.migrate(upTo);
  });
}
