import { z } from 'zod';
import { readingColumnsSchema } from '../../domain/records/readingColumns';
import type { HistoryPage } from '../../protocol/syncMessages';
import type { AccountStorage } from './accountStorage';
import { joinColumns } from './joinColumns';

const HISTORY_FOLDER = 'history/';
/** A long history's newest readings lie beside it, so that one more does not rewrite it all. */
const TAIL = { suffix: '/tail', fromChars: 20_000, mostReadings: 500 };
const INDEX_KEY = 'histories';

export const HISTORY_BUDGET_CHARS = 4_000_000;

const historyFileSchema = z.object({ version: z.number(), columns: readingColumnsSchema });
export type HistoryFile = z.infer<typeof historyFileSchema>;

const tailSchema = historyFileSchema.extend({ fromVersion: z.number() });
const tailKeyOf = (vehicleId: string): string => HISTORY_FOLDER + vehicleId + TAIL.suffix;

const indexEntrySchema = z.object({ version: z.number(), chars: z.number(), usedAt: z.number() });
type IndexEntry = z.infer<typeof indexEntrySchema>;

/** Stored histories within a budget, and an index of them, so that a launch parses none. */
export class HistoryFiles {
  private constructor(
    private readonly storage: AccountStorage,
    private readonly index: Map<string, IndexEntry>,
  ) {}

  static async load(storage: AccountStorage, allKeys: readonly string[]): Promise<HistoryFiles> {
    const listed = new Map(
      await storage.read(INDEX_KEY, z.compile(z.array(z.tuple([z.string(), indexEntrySchema])))),
    );
    const index = new Map<string, IndexEntry>();
    const unlisted: string[] = [];
    for (const key of allKeys.filter((candidate) => candidate.startsWith(HISTORY_FOLDER))) {
      const id = key.slice(HISTORY_FOLDER.length).replace(TAIL.suffix, '');
      const entry = listed.get(id);
      if (entry) index.set(id, entry);
      else unlisted.push(key);
    }
    await storage.remove(unlisted);
    const files = new HistoryFiles(storage, index);
    if (index.size < listed.size) await files.saveIndex();
    return files;
  }

  versionOf(vehicleId: string): number | undefined {
    return this.index.get(vehicleId)?.version;
  }

  roomChars(): number {
    let room = HISTORY_BUDGET_CHARS;
    for (const { chars } of this.index.values()) room -= chars;
    return room;
  }

  /** The file has the last word on its version: the app may have died before the index was saved. */
  async read(vehicleId: string): Promise<HistoryFile | null> {
    const entry = this.index.get(vehicleId);
    if (!entry) return null;
    const file = await this.storage.read(HISTORY_FOLDER + vehicleId, historyFileSchema);
    if (!file) return this.remove([vehicleId]).then(() => null);
    const tail = await this.storage.read(tailKeyOf(vehicleId), tailSchema);
    const whole =
      tail?.fromVersion === file.version
        ? { version: tail.version, columns: joinColumns(file.columns, tail.columns) }
        : file;
    entry.version = whole.version;
    return whole;
  }

  /** False if the page does not go on a tail, and the whole history must be written. */
  async addToTail({
    vehicleId,
    fromVersion,
    toVersion: version,
    columns,
  }: HistoryPage): Promise<boolean> {
    const entry = this.index.get(vehicleId);
    if (!entry || entry.chars < TAIL.fromChars) return false;
    const tail = await this.storage.read(tailKeyOf(vehicleId), tailSchema);
    const length = columns.stepMs.length + (tail?.columns.stepMs.length ?? 0);
    if ((tail ?? entry).version !== fromVersion || length > TAIL.mostReadings) return false;
    const longer = tail
      ? { ...tail, version, columns: joinColumns(tail.columns, columns) }
      : { fromVersion, version, columns };
    const stored = await this.storage.writeIfRoom([[tailKeyOf(vehicleId), longer]]);
    if (stored) entry.version = version;
    return stored;
  }

  /** Rejects with StorageFull. */
  async write(vehicleId: string, file: HistoryFile): Promise<void> {
    const chars = await this.storage.write([[HISTORY_FOLDER + vehicleId, file]]);
    if (this.index.has(vehicleId)) await this.storage.remove([tailKeyOf(vehicleId)]);
    const usedAt = this.index.get(vehicleId)?.usedAt ?? 0;
    this.index.set(vehicleId, { version: file.version, chars, usedAt });
  }

  /** Marks these as just used, evicts the longest unused until the budget holds, and saves the index. */
  async tidy(usedIds: Iterable<string>, now: number): Promise<void> {
    for (const id of usedIds) {
      const entry = this.index.get(id);
      if (entry) entry.usedAt = now;
    }
    let room = this.roomChars();
    const evicted: string[] = [];
    for (const [id, { chars }] of [...this.index].sort(([, a], [, b]) => a.usedAt - b.usedAt)) {
      if (room >= 0) break;
      room += chars;
      evicted.push(id);
    }
    await (evicted.length > 0 ? this.remove(evicted) : this.saveIndex());
  }

  async remove(vehicleIds: readonly string[] = [...this.index.keys()]): Promise<void> {
    const stored = vehicleIds.filter((id) => this.index.has(id));
    if (stored.length === 0) return;
    await this.storage.remove(stored.flatMap((id) => [tailKeyOf(id), HISTORY_FOLDER + id]));
    for (const id of stored) this.index.delete(id);
    await this.saveIndex();
  }

  private async saveIndex(): Promise<void> {
    await this.storage.writeIfRoom([[INDEX_KEY, [...this.index]]]);
  }
}
