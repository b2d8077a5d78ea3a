import {DEFAULT_EVENT_THRESHOLD_DB} from '../../../core/acoustics/events';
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
  /** The night whose summary has not been opened. The system may end the process before the user wakes. */
  unseenNight: {nightId: string; accountScope: string} | null;
  nightEndMinuteOfDay: number;
}

export const initialSettingsState: SettingsState = {
  hasCompletedOnboarding: false,
  refusedPermissions: [],
  isAudioRecordingEnabled: false,
  hasSeenRecordingNotice: false,
  hasSeenShareNotice: false,
  areNotificationsEnabled: false,
  isMeteredUploadAllowed: false,
  eventThresholdDb: DEFAULT_EVENT_THRESHOLD_DB,
  unseenNight: null,
  nightEndMinuteOfDay: 7 * 60,
};
