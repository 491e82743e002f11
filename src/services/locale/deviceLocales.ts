import { getLocales } from 'expo-localization';

/** Language and country alone: a script or an extension in the tag would upset number formats. */
export function deviceLocales(): string[] {
  return getLocales().map(({ languageCode, regionCode }) =>
    regionCode?.length === 2 ? `${languageCode}-${regionCode}` : `${languageCode}`,
  );
}
