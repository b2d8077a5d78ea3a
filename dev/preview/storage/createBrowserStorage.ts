import {wrap} from 'comlink';

import type {Services} from '../../../App/Services';
import type {DatabaseLocation} from '../../../App/Services/DatabaseDriver';
import {simulation} from '../deviceState';
import type {StorageOperations} from './storageWorker';

const SIMULATED_FREE_BYTES = {low: 150e6, full: 0};
const GROWING_STATEMENT = /^\s*(INSERT|UPDATE|REPLACE)\b/i;

const getDatabasePath = ({directory, name}: DatabaseLocation) => `${directory}/${name}`;
const getSecretKey = (name: string) => `keystore:${name}`;

/** A file has one writer at a time and cannot be read meanwhile, so operations run in call order. */
const runExclusively = async <Result>(operation: () => Promise<Result>): Promise<Result> =>
  navigator.locks.request('preview:files', operation);

async function requireFreeSpace<Result>(write: () => Promise<Result>): Promise<Result> {
  if (simulation.getValue().storage === 'full') throw new Error('ENOSPC: no space left on the simulated device');
  return write();
}

/** Files and encrypted SQLite in the origin private file system, through a worker. */
export function createBrowserStorage(): Pick<
  Services,
  'databaseDriver' | 'fileSystem' | 'keystore' | 'keyValueStorage'
> {
  const worker = wrap<StorageOperations>(new Worker(new URL('./storageWorker.ts', import.meta.url), {type: 'module'}));
  const runFileWrite = (write: () => Promise<void>) => requireFreeSpace(() => runExclusively(write));
  return {
    databaseDriver: {
      async openDatabase(location, keyHex) {
        const connection = await worker.openDatabase(getDatabasePath(location), keyHex);
        return {
          isEncrypted: await connection.isEncrypted,
          execute(sql, parameters) {
            const runStatement = () => connection.execute(sql, parameters);
            return GROWING_STATEMENT.test(sql) ? requireFreeSpace(runStatement) : runStatement();
          },
          close: () => connection.close(),
        };
      },
      hasDatabase: location => worker.hasDatabase(getDatabasePath(location)),
      deleteDatabase: location => worker.deleteDatabase(getDatabasePath(location)),
    },

    fileSystem: {
      documentDirectory: '/documents',
      cacheDirectory: '/cache',
      createDirectory: path => runExclusively(() => worker.createDirectory(path)),
      listDirectory: path => runExclusively(() => worker.listDirectory(path)),
      getFileSize: path => runExclusively(async () => worker.getFileSize(path)),
      readBytes: (path, offset, byteLength) => runExclusively(() => worker.readBytes(path, offset, byteLength)),
      writeBytes: (path, bytes) => runFileWrite(() => worker.writeBytes(path, bytes)),
      appendBytes: (path, bytes) => runFileWrite(() => worker.appendBytes(path, bytes)),
      moveFile: (sourcePath, destinationPath) => runExclusively(() => worker.moveFile(sourcePath, destinationPath)),
      copyFile: (sourcePath, destinationPath) => runFileWrite(() => worker.copyFile(sourcePath, destinationPath)),
      removePath: path => runExclusively(() => worker.removePath(path)),
      async getFreeBytes() {
        const {storage} = simulation.getValue();
        if (storage !== 'normal') return SIMULATED_FREE_BYTES[storage];
        const {quota = 0, usage = 0} = await navigator.storage.estimate();
        return quota - usage;
      },
    },

    // A browser has no keystore: these secrets are only as private as the browser profile.
    keystore: {
      getSecret: async name => localStorage.getItem(getSecretKey(name)),
      setSecret: async (name, value) => localStorage.setItem(getSecretKey(name), value),
      removeSecret: async name => localStorage.removeItem(getSecretKey(name)),
    },

    keyValueStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
  };
}
