import type {ErrorCode} from '../../../core/contracts/errors';

export type BackendErrorKind =
  /** No connection, or a response that was cut short. The server may have processed the request. */
  | 'unreachable'
  /** The server may have processed the request. */
  | 'timeout'
  /** The caller aborted the request, or its account scope is no longer signed in. */
  | 'cancelled'
  | 'invalid'
  | 'unauthorised'
  | 'forbidden'
  | 'not_found'
  | 'conflict'
  | 'too_large'
  | 'rate_limited'
  /** A 5xx, or a response that is not the API's, such as a captive portal's page. */
  | 'unavailable';

const KIND_BY_STATUS: Partial<Record<number, BackendErrorKind>> = {
  400: 'invalid',
  401: 'unauthorised',
  403: 'forbidden',
  404: 'not_found',
  409: 'conflict',
  413: 'too_large',
  416: 'invalid',
  429: 'rate_limited',
};

interface BackendErrorDetails {
  /** The `code` of the server's error body. */
  code?: string;
  /** Unix milliseconds, from the Retry-After header. */
  retryAt?: number;
}

export class BackendError extends Error {
  override name = 'BackendError';
  readonly kind: BackendErrorKind;
  readonly code?: string;
  readonly retryAt?: number;

  constructor(kind: BackendErrorKind, message: string, {code, retryAt}: BackendErrorDetails = {}) {
    super(message);
    this.kind = kind;
    this.code = code;
    this.retryAt = retryAt;
  }
}

export const getErrorKind = (status: number): BackendErrorKind => KIND_BY_STATUS[status] ?? 'unavailable';

export const hasErrorKind = (error: unknown, ...kinds: BackendErrorKind[]): boolean =>
  error instanceof BackendError && kinds.includes(error.kind);

export const hasErrorCode = (error: unknown, code: ErrorCode): boolean =>
  error instanceof BackendError && error.code === code;

/** True when the same request may succeed later. */
export const isTransientError = (error: unknown): boolean =>
  hasErrorKind(error, 'unreachable', 'timeout', 'unavailable', 'rate_limited');
