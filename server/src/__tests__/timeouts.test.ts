import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { test } from 'vitest';
import { startMailbox } from '../../../dev/run/mailbox';
import { createApiClient } from '../../../src/data/api/apiClient';
import { freshAddress } from '../../../test/support/headlessPhone';
import { backendForSuite, rawCall } from '../../../test/support/serverSuite';
import { createMailer } from '../mail/mailer';

// These wait in real time, so they wait side by side.
const QUIET = { settings: { LOG_LEVEL: 'silent' } };
const [slow, stuck] = [await backendForSuite(QUIET), await backendForSuite(QUIET)];
const LETTER = { subject: 'Hello', text: 'Hello' };
const NEVER = new Promise(() => undefined);

test.concurrent(
  'a mail that is acknowledged after 9 s is waited for, and says that a program wrote it',
  async ({ expect }) => {
    let acknowledged = false;
    slow.mailbox.acknowledgeAfter = sleep(9000).then(() => (acknowledged = true));
    await slow.context.mailer.send(freshAddress(), LETTER);
    expect(acknowledged).toBe(true);
    expect(slow.mailbox.mails).toMatchObject([{ headers: { 'auto-submitted': 'auto-generated' } }]);
  },
);

test.concurrent(
  'a code whose mail hangs is reported as not sent, and works if it arrives',
  async ({ expect }) => {
    const email = freshAddress();
    let acknowledge = () => {};
    stuck.mailbox.acknowledgeAfter = new Promise<void>((resolve) => (acknowledge = resolve));
    expect((await rawCall(stuck, 'POST /auth/request', { body: { email } })).status).toBe(503);
    acknowledge();
    const body = { email, code: await stuck.codeFor(email) };
    expect((await rawCall(stuck, 'POST /auth/verify', { body })).status).toBe(200);
  },
);

test.concurrent.for([
  ['after it has the whole mail counts as sent', {}, 'sent'],
  ['before that does not', { onRcptTo: () => undefined }, 'ETIMEDOUT'],
] as const)(
  'a mail server that falls silent %s',
  async ([, options, outcome], { expect, onTestFinished }) => {
    const mailbox = Object.assign(await startMailbox([], options), { acknowledgeAfter: NEVER });
    onTestFinished(mailbox.stop);
    const mailer = createMailer({
      SMTP_URL: `${mailbox.smtpUrl}?socketTimeout=5000`,
      MAIL_FROM: freshAddress(),
    });
    expect(
      await mailer.send(freshAddress(), LETTER).then(
        () => 'sent',
        ({ code }) => code,
      ),
    ).toBe(outcome);
  },
);

test.concurrent(
  'a request whose body never ends gets a 408',
  { timeout: 55_000 },
  async ({ expect }) => {
    const headers = { 'content-type': 'application/json', 'content-length': 100 };
    const unfinished = request(`${slow.url}/auth/request`, { method: 'POST', headers });
    unfinished.write('{');
    const [response] = await once(unfinished, 'response');
    expect(response.resume().statusCode).toBe(408);
  },
);

test.concurrent(
  'a reply whose body never ends counts as no link',
  async ({ expect, onTestFinished }) => {
    const server = createServer((_, response) => response.write('{')).listen(0, '127.0.0.1');
    await once(server, 'listening');
    onTestFinished(() => server.close().closeAllConnections());
    const api = createApiClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, slow);
    await expect(api('health', {})).rejects.toMatchObject({ timedOut: true });
  },
);
