import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { afterWrongTry, NO_GUESSES } from '../../../src/domain/account/signInCode';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/common/time';
import { dumpRows } from '../../../test/support/databaseDump';
import { freshAddress, signInAt } from '../../../test/support/headlessPhone';
import { backendForSuite, rawCall } from '../../../test/support/serverSuite';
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

  test('stays valid when another is asked for, and either one spends both', async () => {
    const first = await ask().then(() => backend.codeFor(email));
    await ask();
    expect([await enter(first), await enterMailed()]).toEqual([200, 400]);
  });

  test('says when it is used up, from the try that does it', async () => {
    const code = await ask().then(() => backend.codeFor(email));
    await guess(3);
    const usedUp = [];
    for (const tried of [code + code, code + code, code]) {
      usedUp.push((await post('/auth/verify', { email, code: tried }, HOME_IP)).body.codeUsedUp);
    }
    expect(usedUp).toEqual([undefined, true, true]);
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

describe('after 20 wrong tries in 30 days', () => {
  async function guessAt(codes: number) {
    for (let round = 0; round < codes; round++) {
      await ask(STRANGER_IP).then(() => guess(5, STRANGER_IP));
    }
  }
  const nextCode = () => ask().then(() => backend.codeFor(email));

  test("an address's codes have 12 digits, however long ago that was, until its owner signs in", async () => {
    await guessAt(4);
    backend.travel(400 * DAY_MS);
    await deleteExpired(pool, backend.now());
    expect((await post('/auth/request', { email }, HOME_IP)).body).toEqual({
      ok: true,
      longCode: true,
    });
    expect(backend.mailbox.mails[0].text).toMatch(/^Enter \d{12} .* update it/s);
    expect([await enterMailed(), (await nextCode()).length]).toEqual([200, 6]);
  });

  test('a short code that was still live is used up', async () => {
    await guessAt(3);
    await ask().then(() => guess(4));
    await ask().then(() => guess(1));
    expect(await enterMailed()).toBe(400);
  });

  test('a sign-in gives a stranger one more try, and not twenty', async () => {
    await guessAt(4);
    await ask().then(enterMailed);
    await ask().then(() => guess(1));
    expect(await nextCode()).toHaveLength(12);
  });

  test('older tries, and those at no live code, do not count', async () => {
    await guessAt(3);
    await guess(30);
    backend.travel(30 * DAY_MS);
    await guess(30);
    await guessAt(3);
    expect(await nextCode()).toHaveLength(6);
  });

  test('strangers on 48 networks, who ask and guess all they can, leave the owner a code that works', async () => {
    for (let stranger = 1; stranger <= 48; stranger++) {
      await ask(`198.51.100.${stranger}`).then(() => guess(2, `198.51.100.${stranger}`));
    }
    expect([await ask(), await enterMailed()]).toEqual([429, 200]);
  });
});

test('a year of guessing, at any pace, is 260 tries at short codes or fewer', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 25 }),
      fc.integer({ min: 1, max: 31 }),
      (burst, pauseDays) => {
        let [guesses, tries] = [NO_GUESSES, 0];
        for (let day = 0; day < 366; day += pauseDays) {
          for (let turn = 0; turn < burst && !guesses.longCodes; turn++, tries++) {
            guesses = afterWrongTry(guesses, day * DAY_MS);
          }
        }
        expect(tries).toBeLessThanOrEqual(260);
      },
    ),
    { seed: 1, examples: [[19, 30]] },
  );
});

describe('the limits', () => {
  test('allow an address five live codes, and say when the oldest makes room', async () => {
    for (let count = 0; count < 5; count++) await ask().then(() => backend.travel(MINUTE_MS));
    const { status, body, headers } = await post('/auth/request', { email }, HOME_IP);
    expect([status, body.message]).toEqual([429, 'Too many tries; wait 5 min']);
    expect(headers.get('retry-after')).toBe(String(body.retryAfterS));
    backend.travel(body.retryAfterS * 1000);
    expect(await ask()).toBe(200);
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

  test.each([
    ['a new port', (turn: number) => `203.0.113.7:${4000 + turn}, 127.0.0.1:${5000 + turn}`],
    [
      'a forged header and a neighbour in its /48',
      (turn: number) => `127.0.3.${turn}, [2001:db8:7:${turn}::1]:443`,
    ],
  ])('allow a network 100 wrong tries a day, also with %s each time', async (_, ipAt) => {
    const statuses = [];
    for (let turn = 0; turn <= 100; turn++) {
      if (turn % 5 === 0) {
        email = freshAddress();
        await ask();
      }
      statuses.push(...(await guess(1, ipAt(turn))));
    }
    expect(statuses).toEqual([...Array(100).fill(400), 429]);
    expect([await enter(await backend.codeFor(email), ipAt(0)), await enterMailed()]).toEqual([
      429, 200,
    ]);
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

test('with SMTP down, sign-in says so, spends no allowance, and keeps the code that arrived', async () => {
  await ask();
  const spent = () => backend.rows('select sum(spent) from rate_limits');
  const before = await spent();
  backend.mailbox.refusal = { responseCode: 451, message: 'Try later' };
  for (let attempt = 0; attempt < 16; attempt++) expect(await ask()).toBe(503);
  backend.mailbox.refusal = null;
  expect(await spent()).toEqual(before);
  const arrived = await backend.codeFor(email);
  expect([await ask(), await enter(arrived)]).toEqual([200, 200]);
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
