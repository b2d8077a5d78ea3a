import {createBackgroundTracker} from './backgroundLevel';
import type {LevelSeries} from './levelSeries';

export const DEFAULT_EVENT_THRESHOLD_DB = 10;
export const MIN_EVENT_THRESHOLD_DB = 6;
export const MAX_EVENT_THRESHOLD_DB = 30;
/** A shorter gap does not end an event. */
export const MIN_EVENT_GAP_SEC = 5;

/** The initial background is the LA90 of this many seconds, so a dropout of one or two seconds cannot set it. */
const WARM_UP_DURATION_SEC = 30;
/** This many consecutive seconds a full threshold below the background show that the window held noise. */
const RESET_DURATION_SEC = 10;
/** The size of a lasting rise that counts as a new background at once: 2 to 6 dB at the default threshold. */
const MIN_STEP_DB = 2;
const MAX_STEP_THRESHOLD_RATIO = 0.6;

/** Offsets from the start of a session. `endSec` is exclusive. */
export interface SecondRange {
  startSec: number;
  endSec: number;
}

export interface NoiseEvent extends SecondRange {
  maxDb: number;
}

interface EventDetector {
  /** Returns whether `lafmaxTenths` is at least the threshold above the background of the preceding seconds. */
  addSecond(laeqTenths: number, lafmaxTenths: number): boolean;
  getBackgroundTenths(): number;
}

/** The background is a trailing LA90 that omits events and the gaps within them. */
export function createEventDetector(thresholdDb: number): EventDetector {
  const thresholdTenths = Math.round(thresholdDb * 10);
  let updateBackground = createBackgroundTracker();
  let backgroundTenths = Infinity;
  let remainingWarmUpSec = WARM_UP_DURATION_SEC;
  let remainingGapSec = 0;
  let lowLevelDurationSec = 0;

  return {
    addSecond(laeqTenths, lafmaxTenths) {
      const isEvent = lafmaxTenths >= backgroundTenths + thresholdTenths;
      if (isEvent) remainingGapSec = MIN_EVENT_GAP_SEC;
      else if (remainingGapSec > 0) remainingGapSec--;

      if (laeqTenths > backgroundTenths - thresholdTenths) {
        lowLevelDurationSec = 0;
      } else if (++lowLevelDurationSec === RESET_DURATION_SEC) {
        updateBackground = createBackgroundTracker();
      }

      if (remainingWarmUpSec > 0) remainingWarmUpSec--;
      else if (remainingGapSec > 0) return isEvent;
      backgroundTenths = updateBackground(laeqTenths);
      return isEvent;
    },
    getBackgroundTenths: () => backgroundTenths,
  };
}

/** Runs the detector backwards in time, which gives the background that follows each second. */
function computeFollowingBackground({laeq, lafmax}: LevelSeries, thresholdDb: number): Int16Array {
  const {addSecond, getBackgroundTenths} = createEventDetector(thresholdDb);
  const backgroundTenths = new Int16Array(laeq.length);
  for (let index = laeq.length - 1; index >= 0; index--) {
    addSecond(laeq[index], lafmax[index]);
    backgroundTenths[index] = getBackgroundTenths();
  }
  return backgroundTenths;
}

function computeWarmUpBackground(laeq: Int16Array): number {
  const updateBackground = createBackgroundTracker();
  return laeq.subarray(0, WARM_UP_DURATION_SEC).reduce((_, levelTenths) => updateBackground(levelTenths), 0);
}

/** `precedingBackgroundTenths` is the final background of the series that this one continues. */
export function scanSeries(series: LevelSeries, thresholdDb: number, precedingBackgroundTenths = Infinity) {
  const {laeq, lafmax} = series;
  const durationSec = laeq.length;
  const {addSecond, getBackgroundTenths} = createEventDetector(thresholdDb);
  const followingTenths = computeFollowingBackground(series, thresholdDb);
  // Noise that is present at the first second has no preceding background, only a following one.
  const initialTenths = Math.min(precedingBackgroundTenths, computeWarmUpBackground(laeq), followingTenths[0] ?? 0);
  for (let index = 0; index < WARM_UP_DURATION_SEC; index++) addSecond(initialTenths, initialTenths);

  // A trailing LA90 lags a lasting rise by minutes, during which ordinary fluctuation can reach the threshold.
  function isBackgroundStep(index: number) {
    const maxStepDb = thresholdDb * MAX_STEP_THRESHOLD_RATIO;
    const stepDb = (followingTenths[index] - getBackgroundTenths()) / 10;
    return (
      stepDb >= MIN_STEP_DB &&
      stepDb <= maxStepDb &&
      index < durationSec - WARM_UP_DURATION_SEC &&
      laeq[index] <= followingTenths[index] + maxStepDb * 10 &&
      lafmax[index] < followingTenths[index] + thresholdDb * 10
    );
  }

  const events: NoiseEvent[] = [];
  let event: NoiseEvent | null = null;
  for (let index = 0; index < durationSec; index++) {
    const lafmaxTenths = lafmax[index];
    if (!addSecond(laeq[index], lafmaxTenths) || isBackgroundStep(index)) continue;
    const maxDb = lafmaxTenths / 10;
    if (event && index - event.endSec < MIN_EVENT_GAP_SEC) {
      event.endSec = index + 1;
      if (maxDb > event.maxDb) event.maxDb = maxDb;
    } else {
      event = {startSec: index, endSec: index + 1, maxDb};
      events.push(event);
    }
  }
  return {events, backgroundTenths: getBackgroundTenths()};
}

/** Returns disjoint events in time order. */
export const detectEvents = (series: LevelSeries, thresholdDb: number): NoiseEvent[] =>
  scanSeries(series, thresholdDb).events;
