import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import getPort from 'get-port';
import { exitWithReason } from '../../server/src/exitWithReason';
import { seedDepotTeam } from '../demo/depotTeam';
import { seedDemoData } from '../demo/seed';
import { dropDatabase } from './databases';
import { EXPO_CLI, EXPO_ENVIRONMENT } from './expoCli';
import { startLocalBackend, type LocalBackend } from './localBackend';

const DATABASE = 'cranklight_dev';

/** Expo must be told a port, and another program can take it first. So each try but the first picks anew. */
const APP_PORTS = [8081, 0, 0];

interface Running {
  appUrl: string;
  backend: LocalBackend;
  expo: ChildProcessByStdio<null, Readable, null>;
}

async function start(): Promise<Running> {
  for (const preferred of APP_PORTS) {
    const port = await getPort({ port: preferred });
    const appUrl = `http://localhost:${port}`;
    const backend = await startLocalBackend(DATABASE, {
      origins: [appUrl, `http://127.0.0.1:${port}`],
    });
    const urls = JSON.stringify({ api: backend.url, mailbox: backend.mailbox.url });
    const expo = spawn(
      process.execPath,
      [EXPO_CLI, 'start', 'dev', '--localhost', '--port', String(port)],
      {
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_WORKBENCH_URLS: urls },
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    process.on('exit', () => expo.kill());
    for await (const line of createInterface(expo.stdout)) {
      if (line.includes(appUrl)) return { appUrl, backend, expo };
    }
    await backend.stop();
  }
  throw new Error('Expo did not start.');
}

/** Fetching the bundle builds it, so that the page is ready when its address is printed. */
async function bundle(appUrl: string): Promise<void> {
  const page = await (await fetch(appUrl)).text();
  await (await fetch(new URL(/<script src="([^"]+)"/.exec(page)![1]!, appUrl))).text();
}

try {
  if (process.argv.includes('--reset')) await dropDatabase(DATABASE);
  const { appUrl, backend, expo } = await start();
  void Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), once(expo, 'exit')])
    .then(backend.stop)
    .then(() => process.exit(expo.exitCode ?? 0));

  console.log('Seeding the demo data and bundling the app…');
  expo.stdout.resume();
  await Promise.all([seedDemoData(backend).then(() => seedDepotTeam(backend)), bundle(appUrl)]);
  backend.mailbox.mails.length = 0;
  console.log(
    `\nCranklight is ready: ${appUrl}\n\nIts API is at ${backend.url}. Ctrl-C stops everything.`,
  );
  expo.stdout.pipe(process.stdout);
} catch (error) {
  exitWithReason(error);
}
