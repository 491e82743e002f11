import { LANGUAGE_CODES } from '../domain/common/languages';
import type { LanguageCode } from '../domain/records/profile';

type Texts<Groups> = Record<LanguageCode, Groups>;

type Joined<Topics> = Topics extends [Texts<infer First>, ...infer Rest]
  ? First & Joined<Rest>
  : unknown;

/** One topic's texts. English sets the keys and arguments that the other languages must have. */
export function defineTexts<Groups extends object>(
  texts: { en: Groups } & Texts<NoInfer<Groups>>,
): Texts<Groups> {
  return texts;
}

/** Topics may add to one group, as each does to `field` with the labels of its own form. */
export function joinTexts<Topics extends Texts<object>[]>(
  ...topics: Topics
): Texts<Joined<Topics>> {
  const joinedIn = (language: LanguageCode): object => {
    const groups: Record<string, object> = {};
    for (const [name, group] of topics.flatMap((topic) => Object.entries(topic[language]))) {
      groups[name] = name in groups ? { ...groups[name], ...group } : group;
    }
    return groups;
  };
  return Object.fromEntries(LANGUAGE_CODES.map((code) => [code, joinedIn(code)])) as Texts<
    Joined<Topics>
  >;
}
