import { randomUUID } from 'node:crypto';
import { HISTORY_SLOT_MS } from '../../src/domain/readings/keepReadings';
import type { Reading } from '../../src/domain/records/reading';
import type { WriteData } from '../../src/protocol/write';
import { RESTING_FRAME } from '../fakes/frames';

/** A healthy battery at rest, unless told otherwise. */
export function sampleReading(takenAt: number, values: Partial<Reading> = {}): Reading {
  const { seq, ...resting } = RESTING_FRAME;
  return { ...resting, takenAt, alternator: 'unknown', crankMinMv: null, ...values };
}

export function sampleDeadline(
  fields: Partial<WriteData['reminder.create']> = {},
): WriteData['reminder.create'] {
  return {
    id: randomUUID(),
    title: 'Inspection',
    dueDate: '2090-01-31',
    notifyDaysBefore: 7,
    repeat: 'none',
    notes: '',
    ...fields,
  };
}

export const freshSerial = (): string => `CL-${randomUUID().slice(0, 8).toUpperCase()}`;

/** One for each 5-minute slot, up to now. */
export function steadyReadings(count: number, now = Date.now()): Reading[] {
  return Array.from({ length: count }, (_, slot) =>
    sampleReading(now - (count - slot) * HISTORY_SLOT_MS),
  );
}
