import { requireRight, vehicleAsSeenBy } from '../../../src/domain/access/rights';
import { dayFiguresOf } from '../../../src/domain/charts/dayFigures';
import { DONE_PAGE_SIZE, doneAmong } from '../../../src/domain/deadlines/archiveDeadlines';
import { mergeReadings } from '../../../src/domain/records/readingColumns';
import {
  readingsPageOf,
  type HISTORY_ENDPOINTS,
} from '../../../src/protocol/routes/historyEndpoints';
import type { MemoryAccount, MemoryBackend } from '../memoryBackend';
import type { FakeRoutes } from './fakeRoutes';

export function historyRoutes(data: MemoryBackend): FakeRoutes<keyof typeof HISTORY_ENDPOINTS> {
  function historyOf(vehicleId: string, { profile }: MemoryAccount) {
    requireRight(profile, 'see', data.find(vehicleId));
    return mergeReadings([], data.readings.get(vehicleId) ?? []);
  }
  return {
    dailyFigures: ({ params, querystring }, account) => ({
      days: dayFiguresOf(historyOf(params.id, account), querystring.utcOffsetMinutes),
    }),
    readings: ({ params, querystring }, account) =>
      readingsPageOf(
        historyOf(params.id, account).filter(({ takenAt }) => takenAt >= querystring.from),
      ),
    doneDeadlines({ params, querystring: { skip } }, { profile }) {
      const vehicle = requireRight(profile, 'see', data.find(params.id));
      const done = doneAmong(vehicleAsSeenBy(vehicle, profile).reminders).slice(skip);
      return { reminders: done.slice(0, DONE_PAGE_SIZE), more: done.length > DONE_PAGE_SIZE };
    },
  };
}
