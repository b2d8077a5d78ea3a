import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';

import type {IdentityProviders} from './auth/identity';
import type {ServerConfig} from './config';
import type {Database} from './database/connection';

export interface ServerContext {
  database: Database;
  config: ServerConfig;
  identityProviders: IdentityProviders;
}

export type Server = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyInstance {
    context: ServerContext;
  }
}
