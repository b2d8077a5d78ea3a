import {createReducer} from '@reduxjs/toolkit';

import {finishSync, setSyncProgress, setSyncSummary} from './Actions';
import {initialSyncState} from './InitialState';

export const syncReducer = createReducer(initialSyncState, builder =>
  builder
    .addCase(setSyncProgress, (state, {payload}) => ({...state, progress: payload}))
    .addCase(setSyncSummary, (state, {payload}) => ({...state, summary: payload}))
    .addCase(finishSync, (state, {payload}) => ({...state, ...payload, progress: null})),
);
