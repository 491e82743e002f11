import { beforeEach, expect, jest, test } from '@jest/globals';
import { EventEmitter } from 'expo';
import type * as Adapter from '../deviceScheduler';

type Events = Record<string, (event?: unknown) => void>;

// Only the two native modules are faked. The libraries' own JavaScript runs over them.
const registered = new Map<string, unknown>();
const finished = jest.fn();
const nativeTasks = Object.assign(new EventEmitter<Events>(), {
  __expo_module_name__: 'ExpoTaskManager',
  EVENT_NAME: 'TaskManager.executeTask',
  isTaskRegisteredAsync: async (name: string) => registered.has(name),
  notifyTaskFinishedAsync: finished,
});
const nativeBackground = Object.assign(new EventEmitter<Events>(), {
  getStatusAsync: jest.fn(async () => 2),
  registerTaskAsync: async (name: string, options: unknown) => registered.set(name, options),
  unregisterTaskAsync: async (name: string) => registered.delete(name),
});
const natives: Record<string, unknown> = {
  ExpoTaskManager: nativeTasks,
  ExpoBackgroundTask: nativeBackground,
};
const core = jest.requireMock<{ requireNativeModule(name: string): unknown }>('expo-modules-core');
const requireNativeModule = (name: string) => natives[name] ?? core.requireNativeModule(name);
jest
  .resetModules()
  .doMock('expo-modules-core', () => ({ ...core, requireNativeModule }))
  .doMock('expo', () => ({ isRunningInExpoGo: () => false, requireNativeModule }));
const { deviceScheduler } = jest.requireActual<typeof Adapter>('../deviceScheduler');

/** Wakes the app as the system does, and gives the result that goes back to it. */
async function wake(meanwhile?: () => void): Promise<unknown> {
  await deviceScheduler.setScheduled(true);
  const result = new Promise((resolve) =>
    finished.mockImplementation((_, reply) => resolve(reply)),
  );
  const [taskName] = registered.keys();
  nativeTasks.emit(nativeTasks.EVENT_NAME, { executionInfo: { eventId: '1', taskName } });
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
  expect(await wake(() => nativeBackground.emit('onTasksExpired'))).toMatchObject({ result: 2 });
  expect(nativeBackground.listenerCount('onTasksExpired')).toBe(0);
});

test('a phone that restricts background work is reported', async () => {
  nativeBackground.getStatusAsync.mockResolvedValueOnce(1);
  expect([await deviceScheduler.isAllowed(), await deviceScheduler.isAllowed()]).toEqual([
    false,
    true,
  ]);
});
