import type { ClientServices } from '../../services/services';
import type { ApiClient } from '../api/apiClient';
import { oneAtATime } from '../oneAtATime';
import { PhoneNote } from '../storage/phoneNote';

/**
 * Sign-outs that the server has yet to hear of. Only each token's hash is kept, which can end
 * that session and do nothing else.
 */
export class PendingSignOuts {
  private tokenHashes: string[] = [];
  private readonly inTurn = oneAtATime();
  private readonly note: PhoneNote<'signOuts'>;

  constructor(
    private readonly services: Pick<ClientServices, 'storage' | 'sha256'>,
    private readonly api: ApiClient,
  ) {
    this.note = new PhoneNote(services.storage, 'signOuts');
  }

  async load(): Promise<void> {
    this.tokenHashes = (await this.note.read()) ?? [];
  }

  async add(token: string): Promise<void> {
    const tokenHash = await this.services.sha256(token);
    await this.keep([...this.tokenHashes, tokenHash]);
  }

  /** What fails stays for the next time. */
  send(): Promise<void> {
    return this.inTurn(async () => {
      for (const tokenHash of this.tokenHashes) {
        await this.api('signOutByHash', { body: { tokenHash } });
        await this.keep(this.tokenHashes.filter((hash) => hash !== tokenHash));
      }
    });
  }

  private keep(tokenHashes: string[]): Promise<void> {
    this.tokenHashes = tokenHashes;
    return this.note.writeIfRoom(tokenHashes.length > 0 ? tokenHashes : null);
  }
}
