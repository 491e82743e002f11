import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { freshAddress, HeadlessPhone } from '../support/headlessPhone';
import { freshSerial, sampleDeadline, sampleReading, steadyReadings } from '../support/samples';
import { spawnServer, type ServerProcess } from '../support/serverProcess';
import { backendForSuite, rawCall } from '../support/serverSuite';

const backend = await backendForSuite();
const SPAWNED = `datname = current_database() and application_name = 'spawned'`;

async function startProcess() {
  const DATABASE_URL = Object.assign(new URL(backend.environment.DATABASE_URL), {
    search: 'application_name=spawned',
  }).href;
  const server = await spawnServer({ ...backend.environment, DATABASE_URL });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

const phoneAt = async (server: ServerProcess, email?: string) =>
  HeadlessPhone.launch(server, await backend.session(email));

await backend.rows(`
  create function stall() returns trigger language plpgsql set lock_timeout = 0
    as 'begin perform pg_advisory_xact_lock_shared(hashtext(new.owner_id::text)); return null; end';
  create trigger stall after insert or update on vehicles for each row execute function stall()`);

/** Starts a sync and holds it inside its transaction, just after it has written a vehicle. */
async function stalledSync(phone: HeadlessPhone) {
  const blocker = await backend.context.pool.connect();
  await blocker.query(
    `begin; select pg_advisory_xact_lock(hashtext('${phone.session.profile.id}'))`,
  );
  const outcome = phone.sync().then(
    () => 'synced',
    () => 'failed',
  );
  await expect
    .poll(
      () =>
        backend.rows(`select from pg_stat_activity where ${SPAWNED} and wait_event_type = 'Lock'`),
      { timeout: 10_000 },
    )
    .toHaveLength(1);
  return async () => {
    await blocker.query('rollback');
    blocker.release();
    return outcome;
  };
}

async function phoneWithQueue(server: ServerProcess) {
  const phone = await phoneAt(server);
  const vehicleId = await phone.addVehicle();
  await phone.addReadings(vehicleId, steadyReadings(700));
  await phone.submit({ type: 'reminder.create', vehicleId, data: sampleDeadline() });
  return { phone, vehicleId };
}

test('a cursor skips no transaction that commits out of order', async () => {
  const server = await startProcess();
  const [slow, quick, viewer] = [
    await phoneAt(server),
    await phoneAt(server),
    await backend.phone(),
  ];
  const slowsOther = await phoneAt(server, slow.email);
  const ids = [await slow.addVehicle(), await quick.addVehicle(), await slowsOther.addVehicle()];
  for (const [place, owner] of [slow, quick, slowsOther].entries()) {
    await owner.sync();
    await owner.api('invite', { params: { id: ids[place] }, body: { email: viewer.email } });
    await owner.submit({ type: 'vehicle.edit', vehicleId: ids[place], data: { name: 'New' } });
  }
  const namesSeen = () =>
    viewer.sync().then(() => ids.map((id) => viewer.replica.vehicle(id).name));

  await slow.addReadings(ids[0], steadyReadings(1));
  const finishSlow = await stalledSync(slow);
  const behindIt = slowsOther.sync();
  await quick.sync();
  expect(await namesSeen()).toEqual(['Van', 'New', 'Van']);

  await Promise.all([finishSlow(), behindIt]);
  expect(await namesSeen()).toEqual(['New', 'New', 'New']);
});

test('a server killed mid-sync keeps nothing of it, and the retry lands once', async () => {
  const server = await startProcess();
  const { phone, vehicleId } = await phoneWithQueue(server);
  const finish = await stalledSync(phone);
  await server.stop('SIGKILL');
  expect(await finish()).toBe('failed');
  expect(await backend.rows('select from vehicles where id = $1', [vehicleId])).toEqual([]);

  const relaunched = await HeadlessPhone.launch(await startProcess(), phone.session, {
    storage: phone.storage,
  });
  expect(await relaunched.downloadHistory(vehicleId)).toHaveLength(700);
  expect(relaunched.replica.vehicle(vehicleId).reminders).toHaveLength(1);
});

test('a server that is told to stop finishes the sync that it has begun', async () => {
  const server = await startProcess();
  const finish = await stalledSync((await phoneWithQueue(server)).phone);
  const stopped = server.stop('SIGTERM');
  await expect
    .poll(() =>
      rawCall(server, 'GET /health').then(
        ({ status }) => status,
        () => 'closed',
      ),
    )
    .not.toBe(200);
  expect([await finish(), await stopped]).toEqual(['synced', 0]);
});

test('a connection that never asks anything does not hold up a stop', async () => {
  const server = await startProcess();
  await once(connect(Number(new URL(server.url).port), '127.0.0.1'), 'connect');
  await rawCall(server, 'GET /health');
  void server.stop('SIGTERM');
  await expect.poll(() => server.child.exitCode).toBe(0);
});

test('database connections cut under load lose and double nothing', async () => {
  const server = await startProcess();
  let cuts = 0;
  let failures = 0;
  const cutting = () => cuts < 200 && failures < 20;

  async function drive(phone: HeadlessPhone) {
    const vehicleId = await phone.addVehicle();
    const taken = [];
    for (const reading of steadyReadings(2000)) {
      if (!cutting()) break;
      await phone.record(vehicleId, reading);
      taken.push(reading);
      await phone.sync().catch(() => failures++);
    }
    return { phone, vehicleId, taken };
  }
  const phones = await Promise.all(Array.from({ length: 12 }, () => phoneAt(server)));
  const drives = Promise.all(phones.map(drive));
  for (; cutting(); cuts++) {
    await backend.rows(`select pg_terminate_backend(pid) from pg_stat_activity where ${SPAWNED}`);
    await sleep(200);
  }

  for (const { phone, vehicleId, taken } of await drives) {
    expect(await phone.downloadHistory(vehicleId)).toEqual(taken);
  }
  expect([failures >= 20, server.child.exitCode]).toEqual([true, null]);
});

test('two servers on one database apply a write once, give a sensor one owner, and share the limits', async () => {
  const servers = await Promise.all([startProcess(), startProcess()]);
  const { phone, vehicleId } = await phoneWithQueue(servers[0]);
  const { writes } = await phone.replica.nextUpload(Infinity);
  const replies = await Promise.all(
    servers.map((server) =>
      rawCall(server, 'POST /sync', { token: phone.session.token, body: { writes } }),
    ),
  );
  for (const { body } of replies) {
    expect(body).toMatchObject({
      results: writes.map(() => ({ status: 200 })),
      vehicles: [{ id: vehicleId, historyVersion: 700, reminders: { length: 1 } }],
    });
  }

  const serial = freshSerial();
  const rivals = await Promise.all(servers.map(phoneWithQueue));
  for (const rival of rivals) await rival.phone.sync();
  const pairings = rivals.map((rival) =>
    rival.phone
      .api('pairSensor', { body: { vehicleId: rival.vehicleId, serial, kind: 'kit' } })
      .then(
        () => 'paired',
        ({ reason }) => reason,
      ),
  );
  expect((await Promise.all(pairings)).sort()).toEqual(['paired', 'sensorTaken']);

  const body = { email: freshAddress() };
  const asked = await Promise.all(
    Array.from({ length: 8 }, (_, turn) =>
      rawCall(servers[turn % 2], 'POST /auth/request', { body }),
    ),
  );
  expect(asked.filter(({ status }) => status === 200)).toHaveLength(5);
});

test('mail that a killed server left in the outbox is sent by another', async () => {
  const server = await startProcess();
  const phone = await phoneAt(server);
  await backend.session(phone.email);
  await phone.addReadings(await phone.addVehicle(), [sampleReading(Date.now(), { socPct: 5 })]);
  await phone.sync();
  await server.stop('SIGKILL');

  await backend.rows(`update outbox set due_at = now() where recipient = $1`, [phone.email]);
  await expect
    .poll(() => backend.mailbox.mails.filter(({ to }) => to === phone.email))
    .toHaveLength(1);
});
