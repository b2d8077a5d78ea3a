import {createAction, nanoid} from '@reduxjs/toolkit';

import type {NetworkStatus} from '../../Services/NetworkStatusService';
import type {LaunchStatus, ToastRequest} from './InitialState';

export const retryLaunch = createAction('runtime/retryLaunch');
export const setLaunchStatus = createAction<LaunchStatus>('runtime/setLaunchStatus');
/** Also resets the scope-bound stores, restarts their sagas and closes their screens. */
export const setAccountScope = createAction<string>('runtime/setAccountScope');
export const setNetworkStatus = createAction<NetworkStatus>('runtime/setNetworkStatus');
export const setForeground = createAction<boolean>('runtime/setForeground');
/** Follows each committed change to sessions or diary entries. Lists reload; a `local` change also starts a sync. */
export const notifyDataChange = createAction<{origin: 'local' | 'sync'}>('runtime/notifyDataChange');
export const showToast = createAction('runtime/showToast', (request: ToastRequest) => ({
  payload: {...request, id: nanoid()},
}));
export const dismissToast = createAction<string>('runtime/dismissToast');
