import {createAction} from '@reduxjs/toolkit';

import type {SyncProgress, SyncSummary} from '../../Models/SyncStatus';

/** The user's request. Unlike an automatic sync, it also retries what the server refused. */
export const requestSync = createAction('sync/requestSync');

export const setSyncProgress = createAction<SyncProgress>('sync/setSyncProgress');
export const setSyncSummary = createAction<SyncSummary>('sync/setSyncSummary');
export const finishSync = createAction<{errorMessage: string | null}>('sync/finishSync');
