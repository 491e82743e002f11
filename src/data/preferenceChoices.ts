import { LANGUAGE_CODES } from '../domain/common/languages';

export const THEME_CHOICES = ['dark', 'light', 'phone'] as const;
export const LANGUAGE_CHOICES = ['phone', ...LANGUAGE_CODES] as const;
