import type {SyncProgress, SyncSummary} from '../../Models/SyncStatus';

interface SyncStoreState {
  /** Null unless a sync is running. */
  progress: SyncProgress | null;
  /** Why the last sync stopped early. */
  errorMessage: string | null;
  summary: SyncSummary;
}

export const initialSyncState: SyncStoreState = {
  progress: null,
  errorMessage: null,
  summary: {
    pendingCount: 0,
    rejectedCount: 0,
    pendingRecordingCount: 0,
    largeRecordingCount: 0,
    overQuotaCount: 0,
    lastSyncedAt: null,
  },
};
