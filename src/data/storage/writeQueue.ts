import { LIMITS } from '../../domain/common/limits';
import { protocolNeededBy, type Write } from '../../protocol/write';
import { QUEUE_FOLDER, type AccountStorage } from './accountStorage';
import { isUnsent, joinBatches, queuedWriteSchema, type QueuedWrite } from './queuedWrite';

export interface Upload {
  writes: Write[];
  chars: number;
  more: boolean;
}

export interface UploadRoom {
  maxChars: number;
  serverProtocol: number;
  /** What naming a vehicle costs, since the reply brings it back. */
  charsOfNaming(vehicleId: string): number;
}

/** What the user must be told of an answered write. With nothing to tell, it just leaves the queue. */
export type Setback = Pick<QueuedWrite, 'refused' | 'overruled'> | null;

type Keyed = readonly [key: string, entry: QueuedWrite];

const keyOf = (sequence: number): string => QUEUE_FOLDER + String(sequence).padStart(12, '0');

/** Unsent writes, one storage key each. A vehicle's keep the order of a stored sequence, not of the clock. */
export class WriteQueue {
  /** By vehicle. The profile's lane has no id. */
  private readonly lanes = new Map<string | undefined, Map<string, QueuedWrite>>();
  private listed: Record<'unsent' | 'refused', QueuedWrite[]> | null = null;

  private constructor(
    private readonly storage: AccountStorage,
    private sequence: number,
    /** The keys of entries that can no longer be read. They stay until the user has seen that. */
    public damaged: readonly string[],
  ) {}

  static async load(storage: AccountStorage, allKeys: readonly string[]): Promise<WriteQueue> {
    const keys = allKeys.filter((key) => key.startsWith(QUEUE_FOLDER)).sort();
    const { sound, damaged } = await storage.readMany(keys, queuedWriteSchema);
    const queue = new WriteQueue(
      storage,
      Number(keys.at(-1)?.slice(QUEUE_FOLDER.length) ?? 0),
      damaged,
    );
    queue.hold([...sound].sort(([a], [b]) => (a < b ? -1 : 1)));
    return queue;
  }

  lists(): Record<'unsent' | 'refused', QueuedWrite[]> {
    if (this.listed) return this.listed;
    const all = this.entriesOf(this.lanes.keys()).map(([, entry]) => entry);
    return (this.listed = {
      unsent: all.filter(isUnsent),
      refused: all.filter((entry) => !isUnsent(entry)),
    });
  }

  /** Of these vehicles, or of all and the profile. */
  unsentWrites(vehicleIds: Iterable<string | undefined> = this.lanes.keys()): Write[] {
    return this.entriesOf(vehicleIds).flatMap(([, entry]) => (isUnsent(entry) ? entry.write : []));
  }

  /** Resolves once all are on disk. If that fails, none is queued. */
  async add(added: readonly QueuedWrite[]): Promise<void> {
    const keyed = added.map((entry): Keyed => [keyOf(++this.sequence), entry]);
    try {
      await this.storage.write(keyed);
    } catch (error) {
      await this.storage.remove(keyed.map(([key]) => key));
      throw error;
    }
    this.hold(keyed);
  }

  /** Adds a live reading: it joins the vehicle's last batch, and replaces its passing values. */
  async addReading(entry: QueuedWrite): Promise<void> {
    const lane = this.entriesOf([entry.write.vehicleId]).filter(([, queued]) => isUnsent(queued));
    const [lastKey, last] = lane.findLast(([, { passing }]) => !passing) ?? [];
    const write = last && joinBatches(last.write, entry.write);
    if (lastKey && write) {
      const joined: Keyed = [lastKey, { ...entry, write }];
      await this.storage.write([joined]);
      this.hold([joined]);
    } else {
      await this.add([entry]);
    }
    await this.drop(lane.filter(([, { passing }]) => passing));
  }

  /**
   * As many writes as fit a request, and always at least one. One that the server is too old for
   * waits, and so do its vehicle's later ones.
   */
  nextUpload({ maxChars, serverProtocol, charsOfNaming }: UploadRoom): Upload {
    const writes: Write[] = [];
    let chars = 0;
    for (const vehicleId of this.lanes.keys()) {
      for (const [place, write] of this.unsentWrites([vehicleId]).entries()) {
        if (protocolNeededBy(write) > serverProtocol) break;
        if (chars >= maxChars || writes.length === LIMITS.writesPerRequest) {
          return { writes, chars, more: true };
        }
        writes.push(write);
        chars +=
          JSON.stringify(write).length + (vehicleId && place === 0 ? charsOfNaming(vehicleId) : 0);
      }
    }
    return { writes, chars, more: false };
  }

  /** Takes answered writes, by id, off the unsent ones. */
  async settle(answers: ReadonlyMap<string, Setback>): Promise<void> {
    if (answers.size === 0) return;
    const answered = this.entriesOf(this.lanes.keys()).filter(([, { write }]) =>
      answers.has(write.id),
    );
    await this.drop(answered.filter(([, { write }]) => !answers.get(write.id)));
    const toTell = answered.flatMap(([key, entry]): Keyed[] => {
      const setback = answers.get(entry.write.id);
      return setback ? [[key, { ...entry, ...setback }]] : [];
    });
    // Without room, the write is sent again after the next launch, and gets the same answer.
    await this.storage.writeIfRoom(toTell);
    this.hold(toTell);
  }

  async dismiss(shown: readonly QueuedWrite[]): Promise<void> {
    const seen = new Set(shown);
    await this.drop(this.entriesOf(this.lanes.keys()).filter(([, entry]) => seen.has(entry)));
  }

  async dismissDamaged(): Promise<void> {
    await this.storage.remove(this.damaged);
    this.damaged = [];
  }

  private entriesOf(vehicleIds: Iterable<string | undefined>): Keyed[] {
    return [...vehicleIds].flatMap((id) => [...(this.lanes.get(id) ?? [])]);
  }

  private hold(keyed: readonly Keyed[]): void {
    for (const [key, entry] of keyed) {
      const { vehicleId } = entry.write;
      this.lanes.set(vehicleId, (this.lanes.get(vehicleId) ?? new Map()).set(key, entry));
      this.listed = null;
    }
  }

  private async drop(keyed: readonly Keyed[]): Promise<void> {
    await this.storage.remove(keyed.map(([key]) => key));
    for (const [key, { write }] of keyed) {
      const lane = this.lanes.get(write.vehicleId)!;
      if (lane.delete(key) && lane.size === 0) this.lanes.delete(write.vehicleId);
      this.listed = null;
    }
  }
}
