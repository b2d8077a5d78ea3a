import {z} from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  unauthorized: 401,
  /** The only response that makes a device wipe the account's scope. */
  account_deleted: 401,
  forbidden: 403,
  not_found: 404,
  duplicate_report: 409,
  point_withdrawn: 409,
  stale_request: 409,
  payload_too_large: 413,
  quota_exceeded: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  /** Sent with a Retry-After header in seconds. */
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  // Object.keys widens the keys to string.
  code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
});

const MAX_REPORTED_ISSUE_COUNT = 5;
const MAX_ISSUE_LENGTH = 200;

/** Formats issues as `path: message`, with `rootPath` before each path. */
export const formatValidationError = (error: z.ZodError, rootPath: string[] = []): string =>
  error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({path, message}) => `${[...rootPath, ...path].join('.')}: ${message}`.slice(0, MAX_ISSUE_LENGTH))
    .join('; ');
