export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_MONTH = 365.25 / 12;

/** How far two corrected clocks may still disagree. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS;

export const UTC_OFFSET_MINUTES = { min: -12 * 60, max: 14 * 60 };

export const utcOffsetMinutesAt = (moment: number): number => -new Date(moment).getTimezoneOffset();

export interface TimeSpan {
  from: number;
  to: number;
}
