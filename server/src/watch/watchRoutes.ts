import type { WATCH_ENDPOINTS } from '../../../src/protocol/routes/watchEndpoints';
import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';

export function watchRoutes(context: ServerContext): Handlers<keyof typeof WATCH_ENDPOINTS> {
  void context;
  return {};
}
