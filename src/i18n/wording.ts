import { LANGUAGE_CODES } from '../domain/common/languages';
import type { LanguageCode } from '../domain/records/profile';
import { DICTIONARIES, type Dictionary } from './dictionaries';
import { createFormats, type Formats } from './formats';

export interface Wording extends Dictionary {
  language: LanguageCode;
  locale: string;
  format: Formats;
}

const wordingOfLocale: Record<string, Wording> = {};

export function wordingFor(language: LanguageCode, locale: string = language): Wording {
  return (wordingOfLocale[locale] ??= {
    ...DICTIONARIES[language],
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
