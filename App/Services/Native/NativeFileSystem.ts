import type * as ReactNativeFs from 'react-native-fs';

import type {FileSystemService} from '../FileSystemService';
import type {Base64Codec} from './NativeLibrary';

export function createNativeFileSystem(fs: typeof ReactNativeFs, base64: Base64Codec): FileSystemService {
  /** Resolves to null when `operation` fails because `path` is absent, which has no error code on Android. */
  async function ignoreAbsentPath<Result>(path: string, operation: Promise<Result>): Promise<Result | null> {
    try {
      return await operation;
    } catch (error) {
      if (await fs.exists(path)) throw error;
      return null;
    }
  }

  return {
    documentDirectory: fs.DocumentDirectoryPath,
    cacheDirectory: fs.CachesDirectoryPath,
    createDirectory: path => fs.mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
    listDirectory: async path => (await ignoreAbsentPath(path, fs.readdir(path))) ?? [],
    getFileSize: async path => (await ignoreAbsentPath(path, fs.stat(path)))?.size ?? null,

    async readBytes(path, offset, byteLength) {
      // On iOS a length of 0 means the rest of the file.
      if (byteLength === 0) return new Uint8Array(0);
      return base64.toByteArray(await fs.read(path, byteLength, offset, 'base64'));
    },

    writeBytes: (path, bytes) => fs.writeFile(path, base64.fromByteArray(bytes), 'base64'),
    appendBytes: (path, bytes) => fs.appendFile(path, base64.fromByteArray(bytes), 'base64'),
    copyFile: (sourcePath, destinationPath) => fs.copyFile(sourcePath, destinationPath),

    async removePath(path) {
      await ignoreAbsentPath(path, fs.unlink(path));
    },

    getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,
  };
}
