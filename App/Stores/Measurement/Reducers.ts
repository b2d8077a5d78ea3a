import {createReducer} from '@reduxjs/toolkit';

export const measurementReducer = createReducer({}, builder => builder);
