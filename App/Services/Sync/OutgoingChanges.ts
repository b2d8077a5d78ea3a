import {fromByteArray} from 'base64-js';

import {MAX_SYNC_CHANGE_COUNT, type SyncChange} from '../../../core/contracts/sync';
import {diaryEntryDataSchema, sessionDataSchema, type SessionData} from '../../../core/contracts/syncEntities';
import type {Session} from '../../Models/Session';
import type {SqlExecutor} from '../Storage/Database';
import {diaryTable} from '../Storage/DiaryRepository';
import {getRecording} from '../Storage/RecordingRepository';
import {getEncodedSamples} from '../Storage/SessionRepository';
import {sessionTable} from '../Storage/SessionTable';
import {listIds} from '../Storage/SyncedTable';
import {findRemoteSessionIds} from './SyncRepository';

/** A batch closes once its samples cover this time, which is 200 kB, so that a slow link sends it within the timeout. */
const BATCH_DURATION_SEC = 25_000;
const PENDING_CLAUSES = "WHERE sync_state = 'pending' LIMIT ?";

/** An allowlist, so that a field which the contract does not name, such as `lat`, cannot leave the device. */
function pickContractFields<Model, Field extends keyof Model>(model: Model, shape: Record<Field, unknown>) {
  const fields = {} as Pick<Model, Field>;
  for (const field in shape) fields[field] = model[field];
  return fields;
}

async function readSessionData(executor: SqlExecutor, session: Session): Promise<SessionData> {
  const row = session.recordingId === null ? null : await getRecording(executor, session.recordingId);
  const recording = row && {id: row.id, key: row.key, byteLength: row.byteLength};
  return pickContractFields({...session, recording}, sessionDataSchema.shape);
}

/** `newIds` names the sessions that the server lacks, which carry their samples. */
async function readSessionBatch(transaction: SqlExecutor) {
  const pendingSessions = await sessionTable.readRecords(transaction, PENDING_CLAUSES, [MAX_SYNC_CHANGE_COUNT]);
  const remoteIds = await findRemoteSessionIds(transaction, listIds(pendingSessions));
  const newIds: string[] = [];
  let totalDurationSec = 0;
  for (const [index, {id, deletedAt, durationSec}] of pendingSessions.entries()) {
    if (deletedAt !== null || remoteIds.has(id)) continue;
    newIds.push(id);
    totalDurationSec += durationSec;
    if (totalDurationSec >= BATCH_DURATION_SEC)
      return {sessions: pendingSessions.slice(0, index + 1), newIds, isFull: true};
  }
  return {sessions: pendingSessions, newIds, isFull: false};
}

/** The next batch. Sessions precede diary entries. `transaction` keeps each session consistent with its samples. */
export async function readPendingChanges(transaction: SqlExecutor): Promise<SyncChange[]> {
  const changes: SyncChange[] = [];
  const {sessions, newIds, isFull} = await readSessionBatch(transaction);
  const samplesById = await getEncodedSamples(transaction, newIds);
  for (const session of sessions) {
    const {id, mutationId, updatedAt, deletedAt} = session;
    const data = deletedAt === null ? await readSessionData(transaction, session) : null;
    const encodedSamples = samplesById.get(id);
    const samples = encodedSamples && fromByteArray(encodedSamples);
    changes.push({entityType: 'session', id, mutationId, updatedAt, data, samples});
  }
  if (isFull) return changes;

  const remainingCount = MAX_SYNC_CHANGE_COUNT - changes.length;
  for (const entry of await diaryTable.readRecords(transaction, PENDING_CLAUSES, [remainingCount])) {
    const {id, mutationId, updatedAt, deletedAt} = entry;
    const data = deletedAt === null ? pickContractFields(entry, diaryEntryDataSchema.shape) : null;
    changes.push({entityType: 'diaryEntry', id, mutationId, updatedAt, data});
  }
  return changes;
}
