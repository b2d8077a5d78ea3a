import {createAction} from '@reduxjs/toolkit';

import type {CustomLimits, LimitProfileId} from '../../../core/report/limits/limitProfiles';

export const setSelectedProfileIds = createAction<LimitProfileId[]>('limits/setSelectedProfileIds');
export const applyCountryDefault = createAction<string>('limits/applyCountryDefault');
export const updateCustomLimits = createAction<Partial<CustomLimits>>('limits/updateCustomLimits');
