import { z } from 'zod';
import { LAST_YEAR } from '../../domain/common/fields';
import { LIMITS } from '../../domain/common/limits';
import { refusalReasonSchema } from '../../domain/common/refusal';
import { HOUR_MS } from '../../domain/common/time';
import { lastTakenAt } from '../../domain/records/readingColumns';
import { isSameSkew } from '../../protocol/clock';
import { writeSchema, type Write } from '../../protocol/write';
import { joinColumns } from './joinColumns';

export const queuedWriteSchema = z.object({
  write: z.lazy(() => writeSchema(LAST_YEAR)),
  /** These two say what was refused after the vehicle or the deadline has gone. */
  vehicleName: z.string(),
  deadlineTitle: z.string().optional(),
  /** Newest values that the vehicle's next reading replaces. */
  passing: z.boolean().optional(),
  /** A refused write is no longer sent, and stays until the user has seen that. */
  refused: refusalReasonSchema.optional(),
  /** The same for an edit that lost to later ones, with the values that won. */
  overruled: z.record(z.string(), z.unknown()).optional(),
});
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

export const isUnsent = ({ refused, overruled }: QueuedWrite): boolean => !refused && !overruled;

/**
 * One batch of both, or null. It has the newer one's id, since the server may have the older one's
 * receipt; readings that it has already are not kept twice.
 */
export function joinBatches(batch: Write, next: Write): Write | null {
  if (batch.type !== 'readings.add' || next.type !== 'readings.add') return null;
  const fits = batch.data.stepMs.length + next.data.stepMs.length <= LIMITS.readingsPerWrite;
  const step = next.data.stepMs[0]! - lastTakenAt(batch.data.stepMs);
  // Without a sync to go by, the server corrects a batch's times as one.
  const sameClock =
    batch.clock && next.clock
      ? batch.clock.skewMs === next.clock.skewMs
      : step < HOUR_MS && batch.clock === next.clock;
  if (!fits || !sameClock || batch.sensorId !== next.sensorId || step <= 0) return null;

  const sameJump = isSameSkew(Number(batch.clock?.jumpedMs), Number(next.clock?.jumpedMs));
  const clock = batch.clock && !sameJump ? { ...batch.clock, jumpedMs: undefined } : batch.clock;
  return { ...next, clock, data: joinColumns(batch.data, next.data) };
}
