import type {PermissionName} from '../../Services/PermissionService';

/** Persisted without encryption, and common to all account scopes. */
export interface SettingsState {
  hasCompletedOnboarding: boolean;
  /** Android reports a permanent refusal only when it happens. */
  refusedPermissions: PermissionName[];
  isAudioRecordingEnabled: boolean;
  hasSeenRecordingNotice: boolean;
  hasSeenShareNotice: boolean;
  areNotificationsEnabled: boolean;
  isMeteredUploadAllowed: boolean;
  eventThresholdDb: number;
}

export const initialSettingsState: SettingsState = {
  hasCompletedOnboarding: false,
  refusedPermissions: [],
  isAudioRecordingEnabled: false,
  hasSeenRecordingNotice: false,
  hasSeenShareNotice: false,
  areNotificationsEnabled: false,
  isMeteredUploadAllowed: false,
  eventThresholdDb: 10,
};
