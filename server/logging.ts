import type {FastifyServerOptions} from 'fastify';
import {DatabaseError} from 'pg';

import {isTransientDatabaseError} from './database/connection';

export interface LogStream {
  write(line: string): void;
}

/** Logs route patterns and never URLs, addresses or headers: those hold search text, map boxes and tokens. */
export const createLoggerOptions = (level: string, stream?: LogStream): FastifyServerOptions['logger'] => ({
  level,
  stream,
  serializers: {
    req: request => ({method: request.method, route: request.routeOptions.url}),
    err: error => ({
      type: error.constructor.name,
      code: error.code,
      // PostgreSQL quotes the offending value in a statement's error message.
      message:
        error instanceof DatabaseError && !isTransientDatabaseError(error)
          ? [error.routine, error.table, error.constraint].filter(Boolean).join(' ')
          : error.message,
      stack: error.stack?.replace(error.message, '') ?? '',
    }),
  },
});
