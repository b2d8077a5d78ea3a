import type {SecondRange} from '../acoustics/events';
import {MINUTES_PER_DAY, SECONDS_PER_DAY} from '../units';

export interface SessionStart {
  /** Unix milliseconds. */
  startedAt: number;
  utcOffsetMinutes: number;
}

/** Minutes after local midnight. It crosses midnight when `endMinute` is not after `startMinute`. */
export interface DailyPeriod {
  startMinute: number;
  endMinute: number;
}

/** Seconds since 1970-01-01T00:00 on the local clock. */
export const getLocalSeconds = ({startedAt, utcOffsetMinutes}: SessionStart): number =>
  Math.floor(startedAt / 1000) + utcOffsetMinutes * 60;

/** Days since 1970-01-01 on the local calendar. */
export const getLocalDayNumber = (start: SessionStart): number => Math.floor(getLocalSeconds(start) / SECONDS_PER_DAY);

/** Cuts `range` wherever `originSec` plus the offset is a multiple of `bucketDurationSec`. */
export function splitIntoBuckets(range: SecondRange, originSec: number, bucketDurationSec: number) {
  const parts: (SecondRange & {bucketIndex: number})[] = [];
  for (let startSec = range.startSec; startSec < range.endSec;) {
    const bucketIndex = Math.floor((originSec + startSec) / bucketDurationSec);
    const endSec = Math.min(range.endSec, (bucketIndex + 1) * bucketDurationSec - originSec);
    parts.push({bucketIndex, startSec, endSec});
    startSec = endSec;
  }
  return parts;
}

export const getPeriodDurationSec = ({startMinute, endMinute}: DailyPeriod): number =>
  60 * (endMinute - startMinute + (endMinute > startMinute ? 0 : MINUTES_PER_DAY));

/** The parts of `range` inside `period`. `dayNumber` is the local day on which that occurrence of the period began. */
export function intersectWithPeriod(range: SecondRange, session: SessionStart, period: DailyPeriod) {
  const originSec = getLocalSeconds(session) - period.startMinute * 60;
  const periodDurationSec = getPeriodDurationSec(period);
  return splitIntoBuckets(range, originSec, SECONDS_PER_DAY)
    .map(({bucketIndex: dayNumber, startSec, endSec}) => ({
      dayNumber,
      startSec,
      endSec: Math.min(endSec, dayNumber * SECONDS_PER_DAY + periodDurationSec - originSec),
    }))
    .filter(part => part.startSec < part.endSec);
}
