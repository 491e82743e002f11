import { Refusal } from '../../domain/common/refusal';
import { createApiClient, downloadFile, type ApiClient } from '../api/apiClient';
import { NO_ACCOUNT, type ClientContext } from '../clientContext';
import { failureOf } from '../failureOf';
import { openAccount, type OpenAccount } from '../openAccount';
import { endStoredSession, resumeSession, storeSession, type StoredSession } from './storedSession';

/** Who is signed in on this phone, and every way in which that changes. */
export class Session {
  private open: OpenAccount | null = null;
  private token = '';
  private closing: Promise<unknown> = Promise.resolve();

  constructor(private readonly context: ClientContext) {}

  get account(): OpenAccount | null {
    return this.open;
  }

  requireAccount(): OpenAccount {
    if (this.open) return this.open;
    throw new Refusal('signedOut', 'Sign in first');
  }

  /** Resolves once an account that is being closed has left the phone. */
  async settled(): Promise<void> {
    await this.closing;
  }

  async resume(): Promise<void> {
    const stored = await resumeSession(this.context.services);
    if (stored) await this.begin(stored);
    else this.context.stores.account.setState({ phase: 'signedOut' });
  }

  probeLink(): Promise<void> {
    return this.noteLinkFrom(this.apiWith()('health', {}));
  }

  async requestCode(email: string): Promise<void> {
    const { language } = this.context.wording();
    const request = this.apiWith()('requestCode', { body: { email, language } });
    await Promise.all([this.noteLinkFrom(request), request]);
  }

  async signIn(email: string, code: string): Promise<void> {
    const granted = await this.apiWith()('verifyCode', { body: { email, code } });
    await this.settled();
    await storeSession(this.context.services, granted);
    const account = await this.begin(granted);
    if (this.context.stores.account.getState().inForeground) this.context.detach(account.refresh());
  }

  /** Does not wait for the server: with no link, the forgotten token expires unused. */
  async signOut(): Promise<void> {
    this.requireAccount().api('signOut', {}).catch(failureOf);
    await this.end('signedOut');
  }

  async signOutOtherPhones(): Promise<void> {
    await this.requireAccount().api('signOutOthers', {});
  }

  async deleteAccount(): Promise<void> {
    await this.requireAccount().api('deleteAccount', {});
    await this.end('signedOut');
  }

  /** A file from the server, as it arrives. Rejects as an endpoint's call does. */
  download(
    path: string,
    mediaType: string,
    signal: AbortSignal,
  ): Promise<ReadableStream<Uint8Array>> {
    const { apiUrl, network } = this.context.services;
    const { token } = this;
    return this.endIfRefused(
      token,
      downloadFile(apiUrl, network, token, { path, mediaType, signal }),
    );
  }

  private endIfRefused<Result>(token: string, request: Promise<Result>): Promise<Result> {
    return request.catch((error: unknown) => {
      const expired = failureOf(error) === 'signedOut' && this.token === token;
      if (expired) this.context.detach(this.end('expired'));
      throw error;
    });
  }

  private apiWith(token?: string): ApiClient {
    const { apiUrl, network } = this.context.services;
    return createApiClient(apiUrl, network, token);
  }

  /** Without a session there is no sync to tell whether the server is in reach. */
  private async noteLinkFrom(request: Promise<unknown>): Promise<void> {
    const failure = await request.then(() => null, failureOf);
    const link = failure === 'offline' || failure === 'updateApp' ? failure : 'online';
    this.context.stores.account.setState({ link });
  }

  private async begin({ token, profile }: StoredSession): Promise<OpenAccount> {
    const send = this.apiWith(token);
    const api: ApiClient = (name, input) => this.endIfRefused(token, send(name, input));
    const account = (this.open = await openAccount(this.context, api, profile));
    this.token = token;
    this.context.stores.account.setState({ phase: 'signedIn', link: 'online' });
    return account;
  }

  private end(phase: 'signedOut' | 'expired'): Promise<void> {
    const { services, stores } = this.context;
    const account = this.requireAccount();
    const { id } = account.replica.state().profile;
    this.open = null;
    this.token = '';
    const ended = account
      .close()
      .then(() => endStoredSession(services, id, { keepQueue: phase === 'expired' }))
      .then(() => services.files.forgetCopies())
      .finally(() => stores.account.setState({ ...NO_ACCOUNT, phase }));
    this.closing = ended.catch(() => undefined);
    return ended;
  }
}
