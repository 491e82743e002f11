import type { Wording } from '../i18n/wording';
import { currentWording, usePreferenceStore } from '../store/preferenceStore';

export function useWording(): Wording {
  return usePreferenceStore(currentWording);
}
