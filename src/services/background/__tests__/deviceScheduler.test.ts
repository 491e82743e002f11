import { beforeEach, expect, jest, test } from '@jest/globals';
import { requireNativeModule } from 'expo';
import type * as Adapter from '../deviceScheduler';

// Only the two native modules are faked. The libraries' own JavaScript runs over them.
const registered = new Map<string, unknown>();
const listeners = new Map<string, (event?: unknown) => void>();
const [finished, getStatusAsync] = [jest.fn(), jest.fn(async () => 2)];

function addListener(event: string, listener: () => void) {
  listeners.set(event, listener);
  return { remove: () => listeners.delete(event) };
}
Object.assign(globalThis.expo.modules, {
  ExpoTaskManager: {
    __expo_module_name__: 'ExpoTaskManager',
    EVENT_NAME: 'executeTask',
    addListener,
    isTaskRegisteredAsync: async (name: string) => registered.has(name),
    notifyTaskFinishedAsync: finished,
  },
  ExpoBackgroundTask: {
    addListener,
    getStatusAsync,
    registerTaskAsync: async (name: string, options: unknown) => registered.set(name, options),
    unregisterTaskAsync: async (name: string) => registered.delete(name),
  },
});
jest.doMock('expo', () => ({ requireNativeModule, isRunningInExpoGo: () => false }));
const { deviceScheduler } = jest.requireActual<typeof Adapter>('../deviceScheduler');

/** Wakes the app as the system does, and gives the result that goes back to it. */
async function wake(meanwhile?: () => void): Promise<unknown> {
  await deviceScheduler.setScheduled(true);
  const result = new Promise((resolve) =>
    finished.mockImplementation((_, reply) => resolve(reply)),
  );
  const [taskName] = registered.keys();
  listeners.get('executeTask')!({ executionInfo: { eventId: '1', taskName } });
  meanwhile?.();
  return result;
}

beforeEach(() => deviceScheduler.define(async () => true));

test('the task is registered every 15 minutes, and unregistered, however often it is asked', async () => {
  for (const wanted of [true, true]) await deviceScheduler.setScheduled(wanted);
  expect([...registered.values()]).toEqual([{ minimumInterval: 15 }]);
  for (const wanted of [false, false]) await deviceScheduler.setScheduled(wanted);
  expect(registered.size).toBe(0);
});

test('a wake runs the task, and the system hears of its success', async () => {
  expect(await wake()).toEqual({ eventId: '1', result: 1 });
});

test('the task hears that its time has expired', async () => {
  deviceScheduler.define(
    (expired) => new Promise((resolve) => expired.addEventListener('abort', () => resolve(false))),
  );
  expect(await wake(() => listeners.get('onTasksExpired')!())).toMatchObject({ result: 2 });
  expect(listeners.has('onTasksExpired')).toBe(false);
});

test('a phone that restricts background work is reported', async () => {
  getStatusAsync.mockResolvedValueOnce(1);
  expect([await deviceScheduler.isAllowed(), await deviceScheduler.isAllowed()]).toEqual([
    false,
    true,
  ]);
});
