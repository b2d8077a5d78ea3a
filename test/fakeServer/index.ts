import {STATUS_BY_ERROR_CODE} from '../../core/contracts/errors';
import {MAX_SYNC_CHANGE_COUNT} from '../../core/contracts/sync';
import {ApiError} from '../../server/errors';
import {type HttpRequest, type HttpResponse, startLoopbackServer} from '../server/support/loopbackServer';
import {FakeAuthService} from './FakeAuthService';
import {createRoutes, getSuccessStatus} from './routes';

const ID_SEGMENT_PATTERN = /(?<=^\/(?:audio|posts|map\/points|map\/cells)\/).+/;

/** Returns a response of its own, delays, or throws to cut the connection. `next` runs the route. */
type Interceptor = (request: HttpRequest, next: () => HttpResponse) => HttpResponse | Promise<HttpResponse>;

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

  const routes = createRoutes(auth, {getTime, pageSize, audioQuotaBytes});

  /** Serves a request in process, without the interceptor. */
  function handleRequest(rawRequest: HttpRequest): HttpResponse {
    const headerEntries = Object.entries(rawRequest.headers ?? {}).map(([name, value]) => [name.toLowerCase(), value]);
    const request = {...rawRequest, headers: Object.fromEntries(headerEntries)};
    requests.push(request);
    const [path, queryString] = request.url.split('?');
    const routeKey = `${request.method} ${path.replace(ID_SEGMENT_PATTERN, ':id')}`;
    const id = ID_SEGMENT_PATTERN.exec(path)?.[0] ?? '';
    const query = Object.fromEntries(new URLSearchParams(queryString));
    try {
      if (!routes[routeKey]) throw new ApiError('not_found', `The fake server has no route ${routeKey}`);
      return createResponse(routes[routeKey]({...request, id, query}), getSuccessStatus(routeKey, request.headers));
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
