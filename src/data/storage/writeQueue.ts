import { z } from 'zod';
import { LAST_YEAR } from '../../domain/common/fields';
import { LIMITS } from '../../domain/common/limits';
import { refusalReasonSchema } from '../../domain/common/refusal';
import { HOUR_MS } from '../../domain/common/time';
import { lastTakenAt, packReadings, unpackReadings } from '../../domain/records/readingColumns';
import type { WriteResult } from '../../protocol/syncMessages';
import { protocolNeededBy, writeSchema, type Write } from '../../protocol/write';
import { QUEUE_FOLDER, type AccountStorage } from './accountStorage';

const queuedWriteSchema = z.object({
  write: z.lazy(() => writeSchema(LAST_YEAR)),
  /** The vehicle's name, to say what was refused after the vehicle has gone. */
  vehicleName: z.string(),
  /** Newest values that the vehicle's next reading replaces. */
  passing: z.boolean().optional(),
  /** A refused write is no longer sent, and stays until the user has seen that. */
  refused: refusalReasonSchema.optional(),
});
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

export interface Upload {
  writes: Write[];
  chars: number;
  more: boolean;
}

const keyOf = (sequence: number): string => QUEUE_FOLDER + String(sequence).padStart(12, '0');

/** Unsent writes, one storage key each, in the order of a stored sequence and not of the clock. */
export class WriteQueue {
  /** Ids that the server cannot have seen, so their batches may still grow. */
  private readonly neverSent = new Set<string>();

  private constructor(
    private readonly storage: AccountStorage,
    private readonly entries: Map<string, QueuedWrite>,
    private sequence: number,
    /** The keys of entries that can no longer be read. They stay until the user has seen that. */
    public damaged: readonly string[],
  ) {}

  static async load(storage: AccountStorage, allKeys: readonly string[]): Promise<WriteQueue> {
    const keys = allKeys.filter((key) => key.startsWith(QUEUE_FOLDER)).sort();
    const { sound, damaged } = await storage.readMany(keys, queuedWriteSchema);
    const ordered = new Map([...sound].sort(([a], [b]) => (a < b ? -1 : 1)));
    return new WriteQueue(
      storage,
      ordered,
      Number(keys.at(-1)?.slice(QUEUE_FOLDER.length) ?? 0),
      damaged,
    );
  }

  unsent(): QueuedWrite[] {
    return [...this.entries.values()].filter((entry) => !entry.refused);
  }

  refused(): QueuedWrite[] {
    return [...this.entries.values()].filter((entry) => entry.refused);
  }

  /** Resolves once all are on disk. If that fails, none is queued. */
  async add(added: readonly QueuedWrite[]): Promise<void> {
    const keyed = added.map((entry) => [keyOf(++this.sequence), entry] as const);
    try {
      await this.storage.write(keyed);
    } catch (error) {
      await this.storage.remove(keyed.map(([key]) => key));
      throw error;
    }
    for (const [key, entry] of keyed) this.hold(key, entry);
  }

  /** Adds a live reading: it joins the vehicle's open batch, and replaces its passing values. */
  async addReading(entry: QueuedWrite): Promise<void> {
    const ofVehicle = [...this.entries].filter(
      ([, { write, refused }]) => !refused && write.vehicleId === entry.write.vehicleId,
    );
    const [lastKey, last] = ofVehicle.findLast(([, { passing }]) => !passing) ?? [];
    const write = last && this.neverSent.has(last.write.id) && joinBatches(last.write, entry.write);
    if (lastKey && write) {
      await this.storage.write([[lastKey, { ...entry, write }]]);
      this.entries.set(lastKey, { ...entry, write });
    } else {
      await this.add([entry]);
    }
    await this.drop(ofVehicle.flatMap(([key, { passing }]) => (passing ? key : [])));
  }

  /**
   * The oldest writes, as many as fit a request, and always at least one. One that the server is too
   * old for waits, and so do its vehicle's later ones.
   */
  nextUpload(maxChars: number, serverProtocol: number): Upload {
    const heldUp = new Set<string | undefined>();
    const upload: Upload = { writes: [], chars: 0, more: false };
    for (const { write, refused } of this.entries.values()) {
      if (refused) continue;
      if (protocolNeededBy(write) > serverProtocol) heldUp.add(write.vehicleId);
      if (heldUp.has(write.vehicleId)) continue;
      upload.more = upload.chars >= maxChars || upload.writes.length === LIMITS.writesPerRequest;
      if (upload.more) break;
      upload.writes.push(write);
      upload.chars += JSON.stringify(write).length;
      this.neverSent.delete(write.id);
    }
    return upload;
  }

  async settle(results: readonly WriteResult[]): Promise<void> {
    const resultOf = new Map(results.map((result) => [result.id, result]));
    const applied: string[] = [];
    const refused: [string, QueuedWrite][] = [];
    for (const [key, entry] of this.entries) {
      const result = resultOf.get(entry.write.id);
      if (result?.status === 200) applied.push(key);
      else if (result) refused.push([key, { ...entry, refused: result.reason ?? 'invalid' }]);
    }
    await this.drop(applied);
    // Without room, the write is sent again after the next launch, and refused again.
    await this.storage.writeIfRoom(refused);
    for (const [key, entry] of refused) this.entries.set(key, entry);
  }

  async dismiss(shown: readonly QueuedWrite[]): Promise<void> {
    const seen = new Set(shown);
    await this.drop([
      ...this.damaged,
      ...[...this.entries].flatMap(([key, entry]) => (seen.has(entry) ? key : [])),
    ]);
    this.damaged = [];
  }

  private hold(key: string, entry: QueuedWrite): void {
    this.entries.set(key, entry);
    if (entry.write.type === 'readings.add') this.neverSent.add(entry.write.id);
  }

  private async drop(keys: readonly string[]): Promise<void> {
    await this.storage.remove(keys);
    for (const key of keys) this.entries.delete(key);
  }
}

function joinBatches(batch: Write, next: Write): Write | null {
  if (batch.type !== 'readings.add' || next.type !== 'readings.add') return null;
  const fits = batch.data.stepMs.length + next.data.stepMs.length <= LIMITS.readingsPerWrite;
  const step = next.data.stepMs[0]! - lastTakenAt(batch.data.stepMs);
  // The server corrects a batch's times as one, so a clock that jumped starts a new batch.
  if (!fits || batch.sensorId !== next.sensorId || step <= 0 || step > HOUR_MS) return null;
  const data = packReadings([...unpackReadings(batch.data), ...unpackReadings(next.data)]);
  return { ...next, id: batch.id, data };
}
