import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from '..';
import {countCharacters} from '../../../core/contracts/text';
import {MAX_REPORT_SESSION_COUNT, REPORT_DETAIL_LIMITS, REPORT_DETAIL_NAMES} from '../../../core/report/reportDetails';

export const selectReportDetails = (state: RootState) => state.reports.details;
export const selectReportRange = (state: RootState) => state.reports.range;
export const selectCandidates = (state: RootState) => state.reports.candidates;
export const selectSelectedIds = (state: RootState) => state.reports.selectedIds;
export const selectDeletedCount = (state: RootState) => state.reports.deletedCount;
export const selectPreview = (state: RootState) => state.reports.preview;
export const selectSelectedClipIds = (state: RootState) => state.reports.selectedClipIds;
export const selectActiveExport = (state: RootState) => state.reports.activeExport;
export const selectSavedReports = (state: RootState) => state.reports.savedReports;

/** The selected sessions within the date range. */
export const selectReportSessionIds = createSelector(
  [selectCandidates, selectSelectedIds],
  (candidates, selectedIds) => {
    const selectedIdSet = new Set(selectedIds);
    return Array.isArray(candidates) ? candidates.map(session => session.id).filter(id => selectedIdSet.has(id)) : [];
  },
);

export function selectBuilderViolation(state: RootState) {
  const {range, details} = state.reports;
  const sessionCount = selectReportSessionIds(state).length;
  if (range && range.fromDate > range.toDate) return 'reversedRange';
  if (sessionCount === 0) return 'noSessions';
  if (sessionCount > MAX_REPORT_SESSION_COUNT) return 'tooManySessions';
  return REPORT_DETAIL_NAMES.some(name => countCharacters(details[name]) > REPORT_DETAIL_LIMITS[name])
    ? 'textTooLong'
    : null;
}
