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

/**
 * Noise that is present at the first second has no preceding background. In reversed time it is an ordinary event,
 * so a reversed pass ends with the background that followed it.
 */
function estimateInitialBackground({laeq, lafmax}: LevelSeries, thresholdDb: number): number {
  const {addSecond, getBackgroundTenths} = createEventDetector(thresholdDb);
  for (let index = laeq.length - 1; index >= 0; index--) addSecond(laeq[index], lafmax[index]);

  const warmUpDetector = createEventDetector(thresholdDb);
  const warmUpDurationSec = Math.min(WARM_UP_DURATION_SEC, laeq.length);
  for (let index = 0; index < warmUpDurationSec; index++) warmUpDetector.addSecond(laeq[index], lafmax[index]);
  return Math.min(getBackgroundTenths(), warmUpDetector.getBackgroundTenths());
}

/** `precedingBackgroundTenths` is the final background of the series that this one continues. */
export function scanSeries(series: LevelSeries, thresholdDb: number, precedingBackgroundTenths = Infinity) {
  const {laeq, lafmax} = series;
  const durationSec = laeq.length;
  const {addSecond, getBackgroundTenths} = createEventDetector(thresholdDb);
  const initialTenths = Math.min(precedingBackgroundTenths, estimateInitialBackground(series, thresholdDb));
  for (let index = 0; index < WARM_UP_DURATION_SEC; index++) addSecond(initialTenths, initialTenths);

  const events: NoiseEvent[] = [];
  let event: NoiseEvent | null = null;
  for (let index = 0; index < durationSec; index++) {
    const lafmaxTenths = lafmax[index];
    if (!addSecond(laeq[index], lafmaxTenths)) continue;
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
