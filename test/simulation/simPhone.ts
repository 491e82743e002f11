import { randomUUID } from 'node:crypto';
import { Unreachable } from '../../src/data/api/apiClient';
import { createClient, type Client } from '../../src/data/client';
import type { OpenAccount } from '../../src/data/openAccount';
import { StorageFull } from '../../src/data/storage/accountStorage';
import type { Replica } from '../../src/data/sync/replica';
import { Refusal } from '../../src/domain/common/refusal';
import { memoryServices } from '../fakes/memoryServices';
import { MemoryStore, memoryTokenStore } from '../fakes/memoryStore';
import type { TestBackend } from '../support/testBackend';
import type { LinkFault } from './schedule';

/** The real client, on a link, a disk and a clock that can all go wrong. */
export class SimPhone {
  storage = new MemoryStore();
  client!: Client;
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
    const { backend, tokenStore, fetch } = this;
    const storage = (this.storage = Object.assign(new MemoryStore(this.storage.values), {
      full: this.storage.full,
    }));
    this.client = createClient(
      memoryServices(backend, {
        storage,
        tokenStore,
        fetch,
        now: () => backend.now() + this.clockOffsetMs,
        steadyNow: backend.now,
        newId: () => (this.lastId = randomUUID()),
      }),
    );
    await this.client.open();
    const { session } = this.client;
    if (session.account) return;
    storage.full = false;
    await session.signIn(this.email, '000000');
    await this.sync();
  }

  get account(): OpenAccount {
    return this.client.session.requireAccount();
  }

  get replica(): Replica {
    return this.account.replica;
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
    const { sync } = this.account;
    try {
      await sync.run();
      await sync.fillHistory();
    } catch (error) {
      const injected =
        error instanceof Refusal && ['signedOut', 'serverError'].includes(error.reason);
      if (!(injected || this.storage.killed || error instanceof Unreachable)) throw error;
    }
    await this.client.session.settled();
    if (!this.client.session.account) await this.launch();
  }

  async dismissRefusals(): Promise<void> {
    const { refused } = this.replica.state();
    for (const { write } of refused) this.refusalsShown.add(write.id);
    await this.save((replica) => replica.dismissRefusals(refused));
  }

  private readonly fetch = async (
    url: string,
    { signal, ...request }: RequestInit,
  ): Promise<Response> => {
    // Thousands of sign-ins by mail would only test the limits on codes.
    if (url.endsWith('/auth/verify')) return Response.json(await this.backend.session(this.email));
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
