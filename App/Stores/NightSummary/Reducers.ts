import {createReducer} from '@reduxjs/toolkit';

import {closeNightSummary, openNightSummary, setNight, setNightFailure} from './Actions';
import {initialNightSummaryState} from './InitialState';

export const nightSummaryReducer = createReducer(initialNightSummaryState, builder =>
  builder
    .addCase(openNightSummary, (state, {payload: nightId}) => {
      if (state.nightId !== nightId) state.night = null;
      state.nightId = nightId;
      state.hasFailed = false;
    })
    .addCase(closeNightSummary, (state, {payload}) => (state.nightId === payload ? initialNightSummaryState : state))
    .addCase(setNight, (state, {payload}) => {
      state.night = payload;
      state.hasFailed = false;
    })
    .addCase(setNightFailure, state => {
      state.hasFailed = true;
    }),
);
