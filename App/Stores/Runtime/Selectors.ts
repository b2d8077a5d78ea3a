import type {RootState} from '..';

export const selectLaunchStatus = (state: RootState) => state.runtime.launchStatus;
export const selectAccountScope = (state: RootState) => state.runtime.accountScope;
export const selectNetworkStatus = (state: RootState) => state.runtime.networkStatus;
export const selectIsOnline = (state: RootState) => state.runtime.networkStatus.isOnline;
export const selectIsForeground = (state: RootState) => state.runtime.isForeground;
/** A toast raised in the background waits until the user returns. */
export const selectVisibleToast = (state: RootState) => (state.runtime.isForeground ? state.runtime.toast : null);
