import type { Refusal } from '../domain/common/refusal';
import type { Wording } from './wording';

/** A refusal in words, with what its particulars add to its reason. */
export function refusalText(t: Wording, { reason, particulars }: Refusal): string {
  if (particulars.codeUsedUp) return t.welcome.codeUsedUp;
  if (!particulars.retryAfterS) return t.failure[reason];
  const minutes = Math.ceil(particulars.retryAfterS / 60);
  return minutes <= 90
    ? t.welcome.waitMinutes(minutes)
    : t.welcome.waitHours(Math.ceil(minutes / 60));
}
