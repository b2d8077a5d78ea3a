import {createReducer} from '@reduxjs/toolkit';

export const diaryReducer = createReducer({}, builder => builder);
