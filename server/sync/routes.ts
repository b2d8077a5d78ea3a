import {MAX_SYNC_BODY_BYTE_LENGTH, syncRequestSchema, syncResponseSchema} from '../../core/contracts/sync';
import {getMember, requireMember} from '../auth/guards';
import type {Server, ServerContext} from '../context';
import {pullChanges} from './pull';
import {pushChanges} from './push';

export function registerSyncRoutes(app: Server, {database, config}: ServerContext): void {
  app.post(
    '/sync',
    {
      onRequest: requireMember,
      bodyLimit: MAX_SYNC_BODY_BYTE_LENGTH,
      schema: {
        summary: 'Push changes to sessions and diary entries, and pull those of other devices',
        body: syncRequestSchema,
        response: {200: syncResponseSchema},
      },
    },
    async request => {
      const member = getMember(request);
      const {cursor, changes} = request.body;
      const store = {database, accountId: member.id, wrappingKey: config.wrappingKey};
      const {results, revision} =
        changes.length > 0 ? await pushChanges(store, request.body) : {results: [], revision: member.revision};
      const page = await pullChanges(store, {
        // A cursor is ahead of its account only after a restore from a backup.
        afterRevision: cursor !== null && cursor <= member.revision ? cursor : 0,
        lastRevision: revision,
        excludedIds: results.filter(({status}) => status !== 'rejected').map(({id}) => id),
      });
      return {results, ...page};
    },
  );
}
