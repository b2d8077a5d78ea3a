import {fromByteArray} from 'base64-js';

import {MAX_SYNC_CHANGE_COUNT, type SyncChange} from '../../../core/contracts/sync';
import {diaryEntryDataSchema, sessionDataSchema, type SessionData} from '../../../core/contracts/syncEntities';
import type {Session} from '../../Models/Session';
import type {SqlExecutor} from '../Storage/Database';
import {diaryTable} from '../Storage/DiaryRepository';
import {getRecording} from '../Storage/RecordingRepository';
import {getEncodedSamples} from '../Storage/SessionRepository';
import {sessionTable} from '../Storage/SessionTable';
import {findRemoteSessionIds} from './SyncRepository';

/** A batch closes once its samples reach this length, so that a slow link can send it within the timeout. */
const BATCH_SAMPLE_BYTE_LENGTH = 200_000;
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

/** The next batch. Sessions precede diary entries. `transaction` keeps each session consistent with its samples. */
export async function readPendingChanges(transaction: SqlExecutor): Promise<SyncChange[]> {
  const changes: SyncChange[] = [];
  const sessions = await sessionTable.readRecords(transaction, PENDING_CLAUSES, [MAX_SYNC_CHANGE_COUNT]);
  const remoteIds = await findRemoteSessionIds(
    transaction,
    sessions.map(session => session.id),
  );
  let sampleByteLength = 0;
  for (const session of sessions) {
    const {id, mutationId, updatedAt, deletedAt} = session;
    const data = deletedAt === null ? await readSessionData(transaction, session) : null;
    const encodedSamples = data && !remoteIds.has(id) ? await getEncodedSamples(transaction, id) : null;
    const samples = encodedSamples ? fromByteArray(encodedSamples) : undefined;
    changes.push({entityType: 'session', id, mutationId, updatedAt, data, samples});
    sampleByteLength += samples?.length ?? 0;
    if (sampleByteLength >= BATCH_SAMPLE_BYTE_LENGTH) return changes;
  }

  const remainingCount = MAX_SYNC_CHANGE_COUNT - changes.length;
  for (const entry of await diaryTable.readRecords(transaction, PENDING_CLAUSES, [remainingCount])) {
    const {id, mutationId, updatedAt, deletedAt} = entry;
    const data = deletedAt === null ? pickContractFields(entry, diaryEntryDataSchema.shape) : null;
    changes.push({entityType: 'diaryEntry', id, mutationId, updatedAt, data});
  }
  return changes;
}
