import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';

export function serveUnsubscribe(app: FastifyInstance, context: ServerContext): void {
  void [app, context];
}
