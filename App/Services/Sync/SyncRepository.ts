import type {SyncResponse} from '../../../core/contracts/sync';
import type {SyncSummary} from '../../Models/SyncStatus';
import type {Database, SqlExecutor} from '../Storage/Database';
import type {Recording} from '../Storage/RecordingRepository';

const LARGE_RECORDING_BYTE_LENGTH = 20_000_000;

export type UploadFailure = 'over_quota' | 'rejected';

export interface UnsentRecording extends Omit<Recording, 'key'> {
  /** Set when automatic retries have stopped. */
  failure: UploadFailure | null;
}

export const isLargeRecording = ({byteLength}: UnsentRecording) => byteLength > LARGE_RECORDING_BYTE_LENGTH;

export async function getSyncPosition(executor: SqlExecutor) {
  const [position] = await executor.query<{cursor: number; syncedAt: number | null}>(
    'SELECT cursor, synced_at AS syncedAt FROM sync_position',
  );
  return position;
}

/** `syncedAt` advances only with the last page. */
export async function saveSyncPosition(executor: SqlExecutor, {cursor, hasMore}: SyncResponse): Promise<void> {
  await executor.query('UPDATE sync_position SET cursor = ?, synced_at = coalesce(?, synced_at)', [
    cursor,
    hasMore ? null : Date.now(),
  ]);
}

/** The subset of `sessionIds` that the server holds. */
export async function findRemoteSessionIds(executor: SqlExecutor, sessionIds: string[]): Promise<Set<string>> {
  const rows = await executor.query<{id: string}>(
    'SELECT session_id AS id FROM remote_sessions WHERE session_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(sessionIds)],
  );
  return new Set(rows.map(row => row.id));
}

export async function addRemoteSessionIds(executor: SqlExecutor, sessionIds: string[]): Promise<void> {
  await executor.query('INSERT OR IGNORE INTO remote_sessions (session_id) SELECT value FROM json_each(?)', [
    JSON.stringify(sessionIds),
  ]);
}

export async function removeRemoteSessionIds(executor: SqlExecutor, sessionIds: string[]): Promise<void> {
  await executor.query('DELETE FROM remote_sessions WHERE session_id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(sessionIds),
  ]);
}

/** The recordings of uploaded sessions that exist only on this device, oldest first. */
export const listUnsentRecordings = (executor: SqlExecutor) =>
  executor.query<UnsentRecording>(
    `SELECT recordings.id, sessions.id AS sessionId, byte_length AS byteLength, audio_failure AS failure
     FROM sessions INDEXED BY sessions_awaiting_upload
     CROSS JOIN remote_sessions ON remote_sessions.session_id = sessions.id
     CROSS JOIN recordings ON recordings.id = sessions.recording_id
     WHERE audio_local_path IS NOT NULL AND audio_remote_id IS NULL ORDER BY started_at`,
  );

export async function saveUploadFailure(executor: SqlExecutor, sessionId: string, failure: UploadFailure) {
  await executor.query('UPDATE remote_sessions SET audio_failure = ? WHERE session_id = ?', [failure, sessionId]);
}

export async function clearUploadFailures(executor: SqlExecutor): Promise<void> {
  await executor.query('UPDATE remote_sessions SET audio_failure = NULL WHERE audio_failure IS NOT NULL');
}

/** Not a synced change: `updatedAt` and the mutation ID are unchanged. Does nothing to a tombstone. */
export async function saveAudioLocation(
  executor: SqlExecutor,
  sessionId: string,
  column: 'audio_local_path' | 'audio_remote_id',
  location: string,
): Promise<void> {
  await executor.query(`UPDATE sessions SET ${column} = ? WHERE id = ? AND deleted_at IS NULL`, [location, sessionId]);
}

/** Queues everything that the server refused for another attempt. */
export const requeueRejectedItems = (database: Database): Promise<void> =>
  database.runTransaction(async transaction => {
    await transaction.query("UPDATE sessions SET sync_state = 'pending' WHERE sync_state = 'error'");
    await transaction.query("UPDATE diary_entries SET sync_state = 'pending' WHERE sync_state = 'error'");
    await clearUploadFailures(transaction);
  });

/** Makes the next sync push and pull everything. The server ignores the mutations that it already has. */
export const requeueAllRecords = (database: Database): Promise<void> =>
  database.runTransaction(async transaction => {
    await transaction.query("UPDATE sessions SET sync_state = 'pending'");
    await transaction.query("UPDATE diary_entries SET sync_state = 'pending'");
    await transaction.query('DELETE FROM remote_sessions');
    await transaction.query('UPDATE sync_position SET cursor = 0');
    await transaction.query('UPDATE map_points SET confirmed_mutation_id = NULL');
  });

export async function countRecords(executor: SqlExecutor, syncState: 'pending' | 'error'): Promise<number> {
  const [{recordCount}] = await executor.query<{recordCount: number}>(
    `SELECT (SELECT count(*) FROM sessions WHERE sync_state = ?)
          + (SELECT count(*) FROM diary_entries WHERE sync_state = ?) AS recordCount`,
    [syncState, syncState],
  );
  return recordCount;
}

export async function getSyncSummary(executor: SqlExecutor): Promise<SyncSummary> {
  const recordings = await listUnsentRecordings(executor);
  const filterByFailure = (failure: UploadFailure | null) => recordings.filter(row => row.failure === failure);
  return {
    pendingCount: await countRecords(executor, 'pending'),
    rejectedCount: (await countRecords(executor, 'error')) + filterByFailure('rejected').length,
    pendingRecordingCount: filterByFailure(null).length,
    largeRecordingCount: filterByFailure(null).filter(isLargeRecording).length,
    overQuotaCount: filterByFailure('over_quota').length,
    lastSyncedAt: (await getSyncPosition(executor)).syncedAt,
  };
}
