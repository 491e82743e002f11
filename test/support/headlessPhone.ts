import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '../../src/data/api/apiClient';
import type { StoredSession } from '../../src/data/storage/storedSession';
import { Replica } from '../../src/data/sync/replica';
import { Syncer } from '../../src/data/sync/syncer';
import { LIMITS } from '../../src/domain/common/limits';
import { inChunks } from '../../src/domain/common/lists';
import type { Reading } from '../../src/domain/records/reading';
import { packReadings, unpackReadings } from '../../src/domain/records/readingColumns';
import type { VehicleFields } from '../../src/domain/records/vehicleFields';
import type { Change } from '../../src/protocol/write';
import type { Network } from '../../src/services/network/network';
import { MemoryStore } from '../fakes/memoryStore';

/** The real server or the in-memory one, with a way to read its sign-in mail. */
export interface Backend {
  url: string;
  fetch: Network['fetch'];
  codeFor(email: string): Promise<string>;
}

export async function signInAt(backend: Backend, email: string): Promise<StoredSession> {
  const api = createApiClient(backend.url, backend);
  await api('requestCode', { body: { email } });
  return api('verifyCode', { body: { email, code: await backend.codeFor(email) } });
}

export const freshAddress = (): string => `driver-${randomUUID().slice(0, 13)}@example.com`;

export function readingBatches(vehicleId: string, readings: readonly Reading[]): Change[] {
  return inChunks(readings, LIMITS.readingsPerWrite).map((batch) => ({
    type: 'readings.add',
    vehicleId,
    data: packReadings(batch),
  }));
}

export interface PhoneParts {
  storage?: MemoryStore;
  now?: () => number;
  fetch?: Network['fetch'];
}

/** The app's real data layer without its screens. */
export class HeadlessPhone {
  private constructor(
    readonly session: StoredSession,
    readonly storage: MemoryStore,
    readonly api: ApiClient,
    readonly replica: Replica,
    readonly syncer: Syncer,
    /** A new launch, on the same storage. */
    readonly relaunch: () => Promise<HeadlessPhone>,
  ) {}

  static async signIn(
    backend: Backend,
    email = freshAddress(),
    parts: PhoneParts = {},
  ): Promise<HeadlessPhone> {
    return HeadlessPhone.launch(backend, await signInAt(backend, email), parts);
  }

  static async launch(
    backend: Omit<Backend, 'codeFor'>,
    session: StoredSession,
    parts: PhoneParts = {},
  ): Promise<HeadlessPhone> {
    const { storage = new MemoryStore(), now = () => Date.now(), fetch = backend.fetch } = parts;
    const api = createApiClient(backend.url, { fetch }, session.token);
    const replica = await Replica.open({ storage, now, newId: randomUUID }, session.profile);
    const relaunch = (): Promise<HeadlessPhone> =>
      HeadlessPhone.launch(backend, session, {
        ...parts,
        storage: new MemoryStore(storage.values),
      });
    return new HeadlessPhone(
      session,
      storage,
      api,
      replica,
      new Syncer(replica, api, now),
      relaunch,
    );
  }

  get email(): string {
    return this.session.profile.email;
  }

  sync(): Promise<void> {
    return this.syncer.sync();
  }

  submit(...changes: Change[]): Promise<void> {
    return this.replica.submit(changes);
  }

  async addVehicle(fields: Partial<VehicleFields> = {}): Promise<string> {
    const vehicleId = randomUUID();
    await this.submit({
      type: 'vehicle.create',
      vehicleId,
      data: { name: 'Van', type: 'car', ...fields },
    });
    return vehicleId;
  }

  addReadings(vehicleId: string, readings: readonly Reading[]): Promise<void> {
    return this.replica.submit(readingBatches(vehicleId, readings));
  }

  /** Opens the vehicle, as a user would to see its chart. */
  async downloadHistory(vehicleId: string): Promise<Reading[]> {
    await this.replica.watchHistory(vehicleId);
    await this.sync();
    const { columns } = this.replica.state().histories.get(vehicleId)!;
    await this.replica.unwatchHistory(vehicleId);
    return unpackReadings(columns);
  }
}
