import {labelEvents, type LabelledEvent, type LabelledInterval} from './eventLabels';
import {MIN_EVENT_GAP_SEC, scanSeries, type SecondRange} from './events';
import type {LevelSeries} from './levelSeries';
import {fillMutedSeconds} from './mutedSeconds';
import {addLevelsToHistogram, type LevelHistogram} from './percentiles';
import {invertRanges} from './secondRanges';

/** Instants are Unix milliseconds. */
export interface SessionInterval {
  id: string;
  startedAt: number;
  endedAt: number;
}

/** `startSec` and `endSec` are relative to the session in which the event starts. */
export interface TimedEvent extends LabelledEvent {
  sessionId: string;
  startedAt: number;
  endedAt: number;
}

/**
 * Returns a function that detects and labels the events of one session. Call it for sessions in time order: a session
 * that continues another inherits its background, so noise that crosses the boundary remains an event.
 */
export function createSessionEventFinder(thresholdDb: number) {
  const backgroundByEndInstant = new Map<number, number>();
  return (session: SessionInterval, series: LevelSeries, entries: readonly LabelledInterval[]): TimedEvent[] => {
    const inheritedTenths = backgroundByEndInstant.get(session.startedAt);
    const {events, backgroundTenths} = scanSeries(fillMutedSeconds(series), thresholdDb, inheritedTenths);
    backgroundByEndInstant.set(session.endedAt, backgroundTenths);
    return labelEvents(events, series, session.startedAt, entries).map(event =>
      Object.assign(event, {
        sessionId: session.id,
        startedAt: session.startedAt + event.startSec * 1000,
        endedAt: session.startedAt + event.endSec * 1000,
      }),
    );
  };
}

/** Adds the seconds between events, whose LA90 is the background level of a night or a report. */
export function addBackgroundLevels(
  histogram: LevelHistogram,
  series: LevelSeries,
  events: readonly SecondRange[],
  excludedRanges: readonly SecondRange[],
): void {
  const {laeq} = fillMutedSeconds(series);
  for (const {startSec, endSec} of invertRanges([...excludedRanges, ...events], laeq.length)) {
    addLevelsToHistogram(histogram, laeq.subarray(startSec, endSec));
  }
}

/** Joins events that cross a session boundary or that two phones measured at once. Omits those with another `isExcluded`. */
export function joinEvents(events: readonly TimedEvent[], {isExcluded = false} = {}): TimedEvent[] {
  const sortedEvents = events
    .filter(event => event.isExcluded === isExcluded)
    .sort((first, second) => first.startedAt - second.startedAt);
  const joinedEvents: TimedEvent[] = [];
  // The session that supplied the end of the last joined event. Its own events are already distinct.
  let lastSessionId: string | null = null;
  for (const event of sortedEvents) {
    const previous = joinedEvents[joinedEvents.length - 1];
    if (
      !previous ||
      event.sessionId === lastSessionId ||
      event.startedAt - previous.endedAt >= MIN_EVENT_GAP_SEC * 1000
    ) {
      joinedEvents.push(event);
      lastSessionId = event.sessionId;
      continue;
    }
    if (event.endedAt > previous.endedAt) lastSessionId = event.sessionId;
    const endedAt = Math.max(previous.endedAt, event.endedAt);
    joinedEvents[joinedEvents.length - 1] = {
      ...previous,
      endedAt,
      endSec: previous.startSec + Math.round((endedAt - previous.startedAt) / 1000),
      maxDb: Math.max(previous.maxDb, event.maxDb),
      entryId: previous.entryId ?? event.entryId,
      noiseType: previous.noiseType ?? event.noiseType,
      room: previous.room ?? event.room,
      effect: previous.effect ?? event.effect,
    };
  }
  return joinedEvents;
}
