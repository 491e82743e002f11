import { z } from 'zod';
import { alertTypeSchema } from './alert';
import { batteryRecordSchema, checkSchema, parkingPlanSchema } from './batteryCare';
import { drainRecordSchema, EMPTY_DRAIN_RECORD } from './drain';
import { readingSchema, type Reading } from './reading';

const crankSchema = z.object({
  at: z.number(),
  minMv: z.number(),
  tempC: z.number(),
  /** It happened some time before `at`, so `tempC` is not its temperature. */
  heardLater: z.boolean().optional(),
});
export type Crank = z.infer<typeof crankSchema>;

/** What the vehicle was doing at its newest reading. */
const activitySchema = z.object({
  state: z.enum(['parked', 'starting', 'running', 'onCharger']),
  since: z.number(),
  /** The charge at `since`. */
  fromPct: z.number(),
  /** The highest voltage of this state's recent readings. */
  peakMv: z.number(),
  /** The last sign of the engine. */
  engineAt: z.number(),
  /** When the last drive or charge ended, which leaves surface charge. */
  fadingSince: z.number(),
  /** The battery was seen to drain above 13 V, as a lithium one does. */
  restsHigh: z.boolean(),
});
export type Activity = z.infer<typeof activitySchema>;
export type ActivityState = Activity['state'];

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
  activity: activitySchema.optional(),
  /** Since this moment the voltage alone no longer shows a running engine. */
  engineKnown: z.object({ from: z.enum(['sensor', 'answer']), at: z.number() }).optional(),
  /** The time of the last reading whose phone guessed at the engine, though the sensor reports it. */
  wrongGuessAt: z.number().optional(),
  smartAlternator: z.object({ fitted: z.boolean(), at: z.number() }).optional(),
  /** A start that the battery was too weak for, with no better one since. */
  failedStartAt: z.number().optional(),
  /** Since when the voltage has been under the flat limit. */
  flatSince: z.number().optional(),
  /** The crank that the sensor brought from another vehicle. Null until its first reading here. */
  foreignCrankMv: z.number().nullable().optional(),
  record: batteryRecordSchema.optional(),
  parking: parkingPlanSchema.optional(),
  /** The last two guided checks, oldest first. */
  checks: z.array(checkSchema).optional(),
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

export function hasSmartAlternator({ smartAlternator }: BatterySummary): boolean {
  return smartAlternator?.fitted ?? false;
}

/** When the present battery went in, or 0 for the vehicle's first. */
export function batteryFittedAt(battery: BatterySummary): number {
  return battery.replacedAt.at(-1) ?? 0;
}

/** The newest reading, unless it was of a battery that has since been replaced. */
export function currentReading(battery: BatterySummary): Reading | null {
  const { latest } = battery;
  return latest && latest.takenAt >= batteryFittedAt(battery) ? latest : null;
}
