import {z} from 'zod';

import {classifyBand, MAX_LEVEL_DB, MIN_LEVEL_DB} from '../acoustics/bands';
import {MAX_RECORDING_BYTE_LENGTH} from './audio';
import {BANDS, CALIBRATION_METHODS, DIARY_ENTRY_KINDS, EFFECTS, END_REASONS, NOISE_TYPES, ROOMS} from './enums';
import {unixTimeMsSchema, uuidSchema} from './primitives';
import {MAX_NOTE_LENGTH, MAX_OFFSET_DB, MAX_SESSION_DURATION_SEC, MIN_OFFSET_DB} from './sessionLimits';
import {createTextSchema} from './text';

const MAX_UTC_OFFSET_MINUTES = 18 * 60;

const levelSchema = z.number().min(MIN_LEVEL_DB).max(MAX_LEVEL_DB);
const secondCountSchema = z.int().min(0).max(MAX_SESSION_DURATION_SEC);
const commonFields = {
  startedAt: unixTimeMsSchema,
  endedAt: unixTimeMsSchema,
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  note: createTextSchema(0, MAX_NOTE_LENGTH),
};
const timeRangeCheck = z.refine<{startedAt: number; endedAt: number}>(range => range.startedAt <= range.endedAt, {
  path: ['endedAt'],
  error: 'must not be before startedAt',
});

/** Strict, so a payload with `lat` or `lon` is rejected. */
export const sessionDataSchema = z
  .strictObject({
    ...commonFields,
    durationSec: secondCountSchema.min(1),
    minDb: levelSchema,
    maxDb: levelSchema,
    avgLeqDb: levelSchema,
    peakCount: secondCountSchema,
    band: z.enum(BANDS),
    offsetDb: z.number().min(MIN_OFFSET_DB).max(MAX_OFFSET_DB),
    fullScaleDb: z.number().min(0).max(200),
    calibrationMethod: z.enum(CALIBRATION_METHODS),
    deviceModel: createTextSchema(0, 200),
    clippedSecondCount: secondCountSchema,
    endReason: z.enum(END_REASONS),
    nightId: uuidSchema.nullable(),
    reportTag: z.boolean(),
    cellId: z
      .string()
      .regex(/^-?\d{1,6}:-?\d{1,6}$/, 'must be row:column')
      .nullable(),
    recording: z
      .strictObject({
        id: uuidSchema,
        key: z.string().regex(/^[A-Za-z0-9+/]{43}=$/, 'must be 32 bytes in base64'),
        byteLength: z.int().min(1).max(MAX_RECORDING_BYTE_LENGTH),
      })
      .nullable(),
    shared: z.boolean(),
    mapPointId: uuidSchema.nullable(),
  })
  .check(timeRangeCheck)
  .refine(({minDb, avgLeqDb, maxDb}) => minDb <= avgLeqDb && avgLeqDb <= maxDb, {
    path: ['avgLeqDb'],
    error: 'must be between minDb and maxDb',
  })
  .refine(({band, avgLeqDb}) => band === classifyBand(avgLeqDb), {path: ['band'], error: 'must match avgLeqDb'});
export type SessionData = z.infer<typeof sessionDataSchema>;

export const diaryEntryDataSchema = z
  .strictObject({
    ...commonFields,
    kind: z.enum(DIARY_ENTRY_KINDS),
    sessionId: uuidSchema.nullable(),
    noiseType: z.enum(NOISE_TYPES).nullable(),
    room: z.enum(ROOMS).nullable(),
    effect: z.enum(EFFECTS).nullable(),
    isExcluded: z.boolean(),
    createdAt: unixTimeMsSchema,
  })
  .check(timeRangeCheck)
  .refine(({kind, sessionId}) => (kind === 'unmeasured') === (sessionId === null), {
    path: ['sessionId'],
    error: 'must be null if and only if kind is unmeasured',
  });
export type DiaryEntryData = z.infer<typeof diaryEntryDataSchema>;
