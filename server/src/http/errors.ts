import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LIMITS } from '../../../src/domain/common/limits';
import { Refusal, statusOfRefusal } from '../../../src/domain/common/refusal';
import { NO_SUCH_ROUTE } from '../../../src/protocol/versions';
import { isOfDeletedAccount } from '../auth/closeSessions';
import type { ServerContext } from '../context';

function refuse(reply: FastifyReply, { reason, message, particulars }: Refusal): FastifyReply {
  if (particulars.retryAfterS) reply.header('retry-after', particulars.retryAfterS);
  return reply.status(statusOfRefusal(reason)).send({ reason, message, ...particulars });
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
export function answerErrors(app: FastifyInstance, { pool }: ServerContext): void {
  app.setNotFoundHandler((_, reply) => refuse(reply, new Refusal('notFound', NO_SUCH_ROUTE)));
  app.setErrorHandler<FastifyError>(async (error, request, reply) => {
    const signedOut = asRefusal(error).reason === 'signedOut';
    if (signedOut && (await isOfDeletedAccount(pool, request.headers.authorization))) {
      return refuse(
        reply,
        new Refusal('signedOut', 'The account was deleted', { accountDeleted: true }),
      );
    }
    return answerError(error, request, reply);
  });
}

/** What to tell the caller. A fault of our own is also logged. */
export function refusalFor(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  const refusal = asRefusal(error);
  if (statusOfRefusal(refusal.reason) >= 500) {
    request.log.error({ err: error.cause ?? error }, 'request failed');
  }
  return refusal;
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  return refuse(reply, refusalFor(error, request));
}
