import type {Session} from '../../Models/Session';
import type {SqlExecutor} from './Database';
import {diaryTable, listSessionDiaryEntries} from './DiaryRepository';
import {tryRemovePath} from './FileRemoval';
import {deleteRecordingRows, getRecordingPath} from './RecordingRepository';
import type {ScopeStorage} from './ScopeStorage';
import {listSessionsByIds} from './SessionQueries';
import {sessionTable} from './SessionTable';

async function deleteSamplesAndEntries(storage: ScopeStorage, transaction: SqlExecutor, sessionIds: readonly string[]) {
  await transaction.query('DELETE FROM session_samples WHERE session_id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(sessionIds),
  ]);
  await diaryTable.deleteRecords(storage, transaction, await listSessionDiaryEntries(transaction, sessionIds));
}

/** Deletes the rows that belong to a session, but not the session's own row. */
export async function deleteSessionDependants(storage: ScopeStorage, transaction: SqlExecutor, sessionId: string) {
  await deleteSamplesAndEntries(storage, transaction, [sessionId]);
  await deleteRecordingRows(transaction, sessionId);
}

/** Call after the commit. A file that remains has lost its key, and is removed as an orphan at the next launch. */
export async function removeSessionAudio(storage: ScopeStorage, {recordingId}: Session) {
  if (recordingId) await tryRemovePath(storage.fileSystem, getRecordingPath(storage, recordingId));
}

/** Idempotent. */
export async function deleteSessions(storage: ScopeStorage, ids: readonly string[]): Promise<void> {
  const deletedSessions = await storage.database.runTransaction(async transaction => {
    const sessions = await listSessionsByIds(transaction, ids);
    await deleteSamplesAndEntries(storage, transaction, ids);
    for (const session of sessions) {
      if (session.recordingId) await deleteRecordingRows(transaction, session.id);
    }
    await sessionTable.deleteRecords(storage, transaction, sessions);
    return sessions;
  });
  for (const session of deletedSessions) await removeSessionAudio(storage, session);
}

export const deleteSession = (storage: ScopeStorage, id: string): Promise<void> => deleteSessions(storage, [id]);
