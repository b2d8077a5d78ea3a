import {toByteArray} from 'base64-js';

import type {EntityType, SyncRecord, SyncResponse} from '../../../core/contracts/sync';
import type {Session} from '../../Models/Session';
import type {SqlExecutor} from '../Storage/Database';
import {diaryTable} from '../Storage/DiaryRepository';
import {saveRecording} from '../Storage/RecordingRepository';
import type {ScopeStorage} from '../Storage/ScopeStorage';
import {deleteSessionDependants, removeSessionAudio} from '../Storage/SessionDeletion';
import {saveSamples} from '../Storage/SessionRepository';
import {sessionTable} from '../Storage/SessionTable';
import {listIds, type ChangeStamp} from '../Storage/SyncedTable';
import {addRemoteSessionIds, clearUploadFailures, removeRemoteSessionIds, saveSyncPosition} from './SyncRepository';

const TABLE_NAMES: Record<EntityType, string> = {session: 'sessions', diaryEntry: 'diary_entries'};

/** `acknowledgedMutationId` is set when the record answers a change that this device pushed. */
type IncomingRecord = SyncRecord & {acknowledgedMutationId?: string};
type IncomingSession = IncomingRecord & {entityType: 'session'};
type IncomingDiaryEntry = IncomingRecord & {entityType: 'diaryEntry'};

const getVersion = ({id, mutationId, updatedAt}: SyncRecord) =>
  ({id, mutationId, updatedAt, syncState: 'synced'}) as const;

function shouldApplyRecord(record: IncomingRecord, local: (ChangeStamp & {deletedAt: number | null}) | undefined) {
  if (!local || !record.data) return true;
  if (local.deletedAt !== null) return false;
  // A skipped record is not lost: the push of the pending change returns whichever version wins.
  if (local.syncState === 'pending') return local.mutationId === record.acknowledgedMutationId;
  return local.syncState === 'synced' || record.updatedAt > local.updatedAt;
}

function createSessionRow({accountScope}: ScopeStorage, record: IncomingSession, local?: Session) {
  if (!record.data) return {...getVersion(record), deletedAt: record.updatedAt};
  return {
    ...record.data,
    ...getVersion(record),
    accountScope,
    recordingId: record.data.recording?.id ?? null,
    audioRemoteId: record.audioRemoteId,
    deletedAt: null,
    lat: local?.lat ?? null,
    lon: local?.lon ?? null,
    audioLocalPath: local?.audioLocalPath ?? null,
  };
}

/** Returns the sessions that it deleted. */
async function applySessions(storage: ScopeStorage, transaction: SqlExecutor, records: IncomingSession[]) {
  const localById = await sessionTable.readRecordsById(transaction, listIds(records));
  const appliedRecords = records.filter(record => shouldApplyRecord(record, localById.get(record.id)));
  const rows = appliedRecords.map(record => createSessionRow(storage, record, localById.get(record.id)));
  await sessionTable.writeRecords(transaction, rows);
  const newSamples: [string, Uint8Array][] = [];
  for (const {id, data, samples} of appliedRecords) {
    const local = localById.get(id);
    if (!data) await deleteSessionDependants(storage, transaction, id);
    else if (samples && !local) newSamples.push([id, toByteArray(samples)]);
    if (data?.recording && !local?.recordingId) await saveRecording(transaction, {...data.recording, sessionId: id});
  }
  await saveSamples(transaction, newSamples);

  const deletedIds = listIds(records.filter(record => !record.data));
  await addRemoteSessionIds(transaction, listIds(records.filter(record => record.data)));
  if (deletedIds.length > 0) {
    await removeRemoteSessionIds(transaction, deletedIds);
    // A deletion may have freed audio quota.
    await clearUploadFailures(transaction);
  }
  return deletedIds.flatMap(id => localById.get(id) ?? []);
}

async function applyDiaryEntries(transaction: SqlExecutor, records: IncomingDiaryEntry[]) {
  const localById = await diaryTable.readRecordsById(transaction, listIds(records));
  for (const record of records) {
    if (!shouldApplyRecord(record, localById.get(record.id))) continue;
    const content = record.data ? {...record.data, deletedAt: null} : {deletedAt: record.updatedAt};
    await diaryTable.writeRecord(transaction, {...content, ...getVersion(record)});
  }
}

/** Stores the records and the cursor in one transaction, so that a crash cannot skip a record. */
export async function applySyncResponse(storage: ScopeStorage, response: SyncResponse): Promise<void> {
  const deletedSessions = await storage.database.runTransaction(async transaction => {
    const records: IncomingRecord[] = [...response.changes];
    for (const result of response.results) {
      if (result.status !== 'rejected') {
        records.push({...result.current, acknowledgedMutationId: result.mutationId});
        continue;
      }
      console.warn(`The server rejected ${result.entityType} ${result.id}: ${result.message}`);
      await transaction.query(
        `UPDATE ${TABLE_NAMES[result.entityType]} SET sync_state = 'error' WHERE id = ? AND mutation_id = ?`,
        [result.id, result.mutationId],
      );
      // A retry then carries the samples, in case the server lacks the session.
      await removeRemoteSessionIds(transaction, [result.id]);
    }
    await saveSyncPosition(transaction, response);
    // Entries first, so that a session's tombstone does not queue a second tombstone for them.
    await applyDiaryEntries(
      transaction,
      records.filter(record => record.entityType === 'diaryEntry'),
    );
    return applySessions(
      storage,
      transaction,
      records.filter(record => record.entityType === 'session'),
    );
  });
  for (const session of deletedSessions) await removeSessionAudio(storage, session);
}
