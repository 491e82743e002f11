import { requireRight } from '../../domain/access/rights';
import { signedOut, unlessRefused } from '../../domain/common/refusal';
import type { Invitation } from '../../domain/records/member';
import type { Profile } from '../../domain/records/profile';
import type { Vehicle } from '../../domain/records/vehicle';
import { inviteOf } from '../../domain/sharing/invites';
import { createListeners } from '../../lib/listeners';
import type { EndpointInput } from '../../protocol/endpoints';
import {
  applyOnlineChange,
  ownerAnsweredBy,
  type OnlineChangeName,
} from '../../protocol/onlineChanges';
import type { HistoryRequest, SyncReply } from '../../protocol/syncMessages';
import { PROTOCOL } from '../../protocol/versions';
import {
  isReadingsWrite,
  protocolNeededBy,
  vehicleIdsIn,
  type Change,
  type Write,
} from '../../protocol/write';
import type { ClientServices } from '../../services/services';
import { oneAtATime } from '../oneAtATime';
import { AccountStorage, StorageFull } from '../storage/accountStorage';
import { HistoryCache } from '../storage/historyCache';
import { HistoryFiles, type HistoryFile } from '../storage/historyFiles';
import { migrateStorage } from '../storage/migrations';
import type { QueuedWrite } from '../storage/queuedWrite';
import { VehicleCache } from '../storage/vehicleCache';
import { WriteQueue, type Upload } from '../storage/writeQueue';
import { PhoneClock } from './phoneClock';
import { copyOfView, putInView, replayOnView, type QueuedView } from './queuedView';
import { entriesFor } from './queueEntries';
import { byPhoneClock, type SensorChange } from './sensorChange';
import { setbacksOf } from './setbacks';
import { lastQueuedTimes } from './writeTime';

export interface ReplicaState {
  profile: Profile;
  vehicles: ReadonlyMap<string, Vehicle>;
  /** The stored history of each watched vehicle. */
  histories: ReadonlyMap<string, HistoryFile>;
  /** The watched vehicles of which the server has more history. */
  historyBehind: readonly string[];
  invitations: readonly Invitation[];
  skewMs: number;
  unsent: readonly QueuedWrite[];
  refused: readonly QueuedWrite[];
  /** The keys of queued writes that the phone's storage has damaged. */
  damaged: readonly string[];
  /** Which side needs an update before everything can sync. */
  outdated: 'app' | 'server' | null;
  /** False until the whole fleet has arrived once. Till then, empty may only mean unknown. */
  hasSynced: boolean;
}

/** Replies travel compressed, and requests do not. */
const REPLY_SHRINKS_BY = 2.5;

type Device = Pick<ClientServices, 'storage' | 'now' | 'steadyNow' | 'newId'>;

/** One account's data on this phone: the cache, the queue, and the view that they add up to. */
export class Replica {
  readonly changes = createListeners<void>();
  private readonly clock: PhoneClock;
  private serverProtocol = PROTOCOL;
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
    const notBefore = [...lastQueuedTimes(this.queue.unsentWrites()).values()].reduce(
      (a, b) => Math.max(a, b),
      cache.position.syncedAt ?? 0,
    );
    this.clock = new PhoneClock(device, cache.position, notBefore);
    this.view = cache.asView();
    this.rebuildView(vehicleIdsIn(this.queue.unsentWrites()));
  }

  static async open(device: Device, profile: Profile): Promise<Replica> {
    const storage = new AccountStorage(device.storage, profile.id);
    const keys = await storage.keys();
    await migrateStorage(storage, keys);
    const [{ cache, includedWriteIds }, queue, files] = await Promise.all([
      VehicleCache.load(storage, keys, profile),
      WriteQueue.load(storage, keys),
      HistoryFiles.load(storage, keys),
    ]);
    const applied = includedWriteIds.map((id) => ({ id, status: 200 }));
    await queue.settle(setbacksOf(applied, queue.unsentWrites(), cache.asView()));
    return new Replica(device, storage, cache, queue, new HistoryCache(files));
  }

  state(): ReplicaState {
    return {
      ...this.view,
      histories: new Map(this.history.watchedFiles()),
      historyBehind: this.missingHistory('watched').map(({ vehicleId }) => vehicleId),
      skewMs: this.clock.read().skewMs,
      ...this.queue.lists(),
      damaged: this.queue.damaged,
      outdated: this.outdatedSide(),
      invitations: this.cache.position.invitations,
      hasSynced: this.cache.position.hasSynced,
    };
  }

  /** The time by the server's clock, as far as the last sync could tell. */
  now(): number {
    return this.clock.read().now;
  }

  /** Throws a Refusal if the account does not see it. */
  vehicle(id: string): Vehicle {
    return requireRight(this.view.profile, 'see', this.view.vehicles.get(id));
  }

  /** Queues all or none. Resolves once they are on disk; rejects with a Refusal or StorageFull. */
  submit(changes: readonly Change[]): Promise<void> {
    return this.inTurn(() => this.enqueue(changes, (entries) => this.queue.add(entries)));
  }

  /** The vehicle as these changes would leave it, at once and without storing anything. */
  preview(vehicleId: string, changes: readonly SensorChange[]): Vehicle {
    const clock = this.clock.read();
    const view = {
      profile: this.view.profile,
      vehicles: new Map([[vehicleId, this.vehicle(vehicleId)]]),
    };
    const stamp = { id: '', updatedAt: new Date(clock.now - clock.skewMs).toISOString() };
    replayOnView(
      view,
      changes.map((change) => ({ ...byPhoneClock(change, clock), ...stamp })),
      clock,
    );
    return view.vehicles.get(vehicleId)!;
  }

  /** Queues what a sensor's frame said. Live readings share batches, and `passing` ones give way. */
  record({ passing, ...change }: SensorChange): Promise<void> {
    return this.inTurn(() =>
      this.enqueue([byPhoneClock(change, this.clock.read())], (entries) =>
        isReadingsWrite(change)
          ? this.queue.addReading({ ...entries[0]!, passing })
          : this.queue.add(entries),
      ),
    );
  }

  /** Shows what the server has just done. If the cache is too far behind for that, the next sync does. */
  amend<Name extends OnlineChangeName>(name: Name, input: EndpointInput<Name>): Promise<void> {
    return this.inTurn(async () => {
      const { profile } = this.view;
      const changed =
        unlessRefused(() =>
          applyOnlineChange(name, input, {
            vehicles: this.cache.vehicles,
            actor: profile,
            at: this.now(),
          }),
        ) ?? [];
      // A viewer's phone knows no member's address, so only their invite shows that they left.
      const lostIds = changed.flatMap((vehicle) =>
        vehicle.ownerId === profile.id || inviteOf(vehicle, profile.email) ? [] : vehicle.id,
      );
      await this.history.forget(lostIds);
      await this.cache.amend(changed, lostIds, ownerAnsweredBy(input));
      this.rebuildView(changed.map(({ id }) => id));
    });
  }

  dismissRefusals(shown: readonly QueuedWrite[]): Promise<void> {
    return this.inTurn(() => this.queue.dismiss(shown));
  }

  dismissDamaged(): Promise<void> {
    return this.inTurn(() => this.queue.dismissDamaged());
  }

  watchHistory(vehicleId: string): Promise<void> {
    return this.inTurn(() => this.history.watch(vehicleId, this.now()));
  }

  unwatchHistory(vehicleId: string): Promise<void> {
    return this.inTurn(async () => this.history.unwatch(vehicleId));
  }

  nextUpload(
    maxChars: number,
  ): Promise<Upload & { cursor: string | null; serverProtocol: number; skewMs: number }> {
    return this.whileOpen(() => ({
      cursor: this.cache.position.cursor,
      serverProtocol: this.serverProtocol,
      skewMs: this.clock.read().skewMs,
      ...this.queue.nextUpload({
        maxChars,
        serverProtocol: this.serverProtocol,
        charsOfNaming: (id) =>
          JSON.stringify(this.view.vehicles.get(id) ?? '').length / REPLY_SHRINKS_BY,
      }),
    }));
  }

  missingHistory(reach: 'watched' | 'all'): HistoryRequest[] {
    const { vehicles } = this.cache;
    return reach === 'all'
      ? this.history.requestsForAll(vehicles, this.view.profile)
      : this.history.requestsForWatched(vehicles);
  }

  /** Stores a reply, in the order that leaves a sound state wherever the app dies. */
  absorb(reply: SyncReply, sent: readonly Write[]): Promise<void> {
    return this.inTurn(async () => {
      const { epoch } = this.cache.position;
      const { skewMs } = this.clock.read();
      const lostIds = this.cache.lostIn(reply, sent);
      await this.history.forget(
        reply.epoch === epoch ? [...lostIds, ...this.cache.setBackIn(reply)] : undefined,
      );
      await this.cache.absorb(reply, { sent, lostIds }, () => this.history.giveUpRoom());
      this.clock.noteSync(this.cache.position);
      this.serverProtocol = reply.protocol;
      const queued = this.queue.unsentWrites(new Set(sent.map(({ vehicleId }) => vehicleId)));
      await this.queue.settle(setbacksOf(reply.results, queued, this.cache.asView()));

      const retimedIds =
        reply.clockSkewMs === skewMs ? [] : vehicleIdsIn(this.queue.unsentWrites());
      const staleIds = [...lostIds, ...retimedIds, ...reply.vehicles.map(({ id }) => id)];
      if (staleIds.length + sent.length > 0 || reply.profile) this.rebuildView(staleIds);
      if (reply.history.length > 0) await this.history.merge(reply.history, this.now());
    });
  }

  /** Waits for what is being stored. Nothing is stored afterwards. */
  close(): Promise<void> {
    return this.turns(() => void (this.closed = true));
  }

  private outdatedSide(): ReplicaState['outdated'] {
    if (this.cache.position.skipped) return 'app';
    const isTooNew = (write: Write): boolean => protocolNeededBy(write) > this.serverProtocol;
    return this.serverProtocol < PROTOCOL && this.queue.unsentWrites().some(isTooNew)
      ? 'server'
      : null;
  }

  private whileOpen<Result>(task: () => Promise<Result> | Result): Promise<Result> {
    return this.turns(() => {
      if (this.closed) throw signedOut();
      return task();
    });
  }

  private inTurn(task: () => Promise<void>): Promise<void> {
    return this.whileOpen(async () => {
      await task();
      this.changes.emit();
    });
  }

  private async enqueue(
    changes: readonly Change[],
    store: (entries: QueuedWrite[]) => Promise<void>,
  ): Promise<void> {
    const view = copyOfView(this.view);
    const entries = entriesFor(changes, view, {
      unsent: this.queue.unsentWrites([undefined, ...vehicleIdsIn(changes)]),
      clock: this.clock.read(),
      newId: this.device.newId,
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
    const writes = this.queue.unsentWrites([undefined, ...stale]);
    replayOnView(view, writes, this.clock.read());
    this.view = view;
  }
}
