import {useAppSelector} from '../../Stores/Hooks';
import {formatByteLength} from '../../Helpers/ByteFormatting';
import {i18n} from '../../Localization';
import type {SyncProgress} from '../../Models/SyncStatus';
import {selectIsOnline} from '../../Stores/Runtime/Selectors';
import {selectCanUploadLargeRecordings, selectSyncState} from '../../Stores/Sync/Selectors';
import type {IconName} from '../../Components/Icon';

const COUNTS_BY_PRIORITY = [
  'pendingCount',
  'overQuotaCount',
  'rejectedCount',
  'pendingRecordingCount',
  'deferredRecordingCount',
] as const;

interface SyncStatusDescription {
  icon: IconName;
  /** The progress, or the first non-zero count by priority. */
  message: string;
  /** Why the sync has stopped. */
  cause?: string;
  /** The other non-zero counts. */
  details?: string[];
  /** 0 to 1, for a transfer of known size. */
  fraction?: number;
  /** The user can ask for another attempt. */
  hasFailed?: boolean;
}

function describeProgress({phase, completedCount, totalCount}: SyncProgress): SyncStatusDescription {
  const count = totalCount === null ? completedCount : totalCount - completedCount;
  const message =
    phase === 'uploading'
      ? i18n.t('sync.uploading', {size: formatByteLength(count)})
      : i18n.t(`sync.${phase}`, {count});
  return {icon: 'cloud-sync-outline', message, fraction: totalCount ? completedCount / totalCount : undefined};
}

export function useSyncStatus(): SyncStatusDescription {
  const {progress, errorMessage, summary} = useAppSelector(selectSyncState);
  const isOnline = useAppSelector(selectIsOnline);
  const canUploadLargeRecordings = useAppSelector(selectCanUploadLargeRecordings);
  if (progress) return describeProgress(progress);

  const deferredRecordingCount = canUploadLargeRecordings ? 0 : summary.largeRecordingCount;
  const counts = {
    ...summary,
    deferredRecordingCount,
    pendingRecordingCount: summary.pendingRecordingCount - deferredRecordingCount,
  };
  const countMessages: string[] = COUNTS_BY_PRIORITY.filter(name => counts[name] > 0).map(name =>
    i18n.t(`sync.${name}`, {count: counts[name]}),
  );
  const cause = isOnline ? (errorMessage ?? undefined) : i18n.t('sync.offline');
  if (countMessages.length === 0 && !cause) {
    if (summary.lastSyncedAt === null) return {icon: 'cloud-sync-outline', message: i18n.t('sync.checking')};
    return {icon: 'cloud-check-outline', message: i18n.t('sync.synced')};
  }

  const [message = i18n.t('sync.paused'), ...details] = countMessages;
  if (summary.overQuotaCount > 0) details.push(i18n.t('sync.overQuotaAdvice'));
  if (!isOnline) return {icon: 'cloud-off-outline', message, cause, details};
  const hasFailed = errorMessage !== null || summary.rejectedCount + summary.overQuotaCount > 0;
  return {icon: hasFailed ? 'cloud-alert-outline' : 'cloud-upload-outline', message, cause, details, hasFailed};
}
