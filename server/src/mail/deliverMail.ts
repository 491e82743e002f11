import type { FastifyBaseLogger } from 'fastify';
import type { ServerContext } from '../context';
import { inTransaction } from '../database/pool';
import { composeMail } from './composeMail';
import { claimDueMail, finishMail, postponeMail } from './outbox';

/** Sends every mail that is due. Rows leave only after SMTP took the mail, so a crash loses none. */
export async function deliverDueMail(
  { pool, mailer, now }: ServerContext,
  log: Pick<FastifyBaseLogger, 'warn'>,
  signal?: AbortSignal,
): Promise<void> {
  let mayBeMore = true;
  while (mayBeMore && !signal?.aborted) {
    mayBeMore = await inTransaction(pool, async (db) => {
      const rows = await claimDueMail(db, now());
      if (!rows[0]) return false;
      const letter = await composeMail(db, rows);
      try {
        if (letter) await mailer.send(rows[0].recipient, letter);
        await finishMail(db, rows);
      } catch (err) {
        log.warn({ err }, 'mail not sent');
        await (isUnknownRecipient(err) ? finishMail(db, rows) : postponeMail(db, rows, now()));
      }
      return true;
    });
  }
}

/** These statuses mean a mailbox that does not exist. Any other failure may be ours, and is retried. */
function isUnknownRecipient(error: unknown): boolean {
  const { command, response = '' } = error as { command?: string; response?: string };
  return command === 'RCPT TO' && /^5\d\d[ -]5\.1\.(1|2|3|6|10)\b/.test(response);
}
