import {createReducer} from '@reduxjs/toolkit';

export const postDetailReducer = createReducer({}, builder => builder);
