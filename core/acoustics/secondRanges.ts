import type {SecondRange} from './events';

/** Unix milliseconds. `endedAt` is exclusive. */
export interface Interval {
  startedAt: number;
  endedAt: number;
}

export const hasOverlap = (first: Interval, second: Interval): boolean =>
  first.startedAt < second.endedAt && second.startedAt < first.endedAt;

/** The seconds of `session` that `interval` covers. */
export const getSecondRange = (session: Interval, {startedAt, endedAt}: Interval): SecondRange => ({
  startSec: Math.max(0, Math.floor((startedAt - session.startedAt) / 1000)),
  endSec: Math.ceil((Math.min(endedAt, session.endedAt) - session.startedAt) / 1000),
});

/** The seconds of a session outside `ranges`, which may overlap. */
export function invertRanges(ranges: readonly SecondRange[], durationSec: number): SecondRange[] {
  const remainingRanges: SecondRange[] = [];
  let startSec = 0;
  for (const range of [...ranges].sort((first, second) => first.startSec - second.startSec)) {
    if (startSec < range.startSec) remainingRanges.push({startSec, endSec: range.startSec});
    startSec = Math.max(startSec, range.endSec);
  }
  if (startSec < durationSec) remainingRanges.push({startSec, endSec: durationSec});
  return remainingRanges;
}
