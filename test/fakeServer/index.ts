import type {z} from 'zod';

import {appleSignInRequestSchema, googleSignInRequestSchema, refreshRequestSchema} from '../../core/contracts/auth';
import {formatValidationError, STATUS_BY_ERROR_CODE} from '../../core/contracts/errors';
import {MAX_SYNC_CHANGE_COUNT, syncRequestSchema} from '../../core/contracts/sync';
import {parseRange} from '../../server/audio/byteRanges';
import {ApiError} from '../../server/errors';
import {type HttpRequest, type HttpResponse, startLoopbackServer} from '../server/support/loopbackServer';
import {FakeAuthService} from './FakeAuthService';

/** Returns a response of its own, delays, or throws to cut the connection. `next` runs the route. */
type Interceptor = (request: HttpRequest, next: () => HttpResponse) => HttpResponse | Promise<HttpResponse>;

function parseBody<Body>(schema: z.ZodType<Body>, {body}: HttpRequest): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new ApiError('invalid_input', formatValidationError(result.error, ['body']));
}

function createResponse(body: unknown, status = 200): HttpResponse {
  if (body === undefined) return {status: 204};
  // A copy, as over a network: the caller must not share objects with the stored state.
  return {status, body: Buffer.isBuffer(body) ? Buffer.from(body) : JSON.parse(JSON.stringify(body))};
}

/** An in-memory backend for the app's tests. It takes the identity token as the subject. */
export function createFakeServer({
  getTime = () => Date.now(),
  pageSize = MAX_SYNC_CHANGE_COUNT,
  audioQuotaBytes = Infinity,
} = {}) {
  const auth = new FakeAuthService();
  const requests: HttpRequest[] = [];
  let interceptor: Interceptor | null = null;
  let loopbackServer: Awaited<ReturnType<typeof startLoopbackServer>> | undefined;

  const getAccount = ({headers}: HttpRequest) => auth.authenticate(headers?.authorization);
  const getRecordingId = ({url}: HttpRequest) => url.replace('/audio/', '');
  const routes: Record<string, (request: HttpRequest) => unknown> = {
    'POST /auth/google': request =>
      auth.signIn('google', parseBody(googleSignInRequestSchema, request).identityToken, getTime()),
    'POST /auth/nonce': () => ({nonce: auth.issueNonce()}),
    'POST /auth/apple': request => {
      const {identityToken, nonce} = parseBody(appleSignInRequestSchema, request);
      auth.consumeNonce(nonce);
      return auth.signIn('apple', identityToken, getTime());
    },
    'POST /auth/refresh': request => auth.rotateRefreshToken(parseBody(refreshRequestSchema, request).refreshToken),
    'POST /auth/logout': request => auth.revokeTokenFamily(parseBody(refreshRequestSchema, request).refreshToken),
    'POST /sync': request =>
      getAccount(request).syncChanges(parseBody(syncRequestSchema, request), getTime(), pageSize),
    'PUT /audio/:id': request =>
      getAccount(request).saveAudioPart(
        getRecordingId(request),
        request.headers?.['content-range'],
        Buffer.from((request.body as Uint8Array) ?? []),
        audioQuotaBytes,
      ),
    'GET /audio/:id': request => {
      const audio = getAccount(request).getAudio(getRecordingId(request));
      const {start, end} = parseRange(request.headers?.range, audio.length);
      return audio.subarray(start, end + 1);
    },
    'GET /account/export': request => {
      const account = getAccount(request);
      const hasSamples = !request.url.includes('samples=false');
      const records = account.listRecords().map(record => (hasSamples ? record : {...record, samples: undefined}));
      return {
        account: account.profile,
        sessions: records.filter(({entityType}) => entityType === 'session'),
        diaryEntries: records.filter(({entityType}) => entityType === 'diaryEntry'),
      };
    },
    'DELETE /account': request => auth.deleteAccount(getAccount(request)),
  };

  /** Serves a request in process, without the interceptor. */
  function handleRequest(rawRequest: HttpRequest): HttpResponse {
    const headerEntries = Object.entries(rawRequest.headers ?? {}).map(([name, value]) => [name.toLowerCase(), value]);
    const request = {...rawRequest, headers: Object.fromEntries(headerEntries)};
    requests.push(request);
    const routeKey = `${request.method} ${request.url.split('?')[0].replace(/^\/audio\/.+/, '/audio/:id')}`;
    try {
      if (!routes[routeKey]) throw new ApiError('not_found', `The fake server has no route ${routeKey}`);
      return createResponse(routes[routeKey](request), request.headers.range ? 206 : 200);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return createResponse({code: error.code, message: error.message}, STATUS_BY_ERROR_CODE[error.code]);
    }
  }

  return {
    auth,
    /** Every request that reached the routes. */
    requests,
    handleRequest,
    setInterceptor(nextInterceptor: Interceptor | null) {
      interceptor = nextInterceptor;
    },
    /** Returns the base URL. */
    async listen() {
      loopbackServer = await startLoopbackServer(request =>
        interceptor ? interceptor(request, () => handleRequest(request)) : handleRequest(request),
      );
      return loopbackServer.url;
    },
    close: async () => loopbackServer?.close(),
  };
}
