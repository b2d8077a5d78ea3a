import type {Session} from '../../Models/Session';
import type {SqlExecutor} from './Database';
import {diaryTable, listSessionDiaryEntries} from './DiaryRepository';
import type {ScopeStorage} from './ScopeStorage';
import {getSession} from './SessionRepository';
import {sessionTable} from './SessionTable';

/** Deletes the rows that belong to a session, but not the session's own row. */
export async function deleteSessionDependants(storage: ScopeStorage, transaction: SqlExecutor, sessionId: string) {
  await transaction.query('DELETE FROM session_samples WHERE session_id = ?', [sessionId]);
  for (const entry of await listSessionDiaryEntries(transaction, [sessionId])) {
    await diaryTable.deleteRecord(storage, transaction, entry);
  }
}

/** Call after the commit. A file that remains has lost its key, and is removed as an orphan at the next launch. */
export async function removeSessionAudio({fileSystem, directory}: ScopeStorage, {audioLocalPath}: Session) {
  if (!audioLocalPath) return;
  await fileSystem
    .removePath(`${directory}/${audioLocalPath}`)
    .catch(error => console.warn(`Cannot remove ${audioLocalPath}`, error));
}

/** Idempotent. */
export async function deleteSession(storage: ScopeStorage, id: string): Promise<void> {
  const deletedSession = await storage.database.runTransaction(async transaction => {
    const session = await getSession(transaction, id);
    if (!session) return null;
    await deleteSessionDependants(storage, transaction, id);
    await sessionTable.deleteRecord(storage, transaction, session);
    return session;
  });
  if (deletedSession) await removeSessionAudio(storage, deletedSession);
}
