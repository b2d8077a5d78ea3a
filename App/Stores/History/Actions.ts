import {createAction} from '@reduxjs/toolkit';

import type {Session} from '../../Models/Session';
import type {SessionFilter} from '../../Services/Storage/SessionQueries';

export const loadHistory = createAction('history/loadHistory');
export const loadNextHistoryPage = createAction('history/loadNextHistoryPage');
export const setHistorySessions = createAction<Session[]>('history/setHistorySessions');
export const setHistoryFailure = createAction('history/setHistoryFailure');
export const setHistoryFilter = createAction<SessionFilter>('history/setHistoryFilter');

/** Enters selection mode with exactly these sessions selected. */
export const startSelection = createAction<string[]>('history/startSelection');
export const endSelection = createAction('history/endSelection');
/** Selects the sessions, or deselects them when all are selected already. */
export const toggleSessions = createAction<string[]>('history/toggleSessions');
export const toggleNight = createAction<string>('history/toggleNight');
export const selectAllMatches = createAction('history/selectAllMatches');
/** Deselects every session that no longer matches the filter or was deleted. */
export const setMatchingSessionIds = createAction<{sessionIds: string[]; shouldSelectAll: boolean}>(
  'history/setMatchingSessionIds',
);
