import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { fakeSensor, FakeSensorLink, type FakeSensor } from '../../../test/fakes/fakeSensorLink';
import { encodeFrame, withBadChecksum } from '../../../test/fakes/frames';
import { createMemoryApi } from '../../../test/fakes/memoryApi';
import { HeadlessPhone } from '../../../test/support/headlessPhone';
import { readYard, type YardRound } from '../sensor/readYard';
import { SensorTurns } from '../sensor/sensorTurns';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function yardOf(sensors: FakeSensor[]) {
  const link = new FakeSensorLink(() => ({ radio: 'ready', sensors }));
  const phone = await HeadlessPhone.signIn(
    createMemoryApi(() => Date.now()),
    undefined,
    { sensorLink: link },
  );
  for (const { serial } of sensors) {
    await phone.addVehicle({ name: serial, expectedSerial: serial });
  }
  const { replica } = phone;

  const vehicles = () => [...replica.state().vehicles.values()];
  const outcomes: string[] = [];
  const start = (round: Partial<YardRound> = {}) =>
    readYard({
      link,
      connectionTo: (id, serial) => phone.account.sensors.connectionTo(id, serial),
      vehicles: vehicles(),
      scanMs: 3000,
      signal: new AbortController().signal,
      pairExpected: async () => null,
      onOutcome: (ids, outcome) =>
        outcomes.push(...ids.map((id) => `${replica.vehicle(id).name} ${outcome}`)),
      ...round,
    });
  const read = (round?: Partial<YardRound>) =>
    Promise.all([start(round), vi.advanceTimersByTimeAsync(120_000)]);
  return { link, vehicles, outcomes, start, read };
}

const playing = (serial: string, ...frames: [number, Uint8Array][]) =>
  fakeSensor(serial, {}, { recording: frames.map(([seconds, bytes]) => ({ seconds, bytes })) });

test('each sensor gets its own outcome, and none stays connected', async () => {
  const yard = await yardOf([
    fakeSensor('AWAY', {}, { fault: 'outOfRange' }),
    fakeSensor('BUSY', {}, { fault: 'busy' }),
    fakeSensor('GARBLED', {}, { fault: 'badChecksum' }),
    playing('SILENT'),
    playing('HICCUP', [0, withBadChecksum(encodeFrame())], [1, encodeFrame()]),
  ]);
  await yard.read();
  expect(yard.outcomes).toEqual([
    'AWAY outOfRange',
    'BUSY busy',
    'GARBLED unreadable',
    'SILENT outOfRange',
    'HICCUP read',
  ]);
  expect(yard.vehicles().map(({ historyVersion }) => historyVersion)).toEqual([0, 0, 0, 0, 1]);
  expect(yard.link.connectedSerial).toBeNull();
});

test('a brief read that lands in a dip waits it out, and a real fault stays open', async () => {
  const low = { voltageMv: 12_900, alternator: 2 };
  const yard = await yardOf([
    playing(
      'DIPS',
      [0, encodeFrame(low)],
      [6, encodeFrame(low)],
      [12, encodeFrame({ voltageMv: 14_200, alternator: 1 })],
    ),
    fakeSensor('FAILS', low),
  ]);
  await yard.read();
  expect(yard.vehicles().map(({ alerts }) => alerts)).toMatchObject([
    [{ briefDip: true, state: 'acknowledged' }],
    [{ state: 'open' }],
  ]);
});

test('with a limit, only the nearest are read', async () => {
  const yard = await yardOf(
    [-80, -50, -65].map((rssiDbm) => fakeSensor(`AT${rssiDbm}`, {}, { rssiDbm })),
  );
  await yard.read({ most: 2 });
  expect(yard.outcomes).toEqual(['AT-50 read', 'AT-65 read']);
});

test("a mistyped serial that is a stranger's sensor is not read", async () => {
  const yard = await yardOf([fakeSensor('THEIRS')]);
  await yard.read({ pairExpected: async () => 'sensorTaken' });
  expect([yard.outcomes, yard.vehicles()[0].battery.latest]).toEqual([
    ['THEIRS sensorTaken'],
    null,
  ]);
});

test('a round gives way at once to what the user starts', async () => {
  const yard = await yardOf([playing('SLOW'), fakeSensor('NEXT')]);
  const turns = new SensorTurns();
  void turns.take((signal) => yard.start({ signal }));
  await vi.advanceTimersByTimeAsync(1000);
  expect(yard.link.connectedSerial).toBe('SLOW');

  expect(await turns.take(async () => yard.link.connectedSerial)).toBeNull();
  expect(yard.outcomes).toEqual(['SLOW cancelled']);
});
