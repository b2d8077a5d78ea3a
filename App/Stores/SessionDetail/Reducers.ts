import {createReducer} from '@reduxjs/toolkit';

import {
  closeSessionDetail,
  openSessionDetail,
  setNoteEditorStatus,
  setSessionDetail,
  setSessionDetailStatus,
} from './Actions';
import {initialSessionDetailState} from './InitialState';

export const sessionDetailReducer = createReducer(initialSessionDetailState, builder =>
  builder
    .addCase(openSessionDetail, (state, {payload: sessionId}) =>
      state.sessionId === sessionId && state.status === 'ready' ? state : {...initialSessionDetailState, sessionId},
    )
    .addCase(closeSessionDetail, (state, {payload}) =>
      state.sessionId === payload ? initialSessionDetailState : state,
    )
    .addCase(setSessionDetail, (state, {payload}) => {
      // The screen keeps its content while it closes after a deletion.
      if (state.status === 'deleting') return;
      state.status = payload ? 'ready' : 'absent';
      state.detail = payload;
    })
    .addCase(setSessionDetailStatus, (state, {payload}) => {
      state.status = payload;
    })
    .addCase(setNoteEditorStatus, (state, {payload}) => {
      state.noteEditorStatus = payload;
    }),
);
