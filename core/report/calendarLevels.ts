import {findMaxDb} from '../acoustics/eventLabels';
import type {SecondRange} from '../acoustics/events';
import type {LevelSeries} from '../acoustics/levelSeries';
import {convertLevelToEnergy} from '../acoustics/statistics';
import {SECONDS_PER_DAY, SECONDS_PER_HOUR} from '../units';
import {computeMeanLevel, sumEnergy} from './levelSums';
import {getLocalSeconds, splitIntoBuckets} from './localTime';
import type {ReportSession} from './reportTypes';

export interface DailyLevel {
  dayNumber: number;
  avgLeqDb: number;
  maxDb: number;
}

/** Keyed by hours since 1970-01-01T00:00 on the local clock. An absent hour was not measured. */
export type HourlyLevels = Map<number, {maxDb: number; measuredSec: number}>;

/** Splits sessions at local midnight and on the hour, each at its own UTC offset. */
export function createCalendarAggregator() {
  const sumsByDay = new Map<number, {energy: number; durationSec: number; maxDb: number}>();
  const hourlyLevels: HourlyLevels = new Map();
  const includedSums = {energy: 0, durationSec: 0};
  let coveredUntil = -Infinity;

  return {
    /** Call in order of `startedAt`. Days take every second, like a session's statistics; hours take `includedRanges`. */
    addSession(session: ReportSession, {laeq, lafmax}: LevelSeries, includedRanges: readonly SecondRange[]) {
      const originSec = getLocalSeconds(session);
      // A whole session counts as its table row does: with its rounded average and its unfinished last second.
      const isWhole = ({startSec, endSec}: SecondRange) => endSec - startSec === laeq.length;
      const getEnergy = (range: SecondRange) =>
        isWhole(range) ? laeq.length * convertLevelToEnergy(session.avgLeqDb) : sumEnergy(laeq, range);
      for (const part of splitIntoBuckets({startSec: 0, endSec: laeq.length}, originSec, SECONDS_PER_DAY)) {
        const sums = sumsByDay.get(part.bucketIndex) ?? {energy: 0, durationSec: 0, maxDb: 0};
        sums.energy += getEnergy(part);
        sums.durationSec += part.endSec - part.startSec;
        sums.maxDb = Math.max(
          sums.maxDb,
          isWhole(part) ? session.maxDb : findMaxDb(lafmax, part.startSec, part.endSec),
        );
        sumsByDay.set(part.bucketIndex, sums);
      }

      const overlapSec = Math.round((coveredUntil - session.startedAt) / 1000);
      for (const {bucketIndex, startSec, endSec} of includedRanges.flatMap(range =>
        splitIntoBuckets(range, originSec, SECONDS_PER_HOUR),
      )) {
        const hour = hourlyLevels.get(bucketIndex) ?? {maxDb: 0, measuredSec: 0};
        hour.maxDb = Math.max(hour.maxDb, findMaxDb(lafmax, startSec, endSec));
        hour.measuredSec += Math.max(0, endSec - Math.max(startSec, overlapSec));
        hourlyLevels.set(bucketIndex, hour);
      }
      for (const range of includedRanges) {
        includedSums.energy += getEnergy(range);
        includedSums.durationSec += range.endSec - range.startSec;
      }
      coveredUntil = Math.max(coveredUntil, session.endedAt);
    },

    hourlyLevels,

    /** Seconds that two phones measured count once. */
    getIncludedDuration: () => [...hourlyLevels.values()].reduce((sum, hour) => sum + hour.measuredSec, 0),

    /** Null when every second is excluded. */
    getIncludedLeq: () =>
      includedSums.durationSec > 0 ? computeMeanLevel(includedSums.energy, includedSums.durationSec) : null,

    getDailyLevels: (): DailyLevel[] =>
      Array.from(sumsByDay, ([dayNumber, {energy, durationSec, maxDb}]) => ({
        dayNumber,
        avgLeqDb: computeMeanLevel(energy, durationSec),
        maxDb,
      })).sort((first, second) => first.dayNumber - second.dayNumber),
  };
}
