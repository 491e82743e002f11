import type { HISTORY_ENDPOINTS } from '../../../src/protocol/routes/historyEndpoints';
import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';

export function historyRoutes(context: ServerContext): Handlers<keyof typeof HISTORY_ENDPOINTS> {
  void context;
  return {};
}
