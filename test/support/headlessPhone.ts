import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '../../src/data/api/apiClient';
import { createClient, type Client } from '../../src/data/client';
import type { OpenAccount } from '../../src/data/openAccount';
import {
  resumeSession,
  storeSession,
  type StoredSession,
} from '../../src/data/session/storedSession';
import type { Replica } from '../../src/data/sync/replica';
import { readingChange } from '../../src/data/sync/sensorChange';
import { LIMITS } from '../../src/domain/common/limits';
import { inChunks } from '../../src/domain/common/lists';
import { weighReading } from '../../src/domain/readings/keepReadings';
import type { Reading } from '../../src/domain/records/reading';
import { packReadings, unpackReadings } from '../../src/domain/records/readingColumns';
import type { VehicleFields } from '../../src/domain/records/vehicleFields';
import type { Change } from '../../src/protocol/write';
import type { Network } from '../../src/services/network/network';
import { memoryServices, type MemoryServices, type PhoneParts } from '../fakes/memoryServices';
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

/** A signed-in client that does nothing unasked, with shorthands for what tests ask of it. */
export class HeadlessPhone {
  readonly account: OpenAccount;
  readonly api: ApiClient;
  readonly replica: Replica;
  readonly storage: MemoryStore;

  private constructor(
    readonly client: Client<MemoryServices>,
    readonly session: StoredSession,
  ) {
    this.account = client.session.requireAccount();
    this.api = this.account.api;
    this.replica = this.account.replica;
    this.storage = client.services.storage;
  }

  static async signIn(
    backend: Backend,
    email = freshAddress(),
    parts: PhoneParts = {},
  ): Promise<HeadlessPhone> {
    return HeadlessPhone.launch(backend, await signInAt(backend, email), parts);
  }

  /** Starts on a session that the server has already granted. */
  static async launch(
    backend: Omit<Backend, 'codeFor'>,
    session: StoredSession,
    parts: PhoneParts = {},
  ): Promise<HeadlessPhone> {
    const services = memoryServices(backend, parts);
    await storeSession(services, session);
    return HeadlessPhone.resume(services);
  }

  /** Starts on the session that these services have stored. */
  static async resume(services: MemoryServices): Promise<HeadlessPhone> {
    const client = createClient(services);
    await client.open();
    return new HeadlessPhone(client, (await resumeSession(services))!);
  }

  /** A new launch, on the same storage. */
  relaunch(): Promise<HeadlessPhone> {
    return HeadlessPhone.resume({
      ...this.client.services,
      storage: new MemoryStore(this.storage.values),
    });
  }

  get email(): string {
    return this.session.profile.email;
  }

  sync(): Promise<void> {
    return this.account.sync.run();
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

  /** Queues a reading as a sensor connection would. Its time is by the server's clock. */
  record(vehicleId: string, reading: Reading): Promise<void> {
    const vehicle = this.replica.vehicle(vehicleId);
    return this.replica.record(
      readingChange(
        { vehicleId, sensorId: vehicle.sensor?.id },
        reading,
        weighReading(vehicle, reading),
      ),
    );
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
