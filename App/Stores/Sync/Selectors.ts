import type {RootState} from '..';
import {selectNetworkStatus} from '../Runtime/Selectors';
import {selectSettings} from '../Settings/Selectors';

export const selectSyncState = (state: RootState) => state.sync;

export const selectHasUnsyncedData = ({sync: {summary}}: RootState) =>
  summary.pendingCount + summary.rejectedCount + summary.pendingRecordingCount + summary.overQuotaCount > 0;

export const selectCanUploadLargeRecordings = (state: RootState) =>
  selectNetworkStatus(state).isUnmetered || selectSettings(state).isMeteredUploadAllowed;
