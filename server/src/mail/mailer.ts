import { createTransport } from 'nodemailer';
import type { ServerSettings } from '../settings';

/** Plain text, so that nothing a user typed can become markup. */
export interface Letter {
  subject: string;
  text: string;
}

export interface Mailer {
  send(address: string, letter: Letter): Promise<void>;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Short enough for a failed sign-in mail to be reported before the phone gives up. */
const SMTP_TIMEOUT_MS = 8000;

export function createMailer({
  SMTP_URL,
  MAIL_FROM,
}: Pick<ServerSettings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport(withSafeDefaults(SMTP_URL));
  return {
    async send(address, letter) {
      // As an object, since a comma in a string would make two recipients.
      await transport.sendMail({ from: MAIL_FROM, to: { name: '', address }, ...letter });
    },
  };
}

/** nodemailer takes its options from the address's query. */
export function withSafeDefaults(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  url.searchParams.set(LOOPBACK.test(url.hostname) ? 'ignoreTLS' : 'requireTLS', 'true');
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout', 'dnsTimeout']) {
    url.searchParams.set(timeout, String(SMTP_TIMEOUT_MS));
  }
  return url.href;
}
