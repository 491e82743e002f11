import { z } from 'zod';
import { readingColumnsSchema } from '../../domain/records/readingColumns';
import type { AccountStorage } from './accountStorage';

const HISTORY_FOLDER = 'history/';
const INDEX_KEY = 'histories';

export const HISTORY_BUDGET_CHARS = 4_000_000;

const historyFileSchema = z.object({ version: z.number(), columns: readingColumnsSchema });
export type HistoryFile = z.infer<typeof historyFileSchema>;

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
      await storage.read(INDEX_KEY, z.array(z.tuple([z.string(), indexEntrySchema]))),
    );
    const index = new Map<string, IndexEntry>();
    const unlisted: string[] = [];
    for (const key of allKeys.filter((candidate) => candidate.startsWith(HISTORY_FOLDER))) {
      const id = key.slice(HISTORY_FOLDER.length);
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
    if (file) entry.version = file.version;
    else await this.remove([vehicleId]);
    return file;
  }

  /** Rejects with StorageFull. */
  async write(vehicleId: string, file: HistoryFile): Promise<void> {
    const chars = await this.storage.write([[HISTORY_FOLDER + vehicleId, file]]);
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
    await this.storage.remove(stored.map((id) => HISTORY_FOLDER + id));
    for (const id of stored) this.index.delete(id);
    await this.saveIndex();
  }

  private async saveIndex(): Promise<void> {
    await this.storage.writeIfRoom([[INDEX_KEY, [...this.index]]]);
  }
}
