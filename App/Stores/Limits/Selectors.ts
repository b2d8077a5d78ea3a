import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from '..';
import {createCustomProfile, KOREA_PROFILE, WHO_PROFILE} from '../../../core/report/limits/limitProfiles';

export const selectCustomLimits = (state: RootState) => state.limits.customLimits;

export const selectAvailableProfiles = createSelector([selectCustomLimits], customLimits => [
  WHO_PROFILE,
  KOREA_PROFILE,
  createCustomProfile(customLimits),
]);

export const selectLimitProfiles = createSelector(
  [selectAvailableProfiles, (state: RootState) => state.limits.selectedProfileIds],
  (profiles, selectedProfileIds) => profiles.filter(profile => selectedProfileIds?.includes(profile.id)),
);
