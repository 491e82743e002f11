import { readFile } from 'node:fs/promises';
import type { Pool } from 'pg';
import { UnreadableFile } from '../../src/domain/spreadsheet/table';
import { fileFaultText } from '../../src/i18n/fileFaultText';
import { wordingFor } from '../../src/i18n/wording';
import { readCatalogFile } from './catalog/catalogFile';
import { replaceCatalog } from './catalog/catalogRepository';
import { openPool } from './database/pool';
import { exitWithReason } from './exitWithReason';
import { migrate } from './migrate';
import { reapplyRemovals } from './removals/reapplyRemovals';
import { releaseSensor } from './sensors/sensorRepository';
import { readSetting } from './settings';
import { startNewEpoch } from './sync/syncHead';

type Command = (pool: Pool) => Promise<string>;

function commandFor([name, ...rest]: string[]): Command {
  const [argument] = rest;
  if (name === 'load-catalog' && argument) {
    return async (pool) => {
      const entries = readCatalogFile(await readFile(argument));
      await replaceCatalog(pool, entries);
      return `The catalog now has ${entries.length} entries.`;
    };
  }
  if (name === 'release-sensor' && argument) {
    return (pool) => releaseSensor(pool, argument).then(() => `${argument} can be paired again.`);
  }
  if (name === 'reapply-removals' && argument) {
    const secret = readSetting('AUTH_SECRET', process.env);
    return (pool) => reapplyRemovals(pool, secret, rest);
  }
  if (name === 'mark-restored') {
    return (pool) => startNewEpoch(pool).then(() => 'Every phone will download its data afresh.');
  }
  throw new Error(
    'Usage: npm run admin -- load-catalog FILE | release-sensor SERIAL | reapply-removals LOG... | mark-restored',
  );
}

try {
  const command = commandFor(process.argv.slice(2));
  const pool = await openPool(readSetting('DATABASE_URL', process.env));
  await migrate(pool);
  console.log(await command(pool));
  await pool.end();
} catch (error) {
  exitWithReason(
    error instanceof UnreadableFile ? fileFaultText(wordingFor('en'), error.fault) : error,
  );
}
