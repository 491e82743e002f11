import type { FastifyInstance } from 'fastify';

/** A request that ends during shutdown closes its connection, which would otherwise hold it up. */
export function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let closing = false;
  app.addHook('preClose', async () => void (closing = true));
  app.addHook('onResponse', async () => {
    if (closing) setImmediate(() => app.server.closeIdleConnections());
  });
}
