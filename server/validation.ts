import {errorCodes} from 'fastify';
import {serializerCompiler} from 'fastify-type-provider-zod';
import type {z} from 'zod';

import {formatValidationError} from '../core/contracts/errors';
import type {Server} from './context';
import {ApiError} from './errors';

/** Validates requests and responses with the routes' zod schemas. */
export function registerValidation(app: Server): void {
  app.setSerializerCompiler(serializerCompiler);
  app.setValidatorCompiler<z.ZodType>(({schema, httpPart = 'body'}) => input => {
    const result = schema.safeParse(input);
    if (result.success) return {value: result.data};
    return {error: new ApiError('invalid_input', formatValidationError(result.error, [httpPart]))};
  });

  // HTTP clients send their default content type on requests without a body too.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', {parseAs: 'string'}, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
  app.addContentTypeParser<Buffer>('*', {parseAs: 'buffer'}, (_request, body, done) =>
    done(body.length === 0 ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()),
  );
}
