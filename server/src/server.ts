import { once } from 'node:events';
import { exitWithReason } from './exitWithReason';
import { readServerSettings } from './settings';
import { startServer } from './startServer';

try {
  const server = await startServer(readServerSettings(process.env));
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.stop();
} catch (error) {
  exitWithReason(error);
}
