import {AUDIO_PART_BYTE_LENGTH} from '../../../core/contracts/audio';
import type {SyncProgress} from '../../Models/SyncStatus';
import type {ScopedBackend} from '../Backend/BackendClient';
import {hasErrorCode, hasErrorKind} from '../Backend/BackendError';
import {fetchUploadProgress, uploadAudioPart} from '../Backend/SyncApi';
import {getRecordingPath} from '../Storage/RecordingRepository';
import type {ScopeStorage} from '../Storage/ScopeStorage';
import {
  isLargeRecording,
  listUnsentRecordings,
  saveAudioLocation,
  saveUploadFailure,
  type UnsentRecording,
  type UploadFailure,
} from './SyncRepository';

interface UploadOptions {
  canUploadLargeRecordings: boolean;
  signal?: AbortSignal;
  onProgress?(progress: SyncProgress): void;
  /** Runs after each completed recording. */
  onDataChange?(): void;
}

class UnreadableRecordingError extends Error {
  override name = 'UnreadableRecordingError';
}

async function readPart(storage: ScopeStorage, {id, byteLength}: UnsentRecording, offset: number) {
  const partByteLength = Math.min(AUDIO_PART_BYTE_LENGTH, byteLength - offset);
  const path = getRecordingPath(storage, id);
  const bytes = await storage.fileSystem.readBytes(path, offset, partByteLength).catch(() => null);
  if (bytes?.length === partByteLength) return {offset, bytes};
  throw new UnreadableRecordingError(`Cannot read ${partByteLength} bytes at offset ${offset} of recording ${id}`);
}

/** Null for an error that is not specific to one recording. */
function classifyFailure(error: unknown): UploadFailure | null {
  if (hasErrorCode(error, 'quota_exceeded')) return 'over_quota';
  const isRejected = hasErrorKind(error, 'invalid', 'not_found', 'too_large');
  return isRejected || error instanceof UnreadableRecordingError ? 'rejected' : null;
}

/** Uploads the recordings of synced sessions. Each resumes at the byte count that the server reports. */
export async function uploadRecordings(storage: ScopeStorage, backend: ScopedBackend, options: UploadOptions) {
  const {canUploadLargeRecordings, signal, onProgress, onDataChange} = options;
  const recordings = (await listUnsentRecordings(storage.database)).filter(
    recording => !recording.failure && (canUploadLargeRecordings || !isLargeRecording(recording)),
  );
  const totalByteLength = recordings.reduce((sum, recording) => sum + recording.byteLength, 0);
  let completedByteLength = 0;

  for (const recording of recordings) {
    try {
      const isMultipart = recording.byteLength > AUDIO_PART_BYTE_LENGTH;
      let offset = isMultipart ? (await fetchUploadProgress(backend, recording, signal)).receivedByteLength : 0;
      while (offset < recording.byteLength) {
        onProgress?.({phase: 'uploading', completedCount: completedByteLength + offset, totalCount: totalByteLength});
        const part = await readPart(storage, recording, offset);
        offset = (await uploadAudioPart(backend, recording, part, signal)).receivedByteLength;
      }
      await saveAudioLocation(storage.database, recording.sessionId, 'audio_remote_id', recording.id);
      onDataChange?.();
    } catch (error) {
      const failure = classifyFailure(error);
      if (!failure) throw error;
      await saveUploadFailure(storage.database, recording.sessionId, failure);
    }
    completedByteLength += recording.byteLength;
  }
}
