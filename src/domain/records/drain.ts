import { z } from 'zod';

const parkedSampleSchema = z.object({
  at: z.number(),
  socPct: z.number(),
  /** A drive or a charge is known to lie between the sample before and this one. */
  afterCharge: z.boolean(),
});
export type ParkedSample = z.infer<typeof parkedSampleSchema>;

/** Points of charge lost in a parked day: the likeliest figure, and a range around it. */
const drainRateSchema = z.object({ likely: z.number(), low: z.number(), high: z.number() });
export type DrainRate = z.infer<typeof drainRateSchema>;

/** The few parked readings that a forecast needs. It travels with the vehicle, unlike history. */
export const drainRecordSchema = z.object({
  samples: z.array(parkedSampleSchema),
  /** The last reading that showed a drive or a charger. */
  chargedAt: z.number().nullable(),
  /** Read it through `drainRateOf`. */
  rate: drainRateSchema.nullable(),
  /** False while `rate` lags behind the samples. Missing where an earlier release fitted it. */
  fitted: z.boolean().optional(),
});
export type DrainRecord = z.infer<typeof drainRecordSchema>;

export const EMPTY_DRAIN_RECORD: DrainRecord = {
  samples: [],
  chargedAt: null,
  rate: null,
  fitted: true,
};
