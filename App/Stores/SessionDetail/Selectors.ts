import {createSelector, lruMemoize} from '@reduxjs/toolkit';

import type {RootState} from '..';
import {createSessionEventFinder, type TimedEvent} from '../../../core/acoustics/eventTimeline';
import {initialSessionDetailState} from './InitialState';

export const selectEventThresholdDb = (state: RootState) => state.settings.eventThresholdDb;

export const selectOpenSessionId = (state: RootState) => state.sessionDetail.sessionId;

export const selectSessionDetailState = ({sessionDetail}: RootState, sessionId: string) =>
  sessionDetail.sessionId === sessionId ? sessionDetail : initialSessionDetailState;

export const selectSessionEvents = createSelector(
  [(state: RootState) => state.sessionDetail.detail, selectEventThresholdDb],
  (detail, thresholdDb): TimedEvent[] => {
    if (!detail) return [];
    const findSessionEvents = createSessionEventFinder(thresholdDb);
    for (const {session, series} of detail.precedingSessions) findSessionEvents(session, series, []);
    return findSessionEvents(detail.session, detail.series, detail.diaryEntries);
  },
  {memoize: lruMemoize},
);
