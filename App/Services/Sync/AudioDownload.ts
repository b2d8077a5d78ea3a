import {AUDIO_PART_BYTE_LENGTH} from '../../../core/contracts/audio';
import type {Session} from '../../Models/Session';
import {runAbortable} from '../Backend/AbortablePromise';
import type {ScopedBackend} from '../Backend/BackendClient';
import {BackendError} from '../Backend/BackendError';
import {downloadAudioRange} from '../Backend/SyncApi';
import {getAudioDirectory, getAudioLocalPath, getRecording, getRecordingPath} from '../Storage/RecordingRepository';
import type {ScopeStorage} from '../Storage/ScopeStorage';
import {saveAudioLocation} from './SyncRepository';

interface DownloadOptions {
  signal?: AbortSignal;
  /** `fraction` is 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Playback and an export may ask for one recording together, and only one may append to its file. */
const lastDownloadByPath = new Map<string, Promise<unknown>>();

/** Appends to the recording's file, which counts as present only once `audioLocalPath` is set. */
async function downloadRecording(storage: ScopeStorage, backend: ScopedBackend, id: string, options: DownloadOptions) {
  const {database, fileSystem} = storage;
  const path = getRecordingPath(storage, id);
  const recording = await getRecording(database, id);
  if (!recording) throw new BackendError('not_found', `Recording ${id} has been deleted`);
  await fileSystem.createDirectory(getAudioDirectory(storage));

  for (let offset = (await fileSystem.getFileSize(path)) ?? 0; offset < recording.byteLength;) {
    options.onProgress?.(offset / recording.byteLength);
    const byteLength = Math.min(AUDIO_PART_BYTE_LENGTH, recording.byteLength - offset);
    const bytes = await downloadAudioRange(backend, id, {offset, byteLength}, options.signal);
    if (bytes.length !== byteLength) {
      throw new BackendError(
        'unreachable',
        `Expected ${byteLength} bytes of recording ${id}, received ${bytes.length}`,
      );
    }
    await fileSystem.appendBytes(path, bytes);
    offset += byteLength;
  }
  await saveAudioLocation(database, recording.sessionId, 'audio_local_path', getAudioLocalPath(id));
}

/**
 * Resolves to `session` with its audio on this device, resuming an earlier download. Rejects with `not_found` while
 * the recording device has not finished its upload. Cancelling the calling saga aborts the download.
 */
export const ensureAudioDownloaded = (
  storage: ScopeStorage,
  backend: ScopedBackend,
  session: Session,
  options: DownloadOptions = {},
): Promise<Session> =>
  runAbortable(options.signal, async signal => {
    const {recordingId, audioLocalPath} = session;
    if (recordingId === null || audioLocalPath !== null) return session;
    const path = getRecordingPath(storage, recordingId);
    const startDownload = () => downloadRecording(storage, backend, recordingId, {...options, signal});
    const download = lastDownloadByPath.get(path)?.then(startDownload, startDownload) ?? startDownload();
    lastDownloadByPath.set(path, download);
    try {
      await download;
    } finally {
      if (lastDownloadByPath.get(path) === download) lastDownloadByPath.delete(path);
    }
    return {...session, audioLocalPath: getAudioLocalPath(recordingId)};
  });
