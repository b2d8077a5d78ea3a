import {createReducer} from '@reduxjs/toolkit';

export const limitsReducer = createReducer({}, builder => builder);
