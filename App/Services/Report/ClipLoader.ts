import {convertEnergyToLevel} from '../../../core/acoustics/statistics';
import {computeAudibleGain} from '../../../core/audio/gain';
import {planClip} from '../../../core/report/clipCandidates';
import type {Clip} from '../../../core/report/reportTypes';
import type {Session} from '../../Models/Session';
import {openRecording, RecordingError, type RecordingReader} from '../Audio/RecordingReader';
import {findRecordedRanges} from '../Audio/WavExport';
import type {ScopedBackend} from '../Backend/BackendClient';
import {hasErrorKind} from '../Backend/BackendError';
import type {ScopeStorage} from '../Storage/ScopeStorage';
import {getSession} from '../Storage/SessionRepository';
import {ensureAudioDownloaded} from '../Sync/AudioDownload';
import {loadRequiredSeries} from './ReportLoader';

/** Narrows `clip` to the intact audio around its peak. Null when that second has none. */
async function trimClip(reader: RecordingReader, clip: Clip) {
  const {ranges} = await findRecordedRanges(reader, clip.startSec, clip.endSec);
  const range = ranges.find(({startSec, endSec}) => startSec <= clip.peakSec && clip.peakSec < endSec);
  if (!range) return null;
  const gain = computeAudibleGain(range.peak);
  const startedAt = clip.startedAt + (range.startSec - clip.startSec) * 1000;
  return {...clip, ...range, startedAt, reader, gain, gainDb: convertEnergyToLevel(gain ** 2)};
}

/** An events-only recording holds only the beginning of a noise that was already present at Start. */
async function replanClip(storage: ScopeStorage, session: Session, reader: RecordingReader, {noiseRange}: Clip) {
  const {ranges} = await findRecordedRanges(reader, noiseRange.startSec, noiseRange.endSec);
  const clip = planClip(session, (await loadRequiredSeries(storage, session.id)).lafmax, ranges, noiseRange);
  return clip && trimClip(reader, clip);
}

/** Takes the loudest intact audio of the clip's noise. Null when none of it was recorded or is readable. */
export async function loadClip(storage: ScopeStorage, backend: ScopedBackend, clip: Clip, signal: AbortSignal) {
  const session = await getSession(storage.database, clip.sessionId);
  if (!session?.recordingId) return null;
  try {
    await ensureAudioDownloaded(storage, backend, session, {signal});
    const reader = await openRecording(storage, session.recordingId);
    return (await trimClip(reader, clip)) ?? (await replanClip(storage, session, reader, clip));
  } catch (error) {
    if (error instanceof RecordingError || hasErrorKind(error, 'not_found')) return null;
    throw error;
  }
}

export type LoadedClip = NonNullable<Awaited<ReturnType<typeof loadClip>>>;
