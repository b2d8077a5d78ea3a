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
import type {ChangeStamp} from '../Storage/SyncedTable';
import {addRemoteSessionIds, clearUploadFailures, removeRemoteSessionIds, saveSyncPosition} from './SyncRepository';

const TABLE_NAMES: Record<EntityType, string> = {session: 'sessions', diaryEntry: 'diary_entries'};
const ID_LIST_CLAUSES = 'WHERE id IN (SELECT value FROM json_each(?))';

/** `acknowledgedMutationId` is set when the record answers a change that this device pushed. */
type IncomingRecord = SyncRecord & {acknowledgedMutationId?: string};
type IncomingSession = IncomingRecord & {entityType: 'session'};
type IncomingDiaryEntry = IncomingRecord & {entityType: 'diaryEntry'};

const listIds = (records: {id: string}[]) => records.map(record => record.id);

const indexById = <Row extends {id: string}>(rows: Row[]) => new Map(rows.map(row => [row.id, row]));

const getVersion = ({id, mutationId, updatedAt}: SyncRecord) =>
  ({id, mutationId, updatedAt, syncState: 'synced'}) as const;

function shouldApplyRecord(record: IncomingRecord, local: (ChangeStamp & {deletedAt: number | null}) | undefined) {
  if (!local || !record.data) return true;
  if (local.deletedAt !== null) return false;
  // A skipped record is not lost: the push of the pending change returns whichever version wins.
  if (local.syncState === 'pending') return local.mutationId === record.acknowledgedMutationId;
  return local.syncState === 'synced' || record.updatedAt > local.updatedAt;
}

async function writeSession(storage: ScopeStorage, transaction: SqlExecutor, record: IncomingSession, local?: Session) {
  if (!record.data) {
    await deleteSessionDependants(storage, transaction, record.id);
    return sessionTable.writeRecord(transaction, {...getVersion(record), deletedAt: record.updatedAt});
  }
  const {recording} = record.data;
  await sessionTable.writeRecord(transaction, {
    ...record.data,
    ...getVersion(record),
    accountScope: storage.accountScope,
    recordingId: recording?.id ?? null,
    audioRemoteId: record.audioRemoteId,
    deletedAt: null,
    lat: local?.lat ?? null,
    lon: local?.lon ?? null,
    audioLocalPath: local?.audioLocalPath ?? null,
  });
  if (record.samples && !local) await saveSamples(transaction, record.id, toByteArray(record.samples));
  if (recording && !local?.recordingId) await saveRecording(transaction, {...recording, sessionId: record.id});
}

/** Returns the sessions that it deleted. */
async function applySessions(storage: ScopeStorage, transaction: SqlExecutor, records: IncomingSession[]) {
  const idList = JSON.stringify(listIds(records));
  const localById = indexById(await sessionTable.readRecords(transaction, ID_LIST_CLAUSES, [idList]));
  for (const record of records) {
    const local = localById.get(record.id);
    if (shouldApplyRecord(record, local)) await writeSession(storage, transaction, record, local);
  }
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
  const idList = JSON.stringify(listIds(records));
  const localById = indexById(await diaryTable.readRecords(transaction, ID_LIST_CLAUSES, [idList]));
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
