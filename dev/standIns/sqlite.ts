import type {Database} from '@evolu/sqlite-wasm';

import type {SqlRow, SqlValue} from '../../App/Services/DatabaseDriver';

/** Selects SQLCipher's AES-256 page format and reports whether SQLite attached the cipher. */
export function applyDatabaseKey(database: Database, keyHex: string): boolean {
  if (!/^[0-9a-f]{64}$/.test(keyHex)) throw new RangeError('keyHex must have 64 hexadecimal digits');
  database.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA key = 'raw:${keyHex}'`);
  return database.selectValue("SELECT sqlite3mc_codec_data('cipher_salt')") !== null;
}

export function executeSql(database: Database, sql: string, parameters: readonly SqlValue[] = []): SqlRow[] {
  const rows = database.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
  return rows.map(row => ({...row}) as SqlRow);
}
