import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { LANGUAGE_CODES } from '../domain/records/profile';
import { wordingForPhone, type Wording } from '../i18n/wording';
import type { ClientServices } from '../services/services';
import { KEY_PREFIX, parseStored } from './storage/accountStorage';

const PREFERENCES_KEY = `${KEY_PREFIX}preferences`;

export const THEME_CHOICES = ['dark', 'light', 'phone'] as const;
export const LANGUAGE_CHOICES = ['phone', ...LANGUAGE_CODES] as const;

const choicesSchema = z.object({
  theme: z.enum(THEME_CHOICES),
  language: z.enum(LANGUAGE_CHOICES),
  checksInBackground: z.boolean().default(true),
});
type Choices = z.infer<typeof choicesSchema>;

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
  constructor(
    private readonly services: ClientServices,
    private readonly state: StoreApi<PreferenceState>,
  ) {}

  async load(): Promise<void> {
    this.state.setState(
      parseStored(choicesSchema, await this.services.storage.getItem(PREFERENCES_KEY)) ?? {},
    );
  }

  followPhone(phoneScheme = this.state.getState().phoneScheme): void {
    this.state.setState({ phoneScheme, phoneLocales: this.services.locales() });
  }

  change(choices: Partial<Choices>): Promise<void> {
    this.state.setState(choices);
    return this.services.storage.setItem(
      PREFERENCES_KEY,
      JSON.stringify(choicesSchema.parse(this.state.getState())),
    );
  }
}
