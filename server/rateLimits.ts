import rateLimit from '@fastify/rate-limit';

import type {ServerConfig} from './config';
import type {Server} from './context';
import {RateLimitError} from './errors';

/** Counts per client address and instance. `/auth` has its own, lower limit. */
export async function registerRateLimits(app: Server, config: ServerConfig): Promise<void> {
  await app.register(rateLimit, {
    // The plugin's global mode runs after a route's guard, so it would not count requests that fail authentication.
    global: false,
    timeWindow: 60_000,
    errorResponseBuilder: (_request, {after, ttl}) =>
      new RateLimitError(`Too many requests. Try again in ${after}.`, ttl / 1000),
  });
  const limitAuthRequest = app.rateLimit({max: config.authRateLimitPerMinute});
  const limitOtherRequest = app.rateLimit({max: config.rateLimitPerMinute});
  app.addHook('onRequest', async (request, reply) => {
    const limitRequest = request.routeOptions.url?.startsWith('/auth/') ? limitAuthRequest : limitOtherRequest;
    await limitRequest.call(request.server, request, reply);
  });
}
