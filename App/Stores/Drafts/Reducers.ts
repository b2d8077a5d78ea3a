import {createReducer} from '@reduxjs/toolkit';

export const draftsReducer = createReducer({}, builder => builder);
