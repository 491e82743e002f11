import { isSameSkew } from '../../protocol/clock';
import type { EndpointInput, EndpointReply } from '../../protocol/endpoints';
import type { OnlineChangeName } from '../../protocol/onlineChanges';
import { pageSizes, splitByProtocol } from '../../protocol/syncMessages';
import type { Change } from '../../protocol/write';
import { Unreachable } from '../api/apiClient';
import type { AccountState } from '../clientContext';
import { failureOf } from '../failureOf';
import { oneAtATime } from '../oneAtATime';
import type { AccountContext } from '../openAccount';
import { scaleAfterRound, scaleAfterTimeout } from './pace';

/** Servers whose own clocks differ would turn the writes back for ever. */
const MOST_TURNED_BACK = 2;

/** Brings a replica and the server level. Each page is kept, so a poor link still makes progress. */
export class SyncLoop {
  private pageScale = 1;
  private waiting: Promise<void> | null = null;
  private closed = false;
  private shortCursor: string | undefined;
  /** How often in a row the server took no write, because it measured an unexpected skew. */
  private turnedBack = 0;
  private readonly turns = oneAtATime();

  constructor(private readonly context: Omit<AccountContext, 'sync'>) {}

  /** Uploads the queue and downloads changes, with the history that is on screen. Rejects if it fails. */
  run(): Promise<void> {
    // A run that is under way may have missed the caller's write. All who ask meanwhile share the next.
    return (this.waiting ??= this.turns(async () => {
      this.waiting = null;
      while (await this.round('watched'));
    }));
  }

  /** Never rejects: what went wrong shows in `link`, and the queue waits for the next try. */
  async now(): Promise<void> {
    const { stores } = this.context;
    await this.run().then(() => {
      if (stores.account.getState().inForeground) this.fillHistory().catch(failureOf);
    }, failureOf);
  }

  /** Resolves once the changes are safe on the phone, link or no link. */
  async save(changes: readonly Change[]): Promise<void> {
    await this.context.replica.submit(changes);
    void this.now();
  }

  /**
   * For a change that only the server can decide. The queue goes first: it may hold the vehicle.
   * Once the server agrees, the change shows even if the sync after it fails.
   */
  async changeOnServer<Name extends OnlineChangeName>(
    name: Name,
    input: EndpointInput<Name>,
  ): Promise<EndpointReply<Name>> {
    const { api, replica } = this.context;
    if (replica.state().unsent.length > 0) await this.run();
    const reply = await this.turns(async () => {
      const answer = await api(name, input);
      await replica.amend(name, input);
      return answer;
    });
    void this.now();
    return reply;
  }

  /** Downloads the other histories that fit. It lets any sync go first between its pages. */
  async fillHistory(): Promise<void> {
    let more = this.context.replica.missingHistory('all').length > 0;
    while (more) more = await this.turns(() => this.round('all'));
  }

  close(): void {
    this.closed = true;
  }

  /** One request and its reply. True if there is more to send or fetch. */
  private async round(reach: 'watched' | 'all'): Promise<boolean> {
    const { api, replica, services } = this.context;
    const { pageScale } = this;
    const { cursor, serverProtocol, skewMs, writes, chars, more } = await replica.nextUpload(
      pageSizes(pageScale).uploadChars,
    );
    const history = replica.missingHistory(reach);
    const sentAt = new Date(services.now()).toISOString();
    const short = writes.length + history.length === 0 ? this.shortCursor : undefined;
    const expectsSkew = writes.length > 0 && this.turnedBack < MOST_TURNED_BACK;
    const body = {
      cursor: short ?? cursor,
      omitUnchanged: true,
      sentAt,
      expectedSkewMs: expectsSkew ? skewMs : undefined,
      pageScale,
      history,
      ...splitByProtocol(writes),
    };

    const reply = await api('sync', { body }).catch((error: unknown) => {
      if (error instanceof Unreachable && error.timedOut) {
        this.pageScale = scaleAfterTimeout(pageScale);
      }
      this.turnedBack = 0;
      const failure = failureOf(error);
      this.noteLink(failure === 'offline' || failure === 'updateApp' ? failure : 'serverError');
      throw error;
    });
    const wasTurnedBack = expectsSkew && !isSameSkew(skewMs, reply.clockSkewMs);
    this.turnedBack = wasTurnedBack ? this.turnedBack + 1 : 0;
    const tookMs = services.now() - Date.parse(sentAt);
    this.pageScale = scaleAfterRound(pageScale, wasTurnedBack ? 0 : chars, reply, tookMs);
    // An older server answers only as far as it understands.
    const answered = writes.slice(0, reply.results.length);
    const isEcho = reply.cursor === short;
    await replica.absorb(isEcho ? { ...reply, cursor: cursor! } : reply, answered);
    this.shortCursor = reply.more ? undefined : isEcho ? short : reply.shortCursor;
    this.noteLink('online');

    // A server that has less history than the phone believes would be asked for ever.
    const stalled =
      history.length > 0 && reply.history.every((page) => page.toVersion <= page.fromVersion);
    const sendsAgain = more || wasTurnedBack || reply.protocol !== serverProtocol;
    return sendsAgain || reply.more || (!stalled && replica.missingHistory(reach).length > 0);
  }

  private noteLink(link: AccountState['link']): void {
    const { account } = this.context.stores;
    if (!this.closed && link !== account.getState().link) account.setState({ link });
  }
}
