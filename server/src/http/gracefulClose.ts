import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/** Closes the connections that would hold up a shutdown: those never used, and those that fall idle. */
export function closeConnectionsOnShutdown(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  const track = (socket: Socket): void => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  };
  app.server.on('connection', track).on('secureConnection', track);

  let closing = false;
  app.addHook('preClose', async () => {
    closing = true;
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });
  app.addHook('onResponse', async () => {
    if (closing) setImmediate(() => app.server.closeIdleConnections());
  });
}
