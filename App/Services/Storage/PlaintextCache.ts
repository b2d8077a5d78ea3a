import type {Services} from '..';
import type {FileSystemService} from '../FileSystemService';

const getCacheRoot = (fileSystem: FileSystemService) => `${fileSystem.cacheDirectory}/plaintext`;

/** Creates an empty directory for decrypted files that playback or the share sheet needs. */
export async function createPlaintextDirectory({fileSystem, crypto}: Pick<Services, 'fileSystem' | 'crypto'>) {
  const directory = `${getCacheRoot(fileSystem)}/${crypto.createUuid()}`;
  await fileSystem.createDirectory(directory);
  return directory;
}

export const clearPlaintextCache = (fileSystem: FileSystemService) => fileSystem.removePath(getCacheRoot(fileSystem));
