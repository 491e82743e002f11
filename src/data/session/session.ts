import { signedOut } from '../../domain/common/refusal';
import { createApiClient, downloadFile, OlderServer, type ApiClient } from '../api/apiClient';
import { NO_ACCOUNT, type ClientContext } from '../clientContext';
import { failureOf } from '../failureOf';
import { openAccount, type OpenAccount } from '../openAccount';
import { CodeEntry } from './codeEntry';
import { endingIn, requestDeletion, type Ending } from './endings';
import { PendingSignOuts } from './pendingSignOuts';
import { endStoredSession, resumeSession, storeSession, type StoredSession } from './storedSession';

/** Who is signed in on this phone, and every way in which that changes. */
export class Session {
  readonly codeEntry: CodeEntry;
  private readonly anonymousApi: ApiClient;
  private readonly signOuts: PendingSignOuts;
  private open: OpenAccount | null = null;
  private token = '';
  private closing: Promise<unknown> = Promise.resolve();

  constructor(private readonly context: ClientContext) {
    const { services } = context;
    this.anonymousApi = this.apiWith();
    this.codeEntry = new CodeEntry(services, this.anonymousApi);
    this.signOuts = new PendingSignOuts(
      services,
      createApiClient(services.apiUrl, services.network),
    );
  }

  get account(): OpenAccount | null {
    return this.open;
  }

  requireAccount(): OpenAccount {
    if (this.open) return this.open;
    throw signedOut();
  }

  /** Resolves once an account that is being closed has left the phone. */
  async settled(): Promise<void> {
    await this.closing;
  }

  async resume(): Promise<void> {
    const [stored] = await Promise.all([
      resumeSession(this.context.services),
      this.signOuts.load(),
      this.codeEntry.resume(),
    ]);
    if (stored) await this.begin(stored);
    else this.context.stores.account.setState({ phase: 'signedOut' });
  }

  probeLink(): Promise<void> {
    return this.noteLinkFrom(this.anonymousApi('health', {}));
  }

  /** Those that were made offline. */
  async sendSignOuts(): Promise<void> {
    await this.signOuts.send().catch(failureOf);
  }

  async requestCode(email: string): Promise<void> {
    const request = this.codeEntry.request(email, this.context.wording().language);
    await Promise.all([this.noteLinkFrom(request), request]);
  }

  async signIn(email: string, code: string): Promise<void> {
    const granted = await this.codeEntry.redeem(email, code);
    await this.settled();
    await storeSession(this.context.services, granted);
    const account = await this.begin(granted);
    if (this.context.stores.account.getState().inForeground) this.context.detach(account.refresh());
  }

  /** Does not wait for the server, which is told now or at the next connection. */
  async signOut(): Promise<void> {
    const { api } = this.requireAccount();
    await this.signOuts.add(this.token);
    this.signOuts
      .send()
      .catch(async (error: unknown) => error instanceof OlderServer && api('signOut', {}))
      .catch(failureOf);
    await this.end('signedOut');
  }

  async signOutOtherPhones(): Promise<void> {
    await this.requireAccount().api('signOutOthers', {});
  }

  async deleteAccount(): Promise<void> {
    const account = this.requireAccount();
    await requestDeletion(account.api);
    await (this.open === account ? this.end('deleted') : this.settled());
  }

  /** A file from the server, as it arrives. Rejects as an endpoint's call does. */
  download(
    path: string,
    mediaType: string,
    signal: AbortSignal,
  ): Promise<ReadableStream<Uint8Array>> {
    const { apiUrl, network } = this.context.services;
    return this.heed(
      this.token,
      downloadFile(apiUrl, network, this.token, { path, mediaType, signal }),
    );
  }

  private apiWith(token?: string): ApiClient {
    const { apiUrl, network } = this.context.services;
    const send = createApiClient(apiUrl, network, token);
    return (name, input) => this.heed(token, send(name, input));
  }

  /** Acts on what any answer shows: that the server is in reach, or that the session is over. */
  private async heed<Result>(token: string | undefined, request: Promise<Result>): Promise<Result> {
    try {
      const result = await request;
      void this.sendSignOuts();
      return result;
    } catch (error) {
      const ending = endingIn(error);
      if (ending && this.token === token) this.context.detach(this.end(ending));
      throw error;
    }
  }

  /** Without a session there is no sync to tell whether the server is in reach. */
  private async noteLinkFrom(request: Promise<unknown>): Promise<void> {
    const failure = await request.then(() => null, failureOf);
    const link = failure === 'offline' || failure === 'updateApp' ? failure : 'online';
    this.context.stores.account.setState({ link });
  }

  private async begin({ token, profile }: StoredSession): Promise<OpenAccount> {
    const account = (this.open = await openAccount(this.context, this.apiWith(token), profile));
    this.token = token;
    this.context.stores.account.setState({ phase: 'signedIn', link: 'online' });
    return account;
  }

  private end(ending: Ending): Promise<void> {
    const { services, stores } = this.context;
    const account = this.requireAccount();
    const { id } = account.replica.state().profile;
    const expired = ending === 'expired';
    this.open = null;
    this.token = '';
    this.codeEntry.startOver({ accountDeleted: ending === 'deleted' });
    const ended = account
      .close()
      .then(() => endStoredSession(services, id, { keepQueue: expired }))
      .then(() => services.files.forgetCopies())
      .finally(() =>
        stores.account.setState({ ...NO_ACCOUNT, phase: expired ? 'expired' : 'signedOut' }),
      );
    this.closing = ended.catch(() => undefined);
    return ended;
  }
}
