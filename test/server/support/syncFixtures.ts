import {randomBytes, randomUUID} from 'node:crypto';

import {ENCODED_SECOND_BYTE_LENGTH} from '../../../core/acoustics/levelSeries';
import {AUDIO_PART_BYTE_LENGTH} from '../../../core/contracts/audio';
import type {SyncChange, SyncRecord, SyncResponse} from '../../../core/contracts/sync';
import type {DiaryEntryData, SessionData} from '../../../core/contracts/syncEntities';
import {type ApiClient, fetchBody} from './httpClient';

const STARTED_AT = Date.UTC(2025, 2, 1, 14);

const createVersion = () => ({id: randomUUID(), mutationId: randomUUID(), updatedAt: STARTED_AT + 60_000});

export function createSessionChange(overrides: Partial<SessionData> = {}) {
  const {durationSec = 30} = overrides;
  const data: SessionData = {
    startedAt: STARTED_AT,
    endedAt: STARTED_AT + durationSec * 1000,
    utcOffsetMinutes: 540,
    durationSec,
    minDb: 31.5,
    maxDb: 68.2,
    avgLeqDb: 47.1,
    peakCount: 2,
    band: 'moderate',
    offsetDb: 1.5,
    fullScaleDb: 112.35,
    calibrationMethod: 'manual',
    deviceModel: 'Test phone',
    clippedSecondCount: 0,
    endReason: 'user',
    nightId: null,
    note: '',
    reportTag: false,
    cellId: null,
    recording: null,
    shared: false,
    mapPointId: null,
    ...overrides,
  };
  const samples = randomBytes(durationSec * ENCODED_SECOND_BYTE_LENGTH).toString('base64');
  return {entityType: 'session' as const, ...createVersion(), data, samples};
}

export function createDiaryChange(sessionId: string | null, overrides: Partial<DiaryEntryData> = {}) {
  const data: DiaryEntryData = {
    kind: sessionId ? 'event' : 'unmeasured',
    sessionId,
    startedAt: STARTED_AT,
    endedAt: STARTED_AT + 5000,
    utcOffsetMinutes: 540,
    noiseType: 'footsteps',
    room: 'bedroom',
    effect: 'woke_up',
    note: '',
    isExcluded: false,
    createdAt: STARTED_AT + 60_000,
    ...overrides,
  };
  return {entityType: 'diaryEntry' as const, ...createVersion(), data};
}

/** The next version of an entity, without samples. `edits: null` makes a tombstone. */
export const createNextChange = (
  {entityType, id, updatedAt, data}: SyncChange,
  edits: object | null,
  version: {updatedAt?: number; mutationId?: string} = {},
) => ({
  entityType,
  id,
  mutationId: randomUUID(),
  updatedAt: updatedAt + 1,
  data: edits && {...data, ...edits},
  ...version,
});

export function createRecording(byteLength: number) {
  return {
    recording: {id: randomUUID(), key: randomBytes(32).toString('base64'), byteLength},
    audio: randomBytes(byteLength),
  };
}

export const postSync = (client: ApiClient, changes: object[], cursor = 0): Promise<SyncResponse> =>
  fetchBody(client, 'POST', '/sync', {cursor, changes});

export async function pullAllRecords(client: ApiClient, cursor = 0): Promise<SyncRecord[]> {
  const page = await postSync(client, [], cursor);
  return page.hasMore ? page.changes.concat(await pullAllRecords(client, page.cursor)) : page.changes;
}

export function putAudioPart(client: ApiClient, recordingId: string, audio: Buffer, partIndex: number) {
  const start = partIndex * AUDIO_PART_BYTE_LENGTH;
  const body = audio.subarray(start, start + AUDIO_PART_BYTE_LENGTH);
  const headers = {'content-range': `bytes ${start}-${start + body.length - 1}/${audio.length}`};
  return client.request('PUT', `/audio/${recordingId}`, {body, headers});
}

/** Syncs a session and uploads its whole recording. */
export async function uploadRecordedSession(
  client: ApiClient,
  byteLength: number,
  overrides: Partial<SessionData> = {},
) {
  const {recording, audio} = createRecording(byteLength);
  const session = createSessionChange({recording, ...overrides});
  await postSync(client, [session]);
  for (let partIndex = 0; partIndex * AUDIO_PART_BYTE_LENGTH < byteLength; partIndex++) {
    const {status, body} = await putAudioPart(client, recording.id, audio, partIndex);
    if (status !== 200) throw new Error(`PUT /audio failed with ${status}: ${body.message}`);
  }
  return {session, recording, audio};
}
