import { z } from 'zod';
import { instantSchema } from '../common/fields';

/** In the order of the sensor's alternator byte. */
export const ALTERNATOR_STATUSES = ['unknown', 'ok', 'low', 'over'] as const;
export type AlternatorStatus = (typeof ALTERNATOR_STATUSES)[number];

export type AlternatorFault = 'low' | 'over';

/** The lowest and highest that each value of a reading can be. */
export const READING_RANGES = {
  voltageMv: [1000, 40_000],
  socPct: [0, 100],
  healthPct: [0, 100],
  remainingMonths: [0, 255],
  alternator: [0, ALTERNATOR_STATUSES.length - 1],
  tempC: [-128, 127],
  crankMinMv: [0, 65_535],
} as const;

const within = ([min, max]: readonly [number, number]): z.ZodInt => z.int().min(min).max(max);

export const readingSchema = z.object({
  takenAt: instantSchema,
  voltageMv: within(READING_RANGES.voltageMv),
  socPct: within(READING_RANGES.socPct),
  healthPct: within(READING_RANGES.healthPct),
  remainingMonths: within(READING_RANGES.remainingMonths),
  alternator: z.enum(ALTERNATOR_STATUSES),
  tempC: within(READING_RANGES.tempC),
  /** Set only on the reading that first reported the crank. */
  crankMinMv: within(READING_RANGES.crankMinMv).nullable(),
});
export type Reading = z.infer<typeof readingSchema>;

/** What only the connection could tell about a reading. History does not keep these. */
export const READING_SIGNS = [
  /** The sensor's alternator byte said that the engine runs. */
  'engineByte',
  /** Its crank happened just now. */
  'startSeen',
  /** Its crank happened before the connection began. */
  'startMissed',
  /** An overcharge has held with the engine off. */
  'chargerOver',
  /** The voltage of the other system, 12 or 24 V, has held. */
  'otherSystem',
  /** Only its voltage said that the engine runs. */
  'engineGuessed',
] as const;
export type ReadingSign = (typeof READING_SIGNS)[number];

export const judgedReadingSchema = readingSchema.extend({
  signs: z.array(z.enum(READING_SIGNS)).max(READING_SIGNS.length).optional(),
});
export type JudgedReading = z.infer<typeof judgedReadingSchema>;

export function hasSign({ signs }: JudgedReading, sign: ReadingSign): boolean {
  return signs !== undefined && signs.includes(sign);
}

/** Null for what a missing or broken probe sends. */
export function temperatureOf({ tempC }: Pick<Reading, 'tempC'>): number | null {
  return tempC >= -50 && tempC <= 110 ? tempC : null;
}

/** Null while the sensor has no estimate. */
export function monthsLeftOf({ remainingMonths }: Pick<Reading, 'remainingMonths'>): number | null {
  return remainingMonths === 255 ? null : remainingMonths;
}

/** `live` while frames arrive, `cached` when a saved reading is shown again. */
export type ReadingSource = 'live' | 'cached';

export function readingIdOf(vehicleId: string, takenAt: number): string {
  return `${vehicleId}@${takenAt}`;
}
