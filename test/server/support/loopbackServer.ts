import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

/** In both types, `body` is bytes or a JSON value. */
export interface HttpRequest {
  method: string;
  url: string;
  headers?: Record<string, string | undefined>;
  body?: unknown;
  isAborted?(): boolean;
}

export interface HttpResponse {
  status: number;
  headers?: Record<string, string>;
  body?: unknown;
}

/** Listens on a free loopback port. When `handleRequest` throws, the connection is cut without a response. */
export async function startLoopbackServer(
  handleRequest: (request: HttpRequest) => HttpResponse | Promise<HttpResponse>,
) {
  const server = createServer(async (request, response) => {
    try {
      const bytes = Buffer.concat(await request.toArray());
      const isJson = request.headers['content-type']?.includes('json');
      const {status, headers, body} = await handleRequest({
        method: request.method!,
        url: request.url!,
        headers: request.headers as HttpRequest['headers'],
        body: bytes.length === 0 ? undefined : isJson ? JSON.parse(bytes.toString()) : bytes,
        isAborted: () => response.destroyed && !response.writableEnded,
      });
      const isBinary = ArrayBuffer.isView(body);
      response.writeHead(status, {
        'content-type': isBinary ? 'application/octet-stream' : 'application/json',
        ...headers,
      });
      response.end(isBinary ? body : JSON.stringify(body));
    } catch {
      response.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
