import { randomUUID } from 'node:crypto';
import { createApiClient, Unreachable } from '../../src/data/api/apiClient';
import { StorageFull } from '../../src/data/storage/accountStorage';
import {
  endStoredSession,
  resumeSession,
  storeSession,
} from '../../src/data/storage/storedSession';
import { Replica } from '../../src/data/sync/replica';
import { Syncer } from '../../src/data/sync/syncer';
import { Refusal } from '../../src/domain/common/refusal';
import { MemoryStore, memoryTokenStore } from '../fakes/memoryStore';
import type { TestBackend } from '../support/testBackend';
import type { LinkFault } from './schedule';

/** The app's real data layer, on a link, a disk and a clock that can all go wrong. */
export class SimPhone {
  storage = new MemoryStore();
  replica!: Replica;
  syncer!: Syncer;
  nextFault: LinkFault | null = null;
  /** Runs while the next request is on its way. */
  meanwhile: (() => Promise<unknown>) | null = null;
  /** Every request that it made, to be delivered again later. */
  readonly requests: (() => Promise<Response>)[] = [];
  /** The writes whose refusal its user has been shown. */
  readonly refusalsShown = new Set<string>();
  realServerErrors = 0;
  private readonly tokenStore = memoryTokenStore();
  private lastId = '';

  constructor(
    private readonly backend: TestBackend,
    readonly email: string,
    public clockOffsetMs: number,
  ) {}

  /** Signs in again if the session is gone, for which the user frees storage. */
  async launch(): Promise<void> {
    this.storage = Object.assign(new MemoryStore(this.storage.values), { full: this.storage.full });
    const stores = { storage: this.storage, tokenStore: this.tokenStore };
    let session = await resumeSession(stores);
    const signsIn = !session;
    if (!session) {
      this.storage.full = false;
      await storeSession(stores, (session = await this.backend.session(this.email)));
    }
    const now = () => this.backend.now() + this.clockOffsetMs;
    this.replica = await Replica.open(
      { ...stores, now, newId: () => (this.lastId = randomUUID()) },
      session.profile,
    );
    this.syncer = new Syncer(
      this.replica,
      createApiClient(this.backend.url, { fetch: this.fetch }, session.token),
      now,
    );
    if (signsIn) await this.sync();
  }

  /** Resolves with the write's id if the screen would have called it saved. */
  async save(write: (replica: Replica) => Promise<void>): Promise<string | null> {
    try {
      await write(this.replica);
      return this.lastId;
    } catch (error) {
      if (this.storage.killed || error instanceof StorageFull || error instanceof Refusal) {
        return null;
      }
      throw error;
    }
  }

  async sync(): Promise<void> {
    try {
      await this.syncer.sync();
      await this.syncer.fillHistory();
    } catch (error) {
      const reason = error instanceof Refusal && error.reason;
      if (reason === 'signedOut') await this.expire();
      else if (!(this.storage.killed || error instanceof Unreachable || reason === 'serverError')) {
        throw error;
      }
    }
  }

  async dismissRefusals(): Promise<void> {
    const { refused } = this.replica.state();
    for (const { write } of refused) this.refusalsShown.add(write.id);
    await this.save((replica) => replica.dismissRefusals(refused));
  }

  private async expire(): Promise<void> {
    const { storage, tokenStore } = this;
    await this.save((replica) =>
      endStoredSession({ storage, tokenStore }, replica.state().profile.id, { keepQueue: true }),
    );
    await this.launch();
  }

  private readonly fetch = async (
    url: string,
    { signal, ...request }: RequestInit,
  ): Promise<Response> => {
    const deliver = async () => {
      const response = await fetch(url, request);
      return new Response(await response.text(), { status: response.status });
    };
    const { nextFault: fault, meanwhile } = this;
    this.nextFault = this.meanwhile = null;
    this.requests.push(deliver);
    await meanwhile?.();

    if (fault === 'captivePortal') {
      return new Response('<html>Log in</html>', { status: this.requests.length % 2 ? 200 : 403 });
    }
    if (fault === 'expiredSession') {
      await fetch(`${this.backend.url}/auth/session`, {
        method: 'DELETE',
        headers: request.headers,
      });
    }
    if (fault === 'lostReply' || fault === 'duplicate') await deliver();
    if (fault === 'lostRequest' || fault === 'lostReply') {
      throw new TypeError('Network request failed');
    }
    if (fault === 'serverError') {
      return Response.json({ reason: 'serverError', message: '' }, { status: 500 });
    }

    const response = await deliver();
    if (response.status >= 500) this.realServerErrors++;
    return response;
  };
}
