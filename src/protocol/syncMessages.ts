import { z } from 'zod';
import { idSchema, isoInstantSchema } from '../domain/common/fields';
import { LIMITS } from '../domain/common/limits';
import { refusalReasonSchema } from '../domain/common/refusal';
import { DAY_MS } from '../domain/common/time';
import { invitationSchema } from '../domain/records/member';
import { profileSchema } from '../domain/records/profile';
import { readingColumnsSchema } from '../domain/records/readingColumns';
import { isSameSkew, type ClockView } from './clock';
import { sentVehicleSchema } from './vehicleParts';
import { PROTOCOL } from './versions';
import { protocolNeededBy, type Write } from './write';

/** How far back a phone's history reaches: the longest chart, and a day for clocks that differ. */
export const HISTORY_WINDOW_MS = 91 * DAY_MS;

export const SMALLEST_VEHICLE_BYTES = 800;

export const PAGE_SCALE = { min: 1 / 16, max: 4 } as const;

export type PageSizes = Record<'uploadChars' | 'vehicleBytes' | 'ids' | 'readings', number>;

/** What one request and its reply carry. At scale 1, 100 kbit/s brings either within the timeout. */
export function pageSizes(scale: number): PageSizes {
  return {
    uploadChars: Math.ceil(64_000 * scale),
    vehicleBytes: Math.ceil(160_000 * scale),
    ids: Math.ceil(1000 * scale),
    readings: Math.ceil(10_000 * scale),
  };
}

const historyRequestSchema = z.object({
  vehicleId: idSchema,
  fromVersion: z.int32().min(0),
});
export type HistoryRequest = z.infer<typeof historyRequestSchema>;

// The rest of each write is checked on its own, so that an invalid one never blocks the others.
const uncheckedWrite = z.looseObject({ id: z.string().max(64) });

export const syncRequestSchema = z.object({
  cursor: z.string().nullish(),
  /** The phone holds every vehicle up to the cursor, so lists that have not changed can be left out. */
  omitUnchanged: z.boolean().optional(),
  sentAt: isoInstantSchema.optional(),
  /** The skew that the phone last heard. If the server measures another, it applies no write. */
  expectedSkewMs: z.number().optional(),
  pageScale: z.number().min(PAGE_SCALE.min).max(PAGE_SCALE.max).default(1),
  writes: z.array(uncheckedWrite).max(LIMITS.writesPerRequest).default([]),
  /**
   * The writes after those, from the first that needs a protocol above 1. A server stops where it
   * cannot follow, and one that knows no protocols never looks here, so none applies half a write.
   */
  newerWrites: z
    .array(uncheckedWrite.extend({ needs: z.int() }))
    .max(LIMITS.writesPerRequest)
    .optional(),
  history: z.array(historyRequestSchema).max(LIMITS.historiesPerRequest).default([]),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export function splitByProtocol(
  queued: readonly Write[],
): Pick<SyncRequest, 'writes' | 'newerWrites'> {
  const firstNewer = queued.findIndex((write) => protocolNeededBy(write) > 1);
  if (firstNewer < 0) return { writes: [...queued] };
  return {
    writes: queued.slice(0, firstNewer),
    newerWrites: queued
      .slice(firstNewer)
      .map((write) => ({ ...write, needs: protocolNeededBy(write) })),
  };
}

/**
 * The request with the writes to apply in `writes`: those that this release understands. One that
 * arrives late looks like a clock that was set, and would misdate them all. So they wait for the
 * next request, which only a phone that is still listening sends with the new skew.
 */
export function admitWrites(
  { newerWrites = [], ...request }: SyncRequest,
  { skewMs }: ClockView,
): SyncRequest {
  if (!isSameSkew(request.expectedSkewMs ?? skewMs, skewMs)) return { ...request, writes: [] };
  const firstTooNew = newerWrites.findIndex(({ needs }) => needs > PROTOCOL);
  const understood = firstTooNew < 0 ? newerWrites : newerWrites.slice(0, firstTooNew);
  return { ...request, writes: [...request.writes, ...understood] };
}

/** Invalid writes count too: a phone takes a vehicle that is named but not sent back for lost. */
export function vehiclesNamedIn({ writes }: SyncRequest): string[] {
  return writes.flatMap(({ vehicleId }) => idSchema.safeParse(vehicleId).data ?? []);
}

const writeResultSchema = z.object({
  id: z.string(),
  /** An HTTP code: 200, or the 4xx of `reason`. Either is final. */
  status: z.number(),
  reason: refusalReasonSchema.catch('updateApp').optional(),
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

export const isInRange = (id: string, { after, upTo }: RemainingVehicles): boolean =>
  id > after && id <= upTo;

export const syncReplySchema = z.object({
  protocol: z.number().default(1),
  cursor: z.string(),
  /**
   * Given beside a long cursor, for a request with nothing else in it. A reply that returns it as its
   * `cursor` holds nothing, and `more` says whether to ask again with the long one.
   */
  shortCursor: z.string().optional(),
  /** More changed vehicles wait behind this cursor. */
  more: z.boolean(),
  /** Changes when a backup is restored, after which history versions mean something else. */
  epoch: z.string(),
  syncedAt: z.number(),
  /** How far the phone's clock is behind the server's. */
  clockSkewMs: z.number(),
  results: z.array(writeResultSchema),
  /** The changed vehicles, and every visible one that `results` names. */
  vehicles: z.array(sentVehicleSchema),
  /** Sent, in pages, after the account may have lost a vehicle, or with no valid cursor. */
  remaining: remainingSchema.optional(),
  /** Sent whenever they may have changed. They also count the pending vehicles that are not listed. */
  invitations: z.array(invitationSchema).optional(),
  /** Sent when it changed, and with the result of any `profile.edit`. */
  profile: profileSchema.optional(),
  /** In the order asked for, until the page is full. The phone asks again for the rest. */
  history: z.array(historyPageSchema),
});
export type SyncReply = z.infer<typeof syncReplySchema> & {
  /** The ids of vehicles, and of a profile, that were left out for a value which this app does not know. */
  unreadableIds?: string[];
};

const someRecord = z.looseObject({ id: z.string() });
const envelopeSchema = syncReplySchema.extend({
  vehicles: z.array(someRecord),
  profile: someRecord.optional(),
});

/** Reads each record by itself, so that one from a later release does not hold up the rest. */
export function readSyncReply(body: unknown): SyncReply {
  const { vehicles, profile, ...envelope } = envelopeSchema.parse(body);
  const unreadableIds: string[] = [];
  function read<Value>(schema: z.ZodType<Value>, record: { id: string }): Value | undefined {
    const { data } = schema.safeParse(record);
    if (!data) unreadableIds.push(record.id);
    return data;
  }
  return {
    ...envelope,
    vehicles: vehicles.flatMap((vehicle) => read(sentVehicleSchema, vehicle) ?? []),
    profile: profile && read(profileSchema, profile),
    unreadableIds,
  };
}
