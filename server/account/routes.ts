import {z} from 'zod';

import {accountExportQuerySchema, pushTokenRequestSchema} from '../../core/contracts/account';
import {getMember, requireMember} from '../auth/guards';
import type {Server, ServerContext} from '../context';
import {deleteAccount} from './deletion';
import {createExportStream} from './export';
import {deletePushToken, savePushToken} from './pushTokens';

export function registerAccountRoutes(app: Server, context: ServerContext): void {
  const response = {204: z.undefined()};

  app.get(
    '/account/export',
    {
      onRequest: requireMember,
      schema: {
        summary: "Download all of the account's records",
        querystring: accountExportQuerySchema,
        response: {200: z.unknown().describe('A streamed JSON object with one array per record type')},
      },
    },
    async (request, reply) => {
      const stream = await createExportStream(context, getMember(request).id, request.query.samples !== 'false');
      return reply.type('application/json; charset=utf-8').send(stream);
    },
  );

  app.delete(
    '/account',
    {onRequest: requireMember, schema: {summary: 'Erase the account and all of its records', response}},
    async (request, reply) => {
      await deleteAccount(context, getMember(request).id, request.log);
      return reply.status(204).send();
    },
  );

  app.put(
    '/push-token',
    {onRequest: requireMember, schema: {summary: 'Store a push token', body: pushTokenRequestSchema, response}},
    async (request, reply) => {
      const {id, familyId} = getMember(request);
      await savePushToken(context.database, id, familyId, request.body.token);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/push-token',
    {onRequest: requireMember, schema: {summary: 'Remove a push token', body: pushTokenRequestSchema, response}},
    async (request, reply) => {
      await deletePushToken(context.database, getMember(request).id, request.body.token);
      return reply.status(204).send();
    },
  );
}
