import {convertEnergyToLevel} from '../../../core/acoustics/statistics';
import {computeAudibleGain} from '../../../core/audio/gain';
import type {Clip} from '../../../core/report/reportTypes';
import {openRecording, RecordingError} from '../Audio/RecordingReader';
import {findRecordedRanges} from '../Audio/WavExport';
import type {ScopedBackend} from '../Backend/BackendClient';
import {hasErrorKind} from '../Backend/BackendError';
import type {ScopeStorage} from '../Storage/ScopeStorage';
import {getSession} from '../Storage/SessionRepository';
import {ensureAudioDownloaded} from '../Sync/AudioDownload';

/** Narrows `clip` to the intact audio around its peak. Null when that moment was not recorded or is unreadable. */
export async function loadClip(storage: ScopeStorage, backend: ScopedBackend, clip: Clip, signal: AbortSignal) {
  const session = await getSession(storage.database, clip.sessionId);
  if (!session?.recordingId) return null;
  try {
    await ensureAudioDownloaded(storage, backend, session, {signal});
    const reader = await openRecording(storage, session.recordingId);
    const {ranges} = await findRecordedRanges(reader, clip.startSec, clip.endSec);
    const range = ranges.find(({startSec, endSec}) => startSec <= clip.peakSec && clip.peakSec < endSec);
    if (!range) return null;
    const gain = computeAudibleGain(range.peak);
    return {
      ...clip,
      ...range,
      startedAt: session.startedAt + range.startSec * 1000,
      reader,
      gain,
      gainDb: convertEnergyToLevel(gain ** 2),
    };
  } catch (error) {
    if (error instanceof RecordingError || hasErrorKind(error, 'not_found')) return null;
    throw error;
  }
}

export type LoadedClip = NonNullable<Awaited<ReturnType<typeof loadClip>>>;
