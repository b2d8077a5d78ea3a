import {findMaxDb} from '../acoustics/eventLabels';
import type {SecondRange} from '../acoustics/events';
import type {Clip, ReportSession} from './reportTypes';

const CLIP_MARGIN_SEC = 5;
const MAX_CLIP_DURATION_SEC = 60;

/** `range` with a margin, shortened around its loudest second if necessary. It holds no excluded second. */
export function planClip(
  session: ReportSession,
  lafmax: Int16Array,
  includedRanges: readonly SecondRange[],
  range: SecondRange,
): Clip | null {
  let clip: Clip | null = null;
  for (const included of includedRanges) {
    const firstSec = Math.max(range.startSec, included.startSec);
    const maxDb = findMaxDb(lafmax, firstSec, Math.min(range.endSec, included.endSec));
    if (maxDb <= (clip?.maxDb ?? 0)) continue;
    const peakSec = lafmax.indexOf(Math.round(maxDb * 10), firstSec);
    const latestEndSec = Math.min(range.endSec + CLIP_MARGIN_SEC, included.endSec);
    const centredStartSec = Math.min(peakSec - MAX_CLIP_DURATION_SEC / 2, latestEndSec - MAX_CLIP_DURATION_SEC);
    const startSec = Math.max(range.startSec - CLIP_MARGIN_SEC, included.startSec, centredStartSec);
    clip = {
      id: `${session.id}:${peakSec}`,
      sessionId: session.id,
      startSec,
      endSec: Math.min(latestEndSec, startSec + MAX_CLIP_DURATION_SEC),
      startedAt: session.startedAt + startSec * 1000,
      utcOffsetMinutes: session.utcOffsetMinutes,
      peakSec,
      maxDb,
    };
  }
  return clip;
}

/** The numbers, from 1, of the clips that overlap `interval`. */
export function findClipNumbers(clips: readonly Clip[], interval: {startedAt: number; endedAt: number}): number[] {
  const clipNumbers = [];
  for (let index = 0; index < clips.length; index++) {
    const {startedAt, startSec, endSec} = clips[index];
    if (startedAt < interval.endedAt && startedAt + (endSec - startSec) * 1000 > interval.startedAt)
      clipNumbers.push(index + 1);
  }
  return clipNumbers;
}

export const getClipFileName = (clipIndex: number) => `clips/clip-${String(clipIndex + 1).padStart(2, '0')}.wav`;
