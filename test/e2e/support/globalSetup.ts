import { requireDatabase } from '../../../dev/run/databases';
import { exportWebBuild } from '../../support/webBuild';

export default async function globalSetup(): Promise<void> {
  await requireDatabase();
  exportWebBuild();
}
