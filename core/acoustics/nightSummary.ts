import {getExcludedRanges, type LabelledInterval} from './eventLabels';
import type {SecondRange} from './events';
import {
  addBackgroundLevels,
  createSessionEventFinder,
  joinEvents,
  type SessionInterval,
  type TimedEvent,
} from './eventTimeline';
import type {LevelSeries} from './levelSeries';
import {addLevelsToHistogram, createLevelHistogram, getHistogramLeq, getPercentileLevel} from './percentiles';

/** Consecutive sessions without a gap between them. */
export interface MeasuredPeriod {
  startedAt: number;
  endedAt: number;
  utcOffsetMinutes: number;
  laeq: Int16Array;
  lafmax: Int16Array;
  eventRanges: (SecondRange & {isExcluded: boolean})[];
}

/** The levels omit excluded seconds, and are null when every second is excluded. */
export interface NightSummary {
  periods: MeasuredPeriod[];
  events: TimedEvent[];
  excludedEvents: TimedEvent[];
  /** The loudest second of any event. */
  peak: {levelDb: number; instant: number; utcOffsetMinutes: number} | null;
  measuredDurationSec: number;
  leqDb: number | null;
  backgroundDb: number | null;
}

function concatenateLevels(first: Int16Array, second: Int16Array): Int16Array {
  const levels = new Int16Array(first.length + second.length);
  levels.set(first);
  levels.set(second, first.length);
  return levels;
}

/** Takes one session per call, in time order, so that the caller can yield between sessions. */
export function createNightSummariser(thresholdDb: number, entries: readonly LabelledInterval[]) {
  const findSessionEvents = createSessionEventFinder(thresholdDb);
  const histogram = createLevelHistogram();
  const backgroundHistogram = createLevelHistogram();
  const periods: MeasuredPeriod[] = [];
  const events: TimedEvent[] = [];
  let peak: NightSummary['peak'] = null;

  return {
    addSession(session: SessionInterval & {utcOffsetMinutes: number}, series: LevelSeries): void {
      const {startedAt, endedAt, utcOffsetMinutes} = session;
      let period = periods[periods.length - 1];
      // A clock change also starts a period, since a period has one time axis.
      if (period?.endedAt !== startedAt || period.utcOffsetMinutes !== utcOffsetMinutes) {
        period = {
          startedAt,
          endedAt,
          utcOffsetMinutes,
          laeq: new Int16Array(0),
          lafmax: new Int16Array(0),
          eventRanges: [],
        };
        periods.push(period);
      }
      const offsetSec = period.laeq.length;
      const sessionEvents = findSessionEvents(session, series, entries);
      for (const event of sessionEvents) {
        events.push(event);
        const {startSec, endSec, maxDb, isExcluded} = event;
        period.eventRanges.push({startSec: offsetSec + startSec, endSec: offsetSec + endSec, isExcluded});
        if (isExcluded || maxDb <= (peak?.levelDb ?? 0)) continue;
        const peakSec = series.lafmax.indexOf(Math.round(maxDb * 10), startSec);
        peak = {levelDb: maxDb, instant: startedAt + peakSec * 1000, utcOffsetMinutes};
      }
      period.endedAt = endedAt;
      period.laeq = concatenateLevels(period.laeq, series.laeq);
      period.lafmax = concatenateLevels(period.lafmax, series.lafmax);
      const excludedRanges = getExcludedRanges(entries, startedAt, series.laeq.length);
      addLevelsToHistogram(histogram, series.laeq, excludedRanges);
      addBackgroundLevels(backgroundHistogram, series, sessionEvents, excludedRanges);
    },

    getSummary: (): NightSummary => ({
      periods,
      events: joinEvents(events),
      excludedEvents: joinEvents(events, {isExcluded: true}),
      peak,
      measuredDurationSec: periods.reduce((total, period) => total + period.laeq.length, 0),
      leqDb: getHistogramLeq(histogram),
      backgroundDb: getPercentileLevel(backgroundHistogram, 90),
    }),
  };
}
