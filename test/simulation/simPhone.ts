import { randomUUID } from 'node:crypto';
import { Unreachable } from '../../src/data/api/apiClient';
import { createClient, type Client } from '../../src/data/client';
import type { OpenAccount } from '../../src/data/openAccount';
import { StorageFull } from '../../src/data/storage/accountStorage';
import type { Replica } from '../../src/data/sync/replica';
import { Refusal } from '../../src/domain/common/refusal';
import type { Change } from '../../src/protocol/write';
import { HandFedLink } from '../fakes/handFedLink';
import { memoryServices } from '../fakes/memoryServices';
import { MemoryStore, memoryTokenStore } from '../fakes/memoryStore';
import type { TestBackend } from '../support/testBackend';
import type { Coverage } from './coverage';
import type { LinkFault } from './schedule';

/** Gets a session without a mail, since thousands of those would take longer than all the rest. */
const SHORTCUT_CODE = 'shortcut';

/** The real client, on a link, a disk and a clock that can all go wrong. */
export class SimPhone {
  storage = new MemoryStore();
  client!: Client;
  nextFault: LinkFault | null = null;
  /** Runs while the next request is on its way. */
  meanwhile: (() => Promise<unknown>) | null = null;
  /** Syncs that it sent, to be delivered again later. One that is `overtaken` is late by seconds only. */
  readonly requests: ((overtaken: boolean) => Promise<Response>)[] = [];
  /** The writes whose refusal its user has been shown. */
  readonly refusalsShown = new Set<string>();
  realServerErrors = 0;
  private readonly sensorLink = new HandFedLink();
  private readonly tokenStore = memoryTokenStore();
  private lastId = '';
  /** The link is up only where the schedule says so, whatever the client tries by itself. */
  private linkIsUp = false;

  constructor(
    private readonly backend: TestBackend,
    private readonly coverage: Coverage,
    readonly email: string,
    public clockOffsetMs: number,
  ) {}

  get account(): OpenAccount {
    return this.client.session.requireAccount();
  }

  get replica(): Replica {
    return this.account.replica;
  }

  /** Signs in again if the session is gone, for which the user frees storage. */
  async launch(code = SHORTCUT_CODE): Promise<void> {
    const { backend, tokenStore, sensorLink, fetch } = this;
    const storage = (this.storage = Object.assign(new MemoryStore(this.storage.values), {
      full: this.storage.full,
    }));
    this.client = createClient(
      memoryServices(backend, {
        storage,
        tokenStore,
        sensorLink,
        fetch,
        now: () => backend.now() + this.clockOffsetMs,
        steadyNow: backend.now,
        newId: () => (this.lastId = randomUUID()),
      }),
    );
    await this.client.open();
    if (this.client.session.account) return;
    storage.full = false;
    await this.online(() => this.client.session.signIn(this.email, code));
    await this.sync();
  }

  /** True if the work succeeded. It may fail only by a refusal, or by a fault of the schedule's. */
  async attempt(work: () => Promise<unknown>): Promise<boolean> {
    try {
      await work();
      return true;
    } catch (error) {
      if (
        this.storage.killed ||
        [StorageFull, Refusal, Unreachable].some((kind) => error instanceof kind)
      ) {
        return false;
      }
      throw error;
    }
  }

  async online(work: () => Promise<unknown>): Promise<boolean> {
    this.linkIsUp = true;
    const succeeded = await this.attempt(work);
    this.linkIsUp = false;
    // Waits for any sync that the client began by itself.
    await this.client.session.account?.sync.run().catch(() => undefined);
    await this.client.session.settled();
    return succeeded;
  }

  /** Resolves with the write's id if the screen would have called it saved. */
  async save(change: Change): Promise<string | null> {
    return (await this.attempt(() => this.replica.submit([change]))) ? this.lastId : null;
  }

  /** Taps Read now, and stops after these frames. True if the screen showed no trouble. */
  async read(vehicleId: string, frames: Uint8Array[]): Promise<boolean> {
    const { live, sensors, stores } = this.account;
    const reading = live.start(vehicleId);
    await this.sensorLink.nextConnection();
    frames.forEach(this.sensorLink.send);
    sensors.turns.stop();
    await reading;
    return stores.live.getState().failure === null;
  }

  async sync(): Promise<void> {
    const { sync } = this.account;
    await this.online(() => sync.run().then(() => sync.fillHistory()));
    if (!this.client.session.account) await this.launch();
  }

  async dismissRefusals(): Promise<void> {
    const { refused } = this.replica.state();
    for (const { write } of refused.filter((entry) => entry.refused)) {
      const marks = write.type === 'readings.add' ? write.data.voltageMv.map(String) : [write.id];
      for (const mark of marks) this.refusalsShown.add(mark);
    }
    await this.attempt(() => this.replica.dismissRefusals(refused));
  }

  private readonly fetch = async (
    url: string,
    { signal, ...request }: RequestInit,
  ): Promise<Response> => {
    if (!this.linkIsUp) throw new TypeError('Network request failed');
    const body = JSON.parse(String(request.body ?? '{}'));
    if (body.code === SHORTCUT_CODE) return Response.json(await this.backend.session(this.email));
    const leftAt = this.backend.now();
    const sentJustNow = () => {
      const sentAt = new Date(Date.parse(body.sentAt) + this.backend.now() - leftAt);
      return { ...request, body: JSON.stringify({ ...body, sentAt }) };
    };
    const deliver = async (overtaken = false) => {
      const response = await fetch(url, overtaken ? sentJustNow() : request);
      const reply = await response.json();
      if (response.ok) {
        this.coverage.note(`${request.method} ${new URL(url).pathname}`, body, reply);
      }
      if (response.status >= 500) this.realServerErrors++;
      return Response.json(reply, { status: response.status });
    };
    if (!url.endsWith('/sync')) return deliver();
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

    return deliver();
  };
}
