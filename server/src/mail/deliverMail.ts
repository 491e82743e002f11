import type { FastifyBaseLogger } from 'fastify';
import type { ServerContext } from '../context';
import { inTransaction } from '../database/pool';
import { claimDueMail, finishMail, postponeMail } from './claimMail';
import { composeMail } from './composeMail';

/**
 * Sends every mail that is due. Rows leave only after SMTP took the mail, so a crash loses none.
 * No transaction stays open meanwhile, so a slow mail server can take its time.
 */
export async function deliverDueMail(
  context: ServerContext,
  log: Pick<FastifyBaseLogger, 'warn'>,
  signal?: AbortSignal,
): Promise<void> {
  const { pool, mailer, now } = context;
  while (!signal?.aborted) {
    const rows = await inTransaction(pool, (db) => claimDueMail(db, now()));
    if (!rows[0]) return;
    let settled = true;
    try {
      const letter = await composeMail(context, rows);
      if (letter) await mailer.send(rows[0].recipient, letter);
    } catch (err) {
      log.warn({ err }, 'mail not sent');
      settled = isUnknownRecipient(err);
    }
    await (settled ? finishMail(pool, rows) : postponeMail(pool, rows, now()));
  }
}

/** These statuses mean a mailbox that does not exist. Any other failure may be ours, and is retried. */
function isUnknownRecipient(error: unknown): boolean {
  const { command, response = '' } = error as { command?: string; response?: string };
  return command === 'RCPT TO' && /^5\d\d[ -]5\.1\.(1|2|3|6|10)\b/.test(response);
}
