import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

import {STATUS_BY_ERROR_CODE} from '../core/contracts/errors';
import {isTransientDatabaseError} from './database/connection';
import {ApiError} from './errors';

const BODY_HEADER_NAMES = ['content-type', 'content-length', 'content-encoding', 'content-range'];

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  const {statusCode = 500, message} = error;
  if (error instanceof ApiError) return error;
  if (statusCode === 413) {
    return new ApiError('payload_too_large', `body: must not exceed ${request.routeOptions.bodyLimit} bytes`);
  }
  if (statusCode === 415) return new ApiError('unsupported_media_type', 'headers.content-type: is not supported');
  if (statusCode < 500) return new ApiError('invalid_input', message);
  if (statusCode === 503 || isTransientDatabaseError(error)) {
    return new ApiError('unavailable', 'The database is unavailable', {'retry-after': '5'});
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const {code, message, headers} = convertToApiError(error, request);
  const status = STATUS_BY_ERROR_CODE[code];
  if (status >= 500) request.log.error({err: error}, 'request failed');
  // A stream that fails before its first byte has already set the headers of its own body.
  for (const name of BODY_HEADER_NAMES) reply.removeHeader(name);
  return reply
    .status(status)
    .headers({...headers, 'cache-control': 'no-store'})
    .send({code, message});
}
