import type {SecondRange} from './events';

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
