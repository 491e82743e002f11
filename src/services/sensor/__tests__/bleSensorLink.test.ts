import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { AppState, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { fakeBlePlx, radio } from '../../../../test/fakes/fakeBlePlx';
import { encodeFrame } from '../../../../test/fakes/frames';
import { MemoryStore } from '../../../../test/fakes/memoryStore';
import type * as Adapter from '../bleSensorLink';
import type { SensorLink } from '../sensorLink';

// The library takes its native module as it is imported.
NativeModules.BlePlx = fakeBlePlx;
const { createBleSensorLink } = jest.requireActual<typeof Adapter>('../bleSensorLink');

const SERIAL = 'CL-0001E240';
const onAndroid = Platform.OS === 'android';
const TIMED_OUT = onAndroid ? 2 : 3;

let link: SensorLink;
let storage: MemoryStore;
let asked: string[];
let answer: string;
const [onFrame, onDrop] = [jest.fn(), jest.fn()];

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  radio.reset();
  radio.advertisers = { 'device-1': 'ffff40e201000104', 'no-identity': 'ffff' };
  [asked, answer] = [[], 'granted'];
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (name) => asked.includes(name) && answer === 'granted');
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(
      async (names) => Object.fromEntries((asked = names).map((name) => [name, answer])) as never,
    );
  link = createBleSensorLink((storage = new MemoryStore()));
  link.onFrame(onFrame);
  link.onDrop(onDrop);
});

afterEach(async () => {
  await link.disconnect();
  await jest.advanceTimersByTimeAsync(30_000);
  expect([radio.scan, radio.connectedId, radio.connectsWhileScanning]).toEqual([
    undefined,
    null,
    0,
  ]);
});

/** What a call has come to after so long: its value, its problem, or `pending`. */
async function outcomeOf(call: Promise<unknown>, ms = 20_000) {
  let outcome: unknown = 'pending';
  call.then(
    (value = 'connected') => (outcome = value),
    (error) => (outcome = error.problem ?? error),
  );
  await jest.advanceTimersByTimeAsync(ms);
  return outcome;
}

describe('scanning', () => {
  test('lasts its time, and lists each sensor once, by the serial that it advertises', async () => {
    const onFound = jest.fn();
    const scan = link.scan(15_000, { onFound });
    expect(await outcomeOf(scan, 14_900)).toBe('pending');
    expect(await outcomeOf(scan, 200)).toEqual([{ serial: SERIAL, firmware: '1.4', rssiDbm: -61 }]);
    expect(onFound).toHaveBeenCalledTimes(1);
  });

  test('starts afresh before Android would demote it', async () => {
    await outcomeOf(link.scan(11 * 60_000), 11 * 60_000);
    expect(radio.scanStarts.map((at) => (at - radio.scanStarts[0]) / 60_000)).toEqual([0, 4, 8]);
  });

  test('takes a signal that iOS could not measure for the weakest', async () => {
    radio.rssi = 127;
    expect(await outcomeOf(link.scan(1000))).toMatchObject([{ rssiDbm: -100 }]);
  });

  test('on iOS is not tried unasked once Bluetooth was seen off, until it is seen on again', async () => {
    await outcomeOf(link.scan(1000));
    const permittedAtLaunchAfter = async (state: string) => {
      radio.changeState(state);
      await jest.advanceTimersByTimeAsync(1);
      return createBleSensorLink(storage).isPermitted();
    };
    expect(await permittedAtLaunchAfter('PoweredOff')).toBe(onAndroid);
    expect(await permittedAtLaunchAfter('PoweredOn')).toBe(true);
  });

  test('stops at once in the background, where no timer would stop it', async () => {
    const leaving = new AbortController();
    await outcomeOf(link.scan(15_000, { signal: leaving.signal }), 1000);
    const appState = jest.replaceProperty(
      Object.assign(AppState, { currentState: 'active' }),
      'currentState',
      'background',
    );
    leaving.abort();
    appState.restore();
    expect(radio.scan).toBeUndefined();
  });

  test('counts as permitted only once it has been allowed, and checking never asks', async () => {
    expect([await link.isPermitted(), asked]).toEqual([false, []]);
    await outcomeOf(link.scan(1000));
    expect(await link.isPermitted()).toBe(true);
  });

  test.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('on API level %i asks Android, and only Android, for %j', async (level, permissions) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
    await outcomeOf(link.scan(1000));
    expect(asked).toEqual(onAndroid ? permissions : []);
  });

  test('says denied when the user refuses', async () => {
    if (onAndroid) answer = 'never_ask_again';
    else radio.state = 'Unauthorized';
    expect([
      await outcomeOf(link.scan(1000)),
      await outcomeOf(link.connect(SERIAL)),
      await link.isPermitted(),
    ]).toEqual(['denied', 'denied', false]);
  });

  test.each([
    ['PoweredOff', 'off'],
    ['Unsupported', 'unsupported'],
  ])('waits while the state is Unknown, then takes %s as %s', async (state, problem) => {
    radio.state = 'Unknown';
    const scan = link.scan(1000);
    expect(await outcomeOf(scan)).toBe('pending');
    radio.changeState(state);
    expect(await outcomeOf(scan)).toBe(problem);
  });

  test.each([
    [101, 'denied'],
    [102, 'off'],
    [600, 'scanFailed'],
    [601, 'locationOff'],
  ])('takes error %i as %s, and works again afterwards', async (code, problem) => {
    radio.scanError = code;
    expect(await outcomeOf(link.scan(15_000), 500)).toBe(problem);
    radio.scanError = null;
    expect(await outcomeOf(link.scan(1000))).toHaveLength(1);
  });
});

describe('connecting', () => {
  test('delivers frames as bytes, and a disconnect is no drop', async () => {
    expect(await outcomeOf(link.connect(SERIAL))).toBe('connected');
    radio.notify(encodeFrame());
    await link.disconnect();
    radio.notify(encodeFrame());
    await jest.advanceTimersByTimeAsync(100);
    expect([onFrame.mock.calls, onDrop.mock.calls, radio.connectedId]).toEqual([
      [[encodeFrame()]],
      [],
      null,
    ]);
  });

  test('reports a drop mid-stream once, and can connect again', async () => {
    await outcomeOf(link.connect(SERIAL));
    radio.dropConnection('device-1');
    expect(await outcomeOf(link.connect(SERIAL))).toBe('connected');
    expect(onDrop).toHaveBeenCalledTimes(1);
  });

  test('finds a sensor that is not heard out of range', async () => {
    expect(await outcomeOf(link.connect('CL-00000001'))).toBe('outOfRange');
  });

  test.each([
    ['times out', [TIMED_OUT], 'outOfRange'],
    ['never answers', ['never'], 'outOfRange'],
    ['fails with GATT 133 once', [201], 'connected'],
    ['fails with GATT 133 twice', [201, 201], 'outOfRange'],
  ] as const)('to a sensor that invites connections but %s', async (_, failures, outcome) => {
    radio.connectFailures = [...failures];
    expect([await outcomeOf(link.connect(SERIAL)), onDrop.mock.calls]).toEqual([outcome, []]);
  });

  test('to a sensor that advertises as taken says busy, or waits if it is freed meanwhile', async () => {
    radio.isConnectable = false;
    expect(await outcomeOf(link.connect(SERIAL))).toBe('busy');
    const connecting = link.connect(SERIAL);
    await outcomeOf(connecting, 3000);
    radio.isConnectable = true;
    expect(await outcomeOf(connecting)).toBe('connected');
  });

  test('says busy if another phone was quicker', async () => {
    await outcomeOf(link.scan(1000), 1000);
    Object.assign(radio, { isConnectable: false, connectFailures: [TIMED_OUT] });
    expect(await outcomeOf(link.connect(SERIAL))).toBe('busy');
  });

  test('is tried on Android 7, where no sensor seems connectable', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(25);
    radio.isConnectable = false;
    expect(await outcomeOf(link.connect(SERIAL))).toBe(onAndroid ? 'connected' : 'busy');
  });

  test('lets go of a sensor whose discovery hangs', async () => {
    radio.discoveryHangs = true;
    expect([await outcomeOf(link.connect(SERIAL)), radio.connectedId]).toEqual([
      'outOfRange',
      null,
    ]);
  });

  test.each([0, 300])('is given up by a disconnect after %i ms', async (ms) => {
    radio.discoveryHangs = true;
    const connecting = link.connect(SERIAL);
    expect(await outcomeOf(connecting, ms)).toBe('pending');
    await link.disconnect();
    expect(await outcomeOf(connecting, 1)).toMatch(/busy|outOfRange/);
  });

  test("to a yard of sensors pauses the scan for each, within Android's five starts in 30 s", async () => {
    const numbers = Array.from({ length: 20 }, (_, place) => 10 + place);
    radio.advertisers = Object.fromEntries(
      numbers.map((number) => [number, `ffff${number}0000000104`]),
    );
    const scan = link.scan(25_000);
    for (const number of numbers) {
      expect(await outcomeOf(link.connect(`CL-000000${number}`), 1000)).toBe('connected');
      await link.disconnect();
    }
    expect(await outcomeOf(scan)).toHaveLength(20);
  });
});
