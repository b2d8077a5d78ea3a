import {createReducer} from '@reduxjs/toolkit';

export const feedReducer = createReducer({}, builder => builder);
