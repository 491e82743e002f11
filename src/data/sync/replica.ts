import { requireRight } from '../../domain/access/rights';
import { Refusal } from '../../domain/common/refusal';
import { weighReading } from '../../domain/readings/keepReadings';
import type { Profile } from '../../domain/records/profile';
import type { Reading } from '../../domain/records/reading';
import { packReadings } from '../../domain/records/readingColumns';
import type { Vehicle } from '../../domain/records/vehicle';
import { parseWrite } from '../../protocol/settleWrites';
import type { HistoryRequest, SyncReply } from '../../protocol/syncMessages';
import { vehicleIdsIn, type Change, type Write } from '../../protocol/write';
import type { Services } from '../../services/services';
import { oneAtATime } from '../oneAtATime';
import { AccountStorage, StorageFull } from '../storage/accountStorage';
import { HistoryCache } from '../storage/historyCache';
import { HistoryFiles, type HistoryFile } from '../storage/historyFiles';
import { VehicleCache } from '../storage/vehicleCache';
import { WriteQueue, type QueuedWrite, type Upload } from '../storage/writeQueue';
import { applyToView, copyOfView, putInView, replayOnView, type QueuedView } from './queuedView';
import { lastQueuedTimes, phoneClock, timesOfChange, type PhoneClock } from './writeTime';

export interface ReplicaState {
  profile: Profile;
  vehicles: ReadonlyMap<string, Vehicle>;
  /** The stored history of each watched vehicle. */
  histories: ReadonlyMap<string, HistoryFile>;
  /** The watched vehicles of which the server has more history. */
  historyBehind: readonly string[];
  skewMs: number;
  unsent: readonly QueuedWrite[];
  refused: readonly QueuedWrite[];
  /** False until the whole fleet has arrived once. Till then, empty may only mean unknown. */
  hasSynced: boolean;
}

type Device = Pick<Services, 'storage' | 'now' | 'newId'>;

/** One account's data on this phone: the cache, the queue, and the view that they add up to. */
export class Replica {
  onChange: () => void = () => undefined;
  private view: QueuedView;
  private closed = false;
  private readonly turns = oneAtATime();

  private constructor(
    private readonly device: Device,
    readonly storage: AccountStorage,
    private readonly cache: VehicleCache,
    private readonly queue: WriteQueue,
    private readonly history: HistoryCache,
  ) {
    this.view = { profile: cache.position.profile, vehicles: cache.vehicles };
    this.rebuildView(vehicleIdsIn(this.unsentWrites()));
  }

  static async open(device: Device, profile: Profile): Promise<Replica> {
    const storage = new AccountStorage(device.storage, profile.id);
    const keys = await storage.keys();
    const [{ cache, includedWriteIds }, queue, files] = await Promise.all([
      VehicleCache.load(storage, keys, profile),
      WriteQueue.load(storage, keys),
      HistoryFiles.load(storage, keys),
    ]);
    await queue.settle(includedWriteIds.map((id) => ({ id, status: 200 })));
    return new Replica(device, storage, cache, queue, new HistoryCache(files));
  }

  state(): ReplicaState {
    return {
      ...this.view,
      histories: new Map(this.history.watchedFiles()),
      historyBehind: this.missingHistory('watched').map(({ vehicleId }) => vehicleId),
      skewMs: this.clock().skewMs,
      unsent: this.queue.unsent(),
      refused: this.queue.refused(),
      hasSynced: this.cache.position.hasSynced,
    };
  }

  /** The time by the server's clock, as far as the last sync could tell. */
  now(): number {
    return this.clock().now;
  }

  /** Throws a Refusal if the account does not see it. */
  vehicle(id: string): Vehicle {
    return requireRight(this.view.profile, 'see', this.view.vehicles.get(id));
  }

  /** Queues all or none. Resolves once they are on disk; rejects with a Refusal or StorageFull. */
  submit(changes: readonly Change[]): Promise<void> {
    return this.inTurn(() => this.enqueue(changes, (entries) => this.queue.add(entries)));
  }

  /** Queues a live reading under the 5-minute rule. Its time is by the server's clock. */
  record(vehicleId: string, reading: Reading): Promise<void> {
    return this.inTurn(() => {
      const vehicle = this.vehicle(vehicleId);
      const weight = weighReading(vehicle, reading);
      const source = { vehicleId, sensorId: vehicle.sensor?.id };
      const data = { ...reading, takenAt: reading.takenAt - this.clock().skewMs };
      const change: Change =
        weight === 'history'
          ? { type: 'readings.add', ...source, data: packReadings([data]) }
          : { type: 'readings.latest', ...source, data };
      const passing = weight === 'passing';
      return this.enqueue([change], ([entry]) => this.queue.addReading({ ...entry!, passing }));
    });
  }

  dismissRefusals(shown: readonly QueuedWrite[]): Promise<void> {
    return this.inTurn(() => this.queue.dismiss(shown));
  }

  watchHistory(vehicleId: string): Promise<void> {
    return this.inTurn(() => this.history.watch(vehicleId, this.now()));
  }

  unwatchHistory(vehicleId: string): Promise<void> {
    return this.inTurn(async () => this.history.unwatch(vehicleId));
  }

  nextUpload(maxChars: number): Promise<Upload & { cursor: string | null }> {
    return this.turns(() => ({
      cursor: this.cache.position.cursor,
      ...this.queue.nextUpload(maxChars),
    }));
  }

  missingHistory(reach: 'watched' | 'all'): HistoryRequest[] {
    const { vehicles } = this.cache;
    return reach === 'all'
      ? this.history.requestsForAll(vehicles)
      : this.history.requestsForWatched(vehicles);
  }

  /** Stores a reply, in the order that leaves a sound state wherever the app dies. */
  absorb(reply: SyncReply, sent: readonly Write[]): Promise<void> {
    return this.inTurn(async () => {
      const { epoch, skewMs } = this.cache.position;
      const lostIds = this.cache.lostIn(reply, sent);
      await this.history.forget(reply.epoch === epoch ? lostIds : undefined);
      await this.cache.absorb(reply, { sent, lostIds }, () => this.history.giveUpRoom());
      await this.queue.settle(reply.results);

      const retimedIds = reply.clockSkewMs === skewMs ? [] : vehicleIdsIn(this.unsentWrites());
      const staleIds = [...lostIds, ...retimedIds, ...reply.vehicles.map(({ id }) => id)];
      if (staleIds.length + sent.length > 0 || reply.profile) this.rebuildView(staleIds);
      if (reply.history.length > 0) await this.history.merge(reply.history, this.now());
    });
  }

  /** Waits for what is being stored. Nothing is stored afterwards. */
  close(): Promise<void> {
    return this.turns(() => void (this.closed = true));
  }

  private inTurn(task: () => Promise<void>): Promise<void> {
    return this.turns(async () => {
      if (this.closed) throw new Refusal('signedOut', 'Sign in first');
      await task();
      this.onChange();
    });
  }

  private async enqueue(
    changes: readonly Change[],
    store: (entries: QueuedWrite[]) => Promise<void>,
  ): Promise<void> {
    const clock = this.clock();
    const view = copyOfView(this.view);
    const queuedTimes = lastQueuedTimes(this.unsentWrites());
    const entries = changes.map((change) => {
      const times = timesOfChange(change, view, queuedTimes, clock);
      const write = parseWrite({ ...change, ...times, id: this.device.newId() }, clock.now);
      const nameNow = (): string | undefined => view.vehicles.get(write.vehicleId ?? '')?.name;
      const nameBefore = nameNow();
      applyToView(view, write, clock);
      return { write, vehicleName: nameBefore ?? nameNow() ?? '' };
    });
    await store(entries).catch(async (error: unknown) => {
      if (!(error instanceof StorageFull)) throw error;
      await this.history.giveUpRoom();
      await store(entries);
    });
    this.view = view;
  }

  private rebuildView(vehicleIds: readonly string[]): void {
    const stale = new Set(vehicleIds);
    const view = copyOfView({ ...this.view, profile: this.cache.position.profile });
    for (const id of stale) putInView(view, id, this.cache.vehicles.get(id));
    const writes = this.unsentWrites().filter(
      ({ vehicleId }) => !vehicleId || stale.has(vehicleId),
    );
    replayOnView(view, writes, this.clock());
    this.view = view;
  }

  private unsentWrites(): Write[] {
    return this.queue.unsent().map(({ write }) => write);
  }

  private clock(): PhoneClock {
    return phoneClock(this.device.now(), this.cache.position);
  }
}
