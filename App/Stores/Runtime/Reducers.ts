import {createReducer} from '@reduxjs/toolkit';

import {dismissToast, setAccountScope, setForeground, setLaunchStatus, setNetworkStatus, showToast} from './Actions';
import {initialRuntimeState} from './InitialState';

export const runtimeReducer = createReducer(initialRuntimeState, builder =>
  builder
    .addCase(setLaunchStatus, (state, {payload}) => {
      state.launchStatus = payload;
    })
    .addCase(setAccountScope, (state, {payload}) => {
      state.accountScope = payload;
    })
    .addCase(setNetworkStatus, (state, {payload}) => {
      state.networkStatus = payload;
    })
    .addCase(setForeground, (state, {payload}) => {
      state.isForeground = payload;
    })
    .addCase(showToast, (state, {payload}) => {
      state.toast = payload;
    })
    .addCase(dismissToast, (state, {payload: toastId}) => {
      if (state.toast?.id === toastId) state.toast = null;
    }),
);
