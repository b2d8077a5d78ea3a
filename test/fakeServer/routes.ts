import {randomUUID} from 'node:crypto';

import type {z} from 'zod';

import {pushTokenRequestSchema} from '../../core/contracts/account';
import {appleSignInRequestSchema, googleSignInRequestSchema, refreshRequestSchema} from '../../core/contracts/auth';
import {
  commentInputSchema,
  contentReportInputSchema,
  postInputSchema,
  reactionSchema,
} from '../../core/contracts/community';
import {formatValidationError} from '../../core/contracts/errors';
import {mapCellsQuerySchema, mapPointSchema} from '../../core/contracts/map';
import {syncRequestSchema} from '../../core/contracts/sync';
import {parseRange} from '../../server/audio/byteRanges';
import {ApiError} from '../../server/errors';
import type {FakeAuthService} from './FakeAuthService';
import {FakeForum} from './FakeForum';
import {computeCellDetail, computeCells} from './mapCells';

interface RouteRequest {
  headers: Record<string, string | undefined>;
  /** The path's `:id`. */
  id: string;
  query: Record<string, string>;
  body?: unknown;
}

interface RouteOptions {
  getTime(): number;
  pageSize: number;
  audioQuotaBytes: number;
}

function parseInput<Input>(schema: z.ZodType<Input>, input: unknown, httpPart = 'body'): Input {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new ApiError('invalid_input', formatValidationError(result.error, [httpPart]));
}

export function getSuccessStatus(routeKey: string, headers: RouteRequest['headers']): number {
  if (/^POST \/(posts|comments|reports)$/.test(routeKey)) return 201;
  return headers.range ? 206 : 200;
}

/** Each handler returns the response body, or undefined for a 204. */
export function createRoutes(
  auth: FakeAuthService,
  {getTime, pageSize, audioQuotaBytes}: RouteOptions,
): Record<string, (request: RouteRequest) => unknown> {
  const forum = new FakeForum(getTime);
  const getFamily = ({headers}: RouteRequest) => auth.verifyAccessToken(headers.authorization);
  const getAccount = (request: RouteRequest) => getFamily(request).account;
  const getMemberHash = (request: RouteRequest) => getAccount(request).profile.hashedUserId;
  const getViewerHash = (request: RouteRequest) => (request.headers.authorization ? getMemberHash(request) : 'guest');
  const getRefreshToken = ({body}: RouteRequest) => parseInput(refreshRequestSchema, body).refreshToken;
  const getPushToken = ({body}: RouteRequest) => parseInput(pushTokenRequestSchema, body).token;
  const listMapPoints = () => auth.listAccounts().flatMap(account => account.listMapPoints());

  return {
    'POST /auth/google': ({body}) =>
      auth.signIn('google', parseInput(googleSignInRequestSchema, body).identityToken, getTime()),
    'POST /auth/nonce': () => ({nonce: auth.issueNonce()}),
    'POST /auth/apple': ({body}) => {
      const {identityToken, nonce} = parseInput(appleSignInRequestSchema, body);
      auth.consumeNonce(nonce);
      return auth.signIn('apple', identityToken, getTime());
    },
    'POST /auth/refresh': request => auth.rotateRefreshToken(getRefreshToken(request)),
    'POST /auth/logout': request => auth.revokeTokenFamily(getRefreshToken(request)),
    'PUT /push-token': request => auth.savePushToken(getFamily(request), getPushToken(request)),
    'DELETE /push-token': request => auth.deletePushToken(getAccount(request), getPushToken(request)),

    'POST /sync': request =>
      getAccount(request).syncChanges(parseInput(syncRequestSchema, request.body), getTime(), pageSize),
    'PUT /audio/:id': request => {
      const bytes = Buffer.from((request.body as Uint8Array) ?? []);
      return getAccount(request).saveAudioPart(request.id, request.headers['content-range'], bytes, audioQuotaBytes);
    },
    'GET /audio/:id': request => {
      const audio = getAccount(request).getAudio(request.id);
      const {start, end} = parseRange(request.headers.range, audio.length);
      return audio.subarray(start, end + 1);
    },
    'GET /account/export': request => {
      const account = getAccount(request);
      const hasSamples = request.query.samples !== 'false';
      const records = account.listRecords().map(record => (hasSamples ? record : {...record, samples: undefined}));
      return {
        account: account.profile,
        pushTokens: auth.listPushTokens(account).map(token => ({token})),
        sessions: records.filter(({entityType}) => entityType === 'session'),
        diaryEntries: records.filter(({entityType}) => entityType === 'diaryEntry'),
      };
    },
    'DELETE /account': request => auth.deleteAccount(getAccount(request)),

    'POST /map/points': request => {
      const pointId = request.headers['idempotency-key'] ?? randomUUID();
      return getAccount(request).addMapPoint(pointId, parseInput(mapPointSchema, request.body), getTime());
    },
    'DELETE /map/points/:id': request => getAccount(request).withdrawMapPoint(request.id),
    'GET /map/cells': ({query}) => computeCells(listMapPoints(), parseInput(mapCellsQuerySchema, query, 'querystring')),
    'GET /map/cells/:id': ({id}) => computeCellDetail(listMapPoints(), id),

    'GET /posts': request => forum.listPosts(getViewerHash(request), request.query.cursor),
    'POST /posts': request =>
      forum.createPost(
        getMemberHash(request),
        parseInput(postInputSchema, request.body),
        request.headers['idempotency-key'],
      ),
    'GET /posts/:id': request => forum.getPost(getViewerHash(request), request.id),
    'DELETE /posts/:id': request => forum.deletePost(getMemberHash(request), request.id),
    'GET /comments': request => forum.listComments(getViewerHash(request), request.query.postId, request.query.cursor),
    'POST /comments': request =>
      forum.createComment(
        getMemberHash(request),
        parseInput(commentInputSchema, request.body),
        request.headers['idempotency-key'],
      ),
    'POST /reactions': request =>
      forum.setReaction(getMemberHash(request), parseInput(reactionSchema, request.body), true),
    'DELETE /reactions': request =>
      forum.setReaction(getMemberHash(request), parseInput(reactionSchema, request.query, 'querystring'), false),
    'POST /reports': request =>
      forum.reportPost(getMemberHash(request), parseInput(contentReportInputSchema, request.body)),
  };
}
