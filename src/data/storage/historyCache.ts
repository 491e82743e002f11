import { may } from '../../domain/access/rights';
import { LIMITS } from '../../domain/common/limits';
import { HISTORY_SLOT_MS } from '../../domain/readings/keepReadings';
import type { Actor } from '../../domain/records/profile';
import { packReadings } from '../../domain/records/readingColumns';
import type { Vehicle } from '../../domain/records/vehicle';
import {
  HISTORY_WINDOW_MS,
  type HistoryPage,
  type HistoryRequest,
} from '../../protocol/syncMessages';
import type { HistoryFile, HistoryFiles } from './historyFiles';
import { joinColumns } from './joinColumns';

const NO_HISTORY: HistoryFile = { version: 0, columns: packReadings([]) };

/** Never too low, or a history would be downloaded, evicted and downloaded again. */
function mostCharsOf({ historyVersion }: Vehicle): number {
  return 200 + 42 * Math.min(historyVersion, HISTORY_WINDOW_MS / HISTORY_SLOT_MS);
}

/** Decides which histories to download, and merges what arrives. */
export class HistoryCache {
  /** The histories on screen, which stay in memory even if the disk has no room. */
  private readonly watched = new Map<string, HistoryFile>();
  private diskIsFull = false;

  constructor(private readonly files: HistoryFiles) {}

  async watch(vehicleId: string, now: number): Promise<void> {
    this.watched.set(vehicleId, (await this.files.read(vehicleId)) ?? NO_HISTORY);
    await this.files.tidy([vehicleId], now);
  }

  unwatch(vehicleId: string): void {
    this.watched.delete(vehicleId);
  }

  watchedFiles(): ReadonlyMap<string, HistoryFile> {
    return this.watched;
  }

  requestsForWatched(vehicles: ReadonlyMap<string, Vehicle>): HistoryRequest[] {
    return [...this.watched]
      .filter(([id, { version }]) => version < (vehicles.get(id)?.historyVersion ?? 0))
      .map(([vehicleId, { version }]) => ({ vehicleId, fromVersion: version }));
  }

  /** What is on screen, then what is stored but behind, then others for as long as they fit. */
  requestsForAll(vehicles: ReadonlyMap<string, Vehicle>, profile: Actor): HistoryRequest[] {
    const behind = this.requestsForWatched(vehicles);
    if (this.diskIsFull) return behind;

    const missing: HistoryRequest[] = [];
    let room = this.files.roomChars();
    for (const vehicle of vehicles.values()) {
      const { id: vehicleId, historyVersion } = vehicle;
      const fromVersion = this.files.versionOf(vehicleId);
      if (historyVersion <= (fromVersion ?? 0) || this.watched.has(vehicleId)) continue;
      if (fromVersion !== undefined) {
        behind.push({ vehicleId, fromVersion });
      } else if (mostCharsOf(vehicle) <= room && may(profile, 'readUnasked', vehicle)) {
        room -= mostCharsOf(vehicle);
        missing.push({ vehicleId, fromVersion: 0 });
      }
    }
    return [...behind, ...missing].slice(0, LIMITS.historiesPerRequest);
  }

  async merge(pages: readonly HistoryPage[], now: number): Promise<void> {
    // All at once, since a save waits until they are stored.
    await Promise.all(pages.map((page) => this.mergePage(page, now)));
    await this.files.tidy(this.watched.keys(), now);
  }

  /** Forgets these vehicles' histories, or all. */
  async forget(vehicleIds?: readonly string[]): Promise<void> {
    await this.files.remove(vehicleIds);
    for (const id of this.watched.keys()) {
      if (vehicleIds?.includes(id) ?? true) this.watched.set(id, NO_HISTORY);
    }
  }

  /** History can be downloaded again, so it is what gives way when the disk is full. */
  async giveUpRoom(): Promise<void> {
    this.diskIsFull = true;
    await this.files.remove();
  }

  private async mergePage(page: HistoryPage, now: number): Promise<void> {
    const { vehicleId, fromVersion, toVersion: version, columns } = page;
    const watched = this.watched.get(vehicleId);
    const stored = await this.files.addToTail(page);
    if (stored && !watched) return;
    const held = watched ?? (await this.files.read(vehicleId)) ?? NO_HISTORY;
    if (held.version !== fromVersion) return;
    const file = { version, columns: joinColumns(held.columns, columns, now - HISTORY_WINDOW_MS) };
    if (watched) this.watched.set(vehicleId, file);
    if (!stored) await this.files.write(vehicleId, file).catch(() => (this.diskIsFull = true));
  }
}
