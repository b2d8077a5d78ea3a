import {create, type ApiResponse} from 'apisauce';
import {strFromU8} from 'fflate';

import {BINARY_CONTENT_TYPE} from '../../../core/contracts/audio';
import {BackendError, getErrorKind} from './BackendError';

const REQUEST_TIMEOUT_MS = 15_000;

export interface BackendRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Null and undefined values are omitted. */
  query?: Record<string, string | number | null | undefined>;
  /** A Uint8Array is sent as it is; anything else as JSON. */
  body?: object;
  headers?: Record<string, string>;
  /** With `bytes`, the request resolves to a Uint8Array. */
  responseType?: 'json' | 'bytes';
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Resolves to the response body (undefined for a 204) or rejects with a BackendError. */
export type RequestSender = <Body = void>(request: BackendRequest) => Promise<Body>;

function encodeBody(body: object | undefined) {
  // `false` removes apisauce's default header: the server refuses an empty JSON body.
  if (body === undefined) return {data: undefined, contentType: false};
  if (!ArrayBuffer.isView(body)) return {data: body, contentType: 'application/json'};
  // axios would send the view's whole buffer.
  const data = body.buffer.slice(body.byteOffset, body.byteOffset + body.byteLength);
  return {data, contentType: BINARY_CONTENT_TYPE};
}

function parseJsonObject(data: string | ArrayBuffer | undefined): Record<string, unknown> | null {
  try {
    const value: unknown = JSON.parse(typeof data === 'string' ? data : strFromU8(new Uint8Array(data ?? [])));
    return typeof value === 'object' ? (value as Record<string, unknown> | null) : null;
  } catch {
    return null;
  }
}

function decodeResponse(request: BackendRequest, {ok, status = 0, data, headers}: ApiResponse<string | ArrayBuffer>) {
  if (status === 204) return undefined;
  const isBinary = request.responseType === 'bytes';
  if (ok && isBinary && headers?.['content-type'] === BINARY_CONTENT_TYPE) return new Uint8Array(data as ArrayBuffer);
  const body = parseJsonObject(data);
  if (ok && body && !isBinary) return body;

  const retryAfterSec = Number(headers?.['retry-after']);
  const retryAt = retryAfterSec > 0 ? Date.now() + retryAfterSec * 1000 : undefined;
  // A status without the API's error body comes from a proxy, so it must not count as a definite rejection.
  if (typeof body?.code !== 'string') {
    throw new BackendError('unavailable', `${request.path} returned status ${status} without an API body`, {retryAt});
  }
  throw new BackendError(getErrorKind(status), String(body.message), {code: body.code, retryAt});
}

export function createHttpTransport(baseUrl: string): RequestSender {
  const api = create({baseURL: baseUrl, validateStatus: () => true});

  return async function sendHttpRequest<Body>(request: BackendRequest) {
    const {method, path, query, headers, signal, timeoutMs = REQUEST_TIMEOUT_MS} = request;
    const {data, contentType} = encodeBody(request.body);
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    // On iOS, axios's `timeout` restarts with every received byte.
    const timer = setTimeout(abortRequest, timeoutMs);
    try {
      const response = await api.any<string | ArrayBuffer>({
        method,
        url: path,
        params: query,
        data,
        headers: {...headers, 'Content-Type': contentType},
        responseType: request.responseType === 'bytes' ? 'arraybuffer' : 'text',
        signal: controller.signal,
      });
      if (signal?.aborted) throw new BackendError('cancelled', `${method} ${path} was cancelled`);
      // The server validates each response against the contract that `Body` comes from.
      if (!response.originalError) return decodeResponse(request, response) as Body;
      if (controller.signal.aborted) throw new BackendError('timeout', `${method} ${path} exceeded ${timeoutMs} ms`);
      throw new BackendError('unreachable', `${method} ${path} failed: ${response.originalError.message}`);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  };
}
