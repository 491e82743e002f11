import { LANGUAGE_CODES, type LanguageCode } from '../domain/account/profile';
import { createFormats, type Formats } from './formats';
import { german } from './locales/german';
import { english, type Dictionary } from './locales/english';
import { italian } from './locales/italian';

const DICTIONARY_OF: Record<LanguageCode, Dictionary> = { en: english, de: german, it: italian };

export interface Wording extends Dictionary {
  language: LanguageCode;
  locale: string;
  format: Formats;
}

const wordingOfLocale: Record<string, Wording> = {};

export function wordingFor(language: LanguageCode, locale: string = language): Wording {
  return (wordingOfLocale[locale] ??= {
    ...DICTIONARY_OF[language],
    language,
    locale,
    format: createFormats(locale),
  });
}

/** The chosen language, or else the phone's first that we have, with the phone's region for it. */
export function wordingForPhone(
  chosen: LanguageCode | null,
  phoneLocales: readonly string[],
): Wording {
  const languageOf = (tag: string): LanguageCode | undefined =>
    LANGUAGE_CODES.find((code) => code === tag.split('-')[0]);
  const language = chosen ?? phoneLocales.map(languageOf).find(Boolean) ?? 'en';
  return wordingFor(
    language,
    phoneLocales.find((tag) => languageOf(tag) === language),
  );
}
