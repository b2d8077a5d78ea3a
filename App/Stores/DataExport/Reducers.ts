import {createReducer} from '@reduxjs/toolkit';

import {
  closeDataExport,
  setDataExportFailure,
  setDataExportProgress,
  showDataExportOptions,
  startDataExport,
} from './Actions';
import {initialDataExportState} from './InitialState';

export const dataExportReducer = createReducer(initialDataExportState, builder =>
  builder
    .addCase(showDataExportOptions, (state, {payload}) => ({...state, ...payload, status: 'choosing'}))
    .addCase(startDataExport, state => ({...state, status: 'exporting', failure: null}))
    .addCase(setDataExportProgress, (state, {payload: progress}) => ({...state, progress}))
    .addCase(setDataExportFailure, (state, {payload: failure}) => ({
      ...state,
      status: 'choosing',
      progress: 0,
      failure,
    }))
    .addCase(closeDataExport, () => initialDataExportState),
);
