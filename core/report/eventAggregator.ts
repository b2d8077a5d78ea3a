import {MIN_EVENT_GAP_SEC} from '../acoustics/events';
import {joinEvents, type TimedEvent} from '../acoustics/eventTimeline';
import {getLocalDayNumber} from './localTime';
import type {ReportEvent, ReportSession} from './reportTypes';

const WORST_EVENT_COUNT = 5;

/** Removes and returns the events that no session from `nextStartedAt` on can extend. */
function takeClosedEvents(events: TimedEvent[], nextStartedAt: number): TimedEvent[] {
  const openIndex = events.findIndex(event => nextStartedAt - event.endedAt < MIN_EVENT_GAP_SEC * 1000);
  return events.splice(0, openIndex < 0 ? events.length : openIndex);
}

/** Joins events across sessions as they arrive, so that no step handles more than one session's events. */
export function createEventAggregator(onEvent: (event: ReportEvent) => void) {
  const utcOffsetBySessionId = new Map<string, number>();
  const loudestEventByDay = new Map<number, ReportEvent>();
  const events: ReportEvent[] = [];
  const worstEvents: ReportEvent[] = [];
  let pendingEvents: TimedEvent[] = [];
  let pendingExcludedEvents: TimedEvent[] = [];
  let excludedEventCount = 0;

  function commitEvent(timedEvent: TimedEvent) {
    const event = Object.assign(timedEvent, {utcOffsetMinutes: utcOffsetBySessionId.get(timedEvent.sessionId) ?? 0});
    const dayNumber = getLocalDayNumber(event);
    if (event.maxDb > (loudestEventByDay.get(dayNumber)?.maxDb ?? 0)) loudestEventByDay.set(dayNumber, event);
    if (event.maxDb > (worstEvents[WORST_EVENT_COUNT - 1]?.maxDb ?? 0)) {
      worstEvents.splice(worstEvents.filter(({maxDb}) => maxDb >= event.maxDb).length, 0, event);
      worstEvents.splice(WORST_EVENT_COUNT);
    }
    events.push(event);
    onEvent(event);
  }

  return {
    addSession(session: ReportSession, sessionEvents: TimedEvent[]) {
      utcOffsetBySessionId.set(session.id, session.utcOffsetMinutes);
      pendingEvents = joinEvents(pendingEvents.concat(sessionEvents));
      pendingExcludedEvents = joinEvents(pendingExcludedEvents.concat(sessionEvents), {isExcluded: true});
    },

    commitEvents(nextStartedAt: number) {
      takeClosedEvents(pendingEvents, nextStartedAt).forEach(commitEvent);
      excludedEventCount += takeClosedEvents(pendingExcludedEvents, nextStartedAt).length;
    },

    getSummary: () => ({events, worstEvents, excludedEventCount, dailyLoudestEvents: [...loudestEventByDay.values()]}),
  };
}
