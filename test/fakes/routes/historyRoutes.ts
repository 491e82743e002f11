import type { HISTORY_ENDPOINTS } from '../../../src/protocol/routes/historyEndpoints';
import type { MemoryBackend } from '../memoryBackend';
import type { FakeRoutes } from './fakeRoutes';

export function historyRoutes(data: MemoryBackend): FakeRoutes<keyof typeof HISTORY_ENDPOINTS> {
  void data;
  return {};
}
