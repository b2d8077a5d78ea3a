export interface RequestOptions {
  /** Bytes are sent as application/octet-stream, anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

export function createHttpClient(baseUrl: string, accessToken?: string) {
  return async function sendRequest(method: string, path: string, {body, headers}: RequestOptions = {}) {
    const isBinary = ArrayBuffer.isView(body);
    const response = await fetch(baseUrl + path, {
      method,
      body: isBinary ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
      headers: {
        ...(body !== undefined && {'content-type': isBinary ? 'application/octet-stream' : 'application/json'}),
        ...(accessToken && {authorization: `Bearer ${accessToken}`}),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: bytes.length === 0 ? undefined : isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  };
}

export interface ApiClient {
  request: ReturnType<typeof createHttpClient>;
}

/** Returns the response body, and throws unless the request succeeds. */
export async function fetchBody(client: ApiClient, method: string, path: string, body?: object) {
  const {status, body: responseBody} = await client.request(method, path, {body});
  if (status >= 300) throw new Error(`${method} ${path} failed with ${status}: ${responseBody.message}`);
  return responseBody;
}
