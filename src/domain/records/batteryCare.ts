import { z } from 'zod';
import { calendarDateSchema, editTimesSchema, textSchema } from '../common/fields';
import { readingSchema } from './reading';
import { systemVoltsSchema } from './vehicleFields';

/** What the owner knows of the battery itself. Its capacity is a field of the vehicle. */
export const batteryDetailsSchema = z.object({
  fittedOn: calendarDateSchema.nullable(),
  model: textSchema(0, 60),
  warrantyUntil: calendarDateSchema.nullable(),
});
export type BatteryDetails = z.infer<typeof batteryDetailsSchema>;

export const batteryRecordSchema = batteryDetailsSchema.extend({
  editedAt: editTimesSchema,
  /** The id of the deadline that its warranty adds. */
  deadlineId: z.string(),
});
export type BatteryRecord = z.infer<typeof batteryRecordSchema>;

export const parkingChoiceSchema = z.object({
  until: calendarDateSchema,
  /** Set when it stands on a charger or solar: how often someone should look in. */
  lookInDays: z.int().min(1).max(90).nullable(),
});
export type ParkingChoice = z.infer<typeof parkingChoiceSchema>;

export const parkingPlanSchema = parkingChoiceSchema.extend({
  from: z.number(),
  changedAt: z.number(),
  /** The highest charge since the plan began, or since a charger last took over. */
  peakPct: z.number(),
});
export type ParkingPlan = z.infer<typeof parkingPlanSchema>;

const { voltageMv, socPct, healthPct, remainingMonths, tempC, crankMinMv } = readingSchema.shape;

/** What a guided check measured. A step that could not be measured is null. */
export const checkFiguresSchema = z.object({
  systemVolts: systemVoltsSchema,
  smartAlternator: z.boolean(),
  socPct,
  healthPct,
  remainingMonths,
  tempC,
  restMv: voltageMv.nullable(),
  crankMv: crankMinMv,
  /** Null if the engine did not start. */
  idleMv: voltageMv.nullable(),
  loadMv: voltageMv.nullable(),
});
export type CheckFigures = z.infer<typeof checkFiguresSchema>;

export const checkSchema = checkFiguresSchema.extend({ at: z.number() });
export type Check = z.infer<typeof checkSchema>;
