import {createAction} from '@reduxjs/toolkit';

import type {Night} from './InitialState';

export const openNightSummary = createAction<string>('nightSummary/openNightSummary');
export const closeNightSummary = createAction<string>('nightSummary/closeNightSummary');
export const setNight = createAction<Night>('nightSummary/setNight');
export const setNightFailure = createAction('nightSummary/setNightFailure');
