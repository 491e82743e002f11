import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import cors from '@fastify/cors';
import fastify from 'fastify';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import type { ReceivedMail } from './receivedMail';

export interface Mailbox {
  smtpUrl: string;
  /** Lists the newest mails as JSON. */
  url: string;
  /** The newest first. */
  mails: ReceivedMail[];
  /** While this is set, every recipient is refused with it. */
  refusal: { responseCode: number; message: string } | null;
  /** While this is set, a mail is kept at once, and acknowledged only when it settles. */
  acknowledgeAfter: Promise<unknown> | null;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox(
  readerOrigins: string[] = [],
  smtpOptions: SMTPServerOptions = {},
): Promise<Mailbox> {
  let received = 0;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) =>
      done(mailbox.refusal && Object.assign(new Error(), mailbox.refusal)),
    async onData(stream, { envelope }, done) {
      const raw = await buffer(stream).catch(() => null);
      if (!raw) return;
      const { subject = '', text = '', ...mail } = await PostalMime.parse(raw);
      const headers = Object.fromEntries(mail.headers.map(({ key, value }) => [key, value]));
      for (const { address: to } of envelope.rcptTo) {
        mailbox.mails.unshift({ id: ++received, at: Date.now(), to, subject, text, headers });
      }
      await mailbox.acknowledgeAfter;
      done();
    },
    ...smtpOptions,
  });
  // A sender that dies mid-mail is its own problem.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const web = fastify({ forceCloseConnections: true });
  await web.register(cors, { origin: readerOrigins });
  web.get('/', async () => mailbox.mails.slice(0, 20));

  const mailbox: Mailbox = {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    url: await web.listen({ host: '127.0.0.1', port: 0 }),
    mails: [],
    refusal: null,
    acknowledgeAfter: null,
    async stop() {
      await Promise.all([web.close(), new Promise<void>((resolve) => smtp.close(() => resolve()))]);
    },
  };
  return mailbox;
}
