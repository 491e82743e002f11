import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:https';
import type { SMTPServerOptions } from 'smtp-server';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startMailbox } from '../../../dev/run/mailbox';
import {
  HAS_OPENSSL,
  makeCertificate,
  type CertificateFiles,
} from '../../../test/support/certificate';
import { freshAddress } from '../../../test/support/headlessPhone';
import { PGBOUNCER, startPgBouncer } from '../../../test/support/pgBouncer';
import { folderForSuite } from '../../../test/support/scratchFolder';
import { spawnServer } from '../../../test/support/serverProcess';
import { backendForSuite, rawCall } from '../../../test/support/serverSuite';
import { openPool } from '../database/pool';

const backend = await backendForSuite();
const folder = folderForSuite();

async function serverWith(settings: Record<string, string>) {
  const server = await spawnServer({ ...backend.environment, ...settings });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

describe.skipIf(!HAS_OPENSSL)('with a certificate', () => {
  let files: CertificateFiles;
  beforeAll(() => void (files = makeCertificate(folder)));

  test('the server answers HTTPS, and nothing in clear', async () => {
    const { url } = await serverWith({ TLS_CERT_FILE: files.cert, TLS_KEY_FILE: files.key });
    const [response] = await once(
      get(`${url}/health`, { ca: readFileSync(files.cert) }),
      'response',
    );
    expect(response.resume().statusCode).toBe(200);
    await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow();
  });

  test.each([
    ['is trusted', true, [], [200, [['maker', 'p@ss/word', 'encrypted']]]],
    ['is not trusted', false, [], [503, []]],
    ['offers no STARTTLS', true, ['STARTTLS'], [503, []]],
  ])(
    'a mail server that %s gets the password encrypted, or not at all',
    async (_, trusted, disabledCommands, expected) => {
      const logins: unknown[] = [];
      const options: SMTPServerOptions = {
        cert: readFileSync(files.cert),
        key: readFileSync(files.key),
        disabledCommands,
        allowInsecureAuth: true,
        onAuth({ username, password }, { secure }, done) {
          logins.push([username, password, secure ? 'encrypted' : 'in clear']);
          done(null, { user: username });
        },
      };
      const mailbox = await startMailbox([], options);
      onTestFinished(mailbox.stop);
      const server = await serverWith({
        // Any host but loopback gets requireTLS unasked.
        SMTP_URL: `${mailbox.smtpUrl.replace('//', '//maker:p%40ss%2Fword@')}?requireTLS=true`,
        NODE_EXTRA_CA_CERTS: trusted ? files.cert : '',
      });
      const { status } = await rawCall(server, 'POST /auth/request', {
        body: { email: freshAddress() },
      });
      expect([status, logins]).toEqual(expected);
    },
  );

  test.skipIf(!PGBOUNCER)(
    'the database is believed only once sslrootcert names its authority',
    async () => {
      const pooler = await startPgBouncer(backend.environment.DATABASE_URL, folder, files);
      onTestFinished(pooler.stop);
      const url = `${pooler.url}?sslmode=verify-full`;
      await expect(openPool(url)).rejects.toThrow(/self.signed certificate/);
      await (await openPool(`${url}&sslrootcert=${files.cert}`)).end();
    },
  );
});
