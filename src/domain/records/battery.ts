import { z } from 'zod';
import { alertTypeSchema } from './alert';
import { drainRecordSchema, EMPTY_DRAIN_RECORD } from './drain';
import { readingSchema, type Reading } from './reading';

const crankSchema = z.object({ at: z.number(), minMv: z.number(), tempC: z.number() });
export type Crank = z.infer<typeof crankSchema>;

/** What a vehicle's readings add up to, so that no rule and no card needs its history. */
export const batterySummarySchema = z.object({
  latest: readingSchema.nullable(),
  /** The newest reading that history keeps. */
  lastKeptAt: z.number().nullable(),
  lastAlternator: z.object({ status: z.enum(['ok', 'low', 'over']), at: z.number() }).nullable(),
  /** The last time that a start was followed by no charging. */
  noChargingAt: z.number().nullable(),
  /** For each alert type, the newest reading that showed recovery. */
  clearedAt: z.partialRecord(alertTypeSchema, z.number()),
  /** The latest starts, oldest first. */
  cranks: z.array(crankSchema),
  drain: drainRecordSchema,
  /** When the battery was replaced, oldest first. Trends start at the last of these. */
  replacedAt: z.array(z.number()),
  /** When a sensor last left the vehicle. What it sent after that is another battery's. */
  sensorLeftAt: z.number().optional(),
});
export type BatterySummary = z.infer<typeof batterySummarySchema>;

export const UNREAD_BATTERY: BatterySummary = {
  latest: null,
  lastKeptAt: null,
  lastAlternator: null,
  noChargingAt: null,
  clearedAt: {},
  cranks: [],
  drain: EMPTY_DRAIN_RECORD,
  replacedAt: [],
};

/** When the present battery went in, or 0 for the vehicle's first. */
export function batteryFittedAt(battery: BatterySummary): number {
  return battery.replacedAt.at(-1) ?? 0;
}

/** The newest reading, unless it was of a battery that has since been replaced. */
export function currentReading(battery: BatterySummary): Reading | null {
  const { latest } = battery;
  return latest && latest.takenAt >= batteryFittedAt(battery) ? latest : null;
}
