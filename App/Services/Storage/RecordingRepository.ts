import {countSegments, getSegmentOffset} from '../../../core/audio/container';
import type {SqlExecutor} from './Database';
import type {ScopeStorage} from './ScopeStorage';

const AUDIO_DIRECTORY_NAME = 'audio';
const FILE_EXTENSION = '.nda';
const SELECT_SQL = 'SELECT id, session_id AS sessionId, key, byte_length AS byteLength FROM recordings';

export interface Recording {
  id: string;
  sessionId: string;
  /** The AES-256 key, in base64. */
  key: string;
  /** The length of the complete segments, or 0 until finalised. After a crash the file may be longer. */
  byteLength: number;
}

export const getAudioDirectory = ({directory}: ScopeStorage) => `${directory}/${AUDIO_DIRECTORY_NAME}`;

/** Relative to the scope's directory. */
export const getAudioLocalPath = (recordingId: string) => `${AUDIO_DIRECTORY_NAME}/${recordingId}${FILE_EXTENSION}`;

export const getRecordingPath = ({directory}: ScopeStorage, recordingId: string) =>
  `${directory}/${getAudioLocalPath(recordingId)}`;

export async function getRecording(executor: SqlExecutor, id: string): Promise<Recording | null> {
  const [recording] = await executor.query<Recording>(`${SELECT_SQL} WHERE id = ?`, [id]);
  return recording ?? null;
}

async function getSessionRecording(executor: SqlExecutor, sessionId: string): Promise<Recording | null> {
  const [recording] = await executor.query<Recording>(`${SELECT_SQL} WHERE session_id = ?`, [sessionId]);
  return recording ?? null;
}

/** `localByteLength` counts only the recordings that are on this device. */
export async function sumRecordingByteLengths(executor: SqlExecutor) {
  const [sums] = await executor.query<{totalByteLength: number; localByteLength: number}>(
    `SELECT total(byte_length) AS totalByteLength, total(byte_length * (audio_local_path IS NOT NULL)) AS localByteLength
     FROM recordings JOIN sessions ON sessions.id = session_id`,
  );
  return sums;
}

export async function saveRecording(executor: SqlExecutor, {id, sessionId, key, byteLength}: Recording) {
  await executor.query('INSERT OR REPLACE INTO recordings (id, session_id, key, byte_length) VALUES (?, ?, ?, ?)', [
    id,
    sessionId,
    key,
    byteLength,
  ]);
}

/** Deletes the key, which makes the file unreadable. The caller removes the file after the commit. */
export async function deleteRecordingRows(executor: SqlExecutor, sessionId: string): Promise<void> {
  await executor.query('DELETE FROM recordings WHERE session_id = ?', [sessionId]);
}

/** Deletes the key and the file of a session that will not be saved. Idempotent. */
export async function discardRecording(storage: ScopeStorage, sessionId: string): Promise<void> {
  const recording = await getSessionRecording(storage.database, sessionId);
  if (!recording) return;
  await deleteRecordingRows(storage.database, sessionId);
  await storage.fileSystem.removePath(getRecordingPath(storage, recording.id));
}

/** Stores the length of the complete segments. Returns null when the session has none. Idempotent. */
export async function finaliseRecording(storage: ScopeStorage, sessionId: string) {
  const recording = await getSessionRecording(storage.database, sessionId);
  if (!recording) return null;
  const fileSize = await storage.fileSystem.getFileSize(getRecordingPath(storage, recording.id));
  const segmentCount = countSegments(fileSize ?? 0);
  if (segmentCount === 0) {
    await discardRecording(storage, sessionId);
    return null;
  }
  await saveRecording(storage.database, {...recording, byteLength: getSegmentOffset(segmentCount)});
  return {recordingId: recording.id, audioLocalPath: getAudioLocalPath(recording.id)};
}

/** Removes files that have no key. Safe to run concurrently with any writer that saves its row before it creates its file. */
export async function removeOrphanRecordings(storage: ScopeStorage): Promise<void> {
  const audioDirectory = getAudioDirectory(storage);
  const fileNames = await storage.fileSystem.listDirectory(audioDirectory);
  const orphans = await storage.database.query<{fileName: string}>(
    `SELECT value AS fileName FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM recordings WHERE recordings.id = replace(value, ?, ''))`,
    [JSON.stringify(fileNames), FILE_EXTENSION],
  );
  for (const {fileName} of orphans) await storage.fileSystem.removePath(`${audioDirectory}/${fileName}`);
}
