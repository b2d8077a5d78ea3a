import type {UnknownAction} from '@reduxjs/toolkit';

import type {NetworkStatus} from '../../Services/NetworkStatusService';
import {GUEST_SCOPE} from '../../Services/Storage/ScopeStorage';
import type {ToastSeverity} from '../../Components/Toast';

export interface ToastRequest {
  severity: ToastSeverity;
  message: string;
  /** Dispatched when the user taps the toast. */
  pressAction?: UnknownAction;
}

export type LaunchStatus = 'loading' | 'ready' | 'key_unreadable' | 'storage_failed';

interface RuntimeState {
  launchStatus: LaunchStatus;
  accountScope: string;
  networkStatus: NetworkStatus;
  isForeground: boolean;
  toast: (ToastRequest & {id: string}) | null;
}

export const initialRuntimeState: RuntimeState = {
  launchStatus: 'loading',
  accountScope: GUEST_SCOPE,
  networkStatus: {isOnline: true, isUnmetered: false},
  isForeground: true,
  toast: null,
};
