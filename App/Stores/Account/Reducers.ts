import {createReducer} from '@reduxjs/toolkit';

import {
  closeAccountDialog,
  openAccountDialog,
  setAccount,
  setAccountError,
  setGuestDataCounts,
  setGuestMoveProgress,
  setRunningOperation,
} from './Actions';
import {initialAccountState} from './InitialState';

export const accountReducer = createReducer(initialAccountState, builder =>
  builder
    .addCase(openAccountDialog, (state, {payload}) => ({...state, dialog: payload, errorMessage: null}))
    .addCase(closeAccountDialog, state => ({...state, dialog: null, errorMessage: null}))
    .addCase(setAccount, (state, {payload}) => {
      state.account = payload;
    })
    .addCase(setRunningOperation, (state, {payload}) => {
      state.runningOperation = payload;
      state.guestMoveProgress = 0;
      if (payload) state.errorMessage = null;
    })
    .addCase(setAccountError, (state, {payload}) => {
      state.errorMessage = payload;
    })
    .addCase(setGuestDataCounts, (state, {payload}) => {
      state.guestDataCounts = payload;
    })
    .addCase(setGuestMoveProgress, (state, {payload}) => {
      state.guestMoveProgress = payload;
    }),
);
