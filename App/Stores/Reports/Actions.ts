import {createAction} from '@reduxjs/toolkit';

import type {ReportDetails} from '../../../core/report/reportDetails';
import type {DateRange, Report} from '../../Models/Report';
import type {ExportFormat, ReportPreview, ReportsState} from './InitialState';

export const openReportBuilder = createAction<string[]>('reports/openReportBuilder');
export const setReportRange = createAction<DateRange>('reports/setReportRange');
export const setCandidates = createAction<ReportsState['candidates']>('reports/setCandidates');
export const setSelectedIds = createAction<string[]>('reports/setSelectedIds');
export const removeDeletedSessions = createAction<string[]>('reports/removeDeletedSessions');
export const updateReportDetails = createAction<Partial<ReportDetails>>('reports/updateReportDetails');

export const openPreview = createAction('reports/openPreview');
export const closePreview = createAction('reports/closePreview');
export const setPreview = createAction<ReportPreview>('reports/setPreview');
export const setSelectedClipIds = createAction<string[]>('reports/setSelectedClipIds');

export const exportReport = createAction<ExportFormat>('reports/exportReport');
export const cancelExport = createAction('reports/cancelExport');
export const setActiveExport = createAction<ReportsState['activeExport']>('reports/setActiveExport');

export const loadSavedReports = createAction('reports/loadSavedReports');
export const setSavedReports = createAction<ReportsState['savedReports']>('reports/setSavedReports');
export const shareSavedReport = createAction<Report>('reports/shareSavedReport');
export const deleteSavedReport = createAction<string>('reports/deleteSavedReport');
