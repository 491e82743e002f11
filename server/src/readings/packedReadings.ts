import { ALTERNATOR_STATUSES, type Reading } from '../../../src/domain/records/reading';
import type { ReadingColumns } from '../../../src/domain/records/readingColumns';

// The layout of `reading_blocks.packed`, which the `readings` view decodes too.
export const READING_BYTES = 15;
export const BLOCK_READINGS = 120;

export function encodeReadings(readings: readonly Reading[]): Buffer {
  const packed = Buffer.alloc(readings.length * READING_BYTES);
  readings.forEach((reading, row) => {
    const at = row * READING_BYTES;
    packed.writeUIntBE(reading.takenAt, at, 6);
    packed.writeUInt16BE(reading.voltageMv, at + 6);
    packed.writeUInt16BE(reading.crankMinMv ?? 0, at + 8);
    packed[at + 10] = reading.socPct;
    packed[at + 11] = reading.healthPct;
    packed[at + 12] = reading.remainingMonths;
    packed[at + 13] = ALTERNATOR_STATUSES.indexOf(reading.alternator);
    packed.writeInt8(reading.tempC, at + 14);
  });
  return packed;
}

export function timesIn(packed: Buffer): number[] {
  const times: number[] = [];
  for (let at = 0; at < packed.length; at += READING_BYTES) times.push(packed.readUIntBE(at, 6));
  return times;
}

/** The readings from a time on, oldest first. */
export function decodeReadings(packed: Buffer, from: number): ReadingColumns {
  const times = timesIn(packed);
  const rows = [...times.keys()]
    .filter((row) => times[row]! >= from)
    .sort((a, b) => times[a]! - times[b]!);
  return {
    stepMs: rows.map((row, place) => times[row]! - (place > 0 ? times[rows[place - 1]!]! : 0)),
    voltageMv: rows.map((row) => packed.readUInt16BE(row * READING_BYTES + 6)),
    crankMinMv: rows.map((row) => packed.readUInt16BE(row * READING_BYTES + 8)),
    socPct: rows.map((row) => packed[row * READING_BYTES + 10]!),
    healthPct: rows.map((row) => packed[row * READING_BYTES + 11]!),
    remainingMonths: rows.map((row) => packed[row * READING_BYTES + 12]!),
    alternator: rows.map((row) => packed[row * READING_BYTES + 13]!),
    tempC: rows.map((row) => packed.readInt8(row * READING_BYTES + 14)),
  };
}
