import type {RootState} from '..';
import type {PermissionName} from '../../Services/PermissionService';

export const selectPermissionStatus = (state: RootState, name: PermissionName) => state.permissions[name];
