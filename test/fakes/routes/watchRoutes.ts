import type { WATCH_ENDPOINTS } from '../../../src/protocol/routes/watchEndpoints';
import type { MemoryBackend } from '../memoryBackend';
import type { FakeRoutes } from './fakeRoutes';

export function watchRoutes(data: MemoryBackend): FakeRoutes<keyof typeof WATCH_ENDPOINTS> {
  void data;
  return {};
}
