import { createTransport } from 'nodemailer';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/common/time';
import type { ServerSettings } from '../settings';

/** Plain text, so that nothing a user typed can become markup. */
export interface Letter {
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  send(address: string, letter: Letter): Promise<void>;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** A mail server may scan a mail at length before it answers. */
export const SMTP_ANSWER_MS = 2 * MINUTE_MS;

/** A server that cannot be reached is reported before the phone stops waiting for its code. */
const SMTP_TIMEOUTS_MS = {
  dnsTimeout: 8 * SECOND_MS,
  connectionTimeout: 8 * SECOND_MS,
  greetingTimeout: 30 * SECOND_MS,
  socketTimeout: SMTP_ANSWER_MS,
};

/** Keeps out-of-office replies away. */
const SENT_BY_A_PROGRAM = { 'Auto-Submitted': 'auto-generated' };

export function createMailer({
  SMTP_URL,
  MAIL_FROM,
}: Pick<ServerSettings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const url = withSafeDefaults(SMTP_URL);
  return {
    async send(address, letter) {
      const transport = createTransport(url, { from: MAIL_FROM, headers: SENT_BY_A_PROGRAM });
      let handedOver = false;
      transport.use('stream', ({ message }, next) => {
        message.processFunc((body) => body.on('end', () => (handedOver = true)));
        next();
      });
      try {
        // As an object, since a comma in a string would make two recipients.
        await transport.sendMail({ to: { name: '', address }, ...letter });
      } catch (error) {
        // A server that took the whole mail and then fell silent has it, and a retry would double it.
        if (!handedOver || (error as NodeJS.ErrnoException).code !== 'ETIMEDOUT') {
          throw error;
        }
      }
    },
  };
}

/** nodemailer takes its options from the address's query. */
export function withSafeDefaults(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const inClear = LOOPBACK.test(url.hostname) && !url.searchParams.has('requireTLS');
  url.searchParams.set(inClear ? 'ignoreTLS' : 'requireTLS', 'true');
  for (const [timeout, ms] of Object.entries(SMTP_TIMEOUTS_MS)) {
    if (!url.searchParams.has(timeout)) url.searchParams.set(timeout, String(ms));
  }
  return url.href;
}
