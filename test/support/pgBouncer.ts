import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import getPort from 'get-port';
import type { CertificateFiles } from './certificate';

/** Debian installs it outside an ordinary user's PATH. */
export const PGBOUNCER = ['pgbouncer', '/usr/sbin/pgbouncer'].find(
  (program) => spawnSync(program, ['--version']).status === 0,
);

/** The real PgBouncer in transaction mode, with two connections to the database for all its clients. */
export async function startPgBouncer(databaseUrl: string, folder: string, tls?: CertificateFiles) {
  const { hostname, port: databasePort, username, password } = new URL(databaseUrl);
  const port = await getPort({ host: '127.0.0.1' });
  const [users, settings] = [join(folder, 'users'), join(folder, 'pgbouncer.ini')];
  writeFileSync(users, decodeURIComponent(`"${username}" "${password}"\n`));
  writeFileSync(
    settings,
    [
      '[databases]',
      `* = host=${hostname} port=${databasePort || 5432}`,
      '[pgbouncer]',
      'listen_addr = 127.0.0.1',
      `listen_port = ${port}`,
      'unix_socket_dir =',
      'auth_type = trust',
      `auth_file = ${users}`,
      'pool_mode = transaction',
      'default_pool_size = 2',
      'server_round_robin = 1',
      ...(tls
        ? [
            'client_tls_sslmode = require',
            `client_tls_cert_file = ${tls.cert}`,
            `client_tls_key_file = ${tls.key}`,
          ]
        : []),
    ].join('\n'),
  );
  // It refuses to run as root.
  const asRoot = process.getuid?.() === 0;
  if (asRoot) chmodSync(folder, 0o711);
  const child = spawn(PGBOUNCER!, [...(asRoot ? ['--user', 'nobody'] : []), settings]);
  const closed = once(child, 'close');
  await new Promise((resolve, reject) => {
    const log: string[] = [];
    void closed.then(() => reject(new Error(log.join('\n'))));
    createInterface(child.stderr).on('line', (line) => {
      log.push(line);
      if (line.includes('process up')) resolve(line);
    });
  });
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}`, search: '' }).href,
    async stop() {
      child.kill('SIGKILL');
      await closed;
    },
  };
}
