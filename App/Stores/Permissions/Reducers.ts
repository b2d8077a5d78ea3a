import {createReducer} from '@reduxjs/toolkit';

import {setPermissionStatus} from './Actions';
import {initialPermissionsState} from './InitialState';

export const permissionsReducer = createReducer(initialPermissionsState, builder =>
  builder.addCase(setPermissionStatus, (state, {payload}) => {
    state[payload.name] = payload.status;
  }),
);
