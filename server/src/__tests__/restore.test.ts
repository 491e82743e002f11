import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../../dev/run/databases';
import { HeadlessPhone } from '../../../test/support/headlessPhone';
import { steadyReadings } from '../../../test/support/samples';
import { folderForSuite } from '../../../test/support/scratchFolder';
import { runServerCommand, spawnServer } from '../../../test/support/serverProcess';
import { backendForSuite, rawCall } from '../../../test/support/serverSuite';
import { testDatabaseName } from '../../../test/support/testBackend';
import { inTransaction } from '../database/pool';
import { keepRemovalLog, logDeletedVehicles, type LoggedRemoval } from '../removals/removalLog';

const backend = await backendForSuite();
const folder = folderForSuite();
const [DUMP, LOG] = [join(folder, 'cranklight.dump'), join(folder, 'server.log')];

// The client programs may be missing, or older than the server.
const CAN_DUMP =
  spawnSync('pg_dump', ['--schema-only', backend.environment.DATABASE_URL]).status === 0;

test.skipIf(!CAN_DUMP)(
  'after a dump is restored, the log removes again what was removed since, and no more',
  async () => {
    let server = await spawnServer(backend.environment);
    const restoredName = testDatabaseName();
    onTestFinished(() => server.stop('SIGKILL').then(() => dropDatabase(restoredName)));
    const link = {
      url: '',
      fetch: (path: string, init: RequestInit) => fetch(server.url + path, init),
    };
    const newPhone = async (email?: string) =>
      HeadlessPhone.launch(link, await backend.session(email));
    const [owner, removed, returned, manager, leaver] = await Promise.all(
      Array.from({ length: 5 }, () => newPhone()),
    );
    const stolen = await backend.session(owner.email);

    const [id, scrapped] = [
      await owner.addVehicle({ name: 'Kept' }),
      await owner.addVehicle({ name: 'Scrapped' }),
    ];
    await owner.addReadings(id, steadyReadings(30));
    await owner.sync();
    const invite = ({ email }: HeadlessPhone) =>
      owner.api('invite', { params: { id }, body: { email } });
    const remove = ({ email }: HeadlessPhone) =>
      owner.api('revokeInvites', { body: { vehicleIds: [id], email } });
    for (const step of [invite, remove, invite]) await step(returned);
    await invite(removed);
    await owner.api('nameManager', { body: { email: manager.email } });
    execFileSync('pg_dump', [
      '--format=custom',
      `--file=${DUMP}`,
      backend.environment.DATABASE_URL,
    ]);

    await remove(removed);
    await owner.api('removeManager', { body: { email: manager.email } });
    await owner.api('signOutOthers', {});
    await owner.submit({ type: 'vehicle.delete', vehicleId: scrapped, data: {} });
    await owner.sync();
    await leaver.api('deleteAccount', {});
    await server.stop();
    expect(server.log.join()).not.toContain('@');
    // Half as journald prints them, and half as Docker stores them.
    const collected = server.log.map((log, place) =>
      place % 2 ? `Jan 08 host node[7]: ${log}` : JSON.stringify({ log }),
    );
    writeFileSync(LOG, collected.join('\r\n'));

    const environment = {
      ...backend.environment,
      DATABASE_URL: await ensureDatabase(restoredName),
    };
    execFileSync('pg_restore', ['--no-owner', `--dbname=${environment.DATABASE_URL}`, DUMP]);
    const reapply = (changes = {}) =>
      runServerCommand('admin', ['reapply-removals', LOG], { ...environment, ...changes });
    expect(reapply({ AUTH_SECRET: 'x'.repeat(32) })).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/Not applied: 8, .* another AUTH_SECRET/),
    });
    expect([reapply().stdout, reapply().stdout]).toEqual([
      'Removals applied again: 7. Already in the database: 1.\n',
      'Removals applied again: 0. Already in the database: 8.\n',
    ]);

    server = await spawnServer(environment);
    await owner.addVehicle({ name: 'New' });
    expect(await owner.downloadHistory(id)).toHaveLength(30);
    const namesSeenBy = (phone: HeadlessPhone) =>
      phone
        .sync()
        .then(() => [...phone.replica.state().vehicles.values()].map(({ name }) => name).sort());
    expect(await Promise.all([owner, returned, removed, manager].map(namesSeenBy))).toEqual([
      ['Kept', 'New'],
      ['Kept'],
      [],
      [],
    ]);
    for (const { token } of [stolen, leaver.session]) {
      expect((await rawCall(server, 'POST /sync', { token, body: {} })).status).toBe(401);
    }
  },
);

test('a removal that is rolled back is not logged', async () => {
  const { pool, secret } = backend.context;
  const [undone, done] = [randomUUID(), randomUUID()];
  const logged: LoggedRemoval[] = [];
  keepRemovalLog(pool, secret, (removal) => logged.push(removal));
  const failing = inTransaction(pool, (db) =>
    logDeletedVehicles(db, [undone]).then(() => db.query('select 1 / 0')),
  );
  await expect(failing).rejects.toThrow('division by zero');
  await inTransaction(pool, (db) => logDeletedVehicles(db, [done]));
  expect(logged).toMatchObject([{ kind: 'vehicle', of: done }]);
});
