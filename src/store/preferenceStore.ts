import { z } from 'zod';
import { create } from 'zustand';
import { FORMAT_PREFIX, parseStored } from '../data/storage/accountStorage';
import { LANGUAGE_CODES } from '../domain/records/profile';
import { wordingForPhone, type Wording } from '../i18n/wording';
import { device } from './device';

const PREFERENCES_KEY = `${FORMAT_PREFIX}preferences`;

export const THEME_CHOICES = ['dark', 'light', 'phone'] as const;
export const LANGUAGE_CHOICES = ['phone', ...LANGUAGE_CODES] as const;

const preferencesSchema = z.object({
  theme: z.enum(THEME_CHOICES),
  language: z.enum(LANGUAGE_CHOICES),
});
type Preferences = z.infer<typeof preferencesSchema>;

interface PreferenceState extends Preferences {
  /** The phone's language tags, the preferred one first. */
  phoneLocales: readonly string[];
  phoneScheme: 'dark' | 'light';
}

/** Choices that belong to this phone, whoever is signed in. */
export const usePreferenceStore = create<PreferenceState>(() => ({
  theme: 'phone',
  language: 'phone',
  phoneLocales: [],
  phoneScheme: 'dark',
}));

export function currentWording(
  { language, phoneLocales } = usePreferenceStore.getState(),
): Wording {
  return wordingForPhone(language === 'phone' ? null : language, phoneLocales);
}

export async function loadPreferences(): Promise<void> {
  usePreferenceStore.setState(
    parseStored(preferencesSchema, await device().storage.getItem(PREFERENCES_KEY)) ?? {},
  );
}

export function changePreferences(change: Partial<Preferences>): Promise<void> {
  usePreferenceStore.setState(change);
  const { theme, language } = usePreferenceStore.getState();
  return device().storage.setItem(PREFERENCES_KEY, JSON.stringify({ theme, language }));
}
