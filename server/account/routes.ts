import {z} from 'zod';

import {pushTokenRequestSchema} from '../../core/contracts/account';
import {getMember, requireMember} from '../auth/guards';
import type {Server, ServerContext} from '../context';
import {deleteAccount} from './deletion';
import {deletePushToken, savePushToken} from './pushTokens';

export function registerAccountRoutes(app: Server, context: ServerContext): void {
  const response = {204: z.undefined()};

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
      await savePushToken(context.database, getMember(request).id, request.body.token);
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
