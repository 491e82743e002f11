export const LANGUAGE_CODES = ['en', 'de', 'it'] as const;
