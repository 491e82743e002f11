import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeFrame, withBadChecksum } from '../../../../test/fakes/frames';
import { decodeFrame, xorOf } from '../frame';

const withChecksum = (bytes: Uint8Array) => Uint8Array.of(...bytes, xorOf(bytes));
const fromHex = (hex: string) => withChecksum(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

test('reads each field, little-endian', () => {
  expect(decodeFrame(fromHex('3831 55 5a 24 02 f6 4826 ffff'))).toEqual({
    voltageMv: 12_600,
    socPct: 85,
    healthPct: 90,
    remainingMonths: 36,
    alternator: 2,
    tempC: -10,
    crankMinMv: 9800,
    seq: 65_535,
  });
  expect(decodeFrame(fromHex('3831 55 5a 24 00 00 0000 0000'))?.tempC).toBe(0);
});

test.each([
  ['11 bytes', encodeFrame().subarray(1)],
  ['13 bytes', withChecksum(encodeFrame())],
  ['a wrong checksum', withBadChecksum(encodeFrame())],
  ['twelve zero bytes', new Uint8Array(12)],
  ['a charge of 101', encodeFrame({ socPct: 101 })],
  ['a health of 101', encodeFrame({ healthPct: 101 })],
  ['an alternator byte of 4', encodeFrame({ alternator: 4 })],
  ['999 mV', encodeFrame({ voltageMv: 999 })],
  ['40,001 mV', encodeFrame({ voltageMv: 40_001 })],
])('drops a frame with %s', (_, bytes) => {
  expect(decodeFrame(bytes)).toBeNull();
});

test.each([
  { voltageMv: 1000 },
  { voltageMv: 40_000 },
  { socPct: 100, healthPct: 100, alternator: 3 },
])('keeps %o', (values) => {
  expect(decodeFrame(encodeFrame(values))).toMatchObject(values);
});

test('any bytes are dropped, or decode to the frame that they encode', () => {
  const soundChecksum = fc.uint8Array({ minLength: 11, maxLength: 11, max: 110 }).map(withChecksum);
  const property = fc.property(
    fc.oneof(fc.uint8Array({ maxLength: 40 }), soundChecksum),
    (bytes) => {
      const frame = decodeFrame(bytes);
      expect(frame ? encodeFrame(frame) : bytes).toEqual(bytes);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 5000 });
});

test('no single flipped bit gets through', () => {
  for (let bit = 0; bit < 96; bit++) {
    const bytes = encodeFrame();
    bytes[bit >> 3] ^= 1 << (bit % 8);
    expect(decodeFrame(bytes)).toBeNull();
  }
});
