import {MAX_LEVEL_DB} from './bands';

const WINDOW_DURATION_SEC = 300;
const MAX_LEVEL_TENTHS = MAX_LEVEL_DB * 10;

/**
 * Returns a function that adds a one-second level to a sliding window and returns the window's LA90, both in tenths
 * of a decibel. A cursor into a histogram follows the percentile, so the window is never sorted.
 */
export function createBackgroundTracker(): (levelTenths: number) => number {
  const ringBuffer = new Int16Array(WINDOW_DURATION_SEC);
  const histogram = new Int16Array(MAX_LEVEL_TENTHS + 1);
  let valueCount = 0;
  let writeIndex = 0;
  let cursor = 0;
  let countBelowCursor = 0;

  return levelTenths => {
    if (valueCount === WINDOW_DURATION_SEC) {
      const expiredBin = ringBuffer[writeIndex];
      histogram[expiredBin]--;
      if (expiredBin < cursor) countBelowCursor--;
    } else {
      valueCount++;
    }
    const bin = levelTenths < 0 ? 0 : levelTenths > MAX_LEVEL_TENTHS ? MAX_LEVEL_TENTHS : levelTenths | 0;
    ringBuffer[writeIndex] = bin;
    if (++writeIndex === WINDOW_DURATION_SEC) writeIndex = 0;
    histogram[bin]++;
    if (bin < cursor) countBelowCursor++;

    const rank = valueCount / 10;
    while (countBelowCursor >= rank) countBelowCursor -= histogram[--cursor];
    while (countBelowCursor + histogram[cursor] < rank) countBelowCursor += histogram[cursor++];
    return cursor;
  };
}
