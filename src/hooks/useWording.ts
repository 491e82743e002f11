import type { Wording } from '../i18n/wording';
import { usePreferenceStore, wordingOf } from '../store/clientStore';

export function useWording(): Wording {
  return usePreferenceStore(wordingOf);
}
