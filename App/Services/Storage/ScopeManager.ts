import type {Services} from '..';
import {recoverSessions} from './CheckpointRepository';
import {createDatabase} from './Database';
import {migrateDatabase} from './Migrations';
import {getScopeKeyName, loadScopeKey} from './ScopeKey';
import type {ScopeStorage} from './ScopeStorage';

const ACCOUNT_SCOPE_PATTERN = /^(guest|[0-9a-f]{64})$/;

type StorageServices = Pick<Services, 'crypto' | 'databaseDriver' | 'fileSystem' | 'keystore'>;

export interface ScopeManager {
  /** The first call for a scope migrates and recovers it. It then stays open: a measurement may still write to it. */
  openScope(accountScope: string): Promise<ScopeStorage>;
  /** Deletes the scope's database, files and key. Safe to repeat after a crash. */
  wipeScope(accountScope: string): Promise<void>;
}

export function createScopeManager(
  services: StorageServices,
  onRecovery?: (sessionCount: number) => void,
): ScopeManager {
  const {crypto, databaseDriver, fileSystem, keystore} = services;
  const storageByScope = new Map<string, Promise<ScopeStorage>>();

  function getLocation(accountScope: string) {
    if (!ACCOUNT_SCOPE_PATTERN.test(accountScope)) {
      throw new RangeError(`accountScope must be "guest" or a SHA-256 hex digest, received ${accountScope}`);
    }
    return {directory: `${fileSystem.documentDirectory}/scopes/${accountScope}`, name: `${accountScope}.db`};
  }

  async function createStorage(accountScope: string): Promise<ScopeStorage> {
    const location = getLocation(accountScope);
    const keyHex = await loadScopeKey(services, accountScope, await databaseDriver.hasDatabase(location));
    await fileSystem.createDirectory(location.directory);
    const connection = await databaseDriver.openDatabase(location, keyHex);
    const database = createDatabase(connection);
    try {
      if (!connection.isEncrypted) throw new Error(`Database ${location.name} is not encrypted`);
      await migrateDatabase(database);
    } catch (error) {
      await database.close();
      throw error;
    }
    const storage = {accountScope, directory: location.directory, database, fileSystem, crypto};
    try {
      const sessionCount = await recoverSessions(storage);
      if (sessionCount > 0) onRecovery?.(sessionCount);
    } catch (error) {
      // On a full disk the checkpoints remain for the next launch, and the user can still delete sessions.
      console.warn(`Cannot recover the sessions of ${location.name}`, error);
    }
    return storage;
  }

  return {
    openScope(accountScope) {
      let storage = storageByScope.get(accountScope);
      if (!storage) {
        storage = createStorage(accountScope);
        storageByScope.set(accountScope, storage);
        storage.catch(() => storageByScope.delete(accountScope));
      }
      return storage;
    },

    async wipeScope(accountScope) {
      const location = getLocation(accountScope);
      const storage = await storageByScope.get(accountScope)?.catch(() => undefined);
      try {
        await storage?.database.close();
        // The key is removed last: a database without its key would refuse to open.
        await databaseDriver.deleteDatabase(location);
        await fileSystem.removePath(location.directory);
        await keystore.removeSecret(getScopeKeyName(accountScope));
      } finally {
        storageByScope.delete(accountScope);
      }
    },
  };
}
