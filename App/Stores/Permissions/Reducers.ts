import {createReducer} from '@reduxjs/toolkit';

export const permissionsReducer = createReducer({}, builder => builder);
