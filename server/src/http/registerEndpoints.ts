import type { FastifyInstance, FastifyRequest } from 'fastify';
import { errorReplySchema } from '../../../src/domain/common/refusal';
import { ENDPOINTS, type EndpointName } from '../../../src/protocol/endpoints';
import type { Endpoint } from '../../../src/protocol/routes/endpoint';
import { authenticate } from '../auth/sessions';
import type { ServerContext } from '../context';
import { callerNetworkOf } from './callerNetwork';
import type { Handlers } from './handlers';

/** Makes a route of each endpoint. All need a session unless they are marked open. */
export function registerEndpoints(
  app: FastifyInstance,
  context: ServerContext,
  handlers: Handlers,
): void {
  app.decorateRequest('session', null);
  // On request, so that a stranger's body is never read.
  const requireSession = async (request: FastifyRequest): Promise<void> => {
    request.setDecorator('session', await authenticate(context, request.headers.authorization));
  };

  for (const [name, endpoint] of Object.entries<Endpoint>(ENDPOINTS)) {
    const { method, url, open, reply, read, ...schema } = endpoint;
    const handle = handlers[name as EndpointName] as (call: unknown) => Promise<unknown>;
    app.route({
      method,
      url,
      schema: {
        ...schema,
        operationId: name,
        security: open ? [] : [{ session: [] }],
        response: { 200: reply, default: errorReplySchema },
      },
      onRequest: open ? [] : [requireSession],
      handler: (request) => {
        const { params, query: querystring, body } = request;
        const caller = open
          ? { ip: callerNetworkOf(request) }
          : request.getDecorator<object>('session');
        return handle({ params, querystring, body, ...caller });
      },
    });
  }
}
