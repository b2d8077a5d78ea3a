import {createFakeServer} from '../../../../fakeServer';

const runningServers: ReturnType<typeof createFakeServer>[] = [];

afterEach(() => Promise.all(runningServers.splice(0).map(server => server.close())));

/** A listening fake server, closed after the test. */
export async function startFakeServer(options = {}) {
  const server = createFakeServer(options);
  runningServers.push(server);
  const matchesRoute = (request, route: string) => `${request.method} ${request.url}`.startsWith(route);
  const interceptRoute = (route: string, interceptor) =>
    server.setInterceptor((request, next) => (matchesRoute(request, route) ? interceptor(next, request) : next()));

  return {
    ...server,
    url: await server.listen(),
    interceptRoute,
    listRequests: (route: string) => server.requests.filter(request => matchesRoute(request, route)),

    /** Processes requests to `route`, but withholds their responses until `release`. */
    holdResponses(route: string) {
      let release!: () => void;
      const released = new Promise<void>(resolve => (release = resolve));
      const processed = new Promise<void>(resolve =>
        interceptRoute(route, async next => {
          const response = next();
          resolve();
          await released;
          return response;
        }),
      );
      return {processed, release};
    },
  };
}

export function dropRequest(): never {
  throw new Error('Injected fault');
}

export function dropResponse(next: () => unknown): never {
  next();
  return dropRequest();
}

export const createErrorResponse = (status: number, code: string, headers = {}) => ({
  status,
  headers,
  body: {code, message: code},
});
