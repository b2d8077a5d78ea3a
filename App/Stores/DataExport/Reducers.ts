import {createReducer} from '@reduxjs/toolkit';

export const dataExportReducer = createReducer({}, builder => builder);
