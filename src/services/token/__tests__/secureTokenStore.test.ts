import { beforeEach, expect, jest, test } from '@jest/globals';
import { createMemoryApi } from '../../../../test/fakes/memoryApi';
import { memoryServices } from '../../../../test/fakes/memoryServices';
import { createClient } from '../../../data/client';
import { secureTokenStore } from '../secureTokenStore';

const mockKeychain = {
  locked: false,
  entries: new Map<string, { value: string; options: object }>(),
};

// Only the native module is a stand-in. The library's own JavaScript runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const entries = () => {
    if (mockKeychain.locked) throw new Error('User interaction is not allowed.');
    return mockKeychain.entries;
  };
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getValueWithKeyAsync: async (key: string) => entries().get(key)?.value ?? null,
    setValueWithKeyAsync: async (value: string, key: string, options: object) =>
      entries().set(key, { value, options }),
    deleteValueWithKeyAsync: async (key: string) => entries().delete(key),
  };
});

const backend = createMemoryApi();
const EMAIL = 'driver@example.com';

async function launch(services = memoryServices(backend, { tokenStore: secureTokenStore })) {
  const client = createClient(services);
  await client.open();
  return { ...client, phase: () => client.stores.account.getState().phase };
}

async function signedIn() {
  const client = await launch();
  await client.session.requestCode(EMAIL);
  await client.session.signIn(EMAIL, await backend.codeFor(EMAIL));
  return client;
}

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true });
  Object.assign(mockKeychain, { locked: false, entries: new Map() });
});

test('the token is in the keychain of this device alone, until sign-out', async () => {
  const { services, session } = await signedIn();
  const [{ value, options }] = mockKeychain.entries.values();
  expect(options).toEqual({ keychainAccessible: 'afterFirstUnlockThisDeviceOnly' });
  expect([...services.storage.values].join()).not.toContain(value);
  await session.signOut();
  expect(mockKeychain.entries.size).toBe(0);
});

test('a launch with the keychain locked signs nobody out, and opens once it is unlocked', async () => {
  const { services } = await signedIn();
  mockKeychain.locked = true;
  const client = await launch(services);
  expect(client.phase()).toBe('unreadable');
  mockKeychain.locked = false;
  await client.open();
  expect(client.phase()).toBe('signedIn');
});

test('a token that outlived the app is dropped by a new install', async () => {
  await signedIn();
  expect([(await launch()).phase(), mockKeychain.entries.size]).toEqual(['signedOut', 0]);
});
