import {createReducer} from '@reduxjs/toolkit';

export const historyReducer = createReducer({}, builder => builder);
