import {createReducer} from '@reduxjs/toolkit';

export const moderationReducer = createReducer({}, builder => builder);
