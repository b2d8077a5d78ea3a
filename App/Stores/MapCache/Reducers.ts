import {createReducer} from '@reduxjs/toolkit';

export const mapCacheReducer = createReducer({}, builder => builder);
