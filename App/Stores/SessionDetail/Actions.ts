import {createAction} from '@reduxjs/toolkit';

import type {SessionDetail, SessionDetailState} from './InitialState';

export const openSessionDetail = createAction<string>('sessionDetail/openSessionDetail');
export const closeSessionDetail = createAction<string>('sessionDetail/closeSessionDetail');
export const setSessionDetail = createAction<SessionDetail | null>('sessionDetail/setSessionDetail');
export const setSessionDetailStatus = createAction<SessionDetailState['status']>(
  'sessionDetail/setSessionDetailStatus',
);
export const setNoteEditorStatus = createAction<SessionDetailState['noteEditorStatus']>(
  'sessionDetail/setNoteEditorStatus',
);
export const saveSessionNote = createAction<{sessionId: string; note: string}>('sessionDetail/saveSessionNote');
export const saveReportTag = createAction<{sessionId: string; reportTag: boolean}>('sessionDetail/saveReportTag');
export const requestSessionDeletion = createAction<string>('sessionDetail/requestSessionDeletion');
