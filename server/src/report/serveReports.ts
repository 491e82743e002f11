import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';

export function serveReports(app: FastifyInstance, context: ServerContext): void {
  void [app, context];
}
