import { expect, test } from 'vitest';
import { memoryServices } from '../../../test/fakes/memoryServices';
import { freshAddress } from '../../../test/support/headlessPhone';
import { backendForSuite, rawCall } from '../../../test/support/serverSuite';
import { CODE_LIFE_MS } from '../../domain/account/signInCode';
import { NO_SUCH_ROUTE } from '../../protocol/versions';
import { createClient, type Client } from '../client';
import { failureOf } from '../failureOf';

const backend = await backendForSuite();

type Link = (url: string, init: RequestInit) => Promise<Response>;
const offline: Link = () => Promise.reject(new TypeError('No network'));

/** A signed-in phone with an unsent write, whose link the test can swap. */
async function phoneOnLink(email?: string) {
  const link = { fetch: backend.fetch };
  const phone = await backend.phone(email, { fetch: (url, init) => link.fetch(url, init) });
  await phone.addVehicle();
  const tokenStatus = async () =>
    (await rawCall(backend, 'POST /sync', { ...phone.session, body: {} })).status;
  return { phone, link, session: phone.client.session, tokenStatus };
}

async function relaunch({ services }: Pick<Client, 'services'>) {
  const client = createClient(services);
  await client.open();
  return client.session;
}

test('a sign-out while offline forgets the token, and ends the session at a later launch', async () => {
  const { phone, link, session, tokenStatus } = await phoneOnLink();
  link.fetch = offline;
  await session.signOut();
  expect(await phone.client.services.tokenStore.read()).toBeNull();
  expect([...phone.storage.values].join()).not.toContain(phone.session.token);
  expect(await tokenStatus()).toBe(200);

  link.fetch = backend.fetch;
  await (await relaunch(phone.client)).probeLink();
  await expect.poll(() => phone.storage.values.size).toBe(0);
  expect(await tokenStatus()).toBe(401);
});

test("a sign-out takes that phone's push token off the profile", async () => {
  const { phone, session } = await phoneOnLink();
  const tokens = () =>
    backend.rows('select unnest(push_tokens) from accounts where email = $1', [phone.email]);
  phone.client.services.push.register = async () => 'this-phones-token';
  await phone.account.refresh();
  await phone.account.notifier.review();
  await phone.sync();
  expect(await tokens()).toHaveLength(1);
  await session.signOut();
  await expect.poll(tokens).toEqual([]);
});

test('a sign-out also reaches a server of the first release', async () => {
  const { link, session, tokenStatus } = await phoneOnLink();
  link.fetch = async (url, init) =>
    url.endsWith('/auth/sign-out')
      ? Response.json({ reason: 'notFound', message: NO_SUCH_ROUTE }, { status: 404 })
      : backend.fetch(url, init);
  await session.signOut();
  await expect.poll(tokenStatus).toBe(401);
});

test("a deleted account's other phone learns of it, and keeps no queue", async () => {
  const deleting = await phoneOnLink();
  const other = await phoneOnLink(deleting.phone.email);
  await deleting.session.deleteAccount();
  await other.phone.sync().catch(() => other.session.settled());

  for (const { phone, session } of [deleting, other]) {
    expect([phone.storage.values.size, phone.client.stores.account.getState().phase]).toEqual([
      0,
      'signedOut',
    ]);
    expect(session.codeEntry.state.getState().accountDeleted).toBe(true);
  }
});

test.each([
  ['comes back', backend.fetch, 'deleted'],
  ['stays down', offline, 'deletionUnconfirmed'],
])(
  'when the reply to a deletion is lost and the link %s, the phone ends up empty',
  async (_, then, outcome) => {
    const { phone, link, session } = await phoneOnLink();
    link.fetch = async (url, init) => {
      const response = await backend.fetch(url, init);
      if (init.method !== 'DELETE') return response;
      link.fetch = then;
      return offline(url, init);
    };
    expect(await session.deleteAccount().then(() => 'deleted', failureOf)).toBe(outcome);

    link.fetch = backend.fetch;
    await session.account?.sync.now();
    await session.settled();
    expect([session.account, phone.storage.values.size]).toEqual([null, 0]);
  },
);

test('deleting while offline plainly fails', async () => {
  const { link, session } = await phoneOnLink();
  link.fetch = offline;
  expect(await session.deleteAccount().catch(failureOf)).toBe('offline');
});

test('a new launch awaits the code that was asked for, as long as that lives', async () => {
  const services = memoryServices(backend, { now: backend.now });
  const email = freshAddress();
  await (await relaunch({ services })).requestCode(email);
  const awaited = async () => (await relaunch({ services })).codeEntry.state.getState().awaited;
  expect(await awaited()).toMatchObject({ email, longCode: false });
  backend.travel(CODE_LIFE_MS);
  expect([await awaited(), services.storage.values.size]).toEqual([null, 0]);
});

test.each([
  [502, 'serverError', 'online'],
  [504, 'serverError', 'online'],
  [403, 'offline', 'offline'],
  [511, 'offline', 'offline'],
])('a page that is not ours, with status %i, is %s', async (status, failure, link) => {
  const fetch = async () => new Response('<html>', { status });
  const { session, stores } = createClient(memoryServices(backend, { fetch }));
  expect(await session.requestCode(freshAddress()).catch(failureOf)).toBe(failure);
  expect(stores.account.getState().link).toBe(link);
});

test('a setting that finds no room says that the storage is full', async () => {
  const { phone } = await phoneOnLink();
  phone.storage.full = true;
  expect(await phone.client.preferences.change({ theme: 'light' }).catch(failureOf)).toBe(
    'storageFull',
  );
});
