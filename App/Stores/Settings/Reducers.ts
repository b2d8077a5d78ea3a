import {createReducer} from '@reduxjs/toolkit';

import {updateSettings} from './Actions';
import {initialSettingsState} from './InitialState';

export const settingsReducer = createReducer(initialSettingsState, builder =>
  builder.addCase(updateSettings, (state, {payload}) => ({...state, ...payload})),
);
