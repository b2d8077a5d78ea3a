import {createReducer} from '@reduxjs/toolkit';

export const noiseMapReducer = createReducer({}, builder => builder);
