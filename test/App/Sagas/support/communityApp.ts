import {startLoopbackServer, type HttpRequest, type HttpResponse} from '../../../server/support/loopbackServer';
import {createTestServer, type TestAccount} from '../../../server/support/testServer';
import {signIn, startGuestApp} from './accountApp';

type Interceptor = (request: HttpRequest, forwardRequest: () => Promise<HttpResponse>) => Promise<HttpResponse>;

/** The real server. Apps reach it through a proxy, whose `interceptor` can delay, replace or cut a response. */
export async function createProxiedServer() {
  const server = await createTestServer();
  const proxy = await startLoopbackServer(request => {
    const headers = Object.fromEntries(
      Object.entries(request.headers).filter(([name]) => /authorization|idempotency/.test(name)),
    );
    async function forwardRequest() {
      const response = await server.request(request.method, request.url, {body: request.body, headers});
      return {...response, headers: {'retry-after': response.headers['retry-after'] ?? ''}};
    }
    return proxiedServer.interceptor?.(request, forwardRequest) ?? forwardRequest();
  });
  const proxiedServer = {
    ...server,
    interceptor: null as Interceptor | null,
    async startApp(account?: TestAccount) {
      const app = await startGuestApp(proxy);
      if (account) await signIn(app, account.subject);
      return app;
    },
    close: () => proxy.close().then(server.close),
  };
  return proxiedServer;
}
