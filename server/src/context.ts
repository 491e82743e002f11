import type { Pool } from 'pg';
import type { Mailer } from './mail/mailer';

/** What the routes and the background jobs work with. */
export interface ServerContext {
  pool: Pool;
  mailer: Mailer;
  /** Keys the hashes of codes and addresses. */
  secret: string;
  /** Where people reach this server, for the links in mail. */
  publicUrl: string | undefined;
  now: () => number;
}
