import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { LIMITS } from '../../../src/domain/common/limits';
import { packReadings } from '../../../src/domain/records/readingColumns';
import { sampleDeadline, steadyReadings } from '../../../test/support/samples';
import { backendForSuite, rawCall, rawWrite } from '../../../test/support/serverSuite';

const backend = await backendForSuite();
const phone = await backend.phone();
const vehicleId = await phone.addVehicle();
await phone.sync();

const sync = (body: unknown, headers?: Record<string, string>) =>
  rawCall(backend, 'POST /sync', { token: phone.session.token, body, headers });
const resultsOf = async (...writes: object[]) => (await sync({ writes })).body.results;
const bodyOf = (bytes: number) => Buffer.from('{}'.padEnd(bytes));
const GZIPPED = { 'content-encoding': 'gzip' };

test('a body is limited, after decompression too', async () => {
  expect((await sync(bodyOf(LIMITS.bodyBytes))).status).toBe(200);
  expect((await sync(gzipSync(bodyOf(LIMITS.bodyBytes)), GZIPPED)).status).toBe(200);
  const tooLarge = {
    status: 413,
    body: { reason: 'tooLarge', message: 'A body is at most 1048576 bytes' },
  };
  expect(await sync(bodyOf(LIMITS.bodyBytes + 1))).toMatchObject(tooLarge);
  expect(await sync(gzipSync(bodyOf(100 * LIMITS.bodyBytes)), GZIPPED)).toMatchObject(tooLarge);
});

test.each([
  [
    'nesting',
    Buffer.from(`{"x":${'['.repeat(200_000)}${']'.repeat(200_000)}}`),
    /at most 12 levels/,
  ],
  ['501 writes', { writes: Array.from({ length: 501 }, () => ({ id: '' })) }, /writes.*500/],
  ['broken JSON', Buffer.from('{"writes":'), /JSON/],
  ['no body', undefined, /expected object/],
])('%s gets a 400 with its reason', async (_, body, message) => {
  expect(await sync(body)).toMatchObject({
    status: 400,
    body: { reason: 'invalid', message: expect.stringMatching(message) },
  });
});

test('a body that is not the gzip it claims to be gets a 400', async () => {
  expect((await sync(bodyOf(100), GZIPPED)).status).toBe(400);
});

test('a batch holds 500 readings, and a vehicle 500 open deadlines', async () => {
  const batchOf = (count: number) =>
    rawWrite('readings.add', vehicleId, packReadings(steadyReadings(count)));
  expect(await resultsOf(batchOf(500), batchOf(501), batchOf(0))).toMatchObject([
    { status: 200 },
    { status: 400 },
    { status: 400 },
  ]);

  const deadline = () => rawWrite('reminder.create', vehicleId, sampleDeadline());
  expect((await resultsOf(...Array.from({ length: 500 }, deadline))).at(-1).status).toBe(200);
  expect(await resultsOf(deadline())).toMatchObject([
    { status: 422, message: 'A vehicle has at most 500 open deadlines' },
  ]);
});

test('a vehicle has 100 viewers at most', async () => {
  await backend.rows(
    `insert into invites select $1, n || '@example.com', gen_random_uuid(), $2, 'pending' from generate_series(1, 99) n`,
    [vehicleId, phone.session.profile.id],
  );
  const invite = (email: string) =>
    phone.api('invite', { params: { id: vehicleId }, body: { email } });
  await invite('100@example.com');
  await expect(invite('101@example.com')).rejects.toMatchObject({ reason: 'limitReached' });
});

test('an account owns 20,000 vehicles at most', async () => {
  await backend.rows(
    `insert into vehicles
     select copy.* from vehicles, (select gen_random_uuid() as id from generate_series(3, $1)) fresh,
       jsonb_populate_record(vehicles, to_jsonb(fresh)) copy`,
    [LIMITS.vehiclesPerOwner],
  );
  const create = () => rawWrite('vehicle.create', randomUUID(), { name: 'Van', type: 'car' });
  expect(await resultsOf(create(), create())).toMatchObject([
    { status: 200 },
    { status: 422, reason: 'limitReached' },
  ]);
});

test('replies carry security headers, and no other site may read them', async () => {
  const { headers } = await sync({}, { origin: 'https://elsewhere.example' });
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.stringContaining('max-age='),
  });
  expect(headers.has('access-control-allow-origin')).toBe(false);
});
