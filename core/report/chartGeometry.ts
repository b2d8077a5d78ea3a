import {MAX_LEVEL_DB, MIN_LEVEL_DB} from '../acoustics/bands';
import {clamp} from '../clamp';

const MIN_AXIS_TOP_DB = 80;
const TIME_TICK_STEPS_SEC = [1, 2, 5, 10, 15, 20, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 10_800, 14_400];

export interface LevelAxis {
  topDb: number;
  ticksDb: number[];
  /** Distance from the top of the plot. */
  computeY(levelDb: number): number;
}

/** An axis from MIN_LEVEL_DB that shows every band and `highestLevelDb`. */
export function createLevelAxis(highestLevelDb: number, plotHeight: number): LevelAxis {
  const topDb = clamp(Math.ceil(highestLevelDb / 10) * 10, MIN_AXIS_TOP_DB, MAX_LEVEL_DB);
  const stepDb = topDb > MIN_AXIS_TOP_DB || plotHeight < 120 ? 20 : 10;
  const ticksDb = [];
  for (let tickDb = MIN_LEVEL_DB; tickDb <= topDb; tickDb += stepDb) ticksDb.push(tickDb);
  return {topDb, ticksDb, computeY: levelDb => (plotHeight * (topDb - levelDb)) / (topDb - MIN_LEVEL_DB)};
}

/** At most `maxTickCount` evenly spaced round offsets, starting at 0. */
export function computeTimeTicks(durationSec: number, maxTickCount: number): number[] {
  const stepSec = TIME_TICK_STEPS_SEC.find(step => durationSec / step <= maxTickCount - 1) ?? durationSec;
  return Array.from({length: Math.floor(durationSec / stepSec) + 1}, (_, index) => index * stepSec);
}

/** Returns the ascending indices of the lowest and highest value of each bucket, so that no peak is lost. */
export function downsampleExtremes(values: ArrayLike<number>, bucketCount: number): number[] {
  const bucketLength = Math.max(1, Math.ceil(values.length / bucketCount));
  const indices = [];
  for (let startIndex = 0; startIndex < values.length; startIndex += bucketLength) {
    const endIndex = Math.min(values.length, startIndex + bucketLength);
    let minIndex = startIndex;
    let maxIndex = startIndex;
    let minValue = values[startIndex];
    let maxValue = minValue;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const value = values[index];
      if (value < minValue) {
        minValue = value;
        minIndex = index;
      } else if (value > maxValue) {
        maxValue = value;
        maxIndex = index;
      }
    }
    indices.push(Math.min(minIndex, maxIndex));
    if (minIndex !== maxIndex) indices.push(Math.max(minIndex, maxIndex));
  }
  return indices;
}
