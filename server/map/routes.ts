import {hash, randomUUID} from 'node:crypto';
import {constants} from 'node:zlib';

import type {FastifyReply} from 'fastify';
import {z} from 'zod';

import {
  MAP_CACHE_MAX_AGE_SEC,
  mapCellDetailSchema,
  mapCellParamsSchema,
  mapCellQuerySchema,
  mapCellsQuerySchema,
  mapCellsSchema,
  mapPointHeadersSchema,
  mapPointSchema,
} from '../../core/contracts/map';
import {idParamsSchema} from '../../core/contracts/primitives';
import {MS_PER_HOUR} from '../../core/units';
import {runAccountTransaction} from '../account/queries';
import {getMember, requireMember} from '../auth/guards';
import type {Server, ServerContext} from '../context';
import {ApiError} from '../errors';
import {addMapPoint, withdrawMapPoints} from './points';
import {loadCellDetail, loadCellsJson} from './queries';
import {registerTileWorker} from './worker';

export const VIEW_COMPRESSION = {
  // For a typical view, setting up a compression stream takes longer than compressing in one call.
  syncThreshold: 192 * 1024,
  // A cell resembles its neighbours, so small tables compress as well and are faster to set up.
  zlibOptions: {level: constants.Z_BEST_SPEED, windowBits: 13, memLevel: 6},
};

/** A request with a token always revalidates, so that it sees the member's own changes. */
function sendCacheableJson(reply: FastifyReply, json: string) {
  const {authorization, 'if-none-match': cachedEntityTags} = reply.request.headers;
  const entityTag = `"${hash('sha1', json, 'base64url')}"`;
  reply.headers({
    etag: `W/${entityTag}`,
    vary: 'authorization',
    'cache-control': authorization ? 'private, no-cache' : `public, max-age=${MAP_CACHE_MAX_AGE_SEC}`,
  });
  return cachedEntityTags?.includes(entityTag) ? reply.status(304).send() : reply.type('application/json').send(json);
}

export function registerMapRoutes(app: Server, {database}: ServerContext): void {
  registerTileWorker(app, database);

  app.post(
    '/map/points',
    {
      onRequest: requireMember,
      schema: {
        summary: 'Share a reading',
        headers: mapPointHeadersSchema,
        body: mapPointSchema,
        response: {200: z.object({id: z.guid()})},
      },
    },
    async request => {
      if (Date.parse(request.body.hour) > Date.now() + MS_PER_HOUR) {
        throw new ApiError('invalid_input', 'body.hour: must not be more than one hour ahead');
      }
      const id = request.headers['idempotency-key'] ?? randomUUID();
      await runAccountTransaction(database, getMember(request).id, (transaction, account) =>
        addMapPoint(transaction, account.id, id, request.body),
      );
      return {id};
    },
  );

  app.delete(
    '/map/points/:id',
    {
      onRequest: requireMember,
      schema: {summary: 'Withdraw a reading', params: idParamsSchema, response: {204: z.undefined()}},
    },
    async (request, reply) => {
      await runAccountTransaction(database, getMember(request).id, (transaction, account) =>
        withdrawMapPoints(transaction, account.id, [request.params.id]),
      );
      return reply.status(204).send();
    },
  );

  app.get(
    '/map/cells',
    {
      compress: VIEW_COMPRESSION,
      schema: {
        summary: 'List the cells, or roll-up tiles, in a bounding box',
        querystring: mapCellsQuerySchema,
        response: {200: mapCellsSchema},
      },
    },
    async ({query}, reply) =>
      sendCacheableJson(reply, await loadCellsJson(database, query.bbox, query.period ?? 'all')),
  );

  app.get(
    '/map/cells/:cellId',
    {
      schema: {
        summary: 'Get a cell with its average per period',
        params: mapCellParamsSchema,
        querystring: mapCellQuerySchema,
        response: {200: mapCellDetailSchema},
      },
    },
    async ({params}, reply) => {
      const cell = await loadCellDetail(database, params.cellId);
      if (!cell) throw new ApiError('not_found', 'The cell has no readings');
      return sendCacheableJson(reply, JSON.stringify(cell));
    },
  );
}
