import type { LanguageCode } from '../domain/records/profile';
import { joinTexts } from './defineTexts';
import { DICTIONARIES } from './dictionaries';
import { mailTexts } from './texts/mailTexts';
import { workbookTexts } from './texts/workbookTexts';
import { wordingFor, type Wording } from './wording';

const SERVER_DICTIONARIES = joinTexts(DICTIONARIES, mailTexts, workbookTexts);

/** The app's words, and those of mail and the report, which no phone needs to carry. */
export type ServerWording = Wording & typeof SERVER_DICTIONARIES.en;

export function serverWordingFor(language: LanguageCode): ServerWording {
  return { ...wordingFor(language), ...SERVER_DICTIONARIES[language] };
}
