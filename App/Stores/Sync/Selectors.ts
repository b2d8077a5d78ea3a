import type {RootState} from '..';
import {selectNetworkStatus} from '../Runtime/Selectors';
import {selectSettings} from '../Settings/Selectors';

export const selectSyncState = (state: RootState) => state.sync;

export const selectHasUnsyncedData = ({sync: {summary}}: RootState) =>
  summary.pendingCount + summary.rejectedCount + summary.pendingRecordingCount + summary.overQuotaCount > 0;

export const selectCanUploadLargeRecordings = (state: RootState) =>
  selectNetworkStatus(state).isUnmetered || selectSettings(state).isMeteredUploadAllowed;

/** False during a routine check for changes, so that History does not shift each time the app opens. */
export function selectIsSyncIncomplete(state: RootState) {
  const {progress, errorMessage, summary} = state.sync;
  const isTransferring = progress !== null && (progress.phase !== 'checking' || summary.lastSyncedAt === null);
  return isTransferring || errorMessage !== null || selectHasUnsyncedData(state);
}
