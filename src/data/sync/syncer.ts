import { pageSizes } from '../../protocol/syncMessages';
import { Unreachable, type ApiClient } from '../api/apiClient';
import { oneAtATime } from '../oneAtATime';
import { scaleAfterRound, scaleAfterTimeout } from './pace';
import type { Replica } from './replica';

/** Brings a replica and the server level. Each page is kept, so a poor link still makes progress. */
export class Syncer {
  private pageScale = 1;
  private waiting: Promise<void> | null = null;
  private readonly turns = oneAtATime();

  constructor(
    private readonly replica: Replica,
    private readonly api: ApiClient,
    private readonly deviceNow: () => number,
  ) {}

  /** Uploads the queue and downloads changes, with the history that is on screen. */
  sync(): Promise<void> {
    // A run that is under way may have missed the caller's write. All who ask meanwhile share the next.
    return (this.waiting ??= this.turns(async () => {
      this.waiting = null;
      while (await this.round('watched'));
    }));
  }

  /** Downloads the other histories that fit. It lets any sync go first between its pages. */
  async fillHistory(): Promise<void> {
    let more = this.replica.missingHistory('all').length > 0;
    while (more) more = await this.turns(() => this.round('all'));
  }

  /** One request and its reply. True if there is more to send or fetch. */
  private async round(reach: 'watched' | 'all'): Promise<boolean> {
    const { replica, pageScale } = this;
    const { cursor, writes, chars, more } = await replica.nextUpload(
      pageSizes(pageScale).uploadChars,
    );
    const history = replica.missingHistory(reach);
    const sentAt = this.deviceNow();
    const body = { cursor, sentAt: new Date(sentAt).toISOString(), pageScale, writes, history };

    const reply = await this.api('sync', { body }).catch((error: unknown) => {
      if (error instanceof Unreachable && error.timedOut) {
        this.pageScale = scaleAfterTimeout(pageScale);
      }
      throw error;
    });
    this.pageScale = scaleAfterRound(pageScale, chars, reply, this.deviceNow() - sentAt);

    await replica.absorb(reply, writes);
    // A server that has less history than the phone believes would be asked for ever.
    const stalled =
      history.length > 0 && reply.history.every((page) => page.toVersion <= page.fromVersion);
    return more || reply.more || (!stalled && replica.missingHistory(reach).length > 0);
  }
}
