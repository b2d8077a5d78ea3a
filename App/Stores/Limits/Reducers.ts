import {createReducer} from '@reduxjs/toolkit';

import {applyCountryDefault, setSelectedProfileIds, updateCustomLimits} from './Actions';
import {initialLimitsState} from './InitialState';

export const limitsReducer = createReducer(initialLimitsState, builder =>
  builder
    .addCase(applyCountryDefault, (state, {payload: countryCode}) => {
      state.selectedProfileIds ??= countryCode === 'KR' ? ['who1999', 'korea2023'] : ['who1999'];
    })
    .addCase(setSelectedProfileIds, (state, {payload}) => {
      state.selectedProfileIds = payload;
    })
    .addCase(updateCustomLimits, (state, {payload}) => {
      Object.assign(state.customLimits, payload);
    }),
);
