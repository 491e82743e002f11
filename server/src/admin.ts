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
import { releaseSensor } from './sensors/sensorRepository';
import { readDatabaseUrl } from './settings';
import { startNewEpoch } from './sync/syncHead';

type Command = (pool: Pool) => Promise<string>;

function commandFor([name, argument]: string[]): Command {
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
  if (name === 'mark-restored') {
    return (pool) => startNewEpoch(pool).then(() => 'Every phone will download its data afresh.');
  }
  throw new Error(
    'Usage: npm run admin -- load-catalog FILE | release-sensor SERIAL | mark-restored',
  );
}

try {
  const command = commandFor(process.argv.slice(2));
  const pool = await openPool(readDatabaseUrl(process.env));
  await migrate(pool);
  console.log(await command(pool));
  await pool.end();
} catch (error) {
  exitWithReason(
    error instanceof UnreadableFile ? fileFaultText(wordingFor('en'), error.fault) : error,
  );
}
