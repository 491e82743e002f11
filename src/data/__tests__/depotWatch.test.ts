import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { yardScene } from '../../../test/support/yardScene';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/common/time';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function onWatch() {
  const scene = await yardScene(3);
  void scene.phone.client.enterForeground();
  await scene.phone.account.depotWatch.start(60);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  const reported = () => scene.server.paths.filter((path) => path === '/phone/rounds').length;
  return { ...scene, reported };
}

/** How many values can be reached from this one. */
function weightOf(value: unknown, seen: Set<unknown>): number {
  if (typeof value !== 'object' || value === null || seen.has(value)) return 1;
  seen.add(value);
  const parts =
    value instanceof Map || value instanceof Set ? [...value.values()] : Object.values(value);
  return parts.reduce((sum: number, part) => sum + weightOf(part, seen), 1);
}

test('rounds go on without a network, and arrive when it is back', async () => {
  const { phone, ids, server, reported } = await onWatch();
  server.state = 'away';
  await vi.advanceTimersByTimeAsync(3 * HOUR_MS);
  server.state = 'up';
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect([(await phone.downloadHistory(ids[0])).length, reported()]).toEqual([4, 2]);
});

test('with Bluetooth off no round is reported, and one follows within minutes of its return', async () => {
  const { air, reported } = await onWatch();
  air.radio = 'off';
  await vi.advanceTimersByTimeAsync(2.5 * HOUR_MS);
  expect(reported()).toBe(1);
  air.radio = 'ready';
  await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(reported()).toBe(2);
});

test('the watch carries on after a relaunch, until it is stopped', async () => {
  const { phone, reported } = await onWatch();
  vi.clearAllTimers();
  const relaunched = await phone.relaunch();
  void relaunched.client.enterForeground();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  await relaunched.account.depotWatch.stop();
  await vi.advanceTimersByTimeAsync(2 * HOUR_MS);
  expect([reported(), (await relaunched.relaunch()).client.stores.watch.getState().depot]).toEqual([
    2,
    null,
  ]);
});

test('the client holds no more after a week of rounds than after a day', async () => {
  const { phone, reported } = await onWatch();
  const held = () => [
    weightOf(phone.client, new Set([phone.client.services, phone.storage])),
    vi.getTimerCount(),
  ];
  await vi.advanceTimersByTimeAsync(DAY_MS);
  const [values, timers] = held();
  await vi.advanceTimersByTimeAsync(6 * DAY_MS);
  expect(reported()).toBe(7 * 24 + 1);
  expect(held()[0]).toBeLessThan(1.1 * values);
  expect(held()[1]).toBe(timers);
});
