import {z} from 'zod';

import {AUDIO_PART_BYTE_LENGTH, BINARY_CONTENT_TYPE, uploadProgressSchema} from '../../core/contracts/audio';
import {idParamsSchema} from '../../core/contracts/primitives';
import {getMember, requireMember} from '../auth/guards';
import type {Server, ServerContext} from '../context';
import {CONTENT_RANGE_PATTERN, parseContentRange, parseRange, RANGE_PATTERN} from './byteRanges';
import {createAudioStream, getAudioByteLength} from './download';
import {saveAudioPart} from './upload';

const binarySchema = z.unknown().meta({type: 'string', format: 'binary'});
const binaryResponse = {description: 'Ciphertext', content: {[BINARY_CONTENT_TYPE]: {schema: binarySchema}}};
const createHeaderSchema = (pattern: RegExp, format: string) =>
  z.string().regex(pattern, `must be ${format}`).optional();

export function registerAudioRoutes(app: Server, {database, config}: ServerContext): void {
  // A plugin, so that no other route accepts a binary body.
  app.register(async (plugin: Server) => {
    plugin.addContentTypeParser(BINARY_CONTENT_TYPE, {parseAs: 'buffer'}, (_request, body, done) => done(null, body));
    plugin.put(
      '/audio/:id',
      {
        onRequest: requireMember,
        bodyLimit: AUDIO_PART_BYTE_LENGTH,
        schema: {
          summary: "Upload one part of a synced session's encrypted recording",
          consumes: [BINARY_CONTENT_TYPE],
          params: idParamsSchema,
          headers: z.looseObject({
            'content-range': createHeaderSchema(CONTENT_RANGE_PATTERN, '"bytes START-END/TOTAL" or "bytes */TOTAL"'),
          }),
          body: binarySchema.pipe(z.instanceof(Buffer, {error: `must be ${BINARY_CONTENT_TYPE}`}).nullish()),
          response: {200: uploadProgressSchema},
        },
      },
      async request => {
        const bytes = request.body ?? Buffer.alloc(0);
        const range = parseContentRange(request.headers['content-range'], bytes.length);
        const part = {accountId: getMember(request).id, recordingId: request.params.id, ...range, bytes};
        return saveAudioPart(database, part, config.audioQuotaBytes);
      },
    );
  });

  app.get(
    '/audio/:id',
    {
      onRequest: requireMember,
      compress: false,
      // The generated HEAD route would read the whole recording and discard it.
      exposeHeadRoute: false,
      schema: {
        summary: 'Download an encrypted recording, or a range of it',
        params: idParamsSchema,
        headers: z.looseObject({range: createHeaderSchema(RANGE_PATTERN, 'one range, "bytes=START-END"')}),
        response: {200: binaryResponse, 206: binaryResponse},
      },
    },
    async (request, reply) => {
      const accountId = getMember(request).id;
      const byteLength = await getAudioByteLength(database, accountId, request.params.id);
      const {start, end} = parseRange(request.headers.range, byteLength);
      if (request.headers.range) reply.status(206).header('content-range', `bytes ${start}-${end}/${byteLength}`);
      reply.type(BINARY_CONTENT_TYPE).headers({'accept-ranges': 'bytes', 'content-length': end - start + 1});
      return createAudioStream(database, accountId, request.params.id, {start, end});
    },
  );
}
