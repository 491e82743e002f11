import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { exitWithReason } from '../../server/src/exitWithReason';
import { seedDemoData } from '../demo/seed';
import { dropDatabase } from './databases';
import { EXPO_CLI, EXPO_ENVIRONMENT } from './expoCli';
import { startLocalBackend } from './localBackend';

const DATABASE = 'cranklight_dev';

/** Fetching the bundle builds it, so that the page is ready when its address is printed. */
async function untilBundled(appUrl: string): Promise<void> {
  for (;;) {
    const page = await fetch(appUrl).then(
      (reply) => reply.text(),
      () => '',
    );
    const bundle = /<script src="([^"]+)"/.exec(page)?.[1];
    if (bundle) return void (await (await fetch(new URL(bundle, appUrl))).text());
    await sleep(300);
  }
}

try {
  if (process.argv.includes('--reset')) await dropDatabase(DATABASE);
  const [appPort, apiPort] = [await getPort({ port: 8081 }), await getPort({ port: 3000 })];
  const appUrl = `http://localhost:${appPort}`;
  const backend = await startLocalBackend(DATABASE, {
    origins: [appUrl, `http://127.0.0.1:${appPort}`],
    settings: { PORT: String(apiPort) },
  });

  const urls = JSON.stringify({ api: backend.url, mailbox: backend.mailbox.url });
  const expo = spawn(
    process.execPath,
    [EXPO_CLI, 'start', 'dev', '--localhost', '--port', String(appPort)],
    {
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_WORKBENCH_URLS: urls },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  process.on('exit', () => expo.kill());
  void Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), once(expo, 'exit')])
    .then(backend.stop)
    .then(() => process.exit(expo.exitCode ?? 0));

  console.log('Seeding the demo data and bundling the app…');
  expo.stdout.resume();
  await Promise.all([seedDemoData(backend), untilBundled(appUrl)]);
  backend.mailbox.mails.length = 0;
  console.log(
    `\nCranklight is ready: ${appUrl}\n\nIts API is at ${backend.url}. Ctrl-C stops everything.`,
  );
  expo.stdout.pipe(process.stdout);
} catch (error) {
  exitWithReason(error);
}
