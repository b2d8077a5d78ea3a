export interface FileSystemService {
  readonly documentDirectory: string;
  readonly cacheDirectory: string;
  /** Recursive and idempotent. The directory is excluded from device backups. */
  createDirectory(path: string): Promise<void>;
  /** Entry names; empty when the directory is absent. */
  listDirectory(path: string): Promise<string[]>;
  /** Null when the file is absent. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns fewer than `byteLength` bytes at the end of the file. */
  readBytes(path: string, offset: number, byteLength: number): Promise<Uint8Array>;
  /** Creates or replaces the file. The parent directory must exist. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it is absent. The parent directory must exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. Idempotent. */
  removePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
