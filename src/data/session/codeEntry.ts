import { createStore } from 'zustand/vanilla';
import { CODE_LIFE_MS } from '../../domain/account/signInCode';
import { Refusal } from '../../domain/common/refusal';
import type { LanguageCode } from '../../domain/records/profile';
import type { ClientServices } from '../../services/services';
import type { ApiClient } from '../api/apiClient';
import { PhoneNote } from '../storage/phoneNote';
import type { PhoneNotes } from '../storage/phoneNoteSchemas';
import type { StoredSession } from './storedSession';

export interface SignInState {
  /** It is stored too, since a phone may end the app while its user reads the mail. */
  awaited: PhoneNotes['awaitedCode'] | null;
  /** Why the server last said no, with the particulars that a plain Failure lacks. */
  refusal: Refusal | null;
  /** That is why this phone is signed out. */
  accountDeleted: boolean;
}

const NOTHING_ASKED: SignInState = { awaited: null, refusal: null, accountDeleted: false };

/** The way from an address to a session: ask for a code, and give it back. */
export class CodeEntry {
  readonly state = createStore(() => NOTHING_ASKED);
  private readonly note: PhoneNote<'awaitedCode'>;

  constructor(
    private readonly services: ClientServices,
    private readonly api: ApiClient,
  ) {
    this.note = new PhoneNote(services.storage, 'awaitedCode');
  }

  async resume(): Promise<void> {
    const awaited = await this.note.read();
    if (!awaited) return;
    if (this.services.now() - awaited.askedAt < CODE_LIFE_MS) this.state.setState({ awaited });
    else await this.note.writeIfRoom(null);
  }

  async request(email: string, language: LanguageCode): Promise<void> {
    const { longCode = false } = await this.api('requestCode', { body: { email, language } }).catch(
      this.noteRefusal,
    );
    const awaited = { email, longCode, askedAt: this.services.now() };
    this.state.setState({ ...NOTHING_ASKED, awaited });
    await this.note.writeIfRoom(awaited);
  }

  async redeem(email: string, code: string): Promise<StoredSession> {
    const granted = await this.api('verifyCode', { body: { email, code } }).catch(this.noteRefusal);
    await this.note.writeIfRoom(null);
    return granted;
  }

  startOver({ accountDeleted }: Pick<SignInState, 'accountDeleted'>): void {
    this.state.setState({ ...NOTHING_ASKED, accountDeleted });
  }

  private readonly noteRefusal = (error: unknown): never => {
    if (error instanceof Refusal) this.state.setState({ refusal: error });
    throw error;
  };
}
