import { expect, onTestFinished, test, vi } from 'vitest';
import { HeadlessPhone } from '../../../test/support/headlessPhone';
import { PGBOUNCER, startPgBouncer } from '../../../test/support/pgBouncer';
import { steadyReadings } from '../../../test/support/samples';
import { folderForSuite } from '../../../test/support/scratchFolder';
import { spawnServer } from '../../../test/support/serverProcess';
import { backendForSuite, rawCall } from '../../../test/support/serverSuite';
import { inSnapshot, inTransaction, openPool, rowsOf, type Queryable } from '../database/pool';

const backend = await backendForSuite();
const { pool } = backend.context;
const folder = folderForSuite();

const SETTINGS = [{ statement: '1min', idle: '1min', jit: 'off' }];
const settingsOf = (db: Queryable) =>
  rowsOf(
    db,
    `select current_setting('statement_timeout') as statement, current_setting('jit') as jit,
       current_setting('idle_in_transaction_session_timeout') as idle`,
  );

async function holdAccount(id: string) {
  const holder = await pool.connect();
  await holder.query(`begin; select from accounts where id = '${id}' for no key update`);
  return () => holder.query('rollback').then(() => holder.release());
}

test('every statement has its timeouts, and is prepared once', async () => {
  expect(await settingsOf(pool)).toEqual(SETTINGS);
  const prepared = await inSnapshot(pool, async (db) => {
    await settingsOf(db).then(() => settingsOf(db));
    return (await db.query(`select from pg_prepared_statements where statement like '%jit%'`)).rows;
  });
  expect(prepared).toHaveLength(1);
});

test("twelve phones that wait for one owner's row hold up nobody else, and then all sync", async () => {
  const { profile } = await backend.session();
  const waiters = await Promise.all(Array.from({ length: 12 }, () => backend.phone(profile.email)));
  const bystander = await backend.phone();
  for (const phone of [...waiters, bystander]) await phone.addVehicle();

  const release = await holdAccount(profile.id);
  const syncs = Promise.all(waiters.map((phone) => phone.sync()));
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(() => backend.rows(waiting), { interval: 5 }).not.toHaveLength(0);
  await bystander.sync();
  expect((await rawCall(backend, 'GET /health')).status).toBe(200);

  await release();
  await syncs;
  expect(await backend.rows('select from vehicles where owner_id = $1', [profile.id])).toHaveLength(
    12,
  );
});

test('a transaction gives up on a lock after ten seconds', async () => {
  const { profile } = await backend.session();
  onTestFinished(await holdAccount(profile.id));
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());

  const work = vi.fn((db: Queryable) => {
    vi.advanceTimersByTime(4000);
    return rowsOf(db, 'select from accounts where id = $1 for update', [profile.id]);
  });
  await expect(inTransaction(pool, work)).rejects.toThrow('lock timeout');
  expect(work).toHaveBeenCalledTimes(3);
});

test.skipIf(!PGBOUNCER)(
  'the server works behind PgBouncer, and leaves its sessions as they were',
  async () => {
    const pooler = await startPgBouncer(backend.environment.DATABASE_URL!, folder);
    const server = await spawnServer({ ...backend.environment, DATABASE_URL: pooler.url });
    const pooled = await openPool(pooler.url);
    onTestFinished(() => Promise.all([server.stop(), pooled.end()]).then(pooler.stop));

    const drive = async () => {
      const phone = await HeadlessPhone.signIn({ ...server, codeFor: backend.codeFor });
      const vehicleId = await phone.addVehicle();
      await phone.addReadings(vehicleId, steadyReadings(20));
      return (await phone.downloadHistory(vehicleId)).length;
    };
    expect(await Promise.all(Array.from({ length: 8 }, drive))).toEqual(Array(8).fill(20));
    expect(await inTransaction(pooled, settingsOf)).toEqual(SETTINGS);
    expect(await settingsOf(pooled)).not.toEqual(SETTINGS);
  },
);
