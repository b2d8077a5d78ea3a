import swagger from '@fastify/swagger';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';

import {errorResponseSchema} from '../core/contracts/errors';
import {allowGuest, requireMember, requireModerator} from './auth/guards';
import type {Server} from './context';

function getSecurityRequirements(hooks: unknown[]): Record<string, string[]>[] {
  if (hooks.includes(requireMember) || hooks.includes(requireModerator)) return [{bearerAuth: []}];
  return hooks.includes(allowGuest) ? [{}, {bearerAuth: []}] : [];
}

/** Serves a document generated from the schemas and guards of the routes that are registered afterwards. */
export async function registerOpenApi(app: Server): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'NoiseDocket API', version: '1'},
      components: {securitySchemes: {bearerAuth: {type: 'http', scheme: 'bearer'}}},
    },
    transform: document =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...document.schema,
          security: getSecurityRequirements([document.route.onRequest].flat()),
          response: {...(document.schema?.response ?? {}), default: errorResponseSchema},
        },
      }),
  });
  app.get('/openapi.json', {schema: {hide: true}}, async () => app.swagger());
}
