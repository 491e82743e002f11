import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from '../common/time';

// docs/sign-in.md works out what these leave to someone who guesses.
export const CODE_DIGITS = { short: 6, long: 12 } as const;
export const CODE_LIFE_MS = 10 * MINUTE_MS;
export const MOST_LIVE_CODES = 5;
/** Of a short code. A long one is never used up, so that guessing locks nobody out. */
export const TRIES_PER_CODE = 5;
export const GUESS_LIMIT = { most: 20, withinMs: 30 * DAY_MS } as const;

export const codeSchema = z
  .string()
  .trim()
  .regex(/^(\d{6}){1,2}$/);

/** A code as people type or paste it. */
export const typedCodeSchema = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, ''))
  .pipe(codeSchema);

/** What is remembered of the wrong tries at one address. */
export interface Guesses {
  wrongAt: number[];
  longCodes: boolean;
}

export const NO_GUESSES: Guesses = { wrongAt: [], longCodes: false };

export function afterWrongTry(guesses: Guesses, now: number): Guesses {
  const recent = guesses.wrongAt.filter((at) => now - at < GUESS_LIMIT.withinMs);
  const wrongAt = [...recent, now].slice(-GUESS_LIMIT.most);
  return { wrongAt, longCodes: guesses.longCodes || wrongAt.length === GUESS_LIMIT.most };
}

/** The tries stay counted, or each sign-in would give a stranger twenty more. */
export function afterSignIn({ wrongAt }: Guesses): Guesses {
  return { wrongAt, longCodes: false };
}
