import {z} from 'zod';

import {
  contentReportInputSchema,
  contentReportSchema,
  MODERATION_ACTIONS,
  MODERATION_LISTS,
  moderationItemSchema,
  pageQuerySchema,
} from '../../core/contracts/community';
import {createPageSchema} from '../../core/contracts/paging';
import {idParamsSchema} from '../../core/contracts/primitives';
import {getMember, requireMember, requireModerator} from '../auth/guards';
import {runMemberTransaction} from '../community/memberTransaction';
import type {Server, ServerContext} from '../context';
import {listModerationItems} from './lists';
import {createReport} from './reports';
import {moderateTarget} from './targets';

const SUMMARIES = {
  queue: 'List posts and comments with open reports, longest waiting first',
  hidden: 'List hidden posts and comments, most recently hidden first',
  hide: 'Hide a post or comment and close its reports as actioned',
  restore: 'Make a post or comment visible and dismiss its reports',
  dismiss: 'Dismiss the reports on a post or comment and lift an auto-hide',
};

export function registerModerationRoutes(app: Server, {database}: ServerContext): void {
  app.post(
    '/reports',
    {
      onRequest: requireMember,
      schema: {
        summary: 'Report a post or a comment',
        body: contentReportInputSchema,
        response: {201: contentReportSchema},
      },
    },
    async (request, reply) => reply.status(201).send(await runMemberTransaction(request, createReport, request.body)),
  );
  for (const list of MODERATION_LISTS) {
    app.get(
      `/moderation/${list}`,
      {
        onRequest: requireModerator,
        schema: {
          summary: SUMMARIES[list],
          querystring: pageQuerySchema,
          response: {200: createPageSchema(moderationItemSchema)},
        },
      },
      request => listModerationItems(database, getMember(request), list, request.query.cursor),
    );
  }
  for (const action of MODERATION_ACTIONS) {
    app.post(
      `/moderation/:id/${action}`,
      {
        onRequest: requireModerator,
        schema: {summary: SUMMARIES[action], params: idParamsSchema, response: {204: z.undefined()}},
      },
      async (request, reply) => {
        await runMemberTransaction(request, transaction => moderateTarget(transaction, request.params.id, action));
        return reply.status(204).send();
      },
    );
  }
}
