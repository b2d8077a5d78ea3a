import {randomUUID} from 'node:crypto';

import {getDatabasePath, type DatabaseDriver} from '../../../App/Services/DatabaseDriver';
import {applyDatabaseKey, executeSql} from '../../../dev/standIns/sqlite';
import type {FaultInjector} from './FaultInjector';

const WRITE_STATEMENT = /\b(INSERT|UPDATE|DELETE|CREATE|DROP|ALTER|COMMIT)\b|^\s*(REPLACE|PRAGMA user_version =)/i;

let sqlitePromise: Promise<unknown> | undefined;

/** Jest's environment provides the loader; benchmarks import the module directly. */
const loadSqlite = () =>
  Reflect.get(globalThis, 'loadSqlite')?.() ??
  (sqlitePromise ??= import('@evolu/sqlite-wasm').then(module => module.default()));

/** Encrypted SQLite in WebAssembly memory. `fileNamesByPath` keeps the databases of one device apart from another's. */
export function createTestDatabaseDriver(fileNamesByPath: Map<string, string>, faults: FaultInjector): DatabaseDriver {
  return {
    async openDatabase(location, keyHex) {
      const sqlite = await loadSqlite();
      return faults.runRead(() => {
        const fileName = fileNamesByPath.get(getDatabasePath(location)) ?? `/${randomUUID()}.db`;
        fileNamesByPath.set(getDatabasePath(location), fileName);
        const database = new sqlite.oo1.DB(fileName, 'c');
        // Closing rolls back an open transaction, as the journal does after a crash.
        faults.onKill(() => database.close());
        return {
          isEncrypted: applyDatabaseKey(database, keyHex),
          execute(sql, parameters) {
            const runStatement = WRITE_STATEMENT.test(sql) ? faults.runWrite : faults.runRead;
            return runStatement(() => executeSql(database, sql, parameters));
          },
          close: () => faults.runRead(() => database.close()),
        };
      });
    },

    hasDatabase: location => faults.runRead(() => fileNamesByPath.has(getDatabasePath(location))),

    async deleteDatabase(location) {
      const sqlite = await loadSqlite();
      await faults.runWrite(() => {
        const fileName = fileNamesByPath.get(getDatabasePath(location));
        if (fileName) sqlite.capi.sqlite3_js_posix_create_file(fileName, new Uint8Array(0));
        fileNamesByPath.delete(getDatabasePath(location));
      });
    },
  };
}
