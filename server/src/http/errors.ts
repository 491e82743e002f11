import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LIMITS } from '../../../src/domain/common/limits';
import { Refusal, statusOfRefusal } from '../../../src/domain/common/refusal';
import { NO_SUCH_ROUTE } from '../../../src/protocol/versions';

function refuse(reply: FastifyReply, { reason, message }: Refusal): FastifyReply {
  return reply.status(statusOfRefusal(reason)).send({ reason, message });
}

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new Refusal('tooLarge', `A body is at most ${LIMITS.bodyBytes} bytes`);
  }
  if (statusCode < 500) return new Refusal('invalid', error.message);
  return new Refusal('serverError', 'The server failed; try again');
}

/** Every failure answers in one shape, which is how a phone tells our replies from a portal's. */
export function answerErrors(app: FastifyInstance): void {
  app.setNotFoundHandler((_, reply) => refuse(reply, new Refusal('notFound', NO_SUCH_ROUTE)));
  app.setErrorHandler(answerError);
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const refusal = asRefusal(error);
  if (statusOfRefusal(refusal.reason) >= 500) {
    request.log.error({ err: error.cause ?? error }, 'request failed');
  }
  return refuse(reply, refusal);
}
