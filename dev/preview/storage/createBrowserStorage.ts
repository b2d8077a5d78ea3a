import {transfer, wrap} from 'comlink';

import type {Services} from '../../../App/Services';
import {getDatabasePath} from '../../../App/Services/DatabaseDriver';
import {simulation} from '../deviceState';
import {browserKeystore} from './browserKeystore';
import {fileOperations} from './opfsFiles';
import type {StorageOperations} from './storageWorker';

const SIMULATED_FREE_BYTES = {low: 150e6, full: 0};
const GROWING_STATEMENT = /^\s*(INSERT|UPDATE|REPLACE)\b/i;

/** A file has one writer at a time and cannot be read meanwhile, so operations run in call order. */
const runExclusively = async <Result>(operation: () => Promise<Result>): Promise<Result> =>
  navigator.locks.request('preview:files', operation);

async function requireFreeSpace<Result>(write: () => Promise<Result>): Promise<Result> {
  if (simulation.getValue().storage === 'full') throw new Error('ENOSPC: no space left on the simulated device');
  return write();
}

/** Files and encrypted SQLite in the origin private file system. Only a worker can write in place. */
export function createBrowserStorage(): Pick<
  Services,
  'databaseDriver' | 'fileSystem' | 'keystore' | 'keyValueStorage'
> {
  const worker = wrap<StorageOperations>(new Worker(new URL('./storageWorker.ts', import.meta.url), {type: 'module'}));
  const runFileWrite = (write: () => Promise<void>) => requireFreeSpace(() => runExclusively(write));

  function writeInWorker(path: string, bytes: Uint8Array, isAppend: boolean) {
    // Posting a view would copy the whole buffer behind it.
    const copy = bytes.slice();
    return runFileWrite(() => worker.writeFile(path, transfer(copy, [copy.buffer]), isAppend));
  }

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
      createDirectory: path => runExclusively(() => fileOperations.createDirectory(path)),
      listDirectory: path => runExclusively(() => fileOperations.listDirectory(path)),
      getFileSize: path => runExclusively(() => fileOperations.getFileSize(path)),
      readBytes: (path, offset, byteLength) => runExclusively(() => fileOperations.readBytes(path, offset, byteLength)),
      writeBytes: (path, bytes) => writeInWorker(path, bytes, false),
      appendBytes: (path, bytes) => writeInWorker(path, bytes, true),
      copyFile: (sourcePath, destinationPath) =>
        runFileWrite(() => fileOperations.copyFile(sourcePath, destinationPath)),
      removePath: path => runExclusively(() => fileOperations.removePath(path)),
      async getFreeBytes() {
        const {storage} = simulation.getValue();
        if (storage !== 'normal') return SIMULATED_FREE_BYTES[storage];
        const {quota = 0, usage = 0} = await navigator.storage.estimate();
        return quota - usage;
      },
    },

    keystore: browserKeystore,

    keyValueStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
  };
}
