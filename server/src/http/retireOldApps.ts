import type { FastifyInstance } from 'fastify';
import { Refusal } from '../../../src/domain/common/refusal';
import { ENDPOINTS } from '../../../src/protocol/endpoints';
import { APP_VERSION_HEADER } from '../../../src/protocol/versions';

/** The first release names no version. */
const UNNAMED_VERSION = '1.0.0';

const isEarlier = (version: string, than: string): boolean =>
  version.localeCompare(than, 'en', { numeric: true }) < 0;

export function retireOldApps(app: FastifyInstance, minimum: string): void {
  app.addHook('onRequest', async ({ headers, routeOptions }) => {
    const named = headers[APP_VERSION_HEADER]?.toString();
    // Browsers and health checks name no version either.
    const isAppRoute =
      routeOptions.schema?.operationId && routeOptions.url !== ENDPOINTS.health.url;
    if ((named ?? isAppRoute) && isEarlier(named ?? UNNAMED_VERSION, minimum)) {
      throw new Refusal('updateApp', `Update Cranklight to ${minimum} or later`);
    }
  });
}
