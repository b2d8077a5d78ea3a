import type {PermissionName, PermissionStatus} from '../../Services/PermissionService';

/** Here `blocked` covers every refusal, and `denied` means that the user has not been asked. */
export const initialPermissionsState: Record<PermissionName, PermissionStatus> = {
  microphone: 'denied',
  location: 'denied',
};
