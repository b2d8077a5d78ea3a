import type * as Permissions from 'react-native-permissions';

import type {Services} from '..';
import type {PushService} from '../PushService';

const TOKEN_STORAGE_KEY = 'pushToken';

/**
 * The permission is the system's. No push vendor is linked, so the token is a random ID of this installation and no
 * message arrives; a vendor's SDK would supply `register` and `onMessage`.
 */
export function createNativePush(
  permissions: typeof Permissions,
  {keyValueStorage, crypto}: Pick<Services, 'keyValueStorage' | 'crypto'>,
): PushService {
  return {
    requestPermission: async () => (await permissions.requestNotifications(['alert', 'sound'])).status === 'granted',

    async register() {
      const token = (await keyValueStorage.getItem(TOKEN_STORAGE_KEY)) ?? crypto.createUuid();
      await keyValueStorage.setItem(TOKEN_STORAGE_KEY, token);
      return token;
    },

    onMessage: () => () => undefined,
  };
}
