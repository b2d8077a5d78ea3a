import type * as Keychain from 'react-native-keychain';

import type {KeystoreService} from '../KeystoreService';

/** Each secret is its own keychain service. */
export function createNativeKeystore(keychain: typeof Keychain): KeystoreService {
  return {
    async getSecret(name) {
      const credentials = await keychain.getGenericPassword({service: name});
      return credentials ? credentials.password : null;
    },

    async setSecret(name, value) {
      const result = await keychain.setGenericPassword(name, value, {
        service: name,
        // Readable while the screen is locked, and never restored to another phone.
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`The keystore did not store ${name}`);
    },

    async removeSecret(name) {
      await keychain.resetGenericPassword({service: name});
    },
  };
}
