import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { timeOf, yardScene } from '../../../test/support/yardScene';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function unpairedYard(state: 'up' | 'hanging' | 'failing') {
  const scene = await yardScene(5, { paired: false });
  scene.server.state = state;
  const { yard, stores } = scene.phone.account;
  return { ...scene, yard, outcomes: () => [...stores.yard.getState().outcomes.values()] };
}

test('a server that hangs holds up one pairing, not each in turn', async () => {
  const { yard, outcomes } = await unpairedYard('hanging');
  expect(await timeOf(yard.start())).toBeLessThan(16_000);
  expect(outcomes()).toEqual(Array(5).fill('pairingNeedsLink'));
});

test('Cancel does not wait for a pairing', async () => {
  const { yard, outcomes } = await unpairedYard('hanging');
  setTimeout(() => yard.cancel(), 1000);
  expect(await timeOf(yard.start())).toBe(1000);
  expect(outcomes()).toEqual(Array(5).fill('cancelled'));
});

test('a server that fails is not taken for no link', async () => {
  const { yard, outcomes } = await unpairedYard('failing');
  await timeOf(yard.start());
  expect(outcomes()).toEqual(Array(5).fill('pairingFailed'));
});

test.each([50, 5030])(
  'a retry that is cancelled after %i ms keeps the earlier results',
  async (ms) => {
    const { yard, outcomes, sensors } = await unpairedYard('up');
    sensors[0].fault = 'busy';
    sensors[1].fault = 'outOfRange';
    await timeOf(yard.start());
    setTimeout(() => yard.cancel(), ms);
    await timeOf(yard.start({ onlyRest: true }));
    expect(outcomes()).toEqual(['busy', 'outOfRange', 'read', 'read', 'read']);
  },
);

test('a vehicle that is deleted during a round does not end it', async () => {
  const { phone, ids } = await yardScene(3);
  const { yard, stores } = phone.account;
  setTimeout(() => phone.submit({ type: 'vehicle.delete', vehicleId: ids[1], data: {} }), 50);
  await timeOf(yard.start());
  const { outcomes, failure } = stores.yard.getState();
  expect([failure, ...outcomes.values()]).toEqual([null, 'read', 'cancelled', 'read']);
});

test('leaving the app while Read now looks for an expected sensor is not "out of range"', async () => {
  const { phone, ids, sensors } = await unpairedYard('up');
  sensors[0].fault = 'outOfRange';
  setTimeout(() => phone.client.enterBackground(), 1000);
  await timeOf(phone.account.live.start(ids[0]));
  expect(phone.account.stores.live.getState()).toMatchObject({ phase: 'idle', failure: null });
});
