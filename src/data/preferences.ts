import type { StoreApi } from 'zustand/vanilla';
import { wordingForPhone, type Wording } from '../i18n/wording';
import type { ClientServices } from '../services/services';
import { PhoneNote } from './storage/phoneNote';
import type { PhoneNotes } from './storage/phoneNoteSchemas';

type Choices = PhoneNotes['preferences'];

export interface PreferenceState extends Choices {
  phoneLocales: readonly string[];
  phoneScheme: 'dark' | 'light';
  /** Depot watch keeps the screen dark, whatever the theme. */
  dimmed: boolean;
}

export const FACTORY_PREFERENCES: PreferenceState = {
  theme: 'phone',
  language: 'phone',
  checksInBackground: true,
  phoneLocales: [],
  phoneScheme: 'dark',
  dimmed: false,
};

export function wordingOf({ language, phoneLocales }: PreferenceState): Wording {
  return wordingForPhone(language === 'phone' ? null : language, phoneLocales);
}

/** Choices that belong to this phone, whoever is signed in. */
export class Preferences {
  private readonly note: PhoneNote<'preferences'>;

  constructor(
    private readonly services: ClientServices,
    private readonly state: StoreApi<PreferenceState>,
  ) {
    this.note = new PhoneNote(services.storage, 'preferences');
  }

  async load(): Promise<void> {
    this.state.setState((await this.note.read()) ?? {});
  }

  followPhone(phoneScheme = this.state.getState().phoneScheme): void {
    this.state.setState({ phoneScheme, phoneLocales: this.services.locales() });
  }

  change(choices: Partial<Choices>): Promise<void> {
    this.state.setState(choices);
    const { theme, language, checksInBackground } = this.state.getState();
    return this.note.write({ theme, language, checksInBackground });
  }
}
