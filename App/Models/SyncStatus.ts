export interface SyncProgress {
  phase: 'checking' | 'sending' | 'receiving' | 'uploading';
  /** Bytes while `uploading`; otherwise records. */
  completedCount: number;
  /** Null when unknown. */
  totalCount: number | null;
}

export interface SyncSummary {
  pendingCount: number;
  /** Records and recordings that the server refused or that could not be read. */
  rejectedCount: number;
  pendingRecordingCount: number;
  /** The pending recordings that wait for Wi-Fi by default. */
  largeRecordingCount: number;
  overQuotaCount: number;
  lastSyncedAt: number | null;
}
