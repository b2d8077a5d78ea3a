import {createReducer} from '@reduxjs/toolkit';

export const nightSummaryReducer = createReducer({}, builder => builder);
