import { openPool } from '../../server/src/database/pool';
import { exitWithReason } from '../../server/src/exitWithReason';
import { readSetting } from '../../server/src/settings';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/';
const DUPLICATE_DATABASE = '42P04';

async function administer(sql: string): Promise<void> {
  const pool = await openPool(readSetting('DATABASE_URL', { DATABASE_URL: SERVER_URL }));
  await pool.query(sql).finally(() => pool.end());
}

/** Creates the database if the server at DATABASE_URL lacks it, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await administer(`create database ${name} template template0 encoding 'UTF8'`).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== DUPLICATE_DATABASE) throw error;
    },
  );
  return Object.assign(new URL(SERVER_URL), { pathname: name }).href;
}

export function dropDatabase(name: string): Promise<void> {
  return administer(`drop database if exists ${name} with (force)`);
}

/** Ends a run with one line if PostgreSQL is out of reach, before every test fails on it. */
export function requireDatabase(): Promise<void> {
  return administer('select').catch(exitWithReason);
}
