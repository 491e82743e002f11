import { z } from 'zod';
import { profileSchema } from '../../domain/records/profile';
import { LANGUAGE_CHOICES, THEME_CHOICES } from '../preferenceChoices';

/** All that the client stores outside any account, by key. */
export const PHONE_NOTE_SCHEMAS = {
  preferences: z.object({
    theme: z.enum(THEME_CHOICES),
    language: z.enum(LANGUAGE_CHOICES),
    checksInBackground: z.boolean().default(true),
  }),
  session: z.union([
    z.object({ profile: profileSchema }),
    z.object({ wiping: z.string(), keepQueue: z.boolean() }),
  ]),
  awaitedCode: z.object({ email: z.string(), longCode: z.boolean(), askedAt: z.number() }),
  signOuts: z.array(z.string()),
};

export type PhoneNotes = {
  [Name in keyof typeof PHONE_NOTE_SCHEMAS]: z.infer<(typeof PHONE_NOTE_SCHEMAS)[Name]>;
};
