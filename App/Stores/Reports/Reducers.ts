import {createReducer, freeze} from '@reduxjs/toolkit';

import {
  closePreview,
  openReportBuilder,
  removeDeletedSessions,
  setActiveExport,
  setCandidates,
  setPreview,
  setReportRange,
  setSavedReports,
  setSelectedClipIds,
  setSelectedIds,
  updateReportDetails,
} from './Actions';
import {initialReportsState} from './InitialState';

const DEFAULT_CLIP_COUNT = 5;

// A shallow `freeze` stops Immer from walking thousands of sessions and events.
export const reportsReducer = createReducer(initialReportsState, builder =>
  builder
    .addCase(openReportBuilder, (state, {payload: selectedIds}) => ({
      ...state,
      selectedIds,
      range: null,
      candidates: 'loading',
      deletedCount: 0,
    }))
    .addCase(setReportRange, (state, {payload}) => {
      state.range = payload;
    })
    .addCase(setCandidates, (state, {payload}) => {
      state.candidates = freeze(payload);
    })
    .addCase(setSelectedIds, (state, {payload}) => {
      state.selectedIds = freeze(payload);
    })
    .addCase(removeDeletedSessions, (state, {payload}) => {
      const deletedIds = new Set(payload);
      const remainingIds = state.selectedIds.filter(id => !deletedIds.has(id));
      state.deletedCount += state.selectedIds.length - remainingIds.length;
      state.selectedIds = remainingIds;
    })
    .addCase(updateReportDetails, (state, {payload}) => {
      Object.assign(state.details, payload);
    })
    .addCase(setPreview, (state, {payload}) => {
      state.preview = freeze(payload);
      if (payload.status !== 'ready') return;
      state.selectedClipIds = payload.analysis.clipCandidates.slice(0, DEFAULT_CLIP_COUNT).map(clip => clip.id);
    })
    .addCase(closePreview, state => {
      state.preview = initialReportsState.preview;
    })
    .addCase(setSelectedClipIds, (state, {payload}) => {
      state.selectedClipIds = payload;
    })
    .addCase(setActiveExport, (state, {payload}) => {
      state.activeExport = payload;
    })
    .addCase(setSavedReports, (state, {payload}) => {
      state.savedReports = freeze(payload);
    }),
);
