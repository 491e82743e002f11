import { afterAll, beforeAll, describe, vi } from 'vitest';

/** With the days of 2027 on which each zone changes its clocks. */
const CLOCK_CHANGES = {
  'Pacific/Auckland': ['2027-04-04', '2027-09-26'],
  'Europe/Rome': ['2027-03-28', '2027-10-31'],
  'America/Chicago': ['2027-03-14', '2027-11-07'],
};

export function inEachTimeZone(suite: (clockChanges: string[]) => void) {
  describe.each(Object.entries(CLOCK_CHANGES))('in %s', (zone, clockChanges) => {
    beforeAll(() => void vi.stubEnv('TZ', zone));
    afterAll(() => void vi.unstubAllEnvs());
    suite(clockChanges);
  });
}
