import type * as OpSqlite from '@op-engineering/op-sqlite';

import {getDatabasePath, type DatabaseDriver, type SqlRow} from '../DatabaseDriver';
import type {FileSystemService} from '../FileSystemService';

const KEY_HEX_PATTERN = /^[0-9a-f]{64}$/;
// The main file is removed last, so that no journal outlives its database.
const DATABASE_FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

/** The library returns each BLOB as an ArrayBuffer. */
function convertBlobs(rows: Record<string, OpSqlite.Scalar>[]): SqlRow[] {
  for (const row of rows) {
    for (const columnName in row) {
      const value = row[columnName];
      if (value instanceof ArrayBuffer) row[columnName] = new Uint8Array(value);
    }
  }
  return rows as SqlRow[];
}

export function createNativeDatabaseDriver(
  sqlite: Pick<typeof OpSqlite, 'open' | 'isSQLCipher'>,
  fileSystem: FileSystemService,
): DatabaseDriver {
  return {
    async openDatabase({directory, name}, keyHex) {
      // The library silently writes plaintext when the key is empty.
      if (!KEY_HEX_PATTERN.test(keyHex)) throw new RangeError('keyHex must be 64 lower-case hexadecimal digits');
      // SQLCipher's x'…' notation marks a raw key, which skips the passphrase derivation.
      const database = sqlite.open({name, location: directory, encryptionKey: `x'${keyHex}'`});
      return {
        isEncrypted: sqlite.isSQLCipher(),
        execute: async (sql, parameters = []) => convertBlobs((await database.execute(sql, [...parameters])).rows),
        close: () => database.closeAsync(),
      };
    },

    hasDatabase: async location => (await fileSystem.getFileSize(getDatabasePath(location))) !== null,

    async deleteDatabase(location) {
      for (const suffix of DATABASE_FILE_SUFFIXES) await fileSystem.removePath(getDatabasePath(location) + suffix);
    },
  };
}
