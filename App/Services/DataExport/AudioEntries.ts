import type {Session} from '../../Models/Session';
import {formatFileStem} from '../Archive/FileStem';
import type {ZipWriter} from '../Archive/ZipWriter';
import {openRecording, RecordingError} from '../Audio/RecordingReader';
import {findRecordedRanges, writeWav} from '../Audio/WavExport';
import type {ScopedBackend} from '../Backend/BackendClient';
import {hasErrorKind} from '../Backend/BackendError';
import type {ScopeStorage} from '../Storage/ScopeStorage';
import {ensureAudioDownloaded} from '../Sync/AudioDownload';

export interface ExportSource {
  storage: ScopeStorage;
  /** Null exports only what is on this device. */
  backend: ScopedBackend | null;
  signal: AbortSignal;
}

type OmissionReason = RecordingError['kind'] | 'damaged' | 'notDownloaded' | 'notUploaded';

/** The share of a remote recording's progress that its download takes. */
const DOWNLOAD_PROGRESS_SHARE = 0.5;

/**
 * Adds one WAV file per contiguous range, at the recorded level. Returns the reason when audio is omitted, since one
 * unreadable recording must not block the export of the rest. `onProgress` receives 0 to 1.
 */
export async function addAudioEntries(
  zip: ZipWriter,
  {storage, backend, signal}: ExportSource,
  session: Session,
  onProgress: (fraction: number) => void,
): Promise<OmissionReason | null> {
  if (!session.recordingId) return null;
  const downloadShare = session.audioLocalPath ? 0 : DOWNLOAD_PROGRESS_SHARE;
  try {
    if (!session.audioLocalPath) {
      if (!backend) return 'notDownloaded';
      await ensureAudioDownloaded(storage, backend, session, {
        signal,
        onProgress: fraction => onProgress(fraction * downloadShare),
      });
    }
    const reader = await openRecording(storage, session.recordingId);
    const {ranges, damagedSegmentCount} = await findRecordedRanges(reader);
    // writeWav writes a header and then one chunk per second.
    const chunkCount = ranges.reduce((sum, range) => sum + 1 + Math.ceil(range.endSec - range.startSec), 0);
    let writtenCount = 0;
    for (const range of ranges) {
      const stem = formatFileStem(session.id, session.startedAt + range.startSec * 1000, session.utcOffsetMinutes);
      await zip.addEntry(`audio/${stem}.wav`, write =>
        writeWav(reader, range, bytes => {
          onProgress(downloadShare + ((1 - downloadShare) * ++writtenCount) / chunkCount);
          return write(bytes);
        }),
      );
    }
    return damagedSegmentCount > 0 ? 'damaged' : null;
  } catch (error) {
    if (error instanceof RecordingError) return error.kind;
    if (hasErrorKind(error, 'not_found')) return 'notUploaded';
    throw error;
  }
}
