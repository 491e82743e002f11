import { Refusal } from '../../../src/domain/common/refusal';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/common/time';

/** Gives the function that tells what that zone's clocks show at a moment, counted as if it were UTC. */
export function zoneClock(timeZone: string): (moment: number) => number {
  const format = offsetFormatFor(timeZone);
  function offsetAt(moment: number): number {
    const [, sign, hours = 0, minutes = 0] = /GMT(?:(.)(\d\d):(\d\d))?/.exec(
      format.format(moment),
    )!;
    return (sign === '+' ? 1 : -1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
  }

  // Asking is too slow for millions of readings, and needless but on the days that clocks change.
  const offsetOfDay: Record<number, number> = {};
  const atStartOf = (day: number): number => (offsetOfDay[day] ??= offsetAt(day * DAY_MS));
  return (moment) => {
    const day = Math.floor(moment / DAY_MS);
    return moment + (atStartOf(day) === atStartOf(day + 1) ? atStartOf(day) : offsetAt(moment));
  };
}

function offsetFormatFor(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  } catch {
    throw new Refusal('invalid', 'timeZone: Expected a name such as Europe/Berlin');
  }
}
