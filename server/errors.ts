import type {ErrorCode} from '../core/contracts/errors';

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly headers: Record<string, string>;

  constructor(code: ErrorCode, message: string, headers: Record<string, string> = {}) {
    super(message);
    this.code = code;
    this.headers = headers;
  }
}

export class RateLimitError extends ApiError {
  constructor(message: string, retryAfterSec: number) {
    super('rate_limited', message, {'retry-after': String(Math.max(1, Math.ceil(retryAfterSec)))});
  }
}
