import { setup as requireDatabase } from '../../support/requireDatabase';
import { exportWebBuild } from '../../support/webBuild';

export default async function globalSetup(): Promise<void> {
  await requireDatabase();
  exportWebBuild();
}
