import { requireDatabase } from '../../dev/run/databases';
import { buildServer } from './serverProcess';

export async function setup(): Promise<void> {
  await requireDatabase();
  buildServer();
}
