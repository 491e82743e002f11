import { createHash } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { dumpRows } from '../../../test/support/databaseDump';
import { freshAddress, signInAt } from '../../../test/support/headlessPhone';
import { backendForSuite, rawCall } from '../../../test/support/serverSuite';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/common/time';
import { SESSION_IDLE_MS } from '../auth/sessions';
import { deleteExpired } from '../database/deleteExpired';

const backend = await backendForSuite({
  settings: { LOG_LEVEL: 'silent' },
});
const { pool } = backend.context;

// Documentation addresses, only ever written in a header, as a proxy on the server's host would.
const [HOME_IP, STRANGER_IP] = ['192.0.2.1', '2001:db8::1'];

let email: string;
beforeEach(() => {
  email = freshAddress();
  backend.travel(2 * DAY_MS);
});

const post = (path: string, body: object, ip: string) =>
  rawCall(backend, `POST ${path}`, { body, headers: { 'x-forwarded-for': ip } });
const ask = async (ip = HOME_IP) => (await post('/auth/request', { email }, ip)).status;
const enter = async (code: string, ip = HOME_IP) =>
  (await post('/auth/verify', { email, code }, ip)).status;
const enterMailed = async () => enter(await backend.codeFor(email));

async function guess(times: number, ip = HOME_IP) {
  const wrong = (await backend.codeFor(email)) === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: times }, () => enter(wrong, ip)));
}

describe('a code', () => {
  test.each([
    [9.9, 200],
    [10, 400],
  ])('after %d minutes gives %i', async (minutes, status) => {
    await ask();
    backend.travel(minutes * MINUTE_MS);
    expect(await enterMailed()).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries at once gives %i', async (tries, status) => {
    await ask();
    await guess(tries);
    expect(await enterMailed()).toBe(status);
  });

  test('is compared five times at most, however many tries come at once', async () => {
    await ask();
    await guess(40);
    expect(
      await backend.rows('select tries from sign_in_codes order by expires_at desc limit 1'),
    ).toEqual([{ tries: 5 }]);
  });

  test('signs in once, also when it is sent five times at once', async () => {
    await ask();
    const statuses = await Promise.all(Array.from({ length: 5 }, enterMailed));
    expect(statuses.sort()).toEqual([200, 400, 400, 400, 400]);
  });

  test('is stored neither in clear nor as a plain hash, and nor is its address', async () => {
    await ask();
    const secrets = [await backend.codeFor(email), email];
    const stored = JSON.stringify(await dumpRows(pool));
    for (const secret of secrets) {
      expect(stored).not.toContain(`"${secret}"`);
      expect(stored).not.toContain(createHash('sha256').update(secret).digest('hex'));
    }
  });
});

describe('the limits', () => {
  test("keep an address's failures when it asks again, and lift after 15 minutes", async () => {
    for (let round = 0; round < 2; round++) await ask().then(() => guess(5));
    await ask();
    expect(await enterMailed()).toBe(429);
    backend.travel(15 * MINUTE_MS);
    await ask();
    expect(await enterMailed()).toBe(200);
  });

  test('do not let a stranger who keeps trying lock an address out for an hour', async () => {
    for (let quarter = 0; quarter < 4; quarter++) {
      backend.travel(15 * MINUTE_MS);
      for (let round = 0; round < 6; round++) {
        await ask(STRANGER_IP).then(() => guess(3, STRANGER_IP));
      }
    }
    expect([await ask(), await enterMailed()]).toEqual([200, 200]);
  });

  test('let 40 drivers behind one IP sign in, each with a second code and a typo', async () => {
    const codes = new Set();
    for (let driver = 0; driver < 40; driver++) {
      email = freshAddress();
      expect([await ask(), await ask(), ...(await guess(1)), await enterMailed()]).toEqual([
        200, 200, 400, 200,
      ]);
      codes.add(await backend.codeFor(email));
    }
    expect(codes.size).toBeGreaterThan(37);
  });

  test('cannot be dodged with a forged forwarding header, or a neighbouring IPv6 address', async () => {
    await ask();
    for (const forged of ['127.0.3.1', '127.0.3.2']) {
      await guess(10, `${forged}, ${STRANGER_IP}`);
      backend.travel(15 * MINUTE_MS);
    }
    expect(await guess(1, '127.0.3.3, 2001:db8::2')).toEqual([429]);
  });

  test('cover invites', async () => {
    const owner = await backend.phone();
    const id = await owner.addVehicle();
    await owner.sync();
    const invite = () => owner.api('invite', { params: { id }, body: { email } });
    for (let count = 0; count < 30; count++) await invite();
    await expect(invite()).rejects.toMatchObject({ reason: 'tooManyRequests' });
  });
});

test('no reply tells whether an account exists', async () => {
  const repliesFor = async (address: string) => {
    const replies = [
      await post('/auth/verify', { email: address, code: '123456' }, HOME_IP),
      await post('/auth/request', { email: address }, HOME_IP),
    ];
    return replies.map(({ status, body }) => ({ status, body }));
  };
  await backend.session(email);
  expect(await repliesFor(email)).toEqual(await repliesFor(freshAddress()));
});

test('with SMTP down, sign-in says so, and works again at once afterwards', async () => {
  backend.mailbox.refusal = { responseCode: 451, message: 'Try later' };
  for (let attempt = 0; attempt < 7; attempt++) expect(await ask()).toBe(503);
  backend.mailbox.refusal = null;
  expect([await ask(), await enterMailed()]).toEqual([200, 200]);
});

test('a token has 256 bits, is stored hashed, and expires only when unused', async () => {
  const { token } = await signInAt(backend, email);
  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  expect(JSON.stringify(await dumpRows(pool))).not.toContain(token);

  const statuses = [];
  for (const idleMs of [SESSION_IDLE_MS - DAY_MS, SESSION_IDLE_MS - DAY_MS, SESSION_IDLE_MS]) {
    backend.travel(idleMs);
    statuses.push((await rawCall(backend, 'POST /sync', { token, body: {} })).status);
  }
  expect(statuses).toEqual([200, 200, 401]);
});

test('the clean-up deletes expired codes, sessions and counts, and no others', async () => {
  await ask();
  await backend.session();
  backend.travel(SESSION_IDLE_MS);
  await backend.session();
  await deleteExpired(pool, backend.now());
  expect(await dumpRows(pool)).toMatchObject({
    sign_in_codes: [],
    rate_limits: [],
    sessions: { length: 1 },
  });
});
