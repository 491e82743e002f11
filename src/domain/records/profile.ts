import { z } from 'zod';
import { editTimesSchema, textSchema } from '../common/fields';
import { LANGUAGE_CODES } from '../common/languages';
import { UTC_OFFSET_MINUTES } from '../common/time';
import { ALERT_TYPES } from './alert';

export const languageCodeSchema = z.enum(LANGUAGE_CODES);
export type LanguageCode = z.infer<typeof languageCodeSchema>;

export const WARNING_TOPICS = [
  'drainForecast',
  'noRecentReading',
  'alertMail',
  'deadlineMail',
] as const;

const notifyTopicSchema = z.enum([...ALERT_TYPES, ...WARNING_TOPICS]);
export type NotifyTopic = z.infer<typeof notifyTopicSchema>;

/** Such as `Europe/Berlin`. PostgreSQL would read a name like `GMT+2` with the opposite sign. */
export const timeZoneSchema = z
  .string()
  .max(64)
  .regex(/^[A-Za-z]+(\/[\w+-]+){1,2}$/);

export const LONGEST_DISPLAY_NAME = 60;

export const profileFieldsSchema = z.object({
  displayName: textSchema(0, LONGEST_DISPLAY_NAME),
  temperatureUnit: z.enum(['celsius', 'fahrenheit']),
  /** The language of mail. It follows the phone last opened, until one is chosen in Settings. */
  language: languageCodeSchema,
  languageChosen: z.boolean().optional(),
  /** Where the morning of a deadline's mail is. The offset serves where no zone is known. */
  timeZone: timeZoneSchema.nullish(),
  utcOffsetMinutes: z.int().min(UTC_OFFSET_MINUTES.min).max(UTC_OFFSET_MINUTES.max),
  /** A topic that is not listed is on. */
  notifyPrefs: z.partialRecord(notifyTopicSchema, z.boolean()),
});

export const pushTokenSchema = textSchema(1, 512);

export const profileEditSchema = profileFieldsSchema
  .extend({ pushToken: pushTokenSchema })
  .partial();
export type ProfileEdit = z.infer<typeof profileEditSchema>;

export const profileSchema = profileFieldsSchema.extend({
  id: z.string(),
  email: z.string(),
  createdAt: z.number(),
  pushTokens: z.array(z.string()),
  editedAt: editTimesSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** Whoever makes a change. */
export type Actor = Pick<Profile, 'id' | 'email' | 'displayName'>;

/** Who made a change, and when by the server's clock. */
export interface Authorship {
  actor: Actor;
  at: number;
}

export function wantsTopic(profile: Pick<Profile, 'notifyPrefs'>, topic: NotifyTopic): boolean {
  return profile.notifyPrefs[topic] ?? true;
}
