import { v5 } from 'uuid';
import { z } from 'zod';

// With the u flag a whole surrogate pair is one code point, so this finds only lone halves.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Trimmed text that PostgreSQL can store. Its length counts code points: an emoji is one. */
export function textSchema(minimum: number, maximum: number): z.ZodString {
  return z
    .string()
    .trim()
    .check(({ value: input, issues }) => {
      const length = Array.from(input.slice(0, 2 * maximum + 1)).length;
      if (length < minimum) issues.push({ code: 'too_small', origin: 'string', minimum, input });
      else if (length > maximum) issues.push({ code: 'too_big', origin: 'string', maximum, input });
      else if (UNSTORABLE.test(input)) {
        issues.push({ code: 'invalid_format', format: 'text', input });
      }
    })
    .meta({ minLength: minimum, maxLength: maximum });
}

export const idSchema = z.guid().toLowerCase();

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const serialSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9-]{4,32}$/)
  .toUpperCase();

export const LAST_YEAR = 2199;
export const LAST_INSTANT = Date.UTC(LAST_YEAR + 1, 0, 1);

/** Milliseconds since 1970. */
export const instantSchema = z.int().min(0).max(LAST_INSTANT);

export const isoInstantSchema = z.iso
  .datetime({ offset: true })
  .refine(
    (text) => instantSchema.safeParse(Date.parse(text)).success,
    'Expected a time from 1970 to 2199',
  );

/** A day on the calendar, `YYYY-MM-DD`, the same in every time zone. */
export const calendarDateSchema = z.iso
  .date()
  .refine((date) => date >= '1970' && date < '2200', 'Expected a date from 1970 to 2199');

/** When each field was last edited, which settles conflicts. */
export const editTimesSchema = z.record(z.string(), z.number());
export type EditTimes = z.infer<typeof editTimesSchema>;

const NAMESPACE = '6f1d3c0a-52b7-4e19-9a44-c7a1f0e8b2d5';

/** An id that every phone and the server work out alike, so that they create one record. */
export function derivedId(...parts: (string | number)[]): string {
  return v5(parts.join('/'), NAMESPACE);
}

/** Text as people mean it when they compare: without case, accents, spaces or hyphens. */
export function looseText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s\u200b\u2010-\u2015-]/g, '')
    .toLowerCase();
}
