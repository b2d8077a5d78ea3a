import {createAction} from '@reduxjs/toolkit';

import type {DataExportFailure} from './InitialState';

interface DataExportOptions {
  includesAudio: boolean;
  includesServerData: boolean;
}

/** Asks about audio when there is any, and otherwise starts the export. */
export const openDataExport = createAction('dataExport/openDataExport');
export const showDataExportOptions = createAction<{audioByteLength: number}>('dataExport/showDataExportOptions');
export const startDataExport = createAction<DataExportOptions>('dataExport/startDataExport');
export const setDataExportProgress = createAction<number>('dataExport/setDataExportProgress');
export const setDataExportFailure = createAction<DataExportFailure>('dataExport/setDataExportFailure');
/** Also cancels a running export. */
export const closeDataExport = createAction('dataExport/closeDataExport');
