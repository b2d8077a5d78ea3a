import {MAX_LEVEL_DB} from './bands';
import type {SecondRange} from './events';
import type {LevelSeries} from './levelSeries';
import {convertEnergyToLevel, convertLevelToEnergy, roundLevel} from './statistics';

const BASS_HEAVY_DIFFERENCE_DB = 15;
/** The faint rumble of a quiet room also has a large difference between LCeq and LAeq. */
const BASS_HEAVY_MIN_LCEQ_DB = 50;

/** The number of seconds at each level, indexed by tenths of a decibel. */
export type LevelHistogram = Int32Array;

export const createLevelHistogram = (): LevelHistogram => new Int32Array(MAX_LEVEL_DB * 10 + 1);

/** `excludedRanges` must be disjoint and in time order. Returns `histogram`. */
export function addLevelsToHistogram(
  histogram: LevelHistogram,
  levelsTenths: Int16Array,
  excludedRanges: readonly SecondRange[] = [],
): LevelHistogram {
  let index = 0;
  for (const {startSec, endSec} of [...excludedRanges, {startSec: levelsTenths.length, endSec: Infinity}]) {
    for (; index < startSec; index++) histogram[levelsTenths[index]]++;
    index = endSec;
  }
  return histogram;
}

/** The level exceeded for `exceededPercent` of the time, by nearest rank: 90 gives LA90. Null without values. */
export function getPercentileLevel(histogram: LevelHistogram, exceededPercent: number): number | null {
  const binCount = histogram.length;
  let valueCount = 0;
  for (let bin = 0; bin < binCount; bin++) valueCount += histogram[bin];
  let remainingRank = Math.max(1, (valueCount * (100 - exceededPercent)) / 100);
  for (let bin = 0; bin < binCount; bin++) {
    remainingRank -= histogram[bin];
    if (remainingRank <= 0) return bin / 10;
  }
  return null;
}

/** The energy mean, rounded to 0.1 dB. Null without values. */
export function getHistogramLeq(histogram: LevelHistogram): number | null {
  let valueCount = 0;
  let energy = 0;
  for (let bin = histogram.length - 1; bin >= 0; bin--) {
    if (histogram[bin] === 0) continue;
    valueCount += histogram[bin];
    energy += histogram[bin] * convertLevelToEnergy(bin / 10);
  }
  return valueCount === 0 ? null : roundLevel(convertEnergyToLevel(energy / valueCount));
}

export interface Indicators {
  la10Db: number;
  la50Db: number;
  la90Db: number;
  lceqDb: number;
  isBassHeavy: boolean;
}

/** `series` must not be empty. */
export function computeIndicators({laeq, lceq}: LevelSeries): Indicators {
  const histogram = addLevelsToHistogram(createLevelHistogram(), laeq);
  const [la10Db, la50Db, la90Db] = [10, 50, 90].map(percent => getPercentileLevel(histogram, percent) ?? NaN);
  const laeqDb = getHistogramLeq(histogram) ?? NaN;
  const lceqDb = getHistogramLeq(addLevelsToHistogram(createLevelHistogram(), lceq)) ?? NaN;
  const isBassHeavy =
    lceqDb >= BASS_HEAVY_MIN_LCEQ_DB && Math.round((lceqDb - laeqDb) * 10) >= BASS_HEAVY_DIFFERENCE_DB * 10;
  return {la10Db, la50Db, la90Db, lceqDb, isBassHeavy};
}
