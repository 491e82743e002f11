import type { WATCH_ENDPOINTS } from '../../../src/protocol/routes/watchEndpoints';
import type { FakeRoutes } from './fakeRoutes';

export function watchRoutes(): FakeRoutes<keyof typeof WATCH_ENDPOINTS> {
  return {
    // This server sends no mail, which is all that these two bear on.
    describePhone: () => undefined,
    reportRound: () => undefined,
  };
}
