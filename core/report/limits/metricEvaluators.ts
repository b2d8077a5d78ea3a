import {MIN_EVENT_GAP_SEC, type SecondRange} from '../../acoustics/events';
import type {LevelSeries} from '../../acoustics/levelSeries';
import {computeMeanLevel, ENERGY_BY_LEVEL, sumEnergy} from '../levelSums';
import type {LimitMetric} from './limitProfiles';

interface MetricOutcome {
  isExceeded: boolean;
  /** The highest value of the metric. */
  levelDb: number;
}

/** Evaluates one metric over one occurrence of a period, as measured by one phone. */
export interface MetricEvaluator {
  /** Ranges must arrive in time order. `originSec` is the Unix time of the series' first second. */
  addRange(series: LevelSeries, range: SecondRange, originSec: number): void;
  /** Null when too little was measured. */
  getOutcome(): MetricOutcome | null;
}

function createPeriodLeqEvaluator(minDurationSec: number, limitDb: number): MetricEvaluator {
  let energy = 0;
  let durationSec = 0;
  return {
    addRange({laeq}, range) {
      energy += sumEnergy(laeq, range);
      durationSec += range.endSec - range.startSec;
    },
    getOutcome() {
      if (durationSec < minDurationSec) return null;
      const levelDb = computeMeanLevel(energy, durationSec);
      return {isExceeded: levelDb > limitDb, levelDb};
    },
  };
}

function createWindowLeqEvaluator(windowSec: number, limitDb: number): MetricEvaluator {
  let maxEnergy = 0;
  // The end of the previous range, so that a window can cross a session boundary.
  let previousLevels = new Int16Array(0);
  let previousEndSec = NaN;
  return {
    addRange({laeq}, {startSec, endSec}, originSec) {
      const prefix = originSec + startSec === previousEndSec ? previousLevels : [];
      const levels = new Int16Array(prefix.length + endSec - startSec);
      levels.set(prefix);
      levels.set(laeq.subarray(startSec, endSec), prefix.length);
      maxEnergy = Math.max(maxEnergy, findMaxWindowEnergy(levels, windowSec));
      previousLevels = levels.slice(-windowSec);
      previousEndSec = originSec + endSec;
    },
    getOutcome() {
      if (maxEnergy === 0) return null;
      const levelDb = computeMeanLevel(maxEnergy, windowSec);
      return {isExceeded: levelDb > limitDb, levelDb};
    },
  };
}

/** Zero when `levels` is shorter than the window. */
function findMaxWindowEnergy(levels: Int16Array, windowLength: number): number {
  const energyByLevel = ENERGY_BY_LEVEL;
  const levelCount = levels.length;
  if (levelCount < windowLength) return 0;
  let energy = sumEnergy(levels, {startSec: 0, endSec: windowLength});
  let maxEnergy = energy;
  for (let index = windowLength; index < levelCount; index++) {
    energy += energyByLevel[levels[index]] - energyByLevel[levels[index - windowLength]];
    if (energy > maxEnergy) maxEnergy = energy;
  }
  return maxEnergy;
}

function createMaximumEvaluator(occurrenceCount: number, windowSec: number, limitDb: number): MetricEvaluator {
  const occurrenceStartsSec: number[] = [];
  let lastExceedanceSec = -Infinity;
  let highestTenths = 0;
  let durationSec = 0;
  return {
    addRange({lafmax}, {startSec, endSec}, originSec) {
      const limitTenths = Math.round(limitDb * 10);
      let maxTenths = highestTenths;
      for (let index = startSec; index < endSec; index++) {
        const levelTenths = lafmax[index];
        if (levelTenths > maxTenths) maxTenths = levelTenths;
        if (levelTenths <= limitTenths) continue;
        // As with events, a short gap does not begin a new occurrence: a run of footsteps counts once.
        if (originSec + index - lastExceedanceSec > MIN_EVENT_GAP_SEC) occurrenceStartsSec.push(originSec + index);
        lastExceedanceSec = originSec + index;
      }
      highestTenths = maxTenths;
      durationSec += endSec - startSec;
    },
    getOutcome() {
      const isExceeded = occurrenceStartsSec
        .slice(occurrenceCount - 1)
        .some((lastStartSec, firstIndex) => lastStartSec - occurrenceStartsSec[firstIndex] < windowSec);
      return isExceeded || durationSec >= windowSec ? {isExceeded, levelDb: highestTenths / 10} : null;
    },
  };
}

export function createMetricEvaluator(metric: LimitMetric, limitDb: number): MetricEvaluator {
  switch (metric.kind) {
    case 'periodLeq':
      return createPeriodLeqEvaluator(metric.minDurationSec, limitDb);
    case 'windowLeq':
      return createWindowLeqEvaluator(metric.windowSec, limitDb);
    case 'maximum':
      return createMaximumEvaluator(metric.occurrenceCount, metric.windowSec, limitDb);
  }
}
