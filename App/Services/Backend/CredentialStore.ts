import type {Services} from '..';
import type {AuthResponse} from '../../../core/contracts/auth';
import {createTaskQueue} from '../../Helpers/TaskQueue';
import {ScopeKeyError} from '../Storage/ScopeKey';

const SECRET_NAME = 'credentials';
const INSTALLATION_MARKER_KEY = 'isInstalled';

/** The signed-in account and its tokens, kept in the keystore. Writes run in call order. */
export function createCredentialStore({keystore, keyValueStorage}: Pick<Services, 'keystore' | 'keyValueStorage'>) {
  let credentials: AuthResponse | null = null;
  const enqueueTask = createTaskQueue();

  const writeCredentials = (nextCredentials: AuthResponse | null, canWrite = () => true) =>
    enqueueTask(async () => {
      if (!canWrite()) return;
      if (nextCredentials) await keystore.setSecret(SECRET_NAME, JSON.stringify(nextCredentials));
      else await keystore.removeSecret(SECRET_NAME);
      credentials = nextCredentials;
    });

  return {
    async loadCredentials(): Promise<AuthResponse | null> {
      // The iOS keychain outlives the app, while key-value storage is removed with it.
      if ((await keyValueStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
        await writeCredentials(null);
        await keyValueStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
      }
      const secret = await keystore.getSecret(SECRET_NAME).catch((error: unknown) => {
        throw new ScopeKeyError(`Cannot load ${SECRET_NAME}: ${String(error)}`);
      });
      credentials = secret === null ? null : (JSON.parse(secret) as AuthResponse);
      return credentials;
    },

    /** Null unless `accountScope` is the signed-in account. */
    getCredentials: (accountScope: string) => (credentials?.account.hashedUserId === accountScope ? credentials : null),

    saveCredentials: (nextCredentials: AuthResponse) => writeCredentials(nextCredentials),

    /** Does nothing when a sign-out or sign-in has replaced `expectedCredentials` in the meantime. */
    replaceCredentials: (expectedCredentials: AuthResponse, nextCredentials: AuthResponse) =>
      writeCredentials(nextCredentials, () => credentials === expectedCredentials),

    removeCredentials: (accountScope: string) =>
      writeCredentials(null, () => credentials?.account.hashedUserId === accountScope),
  };
}
