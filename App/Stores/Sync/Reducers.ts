import {createReducer} from '@reduxjs/toolkit';

export const syncReducer = createReducer({}, builder => builder);
