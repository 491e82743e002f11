import { FRAME_FIELDS, xorOf, type Frame } from '../../src/domain/sensor/frame';

/** A healthy battery at rest. */
export const RESTING_FRAME: Frame = {
  voltageMv: 12_600,
  socPct: 85,
  healthPct: 90,
  remainingMonths: 36,
  alternator: 0,
  tempC: 20,
  crankMinMv: 0,
  seq: 0,
};

export function encodeFrame(values: Partial<Frame> = {}): Uint8Array {
  const frame = { ...RESTING_FRAME, ...values };
  const bytes = new Uint8Array(12);
  const view = new DataView(bytes.buffer);
  for (const { name, offset, type } of FRAME_FIELDS) view[`set${type}`](offset, frame[name], true);
  bytes[11] = xorOf(bytes);
  return bytes;
}

export function withBadChecksum(bytes: Uint8Array): Uint8Array {
  return bytes.map((byte, place) => (place === 11 ? byte ^ 0xff : byte));
}

export interface TimedFrame {
  /** Since the connection began. */
  seconds: number;
  bytes: Uint8Array;
}

/** Reads a frame file: each line is seconds, a space, and the frame in hex. */
export function parseFrameFile(text: string): TimedFrame[] {
  if (text.trim() === '') throw new Error('the file holds no frames');
  return text.split(/\r\n?|\n/).flatMap((line, index) => {
    if (line.trim() === '') return [];
    const [, seconds, hex] = /^(\d+(?:[.,]\d+)?)\s+((?:[0-9a-f]{2})+)$/i.exec(line.trim()) ?? [];
    if (!seconds || !hex) {
      throw new Error(`line ${index + 1} is not seconds and a frame in hex, in UTF-8 text`);
    }
    const bytes = Uint8Array.from(hex.match(/../g)!, (pair) => parseInt(pair, 16));
    return { seconds: Number(seconds.replace(',', '.')), bytes };
  });
}
