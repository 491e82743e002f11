import { z } from 'zod';
import { readWholeNumber } from '../../domain/spreadsheet/cells';

/** A number's schema for a text field. An empty field is null. */
export function typedNumber<Value extends number | null>(
  schema: z.ZodType<Value, number | null>,
): z.ZodType<Value, string> {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : (readWholeNumber(text) ?? NaN)))
    .pipe(schema);
}
