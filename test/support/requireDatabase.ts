import { administer } from '../../dev/run/databases';
import { exitWithReason } from '../../server/src/exitWithReason';

/** Ends a test run with one line if PostgreSQL is out of reach, before every test fails on it. */
export async function setup(): Promise<void> {
  await administer('select').catch(exitWithReason);
}
