import { mergeEdit } from '../common/fieldEdits';
import { LIMITS } from '../common/limits';
import type { Profile, ProfileEdit } from '../records/profile';

export function createProfile(id: string, email: string, createdAt: number): Profile {
  return {
    id,
    email,
    createdAt,
    // Viewers see names but not addresses, so a name never defaults to the address.
    displayName: '',
    temperatureUnit: 'celsius',
    language: 'en',
    languageChosen: false,
    timeZone: null,
    utcOffsetMinutes: 0,
    notifyPrefs: {},
    pushTokens: [],
    editedAt: {},
  };
}

/** Each toggle is a field of its own, so that two phones can change different ones. */
export function editProfile(profile: Profile, edit: ProfileEdit, at: number): Profile {
  const { notifyPrefs = {}, pushToken, ...plain } = edit;
  if (profile.languageChosen && plain.languageChosen === undefined) delete plain.language;
  const merged = mergeEdit(
    { fields: profile, editedAt: profile.editedAt, createdAt: 0 },
    plain,
    at,
  );
  const toggles = mergeEdit(
    { ...merged, fields: profile.notifyPrefs, createdAt: 0 },
    notifyPrefs,
    at,
  );
  const tokens = new Set(pushToken ? [...profile.pushTokens, pushToken] : profile.pushTokens);
  return {
    ...merged.fields,
    notifyPrefs: toggles.fields,
    editedAt: toggles.editedAt,
    pushTokens: [...tokens].slice(-LIMITS.pushTokensPerProfile),
  };
}
