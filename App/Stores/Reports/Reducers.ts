import {createReducer} from '@reduxjs/toolkit';

export const reportsReducer = createReducer({}, builder => builder);
