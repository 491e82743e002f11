import {
  LogController,
  type FastifyLoggerOptions,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { SECOND_MS } from '../../../src/domain/common/time';
import { ENDPOINTS } from '../../../src/protocol/endpoints';

const withoutAddresses = (text = ''): string => text.replace(/[^\s<>@/]+@[^\s<>]+/g, '[address]');

/** Logs name the route and the fault, and never a code, a token or an address. */
export function loggerOptions(level: string): FastifyLoggerOptions {
  return {
    level,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      // Errors of pg and SMTP quote rows and recipients in their other properties.
      err: (error) => ({
        type: error.name,
        code: error.code,
        message: withoutAddresses(error.message),
        stack: withoutAddresses(error.stack),
      }),
    },
  };
}

/** A line a request. Every open app syncs every 20 s, so a sync gets one only if it fails or is slow. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    err: Error | null | undefined,
    req: FastifyRequest,
    { statusCode, elapsedTime: responseTime }: FastifyReply,
  ): void {
    const isRoutine =
      req.url === ENDPOINTS.sync.url && statusCode === 200 && responseTime < SECOND_MS;
    if (err) req.log.error({ req, err, responseTime }, 'request errored');
    else if (!isRoutine) req.log.info({ req, statusCode, responseTime }, 'request completed');
  }
}
