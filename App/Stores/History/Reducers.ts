import {createReducer, original} from '@reduxjs/toolkit';

import {extendList, markListFailed, markListLoading} from '../../Models/LocalList';
import {
  endSelection,
  loadHistory,
  loadNextHistoryPage,
  setHistoryFailure,
  setHistoryFilter,
  setHistorySessions,
  setMatchingSessionIds,
  startSelection,
  toggleSessions,
} from './Actions';
import {initialHistoryState, type HistorySelection} from './InitialState';

/** Reads the original, since each access to a draft of thousands of IDs goes through a proxy. */
const getSelectedIds = (selection: HistorySelection) => new Set(original(selection)?.sessionIds);

export const historyReducer = createReducer(initialHistoryState, builder =>
  builder
    .addCase(loadHistory, markListLoading)
    .addCase(loadNextHistoryPage, extendList)
    .addCase(setHistoryFailure, markListFailed)
    .addCase(setHistorySessions, (state, {payload}) => {
      state.status = 'ready';
      state.items = payload;
    })
    .addCase(setHistoryFilter, (state, {payload}) => {
      markListLoading(state);
      state.filter = payload;
    })
    .addCase(startSelection, (state, {payload}) => {
      state.selection = {sessionIds: payload, matchCount: null};
    })
    .addCase(endSelection, state => {
      state.selection = null;
    })
    .addCase(toggleSessions, ({selection}, {payload: sessionIds}) => {
      if (!selection) return;
      const selectedIds = getSelectedIds(selection);
      const shouldDeselect = sessionIds.every(id => selectedIds.has(id));
      sessionIds.forEach(id => (shouldDeselect ? selectedIds.delete(id) : selectedIds.add(id)));
      selection.sessionIds = Array.from(selectedIds);
    })
    .addCase(setMatchingSessionIds, ({selection}, {payload: {sessionIds, shouldSelectAll}}) => {
      if (!selection) return;
      const selectedIds = getSelectedIds(selection);
      selection.sessionIds = shouldSelectAll ? sessionIds : sessionIds.filter(id => selectedIds.has(id));
      selection.matchCount = sessionIds.length;
    }),
);
