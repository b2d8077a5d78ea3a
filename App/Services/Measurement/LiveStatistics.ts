import type {MeterSecond} from '../../../core/acoustics/meter';
import {createLevelAccumulator} from '../../../core/acoustics/statistics';
import {LIVE_GRAPH_DURATION_SEC, type LiveReading} from '../../Models/Measurement';

/** What the Measure screen shows, over all sessions of a measurement. */
export function createLiveStatistics() {
  const accumulator = createLevelAccumulator();
  let recentLevels: number[] = [];
  let unreadLevel: {levelDb: number; partialSecondMaxDb: number} | null = null;

  return {
    addReading(levelDb: number, partialSecondMaxDb: number) {
      unreadLevel = {levelDb, partialSecondMaxDb};
    },

    addSecond(second: MeterSecond) {
      accumulator.addSecond(second);
      recentLevels = [...recentLevels.slice(1 - LIVE_GRAPH_DURATION_SEC), Math.round(second.laeqDb * 10)];
    },

    /** Null when no reading has been added since the previous call. */
    takeReading(): LiveReading | null {
      if (!unreadLevel) return null;
      const {levelDb, partialSecondMaxDb} = unreadLevel;
      unreadLevel = null;
      const {durationSec, minDb, avgLeqDb, maxDb, clippedSecondCount} = accumulator.getStatistics(partialSecondMaxDb);
      return {
        levelDb,
        elapsedSec: durationSec,
        minDb: durationSec > 0 ? Math.min(minDb, levelDb) : null,
        avgLeqDb: durationSec > 0 ? avgLeqDb : null,
        maxDb,
        hasClipped: clippedSecondCount > 0,
        recentLevels,
      };
    },
  };
}
