import { readFileSync } from 'node:fs';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { LIMITS } from '../../src/domain/common/limits';
import { SECOND_MS } from '../../src/domain/common/time';
import { accountRoutes } from './accounts/accountRoutes';
import { serveDeletionPage } from './accounts/serveDeletionPage';
import { authRoutes } from './auth/authRoutes';
import { catalogRoutes } from './catalog/catalogRoutes';
import type { ServerContext } from './context';
import { historyRoutes } from './history/historyRoutes';
import { answerError, answerErrors } from './http/errors';
import { closeConnectionsOnShutdown } from './http/gracefulClose';
import { DONE } from './http/handlers';
import { acceptJsonBodies } from './http/jsonBodies';
import { loggerOptions, RequestLog } from './http/logging';
import { describeApi } from './http/openApi';
import { registerEndpoints } from './http/registerEndpoints';
import { retireOldApps } from './http/retireOldApps';
import { serveUnsubscribe } from './mail/serveUnsubscribe';
import { serveReports } from './report/serveReports';
import { sensorRoutes } from './sensors/sensorRoutes';
import type { ServerSettings } from './settings';
import { sharingRoutes } from './sharing/sharingRoutes';
import { syncRoutes } from './sync/syncRoutes';
import { watchRoutes } from './watch/watchRoutes';

const COMMON_HEADERS = {
  'cache-control': 'no-store',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

const REQUEST_MS = 30 * SECOND_MS;

export async function buildApp(
  context: ServerContext,
  settings: ServerSettings,
): Promise<FastifyInstance> {
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = settings;
  // Left to itself, Node looks for slow requests only twice a minute.
  const timeouts = { headersTimeout: REQUEST_MS, connectionsCheckingInterval: SECOND_MS };
  const app = fastify({
    logger: loggerOptions(settings.LOG_LEVEL),
    ...(cert && key
      ? { https: { ...timeouts, cert: readFileSync(cert), key: readFileSync(key) } }
      : { http: timeouts }),
    logController: new RequestLog(),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: REQUEST_MS,
    connectionTimeout: 90_000,
    frameworkErrors: answerError,
  });

  app.setValidatorCompiler(validatorCompiler);
  // The compiler holds handlers to the reply schemas, and the phone checks what it receives.
  app.setSerializerCompiler(() => JSON.stringify);
  acceptJsonBodies(app);
  answerErrors(app, context);
  closeConnectionsOnShutdown(app);

  app.addHook('onRequest', async (_, reply) => void reply.headers(COMMON_HEADERS));

  await app.register(cors, {
    origin: settings.ALLOWED_ORIGINS,
    methods: ['GET', 'POST', 'DELETE'],
    maxAge: 7200,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip'],
    zlibOptions: { level: 1 },
  });
  if (settings.MIN_APP_VERSION) retireOldApps(app, settings.MIN_APP_VERSION);
  await describeApi(app, new Date(context.now()).getUTCFullYear());

  registerEndpoints(app, context, {
    health: () => context.pool.query('select').then(() => DONE),
    ...authRoutes(context),
    ...accountRoutes(context),
    ...syncRoutes(context),
    ...sensorRoutes(context),
    ...sharingRoutes(context),
    ...catalogRoutes(context),
    ...watchRoutes(context),
    ...historyRoutes(context),
  });
  serveReports(app, context);
  // Only pages need Helmet's policies, which it builds anew for every request.
  await app.register(async (pages) => {
    await pages.register(helmet);
    serveUnsubscribe(pages, context);
    serveDeletionPage(pages, context);
  });
  return app;
}
