import type { FastifyLoggerOptions } from 'fastify';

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
