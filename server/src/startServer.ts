import { HOUR_MS, SECOND_MS } from '../../src/domain/common/time';
import { buildApp } from './app';
import type { ServerContext } from './context';
import { deleteExpired } from './database/deleteExpired';
import { openPool } from './database/pool';
import { deliverDueMail } from './mail/deliverMail';
import { createMailer } from './mail/mailer';
import { migrate } from './migrate';
import { eraseReadings } from './readings/readingRepository';
import { keepRemovalLog, type LoggedRemoval } from './removals/removalLog';
import { repeatJob } from './repeatJob';
import type { ServerSettings } from './settings';

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Lets requests and mail that are under way finish. */
  stop(): Promise<void>;
}

/** A line among the other logs, whatever their level. */
function printRemoval(removal: LoggedRemoval): void {
  console.log(JSON.stringify({ time: Date.now(), removal }));
}

export async function startServer(
  settings: ServerSettings,
  now = Date.now,
  logRemoval = printRemoval,
): Promise<RunningServer> {
  const pool = await openPool(settings.DATABASE_URL);
  await migrate(pool);
  keepRemovalLog(pool, settings.AUTH_SECRET, logRemoval);
  const context = {
    pool,
    mailer: createMailer(settings),
    secret: settings.AUTH_SECRET,
    publicUrl: settings.PUBLIC_URL,
    now,
  };
  const app = await buildApp(context, settings);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });

  const stopJobs = [
    repeatJob(app.log, 2 * SECOND_MS, (signal) => deliverDueMail(context, app.log, signal)),
    repeatJob(app.log, SECOND_MS, (signal) => eraseReadings(pool, signal)),
    repeatJob(app.log, HOUR_MS, () => deleteExpired(pool, now())),
  ];
  const stop = async (): Promise<void> => {
    await Promise.all([app.close(), ...stopJobs.map((stopJob) => stopJob())]);
    await pool.end();
  };
  return { url, context, stop };
}
