import {byteLength as getDecodedByteLength} from 'base64-js';
import {z} from 'zod';

import {ENCODED_SECOND_BYTE_LENGTH} from '../acoustics/levelSeries';
import {unixTimeMsSchema, uuidSchema} from './primitives';
import {diaryEntryDataSchema, sessionDataSchema} from './syncEntities';

/** Applies to the changes of a request and to those of a response. */
export const MAX_SYNC_CHANGE_COUNT = 200;
export const MAX_SYNC_BODY_BYTE_LENGTH = 4 * 1024 * 1024;

const entityTypeSchema = z.enum(['session', 'diaryEntry']);
export type EntityType = z.infer<typeof entityTypeSchema>;

const versionFields = {id: uuidSchema, mutationId: uuidSchema, updatedAt: unixTimeMsSchema};
const sessionFields = {
  entityType: z.literal('session'),
  ...versionFields,
  data: sessionDataSchema.nullable(),
  /** The encoded level series. Required until the server has the session; ignored afterwards. */
  samples: z.base64({abort: true}).optional(),
};
const diaryEntryFields = {entityType: z.literal('diaryEntry'), ...versionFields, data: diaryEntryDataSchema.nullable()};

/** A device's version of an entity. `data: null` is a tombstone. */
export const syncChangeSchema = z.discriminatedUnion('entityType', [
  z
    .strictObject(sessionFields)
    .refine(
      ({data, samples}) =>
        samples === undefined ||
        getDecodedByteLength(samples) === (data?.durationSec ?? 0) * ENCODED_SECOND_BYTE_LENGTH,
      {path: ['samples'], error: `must hold ${ENCODED_SECOND_BYTE_LENGTH} bytes per second of durationSec`},
    ),
  z.strictObject(diaryEntryFields),
]);
export type SyncChange = z.infer<typeof syncChangeSchema>;

/** The server's version of an entity. `receivedAt` is the server time of its first upload. */
const syncRecordSchema = z.discriminatedUnion('entityType', [
  z.object({...sessionFields, receivedAt: unixTimeMsSchema, audioRemoteId: uuidSchema.nullable()}),
  z.object({...diaryEntryFields, receivedAt: unixTimeMsSchema}),
]);
export type SyncRecord = z.infer<typeof syncRecordSchema>;

/** Content is validated per change, so that one invalid change does not fail the request. */
const changeEnvelopeSchema = z.strictObject({
  entityType: entityTypeSchema,
  ...versionFields,
  updatedAt: z.number(),
  data: z.looseObject({}).nullable().describe('As `data` of the same entityType in the response; null deletes'),
  samples: z.string().optional(),
});

export const syncRequestSchema = z.strictObject({
  cursor: z.int().min(0).nullable().describe('The cursor of the previous response; 0 or null at first'),
  changes: z.array(changeEnvelopeSchema).max(MAX_SYNC_CHANGE_COUNT),
  sender: z
    .strictObject({id: uuidSchema, sequenceNumber: z.int().min(0)})
    .optional()
    .describe("A push is refused after one with the same sender's ID and a higher sequenceNumber"),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const resultFields = {entityType: entityTypeSchema, id: uuidSchema, mutationId: uuidSchema};
const syncResultSchema = z.discriminatedUnion('status', [
  /** `current` is the server's record after the request, without `samples`. */
  z.object({...resultFields, status: z.enum(['applied', 'superseded']), current: syncRecordSchema}),
  z.object({...resultFields, status: z.literal('rejected'), message: z.string()}),
]);
export type SyncResult = z.infer<typeof syncResultSchema>;

export const syncResponseSchema = z.object({
  /** One per change, in request order. */
  results: z.array(syncResultSchema),
  /** Records changed since the request's cursor, except those that `results` already carries. */
  changes: z.array(syncRecordSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
