export type SqlValue = string | number | Uint8Array | null;
export type SqlRow = Record<string, SqlValue>;

export interface DatabaseLocation {
  directory: string;
  name: string;
}

export interface DatabaseConnection {
  /** False when the SQLite build has no cipher and would write plaintext. */
  readonly isEncrypted: boolean;
  /** Runs one statement with positional `?` parameters. Statements run in call order. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  /** `keyHex` is a raw 256-bit key. */
  openDatabase(location: DatabaseLocation, keyHex: string): Promise<DatabaseConnection>;
  hasDatabase(location: DatabaseLocation): Promise<boolean>;
  /** Removes a closed database and its journal. Idempotent. */
  deleteDatabase(location: DatabaseLocation): Promise<void>;
}

export const getDatabasePath = ({directory, name}: DatabaseLocation): string => `${directory}/${name}`;
