import {findMaxDb, getExcludedRanges} from '../acoustics/eventLabels';
import type {SecondRange} from '../acoustics/events';
import {EVENT_MARGIN_SEC} from '../audio/segmenter';
import {getSecondRange, hasOverlap, invertRanges, type Interval} from '../acoustics/secondRanges';
import type {AnalysisRequest, Clip, ReportSession} from './reportTypes';

const MAX_CLIP_DURATION_SEC = 60;
const MAX_CLIP_CANDIDATE_COUNT = 30;

/** `range` with a margin, shortened around its loudest second if necessary. It holds no excluded second. */
export function planClip(
  session: ReportSession,
  lafmax: Int16Array,
  includedRanges: readonly SecondRange[],
  range: SecondRange,
): Clip | null {
  let clip: Clip | null = null;
  for (const included of includedRanges) {
    const noiseRange = {
      startSec: Math.max(range.startSec, included.startSec),
      endSec: Math.min(range.endSec, included.endSec),
    };
    const maxDb = findMaxDb(lafmax, noiseRange.startSec, noiseRange.endSec);
    if (maxDb <= (clip?.maxDb ?? 0)) continue;
    const peakSec = lafmax.indexOf(Math.round(maxDb * 10), noiseRange.startSec);
    const latestEndSec = Math.min(range.endSec + EVENT_MARGIN_SEC, included.endSec);
    const centredStartSec = Math.min(peakSec - MAX_CLIP_DURATION_SEC / 2, latestEndSec - MAX_CLIP_DURATION_SEC);
    const startSec = Math.max(range.startSec - EVENT_MARGIN_SEC, included.startSec, centredStartSec);
    clip = {
      id: `${session.id}:${peakSec}`,
      sessionId: session.id,
      startSec,
      endSec: Math.min(latestEndSec, startSec + MAX_CLIP_DURATION_SEC),
      startedAt: session.startedAt + startSec * 1000,
      utcOffsetMinutes: session.utcOffsetMinutes,
      noiseRange,
      peakSec,
      maxDb,
    };
  }
  return clip;
}

/** One clip per interval, in their order, from the recording in which it is loudest. No peak is repeated. */
export async function planClips({sessions, entries, loadSeries, onStep}: AnalysisRequest, intervals: Interval[]) {
  const recordedSessions = sessions.filter(session => session.recordingId);
  const clipsById = new Map<string, Clip>();
  for (const interval of intervals) {
    let loudestClip: Clip | undefined;
    for (const session of recordedSessions.filter(candidate => hasOverlap(candidate, interval))) {
      const {id, startedAt, durationSec} = session;
      const includedRanges = invertRanges(getExcludedRanges(entries, startedAt, durationSec), durationSec);
      const clip = planClip(session, (await loadSeries(id)).lafmax, includedRanges, getSecondRange(session, interval));
      if (clip && clip.maxDb > (loudestClip?.maxDb ?? 0)) loudestClip = clip;
    }
    if (loudestClip && !clipsById.has(loudestClip.id)) clipsById.set(loudestClip.id, loudestClip);
    if (clipsById.size === MAX_CLIP_CANDIDATE_COUNT) break;
    await onStep(1);
  }
  return [...clipsById.values()];
}

/** The numbers, from 1, of the clips that overlap `interval`. */
export function findClipNumbers(clips: readonly Clip[], interval: Interval): number[] {
  const clipNumbers = [];
  for (let index = 0; index < clips.length; index++) {
    const {startedAt, startSec, endSec} = clips[index];
    if (startedAt < interval.endedAt && startedAt + (endSec - startSec) * 1000 > interval.startedAt)
      clipNumbers.push(index + 1);
  }
  return clipNumbers;
}

export const getClipFileName = (clipIndex: number) => `clips/clip-${String(clipIndex + 1).padStart(2, '0')}.wav`;
