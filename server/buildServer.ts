import {constants} from 'node:zlib';

import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {sql} from 'kysely';
import {z} from 'zod';

import {registerAccountRoutes} from './account/routes';
import {registerAudioRoutes} from './audio/routes';
import {registerAuthRoutes} from './auth/routes';
import {registerCommunityRoutes} from './community/routes';
import type {Server, ServerContext} from './context';
import {scheduleExpiredRowPurge} from './database/expiry';
import {handleError} from './errorHandler';
import {ApiError} from './errors';
import {createLoggerOptions, type LogStream} from './logging';
import {registerMapRoutes} from './map/routes';
import {registerModerationRoutes} from './moderation/routes';
import {registerOpenApi} from './openApi';
import {registerRateLimits} from './rateLimits';
import {registerSyncRoutes} from './sync/routes';
import {registerValidation} from './validation';

const DEFAULT_BODY_LIMIT_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;
const HEALTH_CHECK_TIMEOUT_MS = 2000;
const COMPRESSION_OPTIONS = {
  globalDecompression: false,
  // At the default levels, compressing a map view takes longer than querying it.
  zlibOptions: {level: constants.Z_BEST_SPEED},
  brotliOptions: {params: {[constants.BROTLI_PARAM_QUALITY]: 1}},
};
// The server has no pages, and helmet parses and sends its policy anew for each request.
const HELMET_OPTIONS = {
  contentSecurityPolicy: {useDefaults: false, directives: {defaultSrc: "'none'", frameAncestors: "'none'"}},
};

export async function buildServer({logStream, ...context}: ServerContext & {logStream?: LogStream}): Promise<Server> {
  const {config, database} = context;
  const app = Fastify({
    logger: createLoggerOptions(config.logLevel, logStream),
    trustProxy: config.trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // A request that arrives on an open connection during shutdown is still served.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.decorate('context', context);
  app.decorateRequest('member', null);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async () => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  // A route with a cacheable response overrides this header.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  // close() ends only the keep-alive connections that are idle when it is called.
  app.addHook('preClose', async () => {
    if (!app.server.listening) return;
    const timer = setInterval(() => app.server.closeIdleConnections(), 100);
    app.server.once('close', () => clearInterval(timer));
  });
  registerValidation(app);
  await app.register(helmet, HELMET_OPTIONS);
  await app.register(compress, COMPRESSION_OPTIONS);
  await registerRateLimits(app, config);
  await registerOpenApi(app);

  app.get(
    '/health',
    {
      handlerTimeout: HEALTH_CHECK_TIMEOUT_MS,
      schema: {summary: 'Check that the database answers', response: {200: z.object({status: z.literal('ok')})}},
    },
    async () => {
      await sql`SELECT 1`.execute(database);
      return {status: 'ok' as const};
    },
  );
  registerAuthRoutes(app, context);
  registerAccountRoutes(app, context);
  registerSyncRoutes(app, context);
  registerAudioRoutes(app, context);
  registerMapRoutes(app, context);
  registerCommunityRoutes(app, context);
  registerModerationRoutes(app, context);
  scheduleExpiredRowPurge(app, database);
  return app;
}
