import type * as Permissions from 'react-native-permissions';

import type {PermissionName, PermissionService, PermissionStatus} from '../PermissionService';
import type {PhonePlatform} from './NativeLibrary';

const SYSTEM_PERMISSIONS: Record<PhonePlatform, Record<PermissionName, Permissions.Permission[]>> = {
  android: {
    microphone: ['android.permission.RECORD_AUDIO'],
    // Android 12 and later ignore a request for the fine permission alone.
    location: ['android.permission.ACCESS_FINE_LOCATION', 'android.permission.ACCESS_COARSE_LOCATION'],
  },
  ios: {microphone: ['ios.permission.MICROPHONE'], location: ['ios.permission.LOCATION_WHEN_IN_USE']},
};

function combineStatuses(statusByPermission: Record<string, Permissions.PermissionStatus>): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes('granted') || statuses.includes('limited')) return 'granted';
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

export function createNativePermissions(permissions: typeof Permissions, platform: PhonePlatform): PermissionService {
  const systemPermissions = SYSTEM_PERMISSIONS[platform];
  return {
    checkPermission: async name => combineStatuses(await permissions.checkMultiple(systemPermissions[name])),
    requestPermission: async name => combineStatuses(await permissions.requestMultiple(systemPermissions[name])),
    openSettings: () => permissions.openSettings('application'),
  };
}
