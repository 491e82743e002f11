import { randomBytes } from 'node:crypto';
import { readServerSettings } from '../../server/src/settings';
import { startServer, type RunningServer } from '../../server/src/startServer';
import type { Backend } from '../../test/support/headlessPhone';
import { ensureDatabase } from './databases';
import { startMailbox, type Mailbox } from './mailbox';
import { newestCodeIn } from './receivedMail';

export interface LocalBackend extends Backend, RunningServer {
  mailbox: Mailbox;
  /** What another server needs to run on the same database. */
  environment: Record<string, string>;
}

export interface BackendOptions {
  /** Where the app's pages are served from. */
  origins?: string[];
  now?: () => number;
  settings?: Record<string, string>;
}

/** The real server on loopback, sending its mail to a mailbox beside it. */
export async function startLocalBackend(
  database: string,
  { origins = [], now, settings }: BackendOptions,
): Promise<LocalBackend> {
  const databaseUrl = await ensureDatabase(database);
  const mailbox = await startMailbox(origins);
  const environment = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Cranklight <no-reply@cranklight.test>',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    PORT: '0',
    ALLOWED_ORIGINS: origins.join(),
    LOG_LEVEL: 'error',
    ...settings,
  };
  const skipRemovalLog = (): void => undefined;
  const server = await startServer(readServerSettings(environment), now, skipRemovalLog);
  // Its port is known only now.
  server.context.publicUrl ??= server.url;
  return {
    ...server,
    mailbox,
    environment,
    fetch: (url, init) => fetch(url, init),
    codeFor: async (email) => newestCodeIn(mailbox.mails, email) ?? '',
    stop: () => server.stop().then(mailbox.stop),
  };
}
