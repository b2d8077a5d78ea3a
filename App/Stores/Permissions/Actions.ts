import {createAction} from '@reduxjs/toolkit';

import type {PermissionName, PermissionStatus} from '../../Services/PermissionService';

export const requestPermission = createAction<PermissionName>('permissions/requestPermission');
export const openSystemSettings = createAction('permissions/openSystemSettings');
/** Asks for the microphone, then leaves onboarding whatever the answer. */
export const completeOnboarding = createAction('permissions/completeOnboarding');
export const setPermissionStatus = createAction<{name: PermissionName; status: PermissionStatus}>(
  'permissions/setPermissionStatus',
);
