import { createHash } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createMemoryApi } from '../../../test/fakes/memoryApi';
import { MemoryStore, memoryTokenStore } from '../../../test/fakes/memoryStore';
import { HeadlessPhone } from '../../../test/support/headlessPhone';
import { steadyReadings } from '../../../test/support/samples';
import { DAY_MS } from '../../domain/common/time';
import { unpackReadings } from '../../domain/records/readingColumns';
import { endStoredSession, resumeSession, storeSession } from '../session/storedSession';
import { StorageFull } from '../storage/accountStorage';
import { cachedVehicleSchema, SCHEMA_DIGEST } from '../storage/cachedVehicle';
import { HISTORY_BUDGET_CHARS } from '../storage/historyFiles';

const keysOf = ({ storage }: HeadlessPhone, part: string) =>
  [...storage.values.keys()].filter((key) => key.includes(part));

/** A synced vehicle with history, and one edit in the queue. */
async function usedPhone() {
  const server = createMemoryApi();
  const phone = await HeadlessPhone.signIn(server);
  const vehicleId = await phone.addVehicle({ make: 'Ford' });
  await phone.addVehicle({ name: 'Untouched' });
  await phone.addReadings(vehicleId, steadyReadings(20));
  await phone.downloadHistory(vehicleId);
  await phone.submit({ type: 'vehicle.edit', vehicleId, data: { name: 'Queued' } });
  return { server, phone, vehicleId };
}

describe.each(['{"cut', 'null', '{"vehicle":{"id":7}}'])('an entry damaged to %s', (damage) => {
  test.each(['/vehicle/', '/history/', '/histories', '/position'])(
    'under %s is fetched again, and the queue survives',
    async (part) => {
      const { phone, vehicleId } = await usedPhone();
      for (const key of keysOf(phone, part)) phone.storage.values.set(key, damage);

      const relaunched = await (await phone.relaunch()).relaunch();
      expect(relaunched.replica.state().unsent).toHaveLength(1);
      expect(await relaunched.downloadHistory(vehicleId)).toHaveLength(20);
      expect(relaunched.replica.vehicle(vehicleId)).toMatchObject({ name: 'Queued', make: 'Ford' });
      expect(relaunched.replica.state().vehicles.size).toBe(2);
    },
  );
});

test('with the disk full, a write is refused whole, history gives way, and the queue still drains', async () => {
  const { phone, vehicleId } = await usedPhone();
  phone.storage.full = true;
  await expect(phone.addVehicle()).rejects.toBeInstanceOf(StorageFull);
  expect([phone.replica.state().vehicles.size, keysOf(phone, '/history/')]).toEqual([2, []]);

  await phone.sync();
  expect(keysOf(phone, '/queue/')).toEqual([]);
  expect(await phone.downloadHistory(vehicleId)).toHaveLength(20);
});

test('history keeps to its budget by last use, and a launch reads none of it', async () => {
  const phone = await HeadlessPhone.signIn(createMemoryApi());
  const ids: string[] = [];
  for (let count = 0; count < 7; count++) {
    ids.push(await phone.addVehicle());
    await phone.addReadings(ids[count], steadyReadings(25_920));
  }
  const stored = () =>
    ids.flatMap((id, place) => (keysOf(phone, `/history/${id}`).length > 0 ? place : []));
  await phone.sync();
  await phone.account.sync.fillHistory();
  expect(stored()).toEqual([0, 1, 2, 3]);

  for (const place of [0, 6, 5]) {
    expect(await phone.downloadHistory(ids[place])).toHaveLength(25_920);
  }
  await phone.account.sync.fillHistory();
  expect(stored()).toEqual([0, 2, 3, 5, 6]);
  expect([...phone.storage.values.values()].join('').length).toBeLessThan(HISTORY_BUDGET_CHARS);

  const reads = vi.spyOn(phone.storage.values, 'get');
  await phone.relaunch();
  expect(reads.mock.calls.flat().filter((key) => key.includes('/history/'))).toEqual([]);
});

describe('the session', () => {
  async function signedIn() {
    const used = await usedPhone();
    const stores = { storage: used.phone.storage, tokenStore: memoryTokenStore() };
    await storeSession(stores, used.phone.session);
    return { ...used, stores, accountId: used.phone.session.profile.id };
  }

  test.each([1, 3, 6])(
    'is wiped whole by the next launch, if sign-out dies after %i changes',
    async (changesLeft) => {
      const { stores, accountId } = await signedIn();
      stores.storage.changesLeft = changesLeft;
      await expect(endStoredSession(stores, accountId, { keepQueue: false })).rejects.toThrow(
        'killed',
      );

      expect(
        await resumeSession({ ...stores, storage: new MemoryStore(stores.storage.values) }),
      ).toBeNull();
      expect([stores.storage.values.size, await stores.tokenStore.read()]).toEqual([0, null]);
    },
  );

  test('ends even if there is no room for the marker', async () => {
    const { stores, accountId } = await signedIn();
    vi.spyOn(stores.storage, 'setItem').mockRejectedValue(new Error('full'));
    await endStoredSession(stores, accountId, { keepQueue: false });
    expect([stores.storage.values.size, await stores.tokenStore.read()]).toEqual([0, null]);
  });

  test('leaves its queue after a 401, for that account alone', async () => {
    const { server, phone, stores, accountId } = await signedIn();
    await endStoredSession(stores, accountId, { keepQueue: true });
    expect(keysOf(phone, '')).toEqual([...keysOf(phone, '/format'), ...keysOf(phone, '/queue/')]);

    const unsentOf = async (email?: string) =>
      (await HeadlessPhone.signIn(server, email, stores)).replica.state().unsent.length;
    expect([await unsentOf(), await unsentOf(phone.email)]).toEqual([0, 1]);
  });

  test('survives a locked keychain, and not a reinstall', async () => {
    const { phone, stores } = await signedIn();
    vi.spyOn(stores.tokenStore, 'read').mockRejectedValueOnce(new Error('locked'));
    await expect(resumeSession(stores)).rejects.toThrow('locked');
    expect(await resumeSession(stores)).toEqual(phone.session);

    expect(await resumeSession({ ...stores, storage: new MemoryStore() })).toBeNull();
    expect(await stores.tokenStore.read()).toBeNull();
  });
});

describe('a stored history', () => {
  async function phoneWithLongHistory() {
    const phone = await HeadlessPhone.signIn(createMemoryApi());
    const [vehicleId, readings] = [await phone.addVehicle(), steadyReadings(3000)];
    await phone.addReadings(vehicleId, readings.slice(0, 2000));
    await phone.downloadHistory(vehicleId);
    return { phone, vehicleId, readings };
  }

  test('is not rewritten for one more reading, and reads whole however it grew', async () => {
    const { phone, vehicleId, readings } = await phoneWithLongHistory();
    const writes = vi.spyOn(phone.storage.values, 'set');
    for (const [from, to] of [
      [2000, 2001],
      [2001, 2002],
      [2002, 2990],
      [2990, 3000],
    ]) {
      await phone.addReadings(vehicleId, readings.slice(from, to));
      await phone.sync();
      await phone.account.sync.fillHistory();
      if (to === 2002) expect(writes.mock.calls.join().length).toBeLessThan(15_000);
      const { replica } = await phone.relaunch();
      await replica.watchHistory(vehicleId);
      expect(unpackReadings(replica.state().histories.get(vehicleId)!.columns)).toEqual(
        readings.slice(0, to),
      );
    }
  });

  test('takes no page that begins at another version, as after damage', async () => {
    const { phone, vehicleId } = await usedPhone();
    await phone.addReadings(vehicleId, steadyReadings(1, Date.now() - DAY_MS));
    await phone.sync();
    for (const key of keysOf(phone, '/history/')) phone.storage.values.set(key, '{"cut');
    await phone.account.sync.fillHistory();
    expect(await phone.downloadHistory(vehicleId)).toHaveLength(21);
  });
});

test('the digest that spares a cached vehicle its check is that of the present schema', () => {
  const schema = JSON.stringify(z.toJSONSchema(cachedVehicleSchema, { io: 'input' }));
  expect(SCHEMA_DIGEST).toBe(createHash('sha256').update(schema).digest('hex').slice(0, 8));
});
