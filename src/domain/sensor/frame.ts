import { READING_RANGES } from '../records/reading';

const FRAME_BYTES = 12;

/** The sensor's little-endian frame. Its last byte is the XOR of the others. */
const FRAME_LAYOUT = {
  voltageMv: { offset: 0, type: 'Uint16' },
  socPct: { offset: 2, type: 'Uint8' },
  healthPct: { offset: 3, type: 'Uint8' },
  remainingMonths: { offset: 4, type: 'Uint8' },
  alternator: { offset: 5, type: 'Uint8' },
  tempC: { offset: 6, type: 'Int8' },
  crankMinMv: { offset: 7, type: 'Uint16' },
  seq: { offset: 9, type: 'Uint16' },
} as const;

export type Frame = Record<keyof typeof FRAME_LAYOUT, number>;

export const FRAME_FIELDS = Object.entries(FRAME_LAYOUT).map(([name, field]) => ({
  name: name as keyof Frame,
  ...field,
}));

export function xorOf(bytes: Uint8Array): number {
  return bytes.reduce((sum, byte) => sum ^ byte, 0);
}

/** Null for a frame that is damaged, or that holds a value which no battery has. */
export function decodeFrame(bytes: Uint8Array): Frame | null {
  if (bytes.length !== FRAME_BYTES) return null;
  if (xorOf(bytes.subarray(0, -1)) !== bytes[FRAME_BYTES - 1]) return null;

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const frame = Object.fromEntries(
    FRAME_FIELDS.map(({ name, offset, type }) => [name, view[`get${type}`](offset, true)]),
  ) as Frame;

  const plausible = Object.entries(READING_RANGES).every(([name, [min, max]]) => {
    const value = frame[name as keyof Frame];
    return value >= min && value <= max;
  });
  return plausible ? frame : null;
}
