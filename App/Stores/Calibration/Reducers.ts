import {createReducer} from '@reduxjs/toolkit';

export const calibrationReducer = createReducer({}, builder => builder);
