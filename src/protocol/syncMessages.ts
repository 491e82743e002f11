import { z } from 'zod';
import { idSchema, isoInstantSchema } from '../domain/common/fields';
import { LIMITS } from '../domain/common/limits';
import { refusalReasonSchema } from '../domain/common/refusal';
import { DAY_MS } from '../domain/common/time';
import { profileSchema } from '../domain/records/profile';
import { readingColumnsSchema } from '../domain/records/readingColumns';
import { vehicleSchema } from '../domain/records/vehicle';

/** How far back a phone's history reaches: the longest chart, and a day for clocks that differ. */
export const HISTORY_WINDOW_MS = 91 * DAY_MS;

export const PAGE_SCALE = { min: 1 / 16, max: 4 } as const;

export type PageSizes = Record<'uploadChars' | 'vehicles' | 'ids' | 'readings', number>;

/** What one request and its reply carry. At scale 1, 100 kbit/s brings either within the timeout. */
export function pageSizes(scale: number): PageSizes {
  return {
    uploadChars: Math.ceil(64_000 * scale),
    vehicles: Math.ceil(125 * scale),
    ids: Math.ceil(1000 * scale),
    readings: Math.ceil(10_000 * scale),
  };
}

const historyRequestSchema = z.object({
  vehicleId: idSchema,
  fromVersion: z.int32().min(0),
});
export type HistoryRequest = z.infer<typeof historyRequestSchema>;

export const syncRequestSchema = z.object({
  cursor: z.string().nullish(),
  sentAt: isoInstantSchema.optional(),
  pageScale: z.number().min(PAGE_SCALE.min).max(PAGE_SCALE.max).default(1),
  // The rest of each write is checked on its own, so that an invalid one never blocks the others.
  writes: z
    .array(z.looseObject({ id: z.string().max(64) }))
    .max(LIMITS.writesPerRequest)
    .default([]),
  history: z.array(historyRequestSchema).max(LIMITS.historiesPerRequest).default([]),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

/** Invalid writes count too: a phone takes a vehicle that is named but not sent back for lost. */
export function vehiclesNamedIn({ writes }: SyncRequest): string[] {
  return writes.flatMap(({ vehicleId }) => idSchema.safeParse(vehicleId).data ?? []);
}

const writeResultSchema = z.object({
  id: z.string(),
  /** An HTTP code: 200, or the 4xx of `reason`. Either is final. */
  status: z.number(),
  reason: refusalReasonSchema.optional(),
  message: z.string().optional(),
});
export type WriteResult = z.infer<typeof writeResultSchema>;

/** The readings within the window whose version is above `fromVersion`, up to `toVersion`. */
const historyPageSchema = z.object({
  vehicleId: z.string(),
  fromVersion: z.number(),
  toVersion: z.number(),
  columns: readingColumnsSchema,
});
export type HistoryPage = z.infer<typeof historyPageSchema>;

/** Every vehicle that the account still sees whose id sorts above `after`, up to `upTo`. */
const remainingSchema = z.object({ after: z.string(), upTo: z.string(), ids: z.array(z.string()) });
export type RemainingVehicles = z.infer<typeof remainingSchema>;

export const syncReplySchema = z.object({
  cursor: z.string(),
  /** More changed vehicles wait behind this cursor. */
  more: z.boolean(),
  /** Changes when a backup is restored, after which history versions mean something else. */
  epoch: z.string(),
  syncedAt: z.number(),
  /** How far the phone's clock is behind the server's. */
  clockSkewMs: z.number(),
  results: z.array(writeResultSchema),
  /** The changed vehicles, and every visible one that `results` names. */
  vehicles: z.array(vehicleSchema),
  /** Sent, in pages, after the account may have lost a vehicle, or with no valid cursor. */
  remaining: remainingSchema.optional(),
  /** Sent when it changed, and with the result of any `profile.edit`. */
  profile: profileSchema.optional(),
  /** In the order asked for, until the page is full. The phone asks again for the rest. */
  history: z.array(historyPageSchema),
});
export type SyncReply = z.infer<typeof syncReplySchema>;
