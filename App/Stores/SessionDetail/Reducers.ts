import {createReducer} from '@reduxjs/toolkit';

export const sessionDetailReducer = createReducer({}, builder => builder);
