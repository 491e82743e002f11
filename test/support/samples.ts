import { randomUUID } from 'node:crypto';
import type { Reading } from '../../src/domain/readings/reading';
import type { WriteData } from '../../src/domain/sync/write';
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
