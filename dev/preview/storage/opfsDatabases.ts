import initialiseSqlite from '@evolu/sqlite-wasm';
import {proxy} from 'comlink';

import type {SqlValue} from '../../../App/Services/DatabaseDriver';
import {applyDatabaseKey, executeSql} from '../../standIns/sqlite';
import {getDirectoryHandle} from './opfsFiles';

const POOL_NAME = 'opfs-sahpool';
const POOL_DIRECTORY = 'databases';
/** The database, its write-ahead log and temporary files. */
const FILES_PER_DATABASE = 4;
const RELEASE_POLL_INTERVAL_MS = 50;

interface CipherApi {
  sqlite3mc_vfs_create(vfsName: string, isDefault: number): number;
}

/** After a reload the previous worker may still hold the files, and a pool that fails to open deletes its directory. */
async function waitUntilReleased(directory: FileSystemDirectoryHandle) {
  for await (const entry of directory.values()) {
    if (entry instanceof FileSystemDirectoryHandle) await waitUntilReleased(entry);
    while (entry instanceof FileSystemFileHandle && (await isFileLocked(entry))) {
      await new Promise(resolve => setTimeout(resolve, RELEASE_POLL_INTERVAL_MS));
    }
  }
}

async function isFileLocked(file: FileSystemFileHandle) {
  try {
    (await file.createSyncAccessHandle()).close();
    return false;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NoModificationAllowedError') return true;
    throw error;
  }
}

async function createPool() {
  // The only warning at start-up concerns another VFS, which needs cross-origin isolation. Errors are also thrown.
  Object.assign(globalThis, {sqlite3ApiConfig: {warn: () => undefined}});
  const sqlite = await initialiseSqlite();
  await waitUntilReleased(await getDirectoryHandle([POOL_DIRECTORY], true));
  const pool = await sqlite.installOpfsSAHPoolVfs({name: POOL_NAME, directory: POOL_DIRECTORY});
  (sqlite.capi as unknown as CipherApi).sqlite3mc_vfs_create(POOL_NAME, 0);
  return {sqlite, pool};
}

let poolPromise: ReturnType<typeof createPool> | undefined;
const getPool = () => (poolPromise ??= createPool());

export const databaseOperations = {
  async openDatabase(path: string, keyHex: string) {
    const {sqlite, pool} = await getPool();
    await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
    const database = new sqlite.oo1.DB(path, 'c', `multipleciphers-${POOL_NAME}`);
    try {
      // Each page is a separate call to the browser, so large pages are faster.
      database.exec('PRAGMA page_size = 16384');
      // Without shared memory, a write-ahead log needs this mode before the first read.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      const isEncrypted = applyDatabaseKey(database, keyHex);
      // This VFS never replays a rollback journal, so only a write-ahead log survives a page closed mid-commit.
      database.exec('PRAGMA journal_mode = WAL');
      return proxy({
        isEncrypted,
        execute: (sql: string, parameters?: readonly SqlValue[]) => executeSql(database, sql, parameters),
        close: () => database.close(),
      });
    } catch (error) {
      database.close();
      throw error;
    }
  },

  hasDatabase: async (path: string) => (await getPool()).pool.getFileNames().includes(path),

  async deleteDatabase(path: string) {
    const {pool} = await getPool();
    for (const suffix of ['-wal', '-journal', '']) pool.unlink(path + suffix);
  },
};
