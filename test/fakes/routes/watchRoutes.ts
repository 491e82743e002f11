import { requireRight, vehicleAsSeenBy } from '../../../src/domain/access/rights';
import { DONE_PAGE_SIZE, doneAmong } from '../../../src/domain/deadlines/archiveDeadlines';
import type { WATCH_ENDPOINTS } from '../../../src/protocol/routes/watchEndpoints';
import type { MemoryBackend } from '../memoryBackend';
import type { FakeRoutes } from './fakeRoutes';

export function watchRoutes(data: MemoryBackend): FakeRoutes<keyof typeof WATCH_ENDPOINTS> {
  return {
    doneDeadlines({ params, querystring: { skip } }, { profile }) {
      const vehicle = requireRight(profile, 'see', data.find(params.id));
      const done = doneAmong(vehicleAsSeenBy(vehicle, profile).reminders).slice(skip);
      return { reminders: done.slice(0, DONE_PAGE_SIZE), more: done.length > DONE_PAGE_SIZE };
    },
    // This server sends no mail, which is all that these two bear on.
    describePhone: () => undefined,
    reportRound: () => undefined,
  };
}
