import {createReducer} from '@reduxjs/toolkit';

import {setSharingFailure, setSharingQueue} from './Actions';
import {initialMapSharingState} from './InitialState';

export const mapSharingReducer = createReducer(initialMapSharingState, builder =>
  builder
    .addCase(setSharingQueue, (state, {payload}) => ({...state, ...payload}))
    .addCase(setSharingFailure, (state, {payload}) => {
      state.failureMessage = payload;
    }),
);
